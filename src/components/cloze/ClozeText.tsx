import { sum } from "es-toolkit/math/sum";
import { useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SentenceFrame } from "@/src/components/reader/SentenceFrame";
import { TokenFlow } from "@/src/components/reader/TokenFlow";
import { Text } from "@/src/components/ui/Text";
import type { Lesson, WordToken } from "@/src/domain/content";
import { maskSentence } from "@/src/domain/practice/cloze";
import { useBook } from "@/src/hooks/useBook";
import type { ClozeState } from "@/src/hooks/useClozeExercise";
import { useLessonTextStyle } from "@/src/hooks/useLessonTextStyle";
import { spacing } from "@/src/theme/metrics";

import { Blank } from "./Blank";

/** How much of the free height stays above the active sentence. */
const ACTIVE_SENTENCE_POSITION = 0.4;
/** These fill a phone's screen above the options. The others follow in a background render. */
const FIRST_SENTENCE_COUNT = 5;

type Props = {
  lesson: Lesson;
  state: ClozeState;
  onPressBlank: (blankIndex: number, sentenceId: string) => void;
};

export function ClozeText({ lesson, state, onPressBlank }: Props) {
  const { blanks, choices, activeIndex, answers } = state;
  const { t } = useTranslation();
  const book = useBook();
  const textStyle = useLessonTextStyle().en;
  const sentences = book.getSentences(lesson.id);
  const renderedCount = useDeferredValue(sentences.length, FIRST_SENTENCE_COUNT);
  const activeSentenceId = blanks[activeIndex]?.token.sentenceId ?? "";
  // Row 0 is the instruction.
  const activeRowIndex = lesson.sentenceIds.indexOf(activeSentenceId) + 1;
  const { scrollRef, recordViewportLayout, recordRowLayout } = useRowScroll(activeRowIndex);

  function renderWord(token: WordToken) {
    const blankIndex = blanks.findIndex((blank) => blank.token === token);
    if (blankIndex < 0) {
      return (
        <Text aria-hidden style={textStyle}>
          {token.surface}
        </Text>
      );
    }
    const tokens = book.getTokens(token.sentenceId);
    return (
      <Blank
        number={blankIndex + 1}
        maskedSentence={maskSentence(tokens, blanks, t("cloze.placeholder"))}
        choice={choices[blankIndex] ?? null}
        answer={answers ? token.surface : null}
        isActive={blankIndex === activeIndex}
        unitNumber={lesson.unit}
        onPress={() => onPressBlank(blankIndex, token.sentenceId)}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={recordViewportLayout}
      contentContainerStyle={styles.content}
    >
      <View onLayout={(event) => recordRowLayout(0, event)} style={styles.instruction}>
        <Text role="heading" variant="heading">
          {t("cloze.title")}
        </Text>
        <Text variant="caption" isSecondary>
          {t(answers ? "cloze.reviewInstruction" : "cloze.instruction")}
        </Text>
      </View>
      {sentences.slice(0, renderedCount).map((sentence, index) => (
        <View key={sentence.id} onLayout={(event) => recordRowLayout(index + 1, event)}>
          <SentenceFrame
            sentence={sentence}
            isHighlighted={!answers && sentence.id === activeSentenceId}
            isTranslationVisible
          >
            <TokenFlow sentenceId={sentence.id} renderWord={renderWord} />
          </SentenceFrame>
        </View>
      ))}
    </ScrollView>
  );
}

/** Scrolls a row into view each time that it becomes the active one. */
function useRowScroll(activeRowIndex: number) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const viewportHeightRef = useRef(0);
  const rowHeightsRef = useRef<number[]>([]);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const rowHeights = rowHeightsRef.current;
    const freeHeight = Math.max(0, viewportHeightRef.current - (rowHeights[activeRowIndex] ?? 0));
    const y = sum(rowHeights.slice(0, activeRowIndex)) - freeHeight * ACTIVE_SENTENCE_POSITION;
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
  }, [activeRowIndex, isMotionReduced]);

  return {
    scrollRef,
    recordViewportLayout({ nativeEvent }: LayoutChangeEvent) {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
    recordRowLayout(rowIndex: number, { nativeEvent }: LayoutChangeEvent) {
      rowHeightsRef.current[rowIndex] = nativeEvent.layout.height;
    },
  };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  instruction: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
});
