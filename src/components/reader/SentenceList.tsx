import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { DeferredContent } from "@/src/components/ui/DeferredContent";
import type { Lesson, Sentence, WordToken } from "@/src/domain/content";
import { useAutoScroll } from "@/src/hooks/useAutoScroll";
import { usePlayerState } from "@/src/hooks/usePlayer";
import type { Recitation } from "@/src/hooks/useRecitation";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSettings";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { LessonEnd } from "./LessonEnd";
import { ReaderHint } from "./ReaderHint";
import { SentenceRow } from "./SentenceRow";

type Props = {
  lesson: Lesson;
  /** The sentence to open at. Without it, the list opens at the playing sentence or at the top. */
  targetSentenceId: string | undefined;
  recitation: Recitation;
  onHoldWord: (token: WordToken | null) => void;
  onLookUp: (token: WordToken) => void;
};

export function SentenceList({
  lesson,
  targetSentenceId,
  recitation,
  onHoldWord,
  onLookUp,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { book, lessonPlayer, playerStore } = useServices();
  const { concealment, revealedSentenceIds, revealSentence } = recitation;
  const storedReadingMode = useSetting("readingMode");
  // FlashList measures its header only when it renders, so the list must render on a dismissal.
  const isHintDismissed = useSetting("isLookupHintDismissed");
  const listRef = useRef<FlashListRef<Sentence>>(null);
  const autoScroll = useAutoScroll(listRef, lesson.sentenceIds);
  const [initialIndex] = useState(() =>
    lesson.sentenceIds.indexOf(targetSentenceId ?? playerStore.getState().sentenceId ?? ""),
  );
  const markedSentenceId = usePlayerState((state) =>
    state.status === "idle" ? targetSentenceId : undefined,
  );

  function revealAndPlay(sentenceId: string) {
    revealSentence(sentenceId);
    lessonPlayer.playSentenceOnce(sentenceId);
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={book.getSentences(lesson.id)}
        keyExtractor={getSentenceId}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={NO_POSITION_CORRECTION}
        overrideProps={FIRST_RENDER_OPTIONS}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ReaderHint isReciting={concealment !== null} isDismissed={isHintDismissed} />
        }
        ListFooterComponent={
          <DeferredContent>
            <LessonEnd lesson={lesson} />
          </DeferredContent>
        }
        renderItem={({ item: sentence }) => (
          <SentenceRow
            sentence={sentence}
            readingMode={concealment ? "both" : storedReadingMode}
            concealment={revealedSentenceIds.includes(sentence.id) ? null : concealment}
            isMarked={sentence.id === markedSentenceId}
            onPlay={concealment ? revealAndPlay : lessonPlayer.playSentence}
            onHoldWord={onHoldWord}
            onLookUp={onLookUp}
          />
        )}
        {...autoScroll.scrollHandlers}
      />
      {autoScroll.offscreenSide && (
        <View style={styles.returnButton}>
          <Chip
            icon={autoScroll.offscreenSide === "above" ? ArrowUp : ArrowDown}
            label={t("reader.returnToSentence")}
            colors={{ background: colors.inverse, foreground: colors.onInverse }}
            onPress={autoScroll.scrollToCurrentSentence}
          />
        </View>
      )}
    </View>
  );
}

/** The default of 2 takes four layout passes to fill the screen. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 6 };
const NO_POSITION_CORRECTION = { disabled: true };

function getSentenceId(sentence: Sentence): string {
  return sentence.id;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  returnButton: { position: "absolute", bottom: spacing.sm, alignSelf: "center", maxWidth: "92%" },
});
