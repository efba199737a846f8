import Ear from "lucide-react-native/icons/ear";
import Speech from "lucide-react-native/icons/speech";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { OptionSheet } from "@/src/components/ui/OptionSheet";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { REPEAT_COUNTS } from "@/src/domain/clipLayout";
import type { Lesson } from "@/src/domain/content";
import { useShadowingTurn } from "@/src/hooks/usePlaybackPosition";
import { useLessonPlayer, useLessonStatus, usePlayerState } from "@/src/hooks/usePlayer";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

/** Shown while repeat-after-me is on: whose turn it is, the repeat count, and the way out. */
export function ShadowingCue({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unitColors = useUnitColors(lesson.unit);
  const { setShadowing } = useLessonPlayer();
  const repeatCount = usePlayerState((state) => state.repeatCount);
  const [isChoosingCount, setIsChoosingCount] = useState(false);
  if (repeatCount === null) return null;

  return (
    <View style={styles.row}>
      <TurnIndicator lesson={lesson} repeatCount={repeatCount} />
      <Chip
        label={t("player.repeatTimes", { count: repeatCount })}
        colors={{ background: unitColors.playerTrack, foreground: colors.onPlayer }}
        onPress={() => setIsChoosingCount(true)}
      />
      <IconButton
        icon={X}
        color={colors.onPlayer}
        label={t("player.stopShadowing")}
        onPress={() => setShadowing(null)}
      />
      {isChoosingCount && (
        <OptionSheet
          title={t("player.repeatCount")}
          options={REPEAT_COUNTS.map((count) => ({
            value: count,
            label: t("player.repeatTimes", { count }),
          }))}
          selectedValue={repeatCount}
          onSelect={setShadowing}
          onClose={() => setIsChoosingCount(false)}
        />
      )}
    </View>
  );
}

function TurnIndicator({ lesson, repeatCount }: Props & { repeatCount: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unitColors = useUnitColors(lesson.unit);
  const isPlaying = useLessonStatus(lesson.id) === "playing";
  const shadowingTurn = useShadowingTurn();
  const turn = isPlaying ? shadowingTurn : null;
  const foreground = turn?.isUserTurn ? colors.onBrand : colors.onPlayer;
  const background = turn?.isUserTurn ? colors.brand : unitColors.playerTrack;
  const turnLabel = t(turn?.isUserTurn ? "player.yourTurn" : "player.listen");

  return (
    <View style={[styles.indicator, { backgroundColor: background }]}>
      <Icon icon={turn && !turn.isUserTurn ? Ear : Speech} color={foreground} />
      <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {turn ? turnLabel : t("player.shadowingReady")}
      </Text>
      {turn && repeatCount > 1 && (
        <Text variant="tag" color={foreground}>
          {`${turn.repetitionNumber}/${repeatCount}`}
        </Text>
      )}
      {turn?.isUserTurn && (
        <ProgressBar
          percent={100 * (1 - turn.turnProgress)}
          color={foreground}
          trackColor={background}
          height={3}
          style={styles.countdown}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs },
  indicator: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flex: 1 },
  countdown: { position: "absolute", left: spacing.md, right: spacing.md, bottom: spacing.xs },
});
