import { useState } from "react";

import type { Word } from "@/src/domain/content";
import {
  extractLetters,
  filterSpellingInput,
  hasChineseCharacters,
  isSpellingCorrect,
  MAX_SPELLING_ATTEMPT_COUNT,
} from "@/src/domain/practice/spelling";
import { playAnswerHaptic } from "@/src/services/answerHaptics";

import { useWordPlayer } from "./usePlayer";
import type { PracticeResponse } from "./usePracticeSession";
import { useRecordInteraction } from "./useStudyTime";

/** The attempts on one word. `onRespond` is called once the word is solved or has none left. */
export function useSpellingAttempts(word: Word, onRespond: (response: PracticeResponse) => void) {
  const recordInteraction = useRecordInteraction();
  const { play } = useWordPlayer();
  const [input, setInput] = useState("");
  const [wrongInputs, setWrongInputs] = useState<string[]>([]);
  const [isKeyboardChinese, setIsKeyboardChinese] = useState(false);
  const letters = extractLetters(input);

  function changeInput(text: string): void {
    recordInteraction();
    setIsKeyboardChinese(hasChineseCharacters(text));
    setInput(filterSpellingInput(word, text));
  }

  function checkInput(): void {
    if (letters === "") return;
    const isCorrect = isSpellingCorrect(word, letters);
    if (isCorrect || wrongInputs.length + 1 === MAX_SPELLING_ATTEMPT_COUNT) {
      onRespond({ text: letters, isCorrect });
      return;
    }
    setWrongInputs([...wrongInputs, letters]);
    setInput("");
    playAnswerHaptic(false);
    void play(word.audioKey);
  }

  function revealAnswer(): void {
    onRespond({ text: wrongInputs.at(-1) ?? "", isCorrect: false });
  }

  return { input, letters, wrongInputs, isKeyboardChinese, changeInput, checkInput, revealAnswer };
}
