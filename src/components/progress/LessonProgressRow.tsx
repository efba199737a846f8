import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import type { Lesson } from "@/src/domain/content";
import { getLessonPercent } from "@/src/domain/lessonProgress";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import { useIsLessonLocked } from "@/src/hooks/useSettings";
import { useStudyTimeLabel } from "@/src/hooks/useStudyTime";
import { spacing } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

export function LessonProgressRow({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unitColors = useUnitColors(lesson.unit);
  const progress = useLessonProgress(lesson.id);
  const isLocked = useIsLessonLocked(lesson);
  const percent = getLessonPercent(lesson, progress);
  const { studySeconds = 0, clozeBestScore = null } = progress ?? {};
  const timeLabel = useStudyTimeLabel(studySeconds);

  function getDetail(): string {
    if (isLocked) return t("common.locked");
    if (percent === 0 && studySeconds === 0) return t("common.notStarted");
    if (clozeBestScore === null) return timeLabel;
    return `${timeLabel} · ${t("progress.clozeScore", { score: clozeBestScore })}`;
  }
  const detail = getDetail();

  return (
    <View
      accessible
      role="group"
      aria-label={`${lesson.title}, ${percent}%, ${detail}`}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <Text variant="label" isSecondary={isLocked} style={styles.title}>
          {lesson.title}
        </Text>
        <View style={styles.detail}>
          {isLocked && <Icon icon={Lock} size={13} color={colors.secondaryText} />}
          <Text variant="caption" isSecondary>
            {detail}
          </Text>
        </View>
      </View>
      <View style={styles.barLine}>
        <ProgressBar percent={percent} color={unitColors.main} style={styles.bar} />
        <Text
          variant="tag"
          isSecondary={percent === 0}
          style={styles.percent}
        >{`${percent}%`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xs },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  detail: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  barLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { flex: 1 },
  percent: { minWidth: 36, textAlign: "right" },
});
