import { indexGroupsBy } from "../collections";

export type Answer = { wordId: string; isCorrect: boolean };

export type MasteryChange = { before: number; after: number };

/** `mastery` is null for a word that was not in New Words when the answer was saved. */
export type SavedAnswer = Answer & { mastery: MasteryChange | null };

/** `isCorrect` is true when every answer on the word was. */
export type WordResult = SavedAnswer;

/** The percentage of correct answers. Rounds down, so that 100 always means no mistake. */
export function computeScore(answers: Answer[]): number {
  return Math.floor((100 * countCorrectAnswers(answers)) / answers.length);
}

export function countCorrectAnswers(answers: Answer[]): number {
  return answers.filter((answer) => answer.isCorrect).length;
}

/** One result for each word, in the order of first appearance. */
export function summarizeAnswers(answers: SavedAnswer[]): WordResult[] {
  return [...indexGroupsBy(answers, (answer) => answer.wordId)].map(([wordId, wordAnswers]) => {
    const firstChange = wordAnswers[0]?.mastery;
    const lastChange = wordAnswers.at(-1)?.mastery;
    return {
      wordId,
      isCorrect: wordAnswers.every((answer) => answer.isCorrect),
      mastery:
        firstChange && lastChange ? { before: firstChange.before, after: lastChange.after } : null,
    };
  });
}
