import { useRef, useState } from "react";

import type { Answer } from "@/src/domain/practice/answers";
import {
  createCloze,
  findNextEmptyIndex,
  markCloze,
  type ClozeBlank,
} from "@/src/domain/practice/cloze";
import { playAnswerHaptic } from "@/src/services/answerHaptics";

import { useServices } from "./useServices";

export type ClozeState = {
  blanks: ClozeBlank[];
  /** The chosen option of each blank. */
  choices: (string | null)[];
  activeIndex: number;
  /** Null until the exercise has been submitted and saved. */
  answers: Answer[] | null;
};

export function useClozeExercise(lessonId: string) {
  const { book, dictionary, device, attemptRepository, reportSaveError } = useServices();

  function createState(previousBlanks: ClozeBlank[]): ClozeState {
    const blanks = createCloze(book, lessonId, {
      index: dictionary.getDistractorIndex(),
      previousBlanks,
      getRandom: device.getRandom,
    });
    return { blanks, choices: blanks.map(() => null), activeIndex: 0, answers: null };
  }

  const [state, setState] = useState(() => createState([]));
  // The second tap of a double tap can arrive before the save ends, so state cannot reject it.
  const submittedBlanksRef = useRef<ClozeBlank[]>(null);
  const { blanks, activeIndex } = state;

  function chooseOption(option: string): void {
    const choices = state.choices.map((choice, index) => (index === activeIndex ? option : choice));
    const nextIndex = findNextEmptyIndex(choices, activeIndex) ?? activeIndex;
    setState({ ...state, choices, activeIndex: nextIndex });
  }

  function submitAnswers(): void {
    if (submittedBlanksRef.current === blanks) return;
    submittedBlanksRef.current = blanks;
    const answers = markCloze(blanks, state.choices);
    attemptRepository.recordCloze(lessonId, answers).then(
      () => {
        const firstWrongIndex = answers.findIndex(({ isCorrect }) => !isCorrect);
        setState({ ...state, answers, activeIndex: Math.max(firstWrongIndex, 0) });
        playAnswerHaptic(true);
      },
      (error) => {
        submittedBlanksRef.current = null;
        reportSaveError(error);
      },
    );
  }

  return {
    state,
    activateBlank: (index: number) => setState({ ...state, activeIndex: index }),
    chooseOption,
    submitAnswers,
    restartExercise: () => setState(createState(blanks)),
  };
}
