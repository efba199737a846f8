import type { Book } from "../book";
import type { Pronunciation, Word } from "../content";
import { shuffle, type RandomSource } from "../practice/random";
import { extractLetters } from "../practice/spelling";
import { getBriefMeaning, type TaughtWord } from "../taughtWords";

const BASE_WRITING_SECONDS = 3;
const WRITING_SECONDS_PER_LETTER = 0.8;

export type DictationItem = TaughtWord & {
  /** What is read aloud, and so what the pupil must write. */
  spoken: Pronunciation & { text: string };
  /** The Chinese meaning, without any English. */
  hint: string;
  /** True when the sound alone cannot tell the pupil which word of the book to write. */
  hasHomophone: boolean;
  writingSeconds: number;
};

/** In random order, so that the order of the list is no help. */
export function createDictationItems(
  book: Book,
  taughtWords: TaughtWord[],
  getRandom: RandomSource,
): DictationItem[] {
  const spellings = book.getWords().flatMap((word) => [word, ...word.forms]);
  return shuffle(taughtWords, getRandom).map(({ word, form }) => {
    const spoken = form ?? word;
    return {
      word,
      form,
      spoken,
      hint: getHint(word),
      hasHomophone: spellings.some((spelling) => areHomophones(spelling, spoken)),
      writingSeconds: getWritingSeconds(spoken.text),
    };
  });
}

export function getWritingSeconds(text: string): number {
  const letterCount = extractLetters(text).length;
  return Math.round(BASE_WRITING_SECONDS + WRITING_SECONDS_PER_LETTER * letterCount);
}

/** A meaning can name English words, as in "能，会（can的过去式）". */
function getHint(word: Word): string {
  return getBriefMeaning(word).replace(/（[^（）]*[a-z][^（）]*）|[a-z]+/gi, "");
}

function areHomophones(first: DictationItem["spoken"], second: DictationItem["spoken"]): boolean {
  const isSameSound =
    first.phonetic === second.phonetic ||
    (first.phoneticUs ?? first.phonetic) === (second.phoneticUs ?? second.phonetic);
  return isSameSound && first.text.toLowerCase() !== second.text.toLowerCase();
}
