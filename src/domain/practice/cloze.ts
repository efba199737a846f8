import { sortBy } from "es-toolkit/array/sortBy";

import type { Book } from "../book";
import { isWordToken, type PartOfSpeech, type Token, type WordToken } from "../content";
import type { Answer } from "./answers";
import {
  DISTRACTOR_COUNT,
  getTokenSense,
  selectDistractors,
  selectFallbackDistractors,
  type BlankContext,
} from "./clozeOptions";
import { listMeaningCharacters, type DistractorIndex } from "./distractorIndex";
import { shuffle, type RandomSource } from "./random";

const CONTENT_WORDS_PER_BLANK = 5;
const CONTENT_PARTS_OF_SPEECH: PartOfSpeech[] = ["noun", "verb", "adjective", "adverb"];

/** The right option is `token.surface`. */
export type ClozeBlank = { token: WordToken; options: string[] };

type ClozeContext = {
  index: DistractorIndex;
  /** The blanks of the previous attempt, which are avoided where the sentence allows. */
  previousBlanks: ClozeBlank[];
  getRandom: RandomSource;
};

/** The lesson's blanks, in reading order. */
export function createCloze(
  book: Book,
  lessonId: string,
  { index, previousBlanks, getRandom }: ClozeContext,
): ClozeBlank[] {
  const blanks: ClozeBlank[] = [];
  for (const sentence of book.getSentences(lessonId)) {
    const context = { book, index, sentence, getRandom };
    blanks.push(...createSentenceBlanks(rankTokens(context, blanks, previousBlanks), context));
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

/** The sentence with `placeholder` for each of its blanks. */
export function maskSentence(tokens: Token[], blanks: ClozeBlank[], placeholder: string): string {
  return tokens
    .map((token) => {
      const text = blanks.some((blank) => blank.token === token) ? placeholder : token.surface;
      return token.hasTrailingSpace ? `${text} ` : text;
    })
    .join("");
}

export function isContentToken(book: Book, token: WordToken): boolean {
  return (
    book.getWord(token.wordId).isContentWord &&
    CONTENT_PARTS_OF_SPEECH.includes(getTokenSense(book, token).pos)
  );
}

/** Includes a common word that serves as a name, as in "Thanks, Grandma". */
function isNameToken(book: Book, token: WordToken): boolean {
  const previousSurface = book.getTokens(token.sentenceId)[token.index - 1]?.surface;
  const isSentenceInitial = previousSurface === undefined || /^[.!?'‘"“]+$/.test(previousSurface);
  const hasAddedCapital =
    /^[A-Z]/.test(token.surface) && /^[a-z]/.test(book.getWord(token.wordId).text);
  return getTokenSense(book, token).pos === "name" || (hasAddedCapital && !isSentenceInitial);
}

/** The sentence's words, the best blank first. */
function rankTokens(
  { book, sentence, getRandom }: BlankContext,
  earlierBlanks: ClozeBlank[],
  previousBlanks: ClozeBlank[],
): WordToken[] {
  const tokens = book.getTokens(sentence.id).filter(isWordToken);
  // Sort keys, the most significant first.
  const penalties: ((token: WordToken) => boolean)[] = [
    (token) => isNameToken(book, token),
    (token) => !isContentToken(book, token),
    (token) => token.phraseId !== null,
    // A word that the sentence repeats can be copied.
    (token) => tokens.some((other) => other !== token && other.wordId === token.wordId),
    // The translation decides between the options, so it should hold the word's meaning.
    (token) =>
      !listMeaningCharacters(getTokenSense(book, token).zh).some((character) =>
        sentence.zh.includes(character),
      ),
    (token) => previousBlanks.some((blank) => blank.token === token),
    // Adverbs differ too much from each other to make natural options.
    (token) => getTokenSense(book, token).pos === "adverb",
    (token) => earlierBlanks.some((blank) => blank.token.wordId === token.wordId),
  ];
  return sortBy(
    shuffle(tokens, getRandom),
    penalties.map((hasPenalty) => (token: WordToken) => Number(hasPenalty(token))),
  );
}

function createSentenceBlanks(rankedTokens: WordToken[], context: BlankContext): ClozeBlank[] {
  const contentCount = rankedTokens.filter((token) => isContentToken(context.book, token)).length;
  const blankCount = Math.max(1, Math.round(contentCount / CONTENT_WORDS_PER_BLANK));
  const createBlank = (token: WordToken, distractors: string[]) => ({
    token,
    options: shuffle([token.surface, ...distractors], context.getRandom),
  });

  const blanks: ClozeBlank[] = [];
  for (const token of rankedTokens) {
    if (blanks.length === blankCount) break;
    if (blanks.some((blank) => Math.abs(blank.token.index - token.index) === 1)) continue;
    const distractors = selectDistractors(token, context);
    if (distractors.length === DISTRACTOR_COUNT) blanks.push(createBlank(token, distractors));
  }
  if (blanks.length > 0) return sortBy(blanks, [(blank) => blank.token.index]);

  return rankedTokens
    .slice(0, 1)
    .map((token) => createBlank(token, selectFallbackDistractors(token, context)));
}
