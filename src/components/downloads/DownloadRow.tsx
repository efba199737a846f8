import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash-2";
import prettyBytes from "pretty-bytes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import type { Lesson } from "@/src/domain/content";
import { useDownloads, useLessonDownload } from "@/src/hooks/useDownloads";
import { useIsLessonLocked } from "@/src/hooks/useSettings";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

export function DownloadRow({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const download = useLessonDownload(lesson.id);
  const isLocked = useIsLessonLocked(lesson);
  const size = prettyBytes(download.status === "cached" ? download.byteLength : lesson.byteLength);
  const statusColors = {
    missing: colors.secondaryText,
    downloading: colors.secondaryText,
    cached: colors.correct,
    offline: colors.wrong,
    failed: colors.wrong,
  };

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="label" isSecondary={isLocked}>
          {lesson.title}
        </Text>
        <Text variant="caption" color={statusColors[download.status]}>
          {isLocked ? t("common.locked") : t(`downloads.statuses.${download.status}`, { size })}
        </Text>
      </View>
      <View style={styles.control}>
        {isLocked ? (
          <Icon icon={Lock} size={18} color={colors.secondaryText} />
        ) : (
          <DownloadControl lesson={lesson} />
        )}
      </View>
    </View>
  );
}

function DownloadControl({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { downloadLesson, deleteLesson } = useDownloads();
  const download = useLessonDownload(lesson.id);

  if (download.status === "downloading") {
    const percent = 100 * download.progress;
    return <ProgressRing percent={percent} size={24} strokeWidth={3} color={colors.correct} />;
  }
  if (download.status === "cached") {
    return (
      <IconButton
        icon={Trash}
        size={20}
        color={colors.secondaryText}
        label={t("downloads.deleteLesson", { title: lesson.title })}
        onPress={() => void deleteLesson(lesson.id)}
      />
    );
  }
  return (
    <IconButton
      icon={download.status === "missing" ? Download : RotateCw}
      size={20}
      label={t("downloads.downloadLesson", { title: lesson.title })}
      onPress={() => void downloadLesson(lesson.id)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  control: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
