import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/src/components/ui/IconButton";
import type { Lesson } from "@/src/domain/content";
import { useHasNextSentence, useLessonPlayer, useLessonStatus } from "@/src/hooks/usePlayer";
import { MAX_COLUMN_WIDTH, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

import { PlayButton } from "./PlayButton";
import { PlayModeButton } from "./PlayModeButton";
import { PositionRow } from "./PositionRow";
import { ShadowingCue } from "./ShadowingCue";
import { SpeedButton } from "./SpeedButton";

type Props = {
  lesson: Lesson;
  /** Starts or resumes this lesson, which may not be the one that the player holds. */
  onPlay: () => void;
};

export function PlayerPanel({ lesson, onPlay }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unitColors = useUnitColors(lesson.unit);
  const { isCompact, isLandscapePhone } = useLayout();
  const insets = useSafeAreaInsets();
  const { toggle, playPrevious, playNext } = useLessonPlayer();
  const status = useLessonStatus(lesson.id);
  const hasNextSentence = useHasNextSentence();
  const gap = isCompact ? spacing.xxs : spacing.sm;
  const isIdle = status === "idle";
  const skipIconProps = { size: 26, color: colors.onPlayer, fill: colors.onPlayer };

  return (
    <View
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        {
          gap,
          backgroundColor: unitColors.player,
          paddingBottom: Math.max(insets.bottom, isCompact ? spacing.xs : spacing.md),
        },
      ]}
    >
      <ShadowingCue lesson={lesson} />
      <View style={isLandscapePhone ? styles.landscapeRow : { gap }}>
        <View style={isLandscapePhone && styles.landscapePosition}>
          <PositionRow lesson={lesson} />
        </View>
        <View style={[styles.controls, isLandscapePhone && styles.landscapeControls]}>
          <PlayModeButton />
          <IconButton
            icon={SkipBack}
            {...skipIconProps}
            label={t("player.previous")}
            disabled={isIdle}
            onPress={playPrevious}
          />
          <PlayButton
            status={status}
            size={isCompact ? 52 : 64}
            color={unitColors.player}
            backgroundColor={colors.onPlayer}
            onPress={isIdle ? onPlay : toggle}
          />
          <IconButton
            icon={SkipForward}
            {...skipIconProps}
            label={t("player.next")}
            disabled={isIdle || !hasNextSentence}
            onPress={playNext}
          />
          <SpeedButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  compactPanel: { paddingTop: spacing.sm },
  landscapeRow: { flexDirection: "row", alignItems: "center" },
  landscapePosition: { flex: 1 },
  landscapeControls: { width: 360 },
  controls: {
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
