import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Oriole } from "@/src/components/art/Oriole";
import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { ResultButtons } from "@/src/components/practice/ResultButtons";
import { StarRating } from "@/src/components/practice/StarRating";
import { Text } from "@/src/components/ui/Text";
import type { Lesson } from "@/src/domain/content";
import { computeScore, countCorrectAnswers, type Answer } from "@/src/domain/practice/answers";
import { getGrade } from "@/src/domain/practice/grade";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import { spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useLayout } from "@/src/theme/useLayout";
import { useUnitColors } from "@/src/theme/useTheme";

type Props = {
  lesson: Lesson;
  answers: Answer[];
  onRestart: () => void;
  onExit: () => void;
};

export function ClozeResult({ lesson, answers, onRestart, onExit }: Props) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const unitColors = useUnitColors(lesson.unit);
  const score = computeScore(answers);
  const bestScore = Math.max(score, useLessonProgress(lesson.id)?.clozeBestScore ?? 0);
  const { starCount } = getGrade(score);
  const countLabel = t("practice.score", {
    correctCount: countCorrectAnswers(answers),
    total: answers.length,
  });
  useAnnouncement(countLabel);

  return (
    <PracticeFooter
      backgroundColor={unitColors.soft}
      actions={
        <ResultButtons
          secondary={{ label: t("cloze.tryAgain"), onPress: onRestart }}
          primary={{ label: t("common.done"), onPress: onExit }}
        />
      }
    >
      <View style={styles.result}>
        <Oriole pose={starCount >= 2 ? "cheering" : "singing"} size={isCompact ? 64 : 96} />
        <View style={styles.texts}>
          <View style={styles.scoreLine}>
            <Text role="heading" variant={isCompact ? "title" : "display"}>
              {t("cloze.score", { score })}
            </Text>
            <StarRating starCount={starCount} size={isCompact ? 20 : 24} />
          </View>
          <Text variant="label" color={unitColors.strong}>
            {countLabel}
          </Text>
          <Text
            variant="caption"
            color={unitColors.strong}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {`${t("cloze.bestScore", { score: bestScore })} · ${t("cloze.lessonComplete")}`}
          </Text>
        </View>
      </View>
    </PracticeFooter>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.md },
  texts: { flexShrink: 1 },
  scoreLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
