import { partition } from "es-toolkit/array/partition";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import type { Sentence } from "@/src/domain/content";
import { isLessonLocked } from "@/src/domain/lessonAccess";
import { useBook } from "@/src/hooks/useBook";
import { useDictionary } from "@/src/hooks/useDictionary";
import { useOpenLesson } from "@/src/hooks/useOpenLesson";
import { useLessonPlayer } from "@/src/hooks/usePlayer";
import { useSetting } from "@/src/hooks/useSettings";

import { SentenceRow } from "./SentenceRow";

/** The commonest words are in over a hundred sentences, and the page is not virtualised. */
const PAGE_SIZE = 10;

type Props = { wordId: string; onClose: () => void };

/** The book's sentences that use a word. Those that can be opened come first. */
export function SentencesPage({ wordId, onClose }: Props) {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const book = useBook();
  const lessonPlayer = useLessonPlayer();
  const isUnlocked = useSetting("unlocked");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const isLocked = ({ lessonId }: Sentence) =>
    isLessonLocked(book.getLesson(lessonId), { isUnlocked });
  const sentenceIds = useDictionary().getConcordance().getSentenceIds(wordId);
  const [lockedSentences, openSentences] = partition(sentenceIds.map(book.getSentence), isLocked);
  const sentences = [...openSentences, ...lockedSentences];

  function openSentence({ id, lessonId }: Sentence) {
    // Otherwise closing would resume the lesson, which scrolls away from this sentence.
    lessonPlayer.pause();
    onClose();
    openLesson(book.getLesson(lessonId), id);
  }

  return (
    <View>
      <Text role="heading" variant="title">
        {t("wordPopup.sentenceCount", { count: sentences.length })}
      </Text>
      {sentences.slice(0, visibleCount).map((sentence) => (
        <SentenceRow
          key={sentence.id}
          sentence={sentence}
          wordId={wordId}
          isLocked={isLocked(sentence)}
          onPress={() => openSentence(sentence)}
        />
      ))}
      {visibleCount < sentences.length && (
        <Button
          variant="plain"
          label={t("wordPopup.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
