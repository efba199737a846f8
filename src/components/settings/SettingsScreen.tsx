import { useNavigation, useScrollToTop } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import prettyBytes from "pretty-bytes";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type ScrollViewInstance } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { ScreenTitle } from "@/src/components/ui/ScreenTitle";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { useDownloadSummary } from "@/src/hooks/useDownloads";
import { spacing } from "@/src/theme/metrics";

import { LanguageRow } from "./LanguageRow";
import { ListeningSettings } from "./ListeningSettings";
import { PurchaseCard } from "./PurchaseCard";
import { ReadingSettings } from "./ReadingSettings";
import { ResetProgressRow } from "./ResetProgressRow";
import { RestorePurchaseRow } from "./RestorePurchaseRow";
import { SettingsRow } from "./SettingsRow";

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { byteLength } = useDownloadSummary();
  const scrollRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={[screenStyles.column, styles.content]}>
        <ScreenTitle title={t("common.tabs.Settings")} />
        <PurchaseCard />

        <SectionTitle title={t("settings.reading")} />
        <ReadingSettings />

        <SectionTitle title={t("settings.listening")} />
        <ListeningSettings />

        <SectionTitle title={t("settings.general")} />
        <Card isFlush>
          <SettingsRow
            icon={Download}
            label={t("downloads.title")}
            value={byteLength === 0 ? t("downloads.none") : prettyBytes(byteLength)}
            onPress={() => navigation.navigate("Downloads")}
          />
          <Divider />
          <LanguageRow />
          <Divider />
          <SettingsRow
            icon={Info}
            label={t("about.title")}
            onPress={() => navigation.navigate("About")}
          />
        </Card>

        <SectionTitle title={t("settings.forParents")} />
        <Card isFlush>
          <RestorePurchaseRow />
          <Divider />
          <ResetProgressRow />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
