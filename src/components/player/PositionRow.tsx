import formatDuration from "format-duration";
import Moon from "lucide-react-native/icons/moon";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { Lesson } from "@/src/domain/content";
import { useElapsedSeconds, useSleepTimerMinutes } from "@/src/hooks/usePlaybackPosition";
import { useCurrentSentenceId, usePlayerState } from "@/src/hooks/usePlayer";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

/** With more sentences than this, gaps would leave no room for the segments. */
const MAX_SEPARATED_SEGMENT_COUNT = 30;

type Props = { lesson: Lesson };

export function PositionRow({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unitColors = useUnitColors(lesson.unit);
  const { sentenceIds } = lesson;
  const currentIndex = sentenceIds.indexOf(useCurrentSentenceId(lesson.id) ?? "");
  const hasSleepTimer = usePlayerState((state) => state.sleepTimer !== null);
  const position = { number: currentIndex + 1, count: sentenceIds.length };

  function getSegmentColor(index: number): string {
    if (index === currentIndex) return colors.brand;
    return index < currentIndex ? colors.onPlayer : unitColors.playerTrack;
  }

  return (
    <View style={styles.row}>
      <RowText>{`${position.number} / ${position.count}`}</RowText>
      <View
        accessible
        role="progressbar"
        aria-label={t("player.position", position)}
        aria-valuemin={0}
        aria-valuemax={position.count}
        aria-valuenow={position.number}
        style={[styles.segments, position.count <= MAX_SEPARATED_SEGMENT_COUNT && styles.separated]}
      >
        {sentenceIds.map((sentenceId, index) => (
          <Segment key={sentenceId} color={getSegmentColor(index)} />
        ))}
      </View>
      {hasSleepTimer && <SleepTimerStatus />}
      {!hasSleepTimer && <LessonTime lesson={lesson} isStarted={currentIndex >= 0} />}
    </View>
  );
}

function Segment({ color }: { color: string }) {
  return <View style={[styles.segment, { backgroundColor: color }]} />;
}

/** The elapsed time, or the lesson's length before it has started. */
function LessonTime({ lesson, isStarted }: Props & { isStarted: boolean }) {
  const elapsedSeconds = useElapsedSeconds();
  return <RowText>{formatDuration(isStarted ? elapsedSeconds * 1000 : lesson.durationMs)}</RowText>;
}

function SleepTimerStatus() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const minutes = useSleepTimerMinutes();
  const value =
    minutes === null ? t("player.endOfLesson") : t("common.minutes", { count: minutes });

  return (
    <View
      accessible
      role="timer"
      aria-label={t("player.setting", { name: t("player.sleepTimer"), value })}
      style={styles.sleepTimer}
    >
      <Icon icon={Moon} size={14} color={colors.brand} fill={colors.brand} />
      <RowText>{value}</RowText>
    </View>
  );
}

function RowText({ children }: { children: string }) {
  const { colors } = useTheme();
  return (
    <Text variant="tag" color={colors.onPlayer} maxFontSizeMultiplier={1.3} style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { minWidth: 32, textAlign: "center", fontVariant: ["tabular-nums"] },
  segments: { flex: 1, flexDirection: "row" },
  separated: { gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
  sleepTimer: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
