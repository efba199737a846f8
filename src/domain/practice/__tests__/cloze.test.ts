import { uniq } from "es-toolkit/array/uniq";
import { range } from "es-toolkit/math/range";
import { sumBy } from "es-toolkit/math/sumBy";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { createBook } from "@/src/domain/book";
import { indexGroupsBy } from "@/src/domain/collections";
import { getSenses, isWordToken } from "@/src/domain/content";
import { createSeededRandom } from "@/src/testFixtures/seededRandom";

import { createCloze, findNextEmptyIndex, isContentToken, markCloze } from "../cloze";
import { getTokenSense } from "../clozeOptions";
import { createDistractorIndex, getPrecedingWord, listInflections } from "../distractorIndex";

const book = createBook(getBundledBookSource());
const index = createDistractorIndex(book);
const inflectionsByText = indexGroupsBy(book.getWords().flatMap(listInflections), ({ text }) =>
  text.toLowerCase(),
);

const createBlanks = (lesson, seed, previousBlanks = []) =>
  createCloze(book, lesson.id, { index, previousBlanks, getRandom: createSeededRandom(seed) });

const exercises = book.lessons.flatMap((lesson) =>
  range(4).map((seed) => ({ lesson, blanks: createBlanks(lesson, seed) })),
);
const allBlanks = exercises.flatMap(({ blanks }) => blanks);

const listContentTokens = (sentenceId) =>
  book
    .getTokens(sentenceId)
    .filter(isWordToken)
    .filter((token) => isContentToken(book, token));

/** The distractors that no dictionary entry of the same spelling makes acceptable. */
function findInvalidDistractors(isValid) {
  return allBlanks.flatMap(({ token, options }) =>
    options
      .filter((option) => option !== token.surface)
      .filter((option) =>
        inflectionsByText.get(option.toLowerCase()).every((entry) => !isValid(entry, token)),
      )
      .map((option) => `${token.sentenceId}: ${option} for ${token.surface}`),
  );
}

test("blanks at least one word of every sentence", () => {
  for (const { lesson, blanks } of exercises) {
    expect(uniq(blanks.map(({ token }) => token.sentenceId))).toEqual(lesson.sentenceIds);
  }
});

test("blanks about every fifth content word", () => {
  const contentCount = sumBy(
    exercises,
    ({ lesson }) => lesson.sentenceIds.flatMap(listContentTokens).length,
  );

  expect(contentCount / allBlanks.length).toBeGreaterThan(3.5);
  expect(contentCount / allBlanks.length).toBeLessThan(5.5);
});

test("blanks two words of a sentence with eight or more content words", () => {
  const longSentenceCounts = exercises.flatMap(({ lesson, blanks }) =>
    lesson.sentenceIds
      .filter((sentenceId) => listContentTokens(sentenceId).length >= 8)
      .map((sentenceId) => blanks.filter(({ token }) => token.sentenceId === sentenceId).length),
  );

  expect(uniq(longSentenceCounts)).toEqual([2]);
});

test("blanks no name", () => {
  expect(allBlanks.filter(({ token }) => getTokenSense(book, token).pos === "name")).toEqual([]);
});

test("blanks a function word or part of a phrase only without a free lower-case content word", () => {
  const avoidableBlanks = allBlanks
    .filter(({ token }) => token.phraseId !== null || !isContentToken(book, token))
    .filter(({ token }) =>
      listContentTokens(token.sentenceId).some(
        ({ phraseId, surface }) => phraseId === null && /^[a-z]+$/.test(surface),
      ),
    );

  expect(avoidableBlanks).toEqual([]);
});

test("offers four different options, one of them right", () => {
  const invalidBlanks = allBlanks.filter(
    ({ token, options }) =>
      uniq(options.map((option) => option.toLowerCase())).length !== 4 ||
      !options.includes(token.surface),
  );

  expect(invalidBlanks).toEqual([]);
});

test("capitalises all options of a blank or none", () => {
  const mixedBlanks = allBlanks.filter(
    ({ options }) => uniq(options.map((option) => /^[A-Z]/.test(option))).length > 1,
  );

  expect(mixedBlanks).toEqual([]);
});

test("offers only the blank's part of speech", () => {
  const isValid = ({ word }, token) => word.pos === getTokenSense(book, token).pos;

  expect(findInvalidDistractors(isValid)).toEqual([]);
});

test("offers only the blank's form", () => {
  const isValid = ({ label }, { wordId, formIndex }) =>
    label === (book.getWord(wordId).forms[formIndex]?.label ?? null);

  expect(findInvalidDistractors(isValid)).toEqual([]);
});

test("offers no synonym of the answer", () => {
  const isValid = ({ word }, token) => !book.getWord(token.wordId).synonymIds.includes(word.id);

  expect(findInvalidDistractors(isValid)).toEqual([]);
});

test("offers no word whose meaning is in the translation", () => {
  const isValid = ({ word }, token) =>
    getSenses(word)
      .flatMap(({ zh }) => zh.split(/[，；]/))
      .every((meaning) => !book.getSentence(token.sentenceId).zh.includes(meaning));

  expect(findInvalidDistractors(isValid)).toEqual([]);
});

test.each([
  ["a", /^(?!hour)(?:[^aeiou]|use|one)/],
  ["an", /^(?!use|one)(?:[aeiou]|hour)/],
])("offers only words that can follow %s", (article, pattern) => {
  const isValid = ({ text }, token) =>
    getPrecedingWord(book, token) !== article || pattern.test(text.toLowerCase());

  expect(findInvalidDistractors(isValid)).toEqual([]);
});

test.each(book.lessons.map((lesson) => [lesson.id, lesson]))(
  "moves most blanks of %s on another try",
  (_lessonId, lesson) => {
    const firstBlanks = createBlanks(lesson, 1);

    const secondBlanks = createBlanks(lesson, 1, firstBlanks);

    const keptBlanks = secondBlanks.filter(({ token }) =>
      firstBlanks.some((blank) => blank.token === token),
    );
    expect(keptBlanks.length).toBeLessThan(secondBlanks.length / 2);
  },
);

test("falls back to other words when no word of the sentence has three of its class", () => {
  const source = getBundledBookSource();
  const wordIds = ["library", "happy", "swim", "slowly"];
  const tokens = wordIds.map((wordId) => ({
    sentenceId: wordId,
    index: 0,
    wordId,
    surface: wordId,
    senseIndex: 0,
    formIndex: null,
    phraseId: null,
  }));
  const sentences = wordIds.map((id) => ({ id, lessonId: "lesson", zh: "" }));
  const smallBook = createBook({
    ...source,
    loadSentences: () => sentences,
    loadTokens: () => tokens,
  });

  const [blank] = createCloze(smallBook, "lesson", {
    index: createDistractorIndex(smallBook),
    previousBlanks: [],
    getRandom: createSeededRandom(1),
  });

  expect(new Set(blank.options)).toEqual(new Set(wordIds));
});

test("marks each blank against its word", () => {
  const [first, second] = allBlanks;

  const answers = markCloze([first, second], [first.token.surface, "other"]);

  expect(answers).toEqual([
    { wordId: first.token.wordId, isCorrect: true },
    { wordId: second.token.wordId, isCorrect: false },
  ]);
});

test.each([
  ["the next empty blank", ["a", "b", null], 0, 2],
  ["an earlier empty blank from the end", [null, "b", "c"], 2, 0],
  ["no blank once all are filled", ["a", "b"], 0, null],
])("moves to %s", (_title, choices, blankIndex, expected) => {
  expect(findNextEmptyIndex(choices, blankIndex)).toBe(expected);
});
