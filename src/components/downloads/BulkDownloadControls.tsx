import CircleCheck from "lucide-react-native/icons/circle-check";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import prettyBytes from "pretty-bytes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { ErrorText } from "@/src/components/ui/ErrorText";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { useBulkDownload, useDownloads, useDownloadSummary } from "@/src/hooks/useDownloads";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

export function BulkDownloadControls() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { downloadAll, cancelDownloadAll } = useDownloads();
  const { missingCount, missingByteLength } = useDownloadSummary();
  const bulkDownload = useBulkDownload();
  const startDownload = () => void downloadAll();

  if (bulkDownload.status === "running") {
    const { completedCount, totalCount, progress } = bulkDownload;
    const label = t("downloads.running", { number: completedCount + 1, totalCount });
    return (
      <>
        <Text variant="label">{label}</Text>
        <ProgressBar percent={100 * progress} label={label} height={10} />
        <Button variant="outline" label={t("common.cancel")} onPress={cancelDownloadAll} />
      </>
    );
  }
  if (missingCount === 0) {
    return (
      <View style={styles.notice}>
        <Icon icon={CircleCheck} size={20} color={colors.correct} />
        <Text variant="label" color={colors.correct} style={styles.noticeText}>
          {t("downloads.complete")}
        </Text>
      </View>
    );
  }
  if (bulkDownload.status === "idle") {
    const size = prettyBytes(missingByteLength);
    return <Button label={t("downloads.downloadAll", { size })} onPress={startDownload} />;
  }
  const errorMessage =
    bulkDownload.status === "offline"
      ? t("downloads.offline")
      : t("downloads.failed", { count: bulkDownload.failedCount });
  return (
    <>
      <ErrorText variant="label" message={errorMessage} />
      <Button icon={RotateCw} label={t("common.retry")} onPress={startDownload} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  noticeText: { flex: 1 },
});
