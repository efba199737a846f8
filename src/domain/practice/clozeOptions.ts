import { partition } from "es-toolkit/array/partition";
import { uniqBy } from "es-toolkit/array/uniqBy";

import type { Book } from "../book";
import { getSenses, isWordToken, type Sense, type Sentence, type WordToken } from "../content";
import {
  getClassKey,
  getPrecedingWord,
  listInflections,
  listMeaningCharacters,
  type Candidate,
  type DistractorIndex,
  type Inflection,
} from "./distractorIndex";
import { shuffle, type RandomSource } from "./random";

export const DISTRACTOR_COUNT = 3;

export type BlankContext = {
  book: Book;
  index: DistractorIndex;
  sentence: Sentence;
  getRandom: RandomSource;
};

/** Wrong options with the token's part of speech and form. There can be fewer than a blank needs. */
export function selectDistractors(token: WordToken, context: BlankContext): string[] {
  const { book, index } = context;
  const classKey = getClassKey(getInflection(book, token), getTokenSense(book, token).pos);
  return selectFromPool(index.candidatesByClass.get(classKey) ?? [], token, context);
}

/** For a sentence in which no word has enough others of its class: the closest words available. */
export function selectFallbackDistractors(token: WordToken, context: BlankContext): string[] {
  const { pos } = getTokenSense(context.book, token);
  return partition(context.index.candidates, ({ word }) => word.pos === pos)
    .flatMap((pool) => selectFromPool(pool, token, context))
    .slice(0, DISTRACTOR_COUNT);
}

export function getTokenSense(book: Book, token: WordToken): Sense {
  const word = book.getWord(token.wordId);
  return getSenses(word)[token.senseIndex] ?? word;
}

function selectFromPool(pool: Candidate[], token: WordToken, context: BlankContext): string[] {
  const precedingWord = getPrecedingWord(context.book, token);
  const candidates = pool
    .filter((candidate) => fitsArticle(candidate, precedingWord))
    .filter(createWrongOptionFilter(token, context));
  // A word that the book uses after the same word fits the grammar: "a" takes no uncountable noun.
  const rankedCandidates = partition(shuffle(candidates, context.getRandom), ({ precedingWords }) =>
    precedingWords.has(precedingWord),
  ).flat();
  return uniqBy(rankedCandidates, ({ text }) => text.toLowerCase())
    .slice(0, DISTRACTOR_COUNT)
    .map(({ text }) => matchInitialCase(text, token.surface));
}

/** Accepts a word only if the sentence, its audio and its translation all rule it out. */
function createWrongOptionFilter(token: WordToken, { book, sentence }: BlankContext) {
  const answer = getInflection(book, token);
  const sentenceTokens = book.getTokens(sentence.id).filter(isWordToken);
  const excludedWordIds = new Set([
    ...sentenceTokens.map(({ wordId }) => wordId),
    ...answer.word.synonymIds,
    ...(token.phraseId ? book.getWord(token.phraseId).synonymIds : []),
  ]);
  const excludedCharacters = new Set([
    ...sentence.zh,
    ...listMeaningCharacters(getTokenSense(book, token).zh),
  ]);

  return ({ word, text, phonetic, meaningCharacters }: Candidate) =>
    !excludedWordIds.has(word.id) &&
    text.toLowerCase() !== answer.text.toLowerCase() &&
    phonetic !== answer.phonetic &&
    !meaningCharacters.some((character) => excludedCharacters.has(character));
}

function fitsArticle({ phonetic }: Inflection, precedingWord: string): boolean {
  if (precedingWord !== "a" && precedingWord !== "an") return true;
  const startsWithVowel = /^[ˈˌ]?[aeiouæɑɒɔəɛɜɪʊʌ]/.test(phonetic);
  return startsWithVowel === (precedingWord === "an");
}

function getInflection(book: Book, { wordId, formIndex }: WordToken): Inflection {
  const inflection = listInflections(book.getWord(wordId))[(formIndex ?? -1) + 1];
  if (!inflection) throw new RangeError(`formIndex ${formIndex} is not in wordId "${wordId}"`);
  return inflection;
}

function matchInitialCase(text: string, surface: string): string {
  const initial = text.charAt(0);
  return (/^[A-Z]/.test(surface) ? initial.toUpperCase() : initial.toLowerCase()) + text.slice(1);
}
