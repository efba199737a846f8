import { uniq } from "es-toolkit/array/uniq";
import { uniqBy } from "es-toolkit/array/uniqBy";

import { indexGroupsBy } from "./collections";
import { isWordToken, type Token, type WordToken } from "./content";
import type { WordLookup } from "./wordLookup";

/** Where the lessons use each word and phrase. Every list is in reading order. */
export type Concordance = {
  getSentenceIds: (wordId: string) => string[];
  /** The phrases that the word is part of. */
  getPhraseIds: (wordId: string) => string[];
  /** The words of a phrase, in the senses of its first use. Empty for a single word. */
  getPhraseWords: (phraseId: string) => WordLookup[];
};

export function createConcordance(tokens: Token[]): Concordance {
  const wordTokens = tokens.filter(isWordToken);
  const tokensByWordId = indexGroupsBy(wordTokens, (token) => token.wordId);
  const tokensByPhraseId = indexGroupsBy(wordTokens, (token) => token.phraseId);
  const getTokens = (wordId: string): WordToken[] =>
    tokensByWordId.get(wordId) ?? tokensByPhraseId.get(wordId) ?? [];

  return {
    getSentenceIds: (wordId) => uniq(getTokens(wordId).map((token) => token.sentenceId)),
    getPhraseIds: (wordId) =>
      uniq((tokensByWordId.get(wordId) ?? []).flatMap((token) => token.phraseId ?? [])),
    getPhraseWords: (phraseId) =>
      uniqBy(tokensByPhraseId.get(phraseId) ?? [], (token) => token.wordId).map(
        ({ wordId, senseIndex }) => ({ wordId, senseIndex }),
      ),
  };
}
