import type { PartOfSpeech } from "@/src/domain/content";

import type { Entry } from "./types";

const CONTENT_PARTS_OF_SPEECH: PartOfSpeech[] = ["noun", "verb", "adjective", "adverb", "phrase"];

/** Grammatical words and titles, which dictionaries list as verbs, adverbs or nouns. */
const FUNCTION_WORDS = new Set([
  ...["be", "do", "have", "let", "not", "no", "yes", "as", "so", "there"],
  ...["how", "when", "where", "why"],
  ...["mr", "mr.", "mrs", "mrs.", "ms", "ms.", "dr", "dr."],
]);

export function isContentWord({ pos, text }: Pick<Entry, "pos" | "text">): boolean {
  const isNumeral = /^[\d.,:]+$/.test(text);
  return (
    CONTENT_PARTS_OF_SPEECH.includes(pos) && !isNumeral && !FUNCTION_WORDS.has(text.toLowerCase())
  );
}
