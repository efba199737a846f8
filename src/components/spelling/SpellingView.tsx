import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AnswerFeedback } from "@/src/components/practice/AnswerFeedback";
import { ButtonRow } from "@/src/components/practice/ButtonRow";
import type { PracticeItemProps } from "@/src/components/practice/PracticeScreen";
import { screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { Word } from "@/src/domain/content";
import { useSpellingAttempts } from "@/src/hooks/useSpellingAttempts";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { SpellingInput } from "./SpellingInput";
import { SpellingPrompt } from "./SpellingPrompt";
import { SpellingResult } from "./SpellingResult";
import { SpellingStatus } from "./SpellingStatus";

const PHONETIC_HINT_ATTEMPT_COUNT = 2;

/** The buttons follow the input and not the bottom edge, so they stay put as the keyboard moves. */
export function SpellingView({
  item: word,
  response,
  isLastItem,
  onRespond,
  onNext,
}: PracticeItemProps<Word>) {
  const { t } = useTranslation();
  const { isCompact, isTall } = useLayout();
  const attempts = useSpellingAttempts(word, onRespond);
  const { wrongInputs } = attempts;

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[
          screenStyles.column,
          isCompact ? styles.compactContent : styles.content,
          isTall && styles.tallContent,
        ]}
      >
        {!isCompact && (
          <Text role="heading" isSecondary>
            {t("spelling.instruction")}
          </Text>
        )}
        <SpellingPrompt
          word={word}
          isPhoneticVisible={
            response !== undefined || wrongInputs.length >= PHONETIC_HINT_ATTEMPT_COUNT
          }
        />
        {response ? (
          <SpellingResult word={word} response={response} />
        ) : (
          <>
            <View style={!isCompact && styles.input}>
              <SpellingInput
                word={word}
                value={attempts.input}
                wrongAttemptCount={wrongInputs.length}
                onChange={attempts.changeInput}
                onSubmit={attempts.checkInput}
              />
              <SpellingStatus
                word={word}
                wrongInputs={wrongInputs}
                isKeyboardChinese={attempts.isKeyboardChinese}
              />
            </View>
            <ButtonRow
              secondary={{ label: t("spelling.showAnswer"), onPress: attempts.revealAnswer }}
              primary={{
                label: t("spelling.check"),
                disabled: attempts.letters === "",
                onPress: attempts.checkInput,
              }}
            />
          </>
        )}
      </ScrollView>
      {response && (
        <AnswerFeedback
          word={word}
          correctText={word.text}
          isCorrect={response.isCorrect}
          isLastItem={isLastItem}
          onNext={onNext}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md, gap: spacing.lg },
  compactContent: { paddingBottom: spacing.sm, gap: spacing.sm },
  tallContent: { paddingTop: 120, gap: spacing.xxl },
  input: { gap: spacing.xs },
});
