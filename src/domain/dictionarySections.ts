import { partition } from "es-toolkit/array/partition";

import type { Book } from "./book";
import { indexGroupsBy } from "./collections";
import type { Concordance } from "./concordance";
import type { Word } from "./content";
import type { WordLookup } from "./wordLookup";

const NON_LETTER_INITIAL = "#";

export type BrowseSection = { lookups: WordLookup[] } & (
  { kind: "letter"; letter: string } | { kind: "keyWords" | "otherWords"; unitNumber: number }
);

/** Numerals come last, under "#". */
export function groupWordsByLetter(words: Word[]): BrowseSection[] {
  const sections = Array.from(indexGroupsBy(words, getInitial), ([letter, letterWords]) => ({
    kind: "letter" as const,
    letter,
    lookups: letterWords.map((word) => ({ wordId: word.id })),
  }));
  return partition(sections, ({ letter }) => letter !== NON_LETTER_INITIAL).flat();
}

/** Each unit's key words, then the other words that the book first uses in that unit. */
export function groupWordsByUnit(book: Book, concordance: Concordance): BrowseSection[] {
  const { units } = book.info;
  const keyWordIds = new Set(units.flatMap((unit) => unit.keyWords.map(({ wordId }) => wordId)));
  const otherWordsByUnit = indexGroupsBy(
    book.getWords().filter((word) => !keyWordIds.has(word.id)),
    (word) => {
      const [sentenceId] = concordance.getSentenceIds(word.id);
      return sentenceId ? book.getLesson(book.getSentence(sentenceId).lessonId).unit : null;
    },
  );

  return units
    .flatMap(({ number: unitNumber, keyWords }): BrowseSection[] => [
      {
        kind: "keyWords",
        unitNumber,
        lookups: keyWords.map(({ wordId, formIndexes }) => ({ wordId, formIndex: formIndexes[0] })),
      },
      {
        kind: "otherWords",
        unitNumber,
        lookups: (otherWordsByUnit.get(unitNumber) ?? []).map((word) => ({ wordId: word.id })),
      },
    ])
    .filter(({ lookups }) => lookups.length > 0);
}

function getInitial(word: Word): string {
  return /^[a-z]/i.test(word.text) ? word.text.charAt(0).toUpperCase() : NON_LETTER_INITIAL;
}
