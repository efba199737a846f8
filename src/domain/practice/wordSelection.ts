import { range } from "es-toolkit/math/range";

import { indexGroupsBy } from "../collections";
import type { NewWord } from "../records";
import { pickWeighted, shuffle, type RandomSource } from "./random";

const SESSION_LENGTH = 10;
const NEW_WORD_PROBABILITY = 0.7;
/** With this many new words, a session has at least `MIN_NEW_WORD_ITEM_COUNT` items on them. */
const NEW_WORD_COUNT_THRESHOLD = 3;
const MIN_NEW_WORD_ITEM_COUNT = 5;

export type WordPools = {
  /** A word that the pupil chose, which comes first. */
  firstWordId: string | null;
  newWords: Pick<NewWord, "wordId" | "mastery">[];
  lessonWordIds: string[];
};

export type SelectionOptions = {
  /** How often a word may appear when its pool is smaller than a session. */
  maxOccurrenceCount: number;
  getRandom: RandomSource;
};

type Candidate = { wordId: string; weight: number };

/** The ids of a session's words, in order. Shorter than a session only when the pools are exhausted. */
export function selectMixedWords(pools: WordPools, options: SelectionOptions): string[] {
  const { getRandom } = options;
  const newWords = pools.newWords.map(({ wordId, mastery }) => ({
    wordId,
    weight: 100 - mastery + 10,
  }));
  const lessonWords = pools.lessonWordIds.map((wordId) => ({ wordId, weight: 1 }));
  const firstWordIds = pools.firstWordId === null ? [] : [pools.firstWordId];

  const drawnCount = drawNewWordItemCount(SESSION_LENGTH - firstWordIds.length, getRandom);
  const minCount = newWords.length >= NEW_WORD_COUNT_THRESHOLD ? MIN_NEW_WORD_ITEM_COUNT : 0;
  const newWordEndIndex = firstWordIds.length + Math.max(drawnCount, minCount);

  let wordIds = appendWords(firstWordIds, newWords, newWordEndIndex, options);
  wordIds = appendWords(wordIds, lessonWords, SESSION_LENGTH, options);
  wordIds = appendWords(wordIds, newWords, SESSION_LENGTH, options);
  return separateRepeats(firstWordIds, shuffle(wordIds.slice(firstWordIds.length), getRandom));
}

/** A session on `wordIds` alone. No word is repeated before every word has been asked. */
export function selectListedWords(
  wordIds: string[],
  { maxOccurrenceCount, getRandom }: SelectionOptions,
): string[] {
  const rounds = range(maxOccurrenceCount).flatMap(() => shuffle(wordIds, getRandom));
  return separateRepeats([], rounds.slice(0, SESSION_LENGTH));
}

/** How many of `itemCount` items are drawn from New Words, before the minimum and the occurrence limit. */
export function drawNewWordItemCount(itemCount: number, getRandom: RandomSource): number {
  return range(itemCount).filter(() => getRandom() < NEW_WORD_PROBABILITY).length;
}

/** Draws from `pool` until the list has `targetLength` words or the pool is exhausted. */
function appendWords(
  selectedWordIds: string[],
  pool: Candidate[],
  targetLength: number,
  { maxOccurrenceCount, getRandom }: SelectionOptions,
): string[] {
  const occurrenceLimit = pool.length < SESSION_LENGTH ? maxOccurrenceCount : 1;
  const wordIds = [...selectedWordIds];
  const isAvailable = ({ wordId }: Candidate) =>
    wordIds.filter((selectedId) => selectedId === wordId).length < occurrenceLimit;

  while (wordIds.length < targetLength) {
    const candidate = pickWeighted(pool.filter(isAvailable), ({ weight }) => weight, getRandom);
    if (!candidate) break;
    wordIds.push(candidate.wordId);
  }
  return wordIds;
}

/** Appends `pendingWordIds` in their order, except where a word would follow itself. */
function separateRepeats(orderedWordIds: string[], pendingWordIds: string[]): string[] {
  if (pendingWordIds.length === 0) return orderedWordIds;
  // A word that fills more than half of the remaining items needs every other index from here on.
  const majorityWordId = [...indexGroupsBy(pendingWordIds, (wordId) => wordId).values()].find(
    (occurrences) => 2 * occurrences.length > pendingWordIds.length,
  )?.[0];
  const candidateIds = majorityWordId ? [majorityWordId, ...pendingWordIds] : pendingWordIds;
  const nextWordId = candidateIds.find((wordId) => wordId !== orderedWordIds.at(-1));
  if (nextWordId === undefined) return [...orderedWordIds, ...pendingWordIds];

  const nextIndex = pendingWordIds.indexOf(nextWordId);
  return separateRepeats(
    [...orderedWordIds, nextWordId],
    pendingWordIds.filter((_wordId, index) => index !== nextIndex),
  );
}
