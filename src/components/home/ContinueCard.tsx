import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnitCover } from "@/src/components/art/UnitCover";
import { Button } from "@/src/components/ui/Button";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import {
  findResumePoint,
  getLessonPercent,
  type ProgressByLessonId,
  type ResumePoint,
} from "@/src/domain/lessonProgress";
import { useBook } from "@/src/hooks/useBook";
import { useProgressByLessonId } from "@/src/hooks/useLessonProgress";
import { useOpenLesson } from "@/src/hooks/useOpenLesson";
import { useLessonPlayer } from "@/src/hooks/usePlayer";
import { useSetting } from "@/src/hooks/useSettings";
import { radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useLayout } from "@/src/theme/useLayout";
import { useUnitColors } from "@/src/theme/useTheme";

const MIN_CARD_HEIGHT = 176;

export function ContinueCard() {
  const { lessons } = useBook();
  const isUnlocked = useSetting("unlocked");
  const progressByLessonId = useProgressByLessonId();
  const { isLandscapePhone } = useLayout();
  if (!progressByLessonId)
    return <View style={[styles.card, isLandscapePhone && styles.landscapeCard]} />;

  const resumePoint = findResumePoint(lessons, progressByLessonId, { isUnlocked });
  return resumePoint && <ResumeCard {...resumePoint} progressByLessonId={progressByLessonId} />;
}

type ResumeCardProps = ResumePoint & { progressByLessonId: ProgressByLessonId };

function ResumeCard({ lesson, sentenceIndex, progressByLessonId }: ResumeCardProps) {
  const { t } = useTranslation();
  const unitColors = useUnitColors(lesson.unit);
  const { isCompact, isLandscapePhone, isTablet } = useLayout();
  const openLesson = useOpenLesson();
  const { playLesson } = useLessonPlayer();

  const progress = progressByLessonId.get(lesson.id);
  const count = lesson.sentenceIds.length;
  const unstartedLabel = t(progressByLessonId.size > 0 ? "home.upNextLabel" : "home.startLabel");
  const phoneCoverWidth = isCompact ? 92 : 128;
  const rowStyle = [styles.row, isLandscapePhone && styles.landscapeRow];

  function resumeLesson() {
    playLesson(lesson.id, lesson.sentenceIds[sentenceIndex] ?? null);
    openLesson(lesson);
  }

  return (
    <View
      style={[
        styles.card,
        isTablet && styles.tabletCard,
        isLandscapePhone && styles.landscapeCard,
        { backgroundColor: unitColors.soft },
      ]}
    >
      <View style={rowStyle}>
        <View style={styles.texts}>
          <Text
            variant="tag"
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
            color={unitColors.strong}
          >
            {progress ? t("home.continueLabel") : unstartedLabel}
            {" · "}
            {t("common.unit", { number: lesson.unit })}
          </Text>
          <Text role="heading" variant={isTablet ? "display" : "title"}>
            {lesson.title}
          </Text>
          <Text variant="caption" color={unitColors.strong}>
            {isTablet && `${lesson.titleZh} · `}
            {progress
              ? t("player.position", { number: sentenceIndex + 1, count })
              : t("home.sentenceCount", { count })}
          </Text>
        </View>
        <UnitCover
          unitNumber={lesson.unit}
          colors={unitColors}
          width={isTablet ? 168 : phoneCoverWidth}
        />
      </View>
      <View style={rowStyle}>
        <ProgressBar
          percent={getLessonPercent(lesson, progress)}
          color={unitColors.main}
          trackColor={unitColors.paper}
          height={8}
          style={styles.progress}
        />
        <Button
          icon={Play}
          isIconFilled
          label={t(progress ? "home.continue" : "home.start")}
          colors={{ background: unitColors.main, foreground: unitColors.onMain }}
          onPress={resumeLesson}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_CARD_HEIGHT,
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
  },
  tabletCard: { paddingHorizontal: spacing.xl },
  landscapeCard: { minHeight: 112, flexDirection: "row", gap: spacing.xl },
  landscapeRow: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  progress: { flex: 1 },
});
