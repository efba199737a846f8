import { minBy } from "es-toolkit/array/minBy";

import type { Book } from "../book";
import type { QuestionItem } from "../content";
import { shuffle, type RandomSource } from "./random";

export type TestQuestion = QuestionItem & { options: string[] };

/** A repeated word gets another type of question each time, and the types are kept in balance. */
export function createTestQuestions(
  book: Pick<Book, "getQuestions">,
  wordIds: string[],
  getRandom: RandomSource,
): TestQuestion[] {
  const questions: TestQuestion[] = [];
  for (const wordId of wordIds) {
    const unusedItems = book
      .getQuestions(wordId)
      .filter((item) => !questions.some(({ id }) => id === item.id));
    const item = minBy(
      shuffle(unusedItems, getRandom),
      ({ type }) => questions.filter((question) => question.type === type).length,
    );
    if (!item) throw new RangeError(`wordId "${wordId}" occurs more often than it has questions`);
    questions.push({ ...item, options: shuffle([item.correct, ...item.distractors], getRandom) });
  }
  return questions;
}
