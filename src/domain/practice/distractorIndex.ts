import type { Book } from "../book";
import { indexGroupsBy } from "../collections";
import {
  getSenses,
  isWordToken,
  type FormLabel,
  type PartOfSpeech,
  type Token,
  type Word,
} from "../content";

/** A word in one of its forms. `label` is null for the headword. */
export type Inflection = { word: Word; text: string; phonetic: string; label: FormLabel | null };

export type Candidate = Inflection & {
  /** From all of the word's senses. */
  meaningCharacters: string[];
  /** The `getPrecedingWord` of each token of the book that has this text. */
  precedingWords: Set<string>;
};

export type DistractorIndex = {
  candidates: Candidate[];
  candidatesByClass: Map<string, Candidate[]>;
};

/** Leaves out a word that the book uses only inside a phrase, such as "dining". */
export function createDistractorIndex(book: Book): DistractorIndex {
  const tokens = book.getAllTokens().filter(isWordToken);
  const tokensByText = indexGroupsBy(tokens, ({ surface }) => surface.toLowerCase());
  const standaloneWordIds = new Set(
    tokens.filter(({ phraseId }) => phraseId === null).map(({ wordId }) => wordId),
  );

  const candidates = [...standaloneWordIds].map(book.getWord).flatMap((word) => {
    const meaningCharacters = getSenses(word).flatMap(({ zh }) => listMeaningCharacters(zh));
    return listInflections(word).map((inflection) => {
      const occurrences = tokensByText.get(inflection.text.toLowerCase()) ?? [];
      const precedingWords = new Set(occurrences.map((token) => getPrecedingWord(book, token)));
      return { ...inflection, meaningCharacters, precedingWords };
    });
  });
  return {
    candidates,
    candidatesByClass: indexGroupsBy(candidates, (candidate) =>
      getClassKey(candidate, candidate.word.pos),
    ),
  };
}

/** The headword, then the forms. */
export function listInflections(word: Word): Inflection[] {
  return [
    { word, text: word.text, phonetic: word.phonetic, label: null },
    ...word.forms.map(({ text, phonetic, label }) => ({ word, text, phonetic, label })),
  ];
}

/** Inflections with the same key can stand in the same position, and look alike. */
export function getClassKey({ word, text, label }: Inflection, pos: PartOfSpeech): string {
  const shape = [/^[A-Z]/, /^\d/, /['’]/].map((pattern) => pattern.test(text));
  return [pos, label, word.isContentWord, ...shape].join();
}

/** In lower case. Empty at the start of a sentence and after punctuation. */
export function getPrecedingWord(book: Book, { sentenceId, index }: Token): string {
  const token = book.getTokens(sentenceId)[index - 1];
  return token && isWordToken(token) ? token.surface.toLowerCase() : "";
}

/**
 * A translation rarely repeats a gloss exactly (看见 becomes 看到), so meanings are compared by
 * character. A final 的 or 地 only marks an adjective or an adverb.
 */
export function listMeaningCharacters(zh: string): string[] {
  return zh.replace(/（[^）]*）|[的地](?=，|；|$)/g, "").match(/[\u4e00-\u9fff]/g) ?? [];
}
