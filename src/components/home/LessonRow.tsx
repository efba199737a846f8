import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FavouriteButton } from "@/src/components/reader/FavouriteButton";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Lesson } from "@/src/domain/content";
import { getLessonPercent } from "@/src/domain/lessonProgress";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import { useOpenLesson } from "@/src/hooks/useOpenLesson";
import { useIsLessonLocked } from "@/src/hooks/useSettings";
import { useStudyTimeLabel } from "@/src/hooks/useStudyTime";
import { radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

import { DownloadControl } from "./DownloadControl";

const BADGE_SIZE = 34;

type Props = { lesson: Lesson };

export function LessonRow({ lesson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unitColors = useUnitColors(lesson.unit);
  const { isCompact } = useLayout();
  const openLesson = useOpenLesson();
  const isLocked = useIsLessonLocked(lesson);
  const progress = useLessonProgress(lesson.id);
  const percent = getLessonPercent(lesson, progress);
  const studyTimeLabel = useStudyTimeLabel(progress?.studySeconds ?? 0);
  const studyTime = progress ? studyTimeLabel : t("common.notStarted");
  const details = isLocked ? [t("common.locked")] : [studyTime, t("home.percentDone", { percent })];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[lesson.title, lesson.titleZh, ...details].join(", ")}
        onPress={() => openLesson(lesson)}
        style={[styles.lesson, isCompact && styles.compactLesson]}
      >
        <View style={styles.texts}>
          <Text variant="heading" style={styles.title}>
            {lesson.title}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" isSecondary>
              {lesson.titleZh}
            </Text>
            {!isLocked && (
              <Text variant="caption" isSecondary>
                {studyTime}
              </Text>
            )}
          </View>
          {!isLocked && <ProgressBar percent={percent} color={unitColors.main} height={5} />}
        </View>
      </Touchable>
      <LessonBadge lesson={lesson} isComplete={percent === 100} />
      <FavouriteButton lesson={lesson} />
      {isLocked ? (
        <IconButton
          icon={Lock}
          size={20}
          color={colors.secondaryText}
          label={t("home.unlock", { title: lesson.title })}
          onPress={() => openLesson(lesson)}
        />
      ) : (
        <DownloadControl lesson={lesson} />
      )}
    </View>
  );
}

/** Drawn over the lesson's button, so that the button's visible text matches its label. */
function LessonBadge({ lesson, isComplete }: Props & { isComplete: boolean }) {
  const { isCompact } = useLayout();
  const unitColors = useUnitColors(lesson.unit);
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        isCompact && styles.compactBadge,
        { backgroundColor: isComplete ? unitColors.main : unitColors.soft },
      ]}
    >
      {isComplete ? (
        <Icon icon={Check} size={18} color={unitColors.onMain} />
      ) : (
        <Text variant="label" color={unitColors.strong} maxFontSizeMultiplier={1.2}>
          {lesson.order}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xxs },
  lesson: {
    flex: 1,
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg + BADGE_SIZE + spacing.md,
    paddingVertical: spacing.md,
  },
  compactLesson: { paddingLeft: spacing.sm + BADGE_SIZE + spacing.sm },
  compactBadge: { left: spacing.sm },
  badge: {
    position: "absolute",
    left: spacing.lg,
    pointerEvents: "none",
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { flex: 1, gap: 3 },
  title: { fontSize: 16, lineHeight: 21 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
