import { compact } from "es-toolkit/array/compact";
import { range } from "es-toolkit/math/range";
import diff from "fast-diff";

import type { Word } from "../content";

export const MAX_SPELLING_ATTEMPT_COUNT = 3;

type Spellings = Pick<Word, "text" | "spellingUs">;

/** False for a numeral, or any other word that the letters-only input cannot produce. */
export function canSpellWord({ text }: Pick<Word, "text">): boolean {
  return /^[a-z][a-z '’.-]*$/i.test(text);
}

/** The Latin letters of `text`, in lower case. Full-width letters count. */
export function extractLetters(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z]/g, "");
}

export function isSpellingCorrect(word: Spellings, input: string): boolean {
  return listAcceptedLetters(word).includes(extractLetters(input));
}

/**
 * Drops everything but letters, and the letters that the word has no room for. One separator after
 * a letter is kept: a pinyin keyboard writes "an's'wer" while it composes, and changing that text
 * would end or duplicate the composition.
 */
export function filterSpellingInput(word: Spellings, input: string): string {
  const maxLetterCount = Math.max(...listAcceptedLetters(word).map(({ length }) => length));
  const letterSegments = input.match(/[a-zA-Zａ-ｚＡ-Ｚ]['’\s]?/g) ?? [];
  return letterSegments.slice(0, maxLetterCount).join("");
}

export function hasChineseCharacters(text: string): boolean {
  return /[\u4e00-\u9fff]/.test(text);
}

/** The first letter after one wrong attempt, and every other letter after two. Never all of them. */
export function getHintIndexes(word: Spellings, wrongAttemptCount: number): number[] {
  const letterCount = extractLetters(word.text).length;
  if (wrongAttemptCount === 0 || letterCount === 1) return [];
  return wrongAttemptCount === 1 ? [0] : range(0, letterCount, 2);
}

/** Indexes into the letters of the answer and of the input, which are aligned by their longest match. */
export function findSpellingErrors(
  word: Spellings,
  input: string,
): { missedIndexes: number[]; extraIndexes: number[] } {
  const changes = diff(extractLetters(input), extractLetters(word.text));
  const findIndexes = (operation: number) =>
    changes
      .filter(([type]) => type === operation || type === diff.EQUAL)
      .flatMap(([type, letters]) => [...letters].map(() => type))
      .flatMap((type, index) => (type === operation ? [index] : []));
  return { missedIndexes: findIndexes(diff.INSERT), extraIndexes: findIndexes(diff.DELETE) };
}

/** `letterIndex` is null for a hyphen, an apostrophe or a full stop, which is already filled in. */
export type SpellingCell = { character: string; letterIndex: number | null };

/** One list of cells for each space-separated part of `text`. */
export function splitIntoCells(text: string): SpellingCell[][] {
  let letterCount = 0;
  return text.split(" ").map((part) =>
    [...part].map((character) => ({
      character,
      letterIndex: extractLetters(character) ? letterCount++ : null,
    })),
  );
}

function listAcceptedLetters({ text, spellingUs }: Spellings): string[] {
  return compact([text, spellingUs]).map(extractLetters);
}
