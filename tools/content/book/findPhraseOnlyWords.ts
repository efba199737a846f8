import { groupByKeys } from "../collections";
import type { Entry, ResolvedSentence } from "./types";

/** Returns the words that the sentences use only inside phrases, such as "course" in "of course". */
export function findPhraseOnlyWords(sentences: ResolvedSentence[]): Set<Entry> {
  const tokensByEntry = groupByKeys(
    sentences.flatMap(({ tokens }) => tokens),
    ({ word }) => (word ? [word.entry] : []),
  );
  return new Set(
    [...tokensByEntry]
      .filter(([, tokens]) => tokens.every(({ phrase }) => phrase !== null))
      .map(([entry]) => entry),
  );
}
