import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import BookOpen from "lucide-react-native/icons/book-open";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Oriole } from "@/src/components/art/Oriole";
import { SettingsRow } from "@/src/components/settings/SettingsRow";
import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { VoiceCounts } from "@/src/domain/content";
import { useBook } from "@/src/hooks/useBook";
import { useLanguage } from "@/src/hooks/useLanguage";
import { spacing } from "@/src/theme/metrics";

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { info } = useBook();
  const { lessonVoices, dictionaryVoices } = info;
  const isChinese = useLanguage() === "zh";

  return (
    <Screen>
      <NavigationHeader title={t("about.title")} />
      <ScrollView
        contentContainerStyle={[
          screenStyles.column,
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <View style={styles.identity}>
          <Oriole size={96} />
          <Text variant="title">{t("common.appName")}</Text>
          <Text variant="caption" isSecondary>
            {t("about.version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Topic
          icon={BookOpen}
          title={isChinese ? info.titleZh : info.titleEn}
          paragraphs={[isChinese ? info.sourceZh : info.sourceEn]}
        />
        <Topic
          icon={AudioLines}
          title={t("about.voice")}
          paragraphs={[
            t(`about.lessonVoices.${getVoiceKind(lessonVoices)}`, lessonVoices),
            t(`about.dictionaryVoices.${getVoiceKind(dictionaryVoices)}`, dictionaryVoices),
          ]}
        />
        <Topic
          icon={ShieldCheck}
          title={t("about.privacy")}
          paragraphs={[t("about.storedData"), t("about.networkUse")]}
        />
        <Card isFlush>
          <SettingsRow
            icon={Scale}
            label={t("about.licences")}
            onPress={() => navigation.navigate("Licences")}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

function getVoiceKind({ syntheticCount, recordedCount }: VoiceCounts) {
  if (recordedCount === 0) return "synthetic";
  return syntheticCount === 0 ? "recorded" : "mixed";
}

type TopicProps = { icon: LucideIcon; title: string; paragraphs: string[] };

function Topic({ icon, title, paragraphs }: TopicProps) {
  return (
    <Card style={styles.topic}>
      <View style={styles.topicHeader}>
        <Icon icon={icon} size={20} />
        <Text role="heading" variant="heading" style={styles.topicTitle}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} isSecondary>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  identity: { alignItems: "center", marginBottom: spacing.sm },
  topic: { gap: spacing.sm },
  topicHeader: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  topicTitle: { flex: 1 },
});
