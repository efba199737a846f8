import { sortBy } from "es-toolkit";

import type { Book } from "../book";
import { isWordToken, type PartOfSpeech, type WordToken } from "../content";
import type { Answer } from "./answers";
import {
  createDistractorIndex,
  DISTRACTOR_COUNT,
  getTokenSense,
  listMeaningCharacters,
  selectDistractors,
  selectFallbackDistractors,
  type BlankContext,
} from "./clozeOptions";
import { shuffle, type RandomSource } from "./random";

const CONTENT_WORDS_PER_BLANK = 5;
const CONTENT_PARTS_OF_SPEECH: PartOfSpeech[] = ["noun", "verb", "adjective", "adverb"];

/** The right option is `token.surface`. */
export type ClozeBlank = { token: WordToken; options: string[] };

type ClozeOptions = {
  /** The blanks of the previous try, which are avoided where the sentence allows. */
  previousBlanks: ClozeBlank[];
  getRandom: RandomSource;
};

/** The lesson's blanks, in reading order. */
export function createCloze(book: Book, lessonId: string, options: ClozeOptions): ClozeBlank[] {
  const index = createDistractorIndex(book);
  const blanks: ClozeBlank[] = [];
  for (const sentence of book.getSentences(lessonId)) {
    const context = { book, index, sentence };
    const tokens = rankTokens(context, blanks, options);
    blanks.push(...createSentenceBlanks(tokens, context, options.getRandom));
  }
  return blanks;
}

/** `choices` holds the chosen option of each blank. */
export function markCloze(blanks: ClozeBlank[], choices: (string | null)[]): Answer[] {
  return blanks.map(({ token }, blankIndex) => ({
    wordId: token.wordId,
    isCorrect: choices[blankIndex] === token.surface,
  }));
}

/** The first empty blank after `blankIndex`, or else before it. Null when every blank is filled. */
export function findNextEmptyIndex(choices: (string | null)[], blankIndex: number): number | null {
  const nextIndexes = [choices.indexOf(null, blankIndex + 1), choices.indexOf(null)];
  return nextIndexes.find((index) => index >= 0) ?? null;
}

export function isContentToken(book: Book, token: WordToken): boolean {
  return (
    book.getWord(token.wordId).isContentWord &&
    CONTENT_PARTS_OF_SPEECH.includes(getTokenSense(book, token).pos)
  );
}

/** The sentence's words, the best blank first. */
function rankTokens(
  { book, sentence }: BlankContext,
  earlierBlanks: ClozeBlank[],
  { previousBlanks, getRandom }: ClozeOptions,
): WordToken[] {
  const tokens = book.getTokens(sentence.id).filter(isWordToken);
  // From the worst drawback to the mildest.
  const drawbacks: ((token: WordToken) => boolean)[] = [
    (token) => getTokenSense(book, token).pos === "name",
    (token) => !isContentToken(book, token),
    (token) => token.phraseId !== null,
    (token) => tokens.some((other) => other !== token && other.wordId === token.wordId),
    (token) => previousBlanks.some((blank) => blank.token === token),
    (token) =>
      !listMeaningCharacters(getTokenSense(book, token).zh).some((character) =>
        sentence.zh.includes(character),
      ),
    (token) => earlierBlanks.some((blank) => blank.token.wordId === token.wordId),
  ];
  return sortBy(
    shuffle(tokens, getRandom),
    drawbacks.map((hasDrawback) => (token: WordToken) => Number(hasDrawback(token))),
  );
}

function createSentenceBlanks(
  rankedTokens: WordToken[],
  context: BlankContext,
  getRandom: RandomSource,
): ClozeBlank[] {
  const contentCount = rankedTokens.filter((token) => isContentToken(context.book, token)).length;
  const blankCount = Math.max(1, Math.round(contentCount / CONTENT_WORDS_PER_BLANK));
  const createBlank = (token: WordToken, distractors: string[]) => ({
    token,
    options: shuffle([token.surface, ...distractors], getRandom),
  });

  const blanks: ClozeBlank[] = [];
  for (const token of rankedTokens) {
    if (blanks.length === blankCount) break;
    if (blanks.some((blank) => Math.abs(blank.token.index - token.index) === 1)) continue;
    const distractors = selectDistractors(token, context, getRandom);
    if (distractors.length === DISTRACTOR_COUNT) blanks.push(createBlank(token, distractors));
  }
  if (blanks.length > 0) return sortBy(blanks, [(blank) => blank.token.index]);

  return rankedTokens
    .slice(0, 1)
    .map((token) => createBlank(token, selectFallbackDistractors(token, context, getRandom)));
}
