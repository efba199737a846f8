import type { Phonemes } from "./phonemes";

export type UtteranceWord = {
  text: string;
  /** One list for each spoken word ("1.65" has four), or null to leave it to the synthesiser. */
  phonemes: Phonemes[] | null;
  /** The punctuation mark after the word, or an empty string. */
  punctuation: string;
};

export type Utterance = UtteranceWord[];

/** Reduces the text between two words to the mark that decides the pause and the intonation. */
export function findPunctuation(separator: string): string {
  return /[.!?]/.exec(separator)?.[0] ?? (/[,;:()–—…]| - /.test(separator) ? "," : "");
}
