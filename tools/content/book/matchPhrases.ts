import { range } from "es-toolkit";

import { groupByKeys } from "../collections";
import type { TextToken } from "../text/tokenize";
import type { Annotation } from "./assignAnnotations";
import type { Lexicon } from "./lexicon";
import type { EntryForm } from "./types";
import { NO_PHRASE } from "./validateRows";

/** Returns the phrase of each token index: annotated ones, then the longest from left to right. */
export function matchPhrases(
  tokens: TextToken[],
  annotations: Map<number, Annotation>,
  lexicon: Lexicon,
): Map<number, EntryForm> {
  const phrases = new Map<number, EntryForm>();
  const findForms = (indexes: number[]) =>
    lexicon.findForms(indexes.map((index) => tokens[index]?.surface ?? ""));
  const getPhraseId = (index: number) => annotations.get(index)?.phraseId ?? null;

  const annotatedIndexes = groupByKeys(tokens.keys(), (index) => [getPhraseId(index)]);
  for (const [phraseId, indexes] of annotatedIndexes) {
    const entry = phraseId && phraseId !== NO_PHRASE && lexicon.entriesById.get(phraseId);
    if (!entry) continue;
    const phrase = findForms(indexes).find((form) => form.entry === entry);
    for (const index of indexes) phrases.set(index, phrase ?? { entry, formIndex: null });
  }

  for (let start = 0; start < tokens.length; start += 1) {
    for (let end = Math.min(start + lexicon.maxTokenCount, tokens.length); end > start + 1; end--) {
      const indexes = range(start, end);
      const phrase = findForms(indexes).find(({ entry }) =>
        indexes.every((index) => (getPhraseId(index) ?? entry.id) === entry.id),
      );
      if (!phrase) continue;
      for (const index of indexes) phrases.set(index, phrase);
      start = end - 1;
      break;
    }
  }
  return phrases;
}
