import Headphones from "lucide-react-native/icons/headphones";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { Pronunciation } from "@/src/domain/content";
import { spacing } from "@/src/theme/metrics";

import { Phonetic } from "./Phonetic";

type Props = { pronunciation: Pronunciation };

/** Both accents where they differ. The American one is marked when it is the audio's. */
export function AccentPhonetics({ pronunciation: { phonetic, phoneticUs, isRecorded } }: Props) {
  const { t } = useTranslation();
  if (phoneticUs === null) return <Phonetic phonetic={phonetic} />;

  return (
    <View style={styles.accents}>
      <View style={styles.accent}>
        <Text variant="caption" isSecondary>
          {t("word.british")}
        </Text>
        <Phonetic phonetic={phonetic} style={styles.phonetic} />
      </View>
      <View style={styles.accent}>
        <Text variant="caption" isSecondary={isRecorded}>
          {t("word.american")}
        </Text>
        <Phonetic phonetic={phoneticUs} isSecondary={isRecorded} style={styles.phonetic} />
        {!isRecorded && (
          <View accessible role="img" aria-label={t("word.audioAccent")}>
            <Icon icon={Headphones} size={14} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  accents: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  accent: { flexDirection: "row", alignItems: "center", gap: spacing.xs, flexShrink: 1 },
  phonetic: { flexShrink: 1 },
});
