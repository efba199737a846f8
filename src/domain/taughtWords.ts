import { uniq } from "es-toolkit/array/uniq";

import type { Book } from "./book";
import { indexGroupsBy } from "./collections";
import { getSenses, type FormLabel, type KeyWord, type Word, type WordForm } from "./content";

const MAX_BRIEF_SENSE_COUNT = 2;

/** A word in the form that is to be learnt. `form` is undefined for the headword. */
export type TaughtWord = { word: Word; form: WordForm | undefined };

/** `formLabel` is null for the words that are taught as headwords. */
export type TaughtWordGroup = { formLabel: FormLabel | null; taughtWords: TaughtWord[] };

export function listUnitWords(book: Book, unitNumber: number): TaughtWord[] {
  return book.getUnit(unitNumber).keyWords.flatMap((keyWord) => expandKeyWord(book, keyWord));
}

/** Each word in the forms of the first unit that teaches it, or else as its headword. */
export function listTaughtWords(book: Book, wordIds: string[]): TaughtWord[] {
  const keyWords = book.info.units.flatMap((unit) => unit.keyWords);
  return wordIds.flatMap((wordId) => {
    const keyWord = keyWords.find((candidate) => candidate.wordId === wordId);
    return expandKeyWord(book, keyWord ?? { wordId, formIndexes: [] });
  });
}

/** In the order of each group's first word. */
export function groupByFormLabel(taughtWords: TaughtWord[]): TaughtWordGroup[] {
  const groups = indexGroupsBy(taughtWords, ({ form }) => form?.label ?? null);
  return [...groups].map(([formLabel, members]) => ({ formLabel, taughtWords: members }));
}

/** The first meanings of the word's main part of speech. */
export function getBriefMeaning(word: Word): string {
  const senses = getSenses(word).filter(({ pos }) => pos === word.pos);
  return uniq(senses.map(({ zh }) => zh))
    .slice(0, MAX_BRIEF_SENSE_COUNT)
    .join("；");
}

function expandKeyWord(book: Book, { wordId, formIndexes }: KeyWord): TaughtWord[] {
  const word = book.getWord(wordId);
  if (formIndexes.length === 0) return [{ word, form: undefined }];
  return formIndexes.map((formIndex) => ({ word, form: word.forms[formIndex] }));
}
