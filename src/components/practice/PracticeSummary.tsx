import { useNavigation } from "@react-navigation/native";
import { partition } from "es-toolkit/array/partition";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Oriole } from "@/src/components/art/Oriole";
import { Card } from "@/src/components/ui/Card";
import { Chip } from "@/src/components/ui/Chip";
import { Divider } from "@/src/components/ui/Divider";
import { screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { WordForm } from "@/src/domain/content";
import {
  computeScore,
  countCorrectAnswers,
  summarizeAnswers,
  type SavedAnswer,
  type WordResult,
} from "@/src/domain/practice/answers";
import { getGrade } from "@/src/domain/practice/grade";
import { useAddNewWords, useNewWordIds } from "@/src/hooks/useNewWords";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { PracticeFooter } from "./PracticeFooter";
import { ResultButtons } from "./ResultButtons";
import { StarRating } from "./StarRating";
import { WordResultRow } from "./WordResultRow";

type Props = {
  answers: SavedAnswer[];
  onRetry: (missedWordIds: string[]) => void;
  /** Offered when no word was missed. */
  onRestart: () => void;
  /** The form that a word was asked in, when that was not its headword. */
  getForm?: (wordId: string) => WordForm | undefined;
};

export function PracticeSummary({ answers, onRetry, onRestart, getForm }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const newWordIds = useNewWordIds();
  const addNewWords = useAddNewWords();
  const [correctWords, missedWords] = partition(
    summarizeAnswers(answers),
    (result) => result.isCorrect,
  );
  const missedWordIds = missedWords.map(({ wordId }) => wordId);
  const addableWordIds = missedWordIds.filter((wordId) => !newWordIds.has(wordId));

  const doneButton = { label: t("common.done"), onPress: navigation.goBack };
  const restartButton = { label: t("practice.anotherRound"), onPress: onRestart };
  const retryButton = {
    label: t("practice.retryMissed", { count: missedWordIds.length }),
    onPress: () => onRetry(missedWordIds),
  };

  return (
    <>
      <ScrollView contentContainerStyle={[screenStyles.column, styles.content]}>
        <ScoreCard answers={answers} />
        <ResultSection title={t("practice.missedWords")} results={missedWords} getForm={getForm}>
          {addableWordIds.length > 1 && (
            <Chip
              icon={BookmarkPlus}
              label={t("practice.addMissedWords")}
              onPress={() => addNewWords(addableWordIds)}
            />
          )}
        </ResultSection>
        <ResultSection
          title={t("practice.correctWords")}
          results={correctWords}
          getForm={getForm}
        />
      </ScrollView>
      <PracticeFooter>
        {missedWordIds.length > 0 ? (
          <ResultButtons secondary={doneButton} primary={retryButton} />
        ) : (
          <ResultButtons secondary={restartButton} primary={doneButton} />
        )}
      </PracticeFooter>
    </>
  );
}

function ScoreCard({ answers }: Pick<Props, "answers">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { name, starCount } = getGrade(computeScore(answers));
  const correctCount = countCorrectAnswers(answers);

  return (
    <Card style={styles.scoreCard}>
      <Oriole pose={starCount >= 2 ? "cheering" : "singing"} size={isCompact ? 96 : 132} />
      <View style={styles.scoreTexts}>
        <StarRating starCount={starCount} size={isCompact ? 26 : 32} />
        <Text
          variant="hero"
          aria-label={t("practice.score", { correctCount, total: answers.length })}
        >
          {correctCount}
          <Text variant="title" isSecondary>{` / ${answers.length}`}</Text>
        </Text>
        <Text role="heading" variant={isCompact ? "heading" : "title"}>
          {t(`practice.grades.${name}`)}
        </Text>
      </View>
    </Card>
  );
}

type SectionProps = Pick<Props, "getForm"> & {
  title: string;
  results: WordResult[];
  children?: ReactNode;
};

function ResultSection({ title, results, getForm, children }: SectionProps) {
  const styles = useStyles();
  if (results.length === 0) return null;
  return (
    <View>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {children}
      </View>
      <Card isFlush>
        {results.map((result, index) => (
          <Fragment key={result.wordId}>
            {index > 0 && <Divider />}
            <WordResultRow result={result} form={getForm?.(result.wordId)} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingVertical: spacing.lg, gap: spacing.md },
  scoreCard: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    backgroundColor: colors.brandSoft,
  },
  scoreTexts: { flexShrink: 1 },
  sectionHeader: {
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: spacing.xxs,
    paddingLeft: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
}));
