import { compact } from "es-toolkit/array/compact";
import { uniq } from "es-toolkit/array/uniq";
import { uniqBy } from "es-toolkit/array/uniqBy";

import { indexGroupsBy } from "./collections";
import { getSenses, type Word } from "./content";
import type { WordLookup } from "./wordLookup";

const CHINESE_CHARACTER = /[\u3400-\u9fff]/;
const MEANING_SEPARATOR = /[,;、]/;
const USAGE_NOTE = /\(.*?\)/g;
const WORD_SEPARATORS = /[ '.-]/g;

type SearchTerm = { text: string; lookup: WordLookup };

/** Returns each matching word once, best match first. */
export type WordSearch = (query: string) => WordLookup[];

export function createWordSearch(words: Word[]): WordSearch {
  const spellings = [...words.flatMap(getHeadwordTerms), ...words.flatMap(getFormTerms)];
  const spellingsByInitial = indexGroupsBy(spellings, ({ text }) => text.charAt(0));
  const phrases = spellings.filter(({ text }) => /[ -]/.test(text));
  const joinedSpellings = spellings.map((term) => ({ ...term, text: removeSeparators(term.text) }));
  const meanings = words.flatMap(getMeaningTerms);

  function searchEnglish(query: string): SearchTerm[] {
    const matches = [
      ...matchPrefix(spellingsByInitial.get(query.charAt(0)) ?? [], query),
      ...phrases.filter(({ text }) => text.includes(` ${query}`) || text.includes(`-${query}`)),
    ];
    if (matches.length > 0) return matches;
    // Pupils type "didnt" and "icecream", and a pinyin keyboard puts spaces between syllables.
    return matchPrefix(joinedSpellings, removeSeparators(query));
  }

  function searchChinese(query: string): SearchTerm[] {
    const matches = meanings.filter(({ text }) => text.includes(query));
    return [...matchPrefix(matches, query), ...matches];
  }

  return (rawQuery) => {
    const query = normalizeSearchText(rawQuery);
    if (query === "") return [];
    const terms = CHINESE_CHARACTER.test(query) ? searchChinese(query) : searchEnglish(query);
    return uniqBy(terms, ({ lookup }) => lookup.wordId).map(({ lookup }) => lookup);
  };
}

/** Folds case, full-width characters, curly apostrophes and runs of white space. */
function normalizeSearchText(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, " ").trim();
}

/** Exact matches come first. */
function matchPrefix(terms: SearchTerm[], prefix: string): SearchTerm[] {
  if (prefix === "") return [];
  const matches = terms.filter(({ text }) => text.startsWith(prefix));
  return [...matches.filter(({ text }) => text === prefix), ...matches];
}

function getHeadwordTerms(word: Word): SearchTerm[] {
  return compact([word.text, word.spellingUs]).map((text) => ({
    text: normalizeSearchText(text),
    lookup: { wordId: word.id },
  }));
}

function getFormTerms(word: Word): SearchTerm[] {
  return word.forms.map(({ text }, formIndex) => ({
    text: normalizeSearchText(text),
    lookup: { wordId: word.id, formIndex },
  }));
}

function getMeaningTerms(word: Word): SearchTerm[] {
  return getSenses(word).flatMap(({ zh }, senseIndex) =>
    normalizeSearchText(zh)
      .split(MEANING_SEPARATOR)
      .flatMap((meaning) => uniq([meaning.replace(USAGE_NOTE, ""), meaning]))
      .map((text) => ({ text, lookup: { wordId: word.id, senseIndex } })),
  );
}

function removeSeparators(text: string): string {
  return text.replace(WORD_SEPARATORS, "");
}
