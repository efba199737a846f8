import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnswerFeedback } from "@/src/components/practice/AnswerFeedback";
import type { PracticeItemProps } from "@/src/components/practice/PracticeScreen";
import { screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { TestQuestion } from "@/src/domain/practice/testQuestions";
import { useBook } from "@/src/hooks/useBook";
import { useIsWithinDoubleTap } from "@/src/hooks/useIsWithinDoubleTap";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { OptionButton, type OptionState } from "./OptionButton";
import { QuestionPrompt } from "./QuestionPrompt";

export function QuestionView({
  item: question,
  response,
  isFirstItem,
  isLastItem,
  onRespond,
  onNext,
}: PracticeItemProps<TestQuestion>) {
  const { t } = useTranslation();
  const { isCompact, isLandscapePhone, isTall } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const word = useBook().getWord(question.wordId);
  const scrollRef = useRef<ScrollViewInstance>(null);
  // On a small phone the last option appears where Next was.
  const mayFollowNextButton = useIsWithinDoubleTap() && !isFirstItem;
  const regularGap = isTall ? spacing.lg : spacing.md;
  const gap = isCompact ? spacing.sm : regularGap;

  function getOptionState(option: string): OptionState {
    if (!response) return "idle";
    if (option === question.correct) return "correct";
    return option === response.text ? "wrong" : "idle";
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[
          screenStyles.column,
          { paddingBottom: response ? gap : bottom + gap },
        ]}
        // On a small screen the feedback would otherwise cover the last options.
        onLayout={() => response && scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <Text role="heading" isSecondary style={!isCompact && styles.instruction}>
          {t(`wordTest.instructions.${question.type}`)}
        </Text>
        <QuestionPrompt type={question.type} word={word} isAnswered={response !== undefined} />
        <View
          role="group"
          aria-label={t("wordTest.options")}
          style={[{ gap }, isLandscapePhone && styles.optionGrid]}
        >
          {question.options.map((option) => (
            <OptionButton
              key={option}
              text={option}
              state={getOptionState(option)}
              isAnswered={response !== undefined}
              disabled={response !== undefined || mayFollowNextButton}
              onPress={() => onRespond({ text: option, isCorrect: option === question.correct })}
            />
          ))}
        </View>
      </ScrollView>
      {response && (
        <AnswerFeedback
          word={word}
          correctText={question.correct}
          isCorrect={response.isCorrect}
          isLastItem={isLastItem}
          onNext={onNext}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { marginTop: spacing.lg },
  optionGrid: { flexDirection: "row", flexWrap: "wrap" },
});
