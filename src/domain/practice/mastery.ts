import type { NewWord } from "../records";

const MASTERED_THRESHOLD = 80;

type Counters = Pick<NewWord, "correctCount" | "wrongCount">;

/** The denominator exceeds `correctCount`, so the result never exceeds 100. */
export function computeMastery({ correctCount, wrongCount }: Counters): number {
  return Math.round((100 * correctCount) / (correctCount + wrongCount + 2));
}

export function isMastered(mastery: number): boolean {
  return mastery >= MASTERED_THRESHOLD;
}

export function applyAnswer(newWord: NewWord, isCorrect: boolean, time: number): NewWord {
  const counters = {
    correctCount: newWord.correctCount + (isCorrect ? 1 : 0),
    wrongCount: newWord.wrongCount + (isCorrect ? 0 : 1),
  };
  return { ...newWord, ...counters, mastery: computeMastery(counters), lastTestedAt: time };
}
