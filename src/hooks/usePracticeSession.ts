import { useRef, useState } from "react";

import type { SavedAnswer } from "@/src/domain/practice/answers";
import type { SessionKind } from "@/src/domain/practice/sessionPlan";
import { playAnswerHaptic } from "@/src/services/answerHaptics";

import { useWordPlayer } from "./usePlayer";
import { usePracticeActivity } from "./usePracticeActivity";
import { useServices } from "./useServices";

/** `text` is the option that the pupil chose, or the spelling that the pupil typed last. */
export type PracticeResponse = { text: string; isCorrect: boolean };

type Session = { kind: SessionKind; lessonId: string | null; wordIds: string[] };

/** An answer is shown only once it is saved. After a failed save the item can be answered again. */
export function usePracticeSession({ kind, lessonId, wordIds }: Session) {
  const { book, attemptRepository, reportSaveError } = useServices();
  const wordPlayer = useWordPlayer();
  const [itemIndex, setItemIndex] = useState(0);
  const [answers, setAnswers] = useState<(SavedAnswer & PracticeResponse)[]>([]);
  // The second tap of a double tap can arrive before the save ends, so state cannot reject it.
  const submittedIndexRef = useRef<number>(null);
  const wordId = wordIds[itemIndex];
  usePracticeActivity({ lessonId, wordId });

  function submitResponse(response: PracticeResponse): void {
    if (wordId === undefined || submittedIndexRef.current === itemIndex) return;
    submittedIndexRef.current = itemIndex;
    const { isCorrect } = response;
    attemptRepository.recordAnswers({ kind, lessonId, answers: [{ wordId, isCorrect }] }).then(
      (savedAnswers) => {
        setAnswers([...answers, ...savedAnswers.map((answer) => ({ ...answer, ...response }))]);
        playAnswerHaptic(isCorrect);
      },
      (error) => {
        submittedIndexRef.current = null;
        reportSaveError(error);
      },
    );
    void wordPlayer.play(book.getWord(wordId).audioKey);
  }

  function showNextItem(): void {
    wordPlayer.stop();
    setItemIndex(answers.length);
  }

  return { itemIndex, answers, submitResponse, showNextItem };
}
