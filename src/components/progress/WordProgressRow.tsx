import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { MasteryRing, useMasteryLabel } from "@/src/components/word/MasteryRing";
import type { NewWord } from "@/src/domain/records";
import { useBook } from "@/src/hooks/useBook";
import { useStudyTimeLabel } from "@/src/hooks/useStudyTime";
import { spacing } from "@/src/theme/metrics";

type Props = { newWord: NewWord };

export function WordProgressRow({ newWord }: Props) {
  const { t } = useTranslation();
  const { wordId, mastery, studySeconds, correctCount, wrongCount } = newWord;
  const word = useBook().getWord(wordId);
  const masteryLabel = useMasteryLabel(mastery);
  const minutesLabel = useStudyTimeLabel(studySeconds);
  const timeLabel =
    studySeconds < 60 ? t("progress.seconds", { count: studySeconds }) : minutesLabel;
  const totalCount = correctCount + wrongCount;
  const resultLabel =
    totalCount === 0
      ? t("progress.notPractised")
      : t("progress.rightOfTotal", { correctCount, totalCount });

  return (
    <View
      accessible
      role="group"
      aria-label={`${word.text}, ${masteryLabel}, ${timeLabel}, ${resultLabel}`}
      style={styles.row}
    >
      <MasteryRing mastery={mastery} />
      <View style={styles.texts}>
        <Text variant="heading">{word.text}</Text>
        <Text variant="caption" isSecondary numberOfLines={1}>
          {word.zh}
        </Text>
      </View>
      <View style={styles.results}>
        {studySeconds > 0 && <Text variant="label">{timeLabel}</Text>}
        <Text variant="caption" isSecondary>
          {resultLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  results: { alignItems: "flex-end" },
});
