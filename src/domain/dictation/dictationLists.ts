import { isEqual } from "es-toolkit/predicate/isEqual";

import type { Book } from "../book";
import { isUnitLocked } from "../lessonAccess";
import { sortNewWords } from "../newWords";
import { canSpellWord } from "../practice/spelling";
import type { NewWord } from "../records";
import { listTaughtWords, listUnitWords, type TaughtWord } from "../taughtWords";

/** Limits New Words and mistakes, which grow without bound. A unit is dictated whole. */
export const MAX_DICTATION_WORD_COUNT = 20;

export type DictationSource =
  { kind: "newWords" } | { kind: "mistakes" } | { kind: "unit"; unitNumber: number };

export type DictationList = {
  source: DictationSource;
  taughtWords: TaughtWord[];
  /** True when `MAX_DICTATION_WORD_COUNT` left words out. */
  isTruncated: boolean;
  isLocked: boolean;
};

type Context = {
  book: Book;
  newWords: NewWord[];
  /** The most recent first. */
  incorrectWordIds: string[];
  isUnlocked: boolean;
};

export function createDictationLists(context: Context): DictationList[] {
  const { book, newWords, incorrectWordIds } = context;
  const leastMasteredWords = sortNewWords(newWords, "mastery").map(({ wordId }) => ({
    word: book.getWord(wordId),
    form: undefined,
  }));
  const unitLists = book.info.units.map(({ number }) => createUnitList(number, context));
  return [
    createLimitedList({ kind: "newWords" }, leastMasteredWords),
    createLimitedList({ kind: "mistakes" }, listTaughtWords(book, incorrectWordIds)),
    ...unitLists.filter(({ taughtWords }) => taughtWords.length > 0),
  ];
}

export function canDictateList({ taughtWords, isLocked }: DictationList): boolean {
  return taughtWords.length > 0 && !isLocked;
}

/** The list of `source` if it can be dictated, or else the first that can. */
export function findSelectedList(
  lists: DictationList[],
  source: DictationSource,
): DictationList | undefined {
  const availableLists = lists.filter(canDictateList);
  return availableLists.find((list) => isEqual(list.source, source)) ?? availableLists[0];
}

function createLimitedList(source: DictationSource, candidates: TaughtWord[]): DictationList {
  const taughtWords = candidates.filter(canDictateWord);
  return {
    source,
    taughtWords: taughtWords.slice(0, MAX_DICTATION_WORD_COUNT),
    isTruncated: taughtWords.length > MAX_DICTATION_WORD_COUNT,
    isLocked: false,
  };
}

function createUnitList(unitNumber: number, { book, isUnlocked }: Context): DictationList {
  return {
    source: { kind: "unit", unitNumber },
    taughtWords: listUnitWords(book, unitNumber).filter(canDictateWord),
    isTruncated: false,
    isLocked: isUnitLocked(book.lessons, unitNumber, { isUnlocked }),
  };
}

function canDictateWord({ word }: TaughtWord): boolean {
  return canSpellWord(word);
}
