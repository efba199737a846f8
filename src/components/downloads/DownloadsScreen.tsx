import { FlashList } from "@shopify/flash-list";
import Trash from "lucide-react-native/icons/trash-2";
import prettyBytes from "pretty-bytes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LessonListItem } from "@/src/components/progress/LessonListItem";
import { Card } from "@/src/components/ui/Card";
import { Chip } from "@/src/components/ui/Chip";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { useBook } from "@/src/hooks/useBook";
import { useDownloads, useDownloadSummary } from "@/src/hooks/useDownloads";
import { spacing } from "@/src/theme/metrics";

import { BulkDownloadControls } from "./BulkDownloadControls";
import { DownloadRow } from "./DownloadRow";

export function DownloadsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { lessons } = useBook();
  const { deleteAll } = useDownloads();
  const { byteLength, cachedCount, missingCount } = useDownloadSummary();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    void deleteAll();
  }

  const header = (
    <View style={screenStyles.column}>
      <Card style={styles.summary}>
        <View accessible>
          <Text variant="title">
            {cachedCount === 0 ? t("downloads.emptyTitle") : prettyBytes(byteLength)}
          </Text>
          <Text variant="caption" isSecondary>
            {cachedCount === 0
              ? t("downloads.emptyMessage")
              : t("downloads.summary", { cachedCount, totalCount: cachedCount + missingCount })}
          </Text>
        </View>
        <BulkDownloadControls />
      </Card>
    </View>
  );

  return (
    <Screen>
      <NavigationHeader title={t("downloads.title")}>
        {cachedCount > 0 && (
          <Chip
            icon={Trash}
            label={t("downloads.deleteAll")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </NavigationHeader>
      <FlashList
        data={lessons}
        keyExtractor={(lesson) => lesson.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        renderItem={({ item: lesson }) => (
          <View style={screenStyles.column}>
            <LessonListItem lesson={lesson}>
              <DownloadRow lesson={lesson} />
            </LessonListItem>
          </View>
        )}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("downloads.deleteTitle")}
        message={t("downloads.deleteMessage")}
        confirmLabel={t("downloads.confirmDelete")}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: spacing.xs, gap: spacing.md },
});
