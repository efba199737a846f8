import { once } from "es-toolkit/function/once";

import type { Book } from "./book";
import { createConcordance } from "./concordance";
import { groupWordsByLetter, groupWordsByUnit } from "./dictionarySections";
import { createDistractorIndex } from "./practice/distractorIndex";
import { createWordSearch } from "./wordSearch";

export type Dictionary = ReturnType<typeof createDictionary>;

/** The indexes over the book's words. Each is built on first use, so start-up pays for none. */
export function createDictionary(book: Book) {
  const getConcordance = once(() => createConcordance(book.getAllTokens()));
  const getWordSearch = once(() => createWordSearch(book.getWords()));
  const getDistractorIndex = once(() => createDistractorIndex(book));
  return {
    getConcordance,
    searchWords: (query: string) => getWordSearch()(query),
    getLetterSections: once(() => groupWordsByLetter(book.getWords())),
    getUnitSections: once(() => groupWordsByUnit(book, getConcordance())),
    getDistractorIndex,
    indexBuilders: [getConcordance, getWordSearch, getDistractorIndex],
  };
}
