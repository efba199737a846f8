import { orderBy } from "es-toolkit/array/orderBy";

import type { WordToken } from "./content";
import type { NewWord } from "./records";

export const NEW_WORD_ORDERS = ["date", "letter", "mastery"] as const;
export type NewWordOrder = (typeof NEW_WORD_ORDERS)[number];

/** True for every form of a new word, and for each word of a new phrase. */
export function isNewWordToken(token: WordToken, newWordIds: ReadonlySet<string>): boolean {
  return (
    newWordIds.has(token.wordId) || (token.phraseId !== null && newWordIds.has(token.phraseId))
  );
}

/** The newest first, A to Z, or the least mastered first. Ties are in alphabetical order. */
export function sortNewWords(records: NewWord[], order: NewWordOrder): NewWord[] {
  switch (order) {
    case "date":
      return orderBy(records, ["addedAt", "wordId"], ["desc", "asc"]);
    case "letter":
      return orderBy(records, ["wordId"], ["asc"]);
    case "mastery":
      return orderBy(records, ["mastery", "wordId"], ["asc", "asc"]);
  }
}
