import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnswerIcon } from "@/src/components/practice/AnswerIcon";
import { Text } from "@/src/components/ui/Text";
import type { Word } from "@/src/domain/content";
import { extractLetters, findSpellingErrors } from "@/src/domain/practice/spelling";
import type { PracticeResponse } from "@/src/hooks/usePracticeSession";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { LetterBoxes, type LetterBox } from "./LetterBoxes";

type Props = { word: Word; response: PracticeResponse };

/** The right spelling, with the letters that the last attempt missed marked. */
export function SpellingResult({ word, response: { text, isCorrect } }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const answerLetters = extractLetters(word.text);
  const hasWrongAttempt = !isCorrect && text !== "";
  const { missedIndexes, extraIndexes } = findSpellingErrors(word, text);

  function getBox(index: number): LetterBox {
    const letter = answerLetters.charAt(index);
    if (isCorrect) return { letter, state: "correct" };
    return { letter, state: hasWrongAttempt && missedIndexes.includes(index) ? "wrong" : "filled" };
  }

  return (
    <View style={styles.result}>
      <View accessible role="img" aria-label={t("practice.rightAnswerIs", { answer: word.text })}>
        <LetterBoxes text={word.text} getBox={getBox} />
      </View>
      {isCorrect && (
        <View style={styles.line}>
          <AnswerIcon isCorrect size={20} />
          <Text variant="label" color={colors.correct}>
            {text === answerLetters
              ? t("practice.right")
              : t("spelling.americanSpelling", { spellingUs: word.spellingUs })}
          </Text>
        </View>
      )}
      {hasWrongAttempt && (
        <View style={styles.line}>
          <AnswerIcon isCorrect={false} size={20} />
          <Text isSecondary>{t("spelling.youWrote")}</Text>
          <Text variant="title">
            {[...text].map((letter, index) =>
              extraIndexes.includes(index) ? (
                <Text key={index} variant="title" color={colors.wrong} style={styles.extraLetter}>
                  {letter}
                </Text>
              ) : (
                letter
              ),
            )}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
  extraLetter: { textDecorationLine: "underline" },
});
