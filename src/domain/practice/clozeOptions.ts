import { partition, uniqBy, windowed } from "es-toolkit";

import type { Book } from "../book";
import { indexGroupsBy } from "../collections";
import {
  getSenses,
  isWordToken,
  type FormLabel,
  type Sense,
  type Sentence,
  type Word,
  type WordToken,
} from "../content";
import { shuffle, type RandomSource } from "./random";

export const DISTRACTOR_COUNT = 3;

/** A word in one of its forms. `label` is null for the headword. */
type Inflection = { word: Word; text: string; phonetic: string; label: FormLabel | null };

export type DistractorIndex = {
  inflections: Inflection[];
  inflectionsByClass: Map<string, Inflection[]>;
  /** Each pair of adjacent tokens in the book. */
  bigrams: Set<string>;
};

export function createDistractorIndex(book: Book): DistractorIndex {
  const inflections = book.getWords().flatMap(listInflections);
  const surfaces = book.getAllTokens().map(({ surface }) => surface);
  return {
    inflections,
    inflectionsByClass: indexGroupsBy(inflections, (inflection) =>
      getClassKey(inflection, inflection.word),
    ),
    bigrams: new Set(windowed(surfaces, 2).map(getBigramKey)),
  };
}

export type BlankContext = { book: Book; index: DistractorIndex; sentence: Sentence };

/** Wrong options with the token's part of speech and form. There can be fewer than a blank needs. */
export function selectDistractors(
  token: WordToken,
  context: BlankContext,
  getRandom: RandomSource,
): string[] {
  const { book, index } = context;
  const classKey = getClassKey(getInflection(book, token), getTokenSense(book, token));
  return selectFrom(index.inflectionsByClass.get(classKey) ?? [], token, context, getRandom);
}

/** For a sentence in which no word has enough others of its class: the closest words available. */
export function selectFallbackDistractors(
  token: WordToken,
  context: BlankContext,
  getRandom: RandomSource,
): string[] {
  const { pos } = getTokenSense(context.book, token);
  const pools = partition(context.index.inflections, ({ word }) => word.pos === pos);
  return pools
    .flatMap((pool) => selectFrom(pool, token, context, getRandom))
    .slice(0, DISTRACTOR_COUNT);
}

export function getTokenSense(book: Book, token: WordToken): Sense {
  const word = book.getWord(token.wordId);
  return getSenses(word)[token.senseIndex] ?? word;
}

/**
 * A translation rarely repeats a gloss exactly (看见 becomes 看到), so meanings are compared by
 * character. 的 and 地 only mark an adjective or an adverb.
 */
export function listMeaningCharacters(zh: string): string[] {
  return zh.replace(/（[^）]*）|[的地](?=，|；|$)/g, "").match(/[\u4e00-\u9fff]/g) ?? [];
}

function selectFrom(
  pool: Inflection[],
  token: WordToken,
  context: BlankContext,
  getRandom: RandomSource,
): string[] {
  const previousSurface = context.book.getTokens(token.sentenceId)[token.index - 1]?.surface ?? "";
  const candidates = pool
    .filter((inflection) => fitsArticle(inflection, previousSurface))
    .filter(createWrongOptionFilter(token, context));
  // A word that the book uses after the same word fits the grammar: "a" takes no uncountable noun.
  const rankedCandidates = partition(shuffle(candidates, getRandom), ({ text }) =>
    context.index.bigrams.has(getBigramKey([previousSurface, text])),
  ).flat();
  return uniqBy(rankedCandidates, ({ text }) => text.toLowerCase())
    .slice(0, DISTRACTOR_COUNT)
    .map(({ text }) => matchInitialCase(text, token.surface));
}

/** Accepts a word only if the sentence, its audio and its translation all rule it out. */
function createWrongOptionFilter(token: WordToken, { book, sentence }: BlankContext) {
  const answer = getInflection(book, token);
  const sentenceTokens = book.getTokens(sentence.id).filter(isWordToken);
  const phraseSynonymIds = token.phraseId ? book.getWord(token.phraseId).synonymIds : [];
  const excludedWordIds = new Set([
    ...sentenceTokens.map(({ wordId }) => wordId),
    ...answer.word.synonymIds,
    ...phraseSynonymIds,
  ]);
  const meaningText = sentence.zh + listMeaningCharacters(getTokenSense(book, token).zh).join("");

  return ({ word, text, phonetic }: Inflection) =>
    !excludedWordIds.has(word.id) &&
    text.toLowerCase() !== answer.text.toLowerCase() &&
    phonetic !== answer.phonetic &&
    !getSenses(word).some(({ zh }) =>
      listMeaningCharacters(zh).some((character) => meaningText.includes(character)),
    );
}

function fitsArticle({ phonetic }: Inflection, previousSurface: string): boolean {
  if (!/^an?$/i.test(previousSurface)) return true;
  const startsWithVowel = /^[ˈˌ]?[aeiouæɑɒɔəɛɜɪʊʌ]/.test(phonetic);
  return startsWithVowel === (previousSurface.toLowerCase() === "an");
}

function listInflections(word: Word): Inflection[] {
  return [{ ...word, label: null }, ...word.forms].map(({ text, phonetic, label }) => ({
    word,
    text,
    phonetic,
    label,
  }));
}

function getInflection(book: Book, { wordId, formIndex }: WordToken): Inflection {
  const inflection = listInflections(book.getWord(wordId))[(formIndex ?? -1) + 1];
  if (!inflection) throw new RangeError(`formIndex ${formIndex} is not in wordId "${wordId}"`);
  return inflection;
}

/** Inflections with the same key can stand in the same position, and look alike. */
function getClassKey({ word, text, label }: Inflection, { pos }: Sense): string {
  const shape = [/^[A-Z]/, /^\d/, / /].map((pattern) => pattern.test(text));
  return [pos, label, word.isContentWord, ...shape].join();
}

function getBigramKey(surfaces: string[]): string {
  return surfaces.join(" ").toLowerCase();
}

function matchInitialCase(text: string, surface: string): string {
  const initial = text.charAt(0);
  return (/^[A-Z]/.test(surface) ? initial.toUpperCase() : initial.toLowerCase()) + text.slice(1);
}
