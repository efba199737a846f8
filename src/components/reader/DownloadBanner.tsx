import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import type { Lesson } from "@/src/domain/content";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useLessonDownload } from "@/src/hooks/useDownloads";
import { useLessonPlayer } from "@/src/hooks/usePlayer";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

/** Sits between the text and the player, so that the text does not move when it comes and goes. */
export function DownloadBanner({ lesson }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unitColors = useUnitColors(lesson.unit);
  const download = useLessonDownload(lesson.id);

  if (download.status === "missing" || download.status === "cached") return null;

  if (download.status === "downloading") {
    const percent = Math.round(100 * download.progress);
    return (
      <View style={[styles.banner, styles.progressBanner]}>
        <Text variant="caption" isSecondary maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {t("reader.downloading", { percent })}
        </Text>
        <ProgressBar
          label={t("reader.downloadLabel")}
          percent={percent}
          color={unitColors.main}
          style={styles.flexible}
        />
      </View>
    );
  }

  return <DownloadError lesson={lesson} isOffline={download.status === "offline"} />;
}

function DownloadError({ lesson, isOffline }: Props & { isOffline: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { prepareLesson } = useLessonPlayer();
  const message = t(isOffline ? "reader.offline" : "reader.downloadFailed");
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, styles.errorBanner]}>
      <Icon icon={isOffline ? WifiOff : CircleAlert} color={colors.brandStrong} />
      <Text variant="label" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE} style={styles.flexible}>
        {message}
      </Text>
      <Chip label={t("common.retry")} onPress={() => prepareLesson(lesson.id)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    margin: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderRadius: radii.md,
  },
  progressBanner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
  errorBanner: { padding: spacing.sm, paddingLeft: spacing.md, backgroundColor: colors.brandSoft },
  flexible: { flex: 1 },
}));
