import CloudCheck from "lucide-react-native/icons/cloud-check";
import Download from "lucide-react-native/icons/download";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import type { Lesson } from "@/src/domain/content";
import { useLessonDownload } from "@/src/hooks/useDownloads";
import { useDownloadWithFeedback } from "@/src/hooks/useDownloadWithFeedback";
import { MIN_TOUCH_TARGET } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

export function DownloadControl({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unitColors = useUnitColors(lesson.unit);
  const download = useLessonDownload(lesson.id);
  const downloadLesson = useDownloadWithFeedback();
  const { title } = lesson;

  if (download.status === "cached") {
    return (
      <View
        accessible
        role="img"
        aria-label={t("home.downloaded", { title })}
        style={styles.status}
      >
        <Icon icon={CloudCheck} size={20} color={colors.secondaryText} />
      </View>
    );
  }
  if (download.status === "downloading") {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("home.downloading", { title })}
        style={styles.status}
      >
        <ProgressRing
          percent={100 * download.progress}
          size={22}
          strokeWidth={3}
          color={unitColors.main}
        />
      </View>
    );
  }
  const hasFailed = download.status !== "missing";
  return (
    <IconButton
      icon={hasFailed ? RotateCw : Download}
      size={20}
      color={hasFailed ? colors.wrong : colors.secondaryText}
      label={t("home.download", { title })}
      onPress={() => downloadLesson(lesson.id)}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
