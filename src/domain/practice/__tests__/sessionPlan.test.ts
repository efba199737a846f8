import { difference } from "es-toolkit/array/difference";
import { uniq } from "es-toolkit/array/uniq";
import { range } from "es-toolkit/math/range";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { createBook } from "@/src/domain/book";
import { buildNewWord, buildProgress } from "@/src/testFixtures/builders";
import { createSeededRandom } from "@/src/testFixtures/seededRandom";

import { planSession } from "../sessionPlan";

const book = createBook(getBundledBookSource());
const [firstLesson, secondLesson] = book.lessons;
const lockedLesson = book.lessons.find(({ isFree }) => !isFree);

function createPlan(kind, source, context = {}) {
  const defaults = { book, newWords: [], progress: [], isUnlocked: false };
  return planSession(kind, source, { ...defaults, getRandom: createSeededRandom(1), ...context });
}

/** Every word that 30 seeded sessions ask. */
function listAskedWordIds(kind, source, context = {}) {
  return uniq(
    range(30).flatMap(
      (seed) =>
        createPlan(kind, source, { ...context, getRandom: createSeededRandom(seed) }).wordIds,
    ),
  );
}

function listLessonWordIds({ sentenceIds }) {
  return sentenceIds.flatMap(book.getTokens).flatMap(({ wordId, phraseId }) => [wordId, phraseId]);
}

test.each([
  ["the first free lesson without progress", [], firstLesson],
  ["the most recent lesson", [buildProgress({ lessonId: secondLesson.id })], secondLesson],
  [
    "a free lesson when the recent one is locked",
    [buildProgress({ lessonId: lockedLesson.id })],
    firstLesson,
  ],
])("takes the words of %s", (_title, progress, expectedLesson) => {
  const wordIds = listAskedWordIds("test", { kind: "newWords" }, { progress });

  expect(difference(wordIds, listLessonWordIds(expectedLesson))).toEqual([]);
});

test("takes the words of the lesson that the session started from", () => {
  const wordIds = listAskedWordIds("test", { kind: "lesson", lessonId: secondLesson.id });

  expect(difference(wordIds, listLessonWordIds(secondLesson))).toEqual([]);
});

test("takes no name or function word from a lesson", () => {
  const wordIds = listAskedWordIds("test", { kind: "newWords" });

  expect(wordIds.filter((wordId) => !book.getWord(wordId).isContentWord)).toEqual([]);
});

test("asks a function word that the pupil added", () => {
  const newWords = [buildNewWord({ wordId: "the" })];

  expect(createPlan("test", { kind: "newWords" }, { newWords }).wordIds).toContain("the");
});

test("asks a chosen word that occurs only in locked lessons", () => {
  const freeWordIds = book.lessons.filter(({ isFree }) => isFree).flatMap(listLessonWordIds);
  const [wordId] = difference(listLessonWordIds(lockedLesson), freeWordIds);

  expect(createPlan("test", { kind: "word", wordId }).wordIds[0]).toBe(wordId);
});

test("skips a new word that the book no longer has", () => {
  const newWords = [buildNewWord({ wordId: "dropped" })];

  expect(listAskedWordIds("test", { kind: "newWords" }, { newWords })).not.toContain("dropped");
});

test("takes only key words from a unit", () => {
  const keyWordIds = book.getUnit(1).keyWords.map(({ wordId }) => wordId);

  const wordIds = listAskedWordIds("test", { kind: "unit", unitNumber: 1 });

  expect(new Set(wordIds)).toEqual(new Set(keyWordIds));
});

describe.each([
  ["lesson", { kind: "lesson", lessonId: lockedLesson.id }],
  ["unit", { kind: "unit", unitNumber: lockedLesson.unit }],
])("a paid %s", (_title, source) => {
  test.each(["test", "spelling"])("gives no %s before the purchase", (kind) => {
    expect(createPlan(kind, source)).toEqual({ status: "locked" });
  });

  test("gives a session after the purchase", () => {
    expect(createPlan("test", source, { isUnlocked: true }).wordIds).toHaveLength(10);
  });
});

test("leaves numerals out of spelling", () => {
  const newWords = [buildNewWord({ wordId: "1.65" })];

  expect(listAskedWordIds("spelling", { kind: "newWords" }, { newWords })).not.toContain("1.65");
});

test("is empty when none of the listed words can be spelt", () => {
  expect(createPlan("spelling", { kind: "words", wordIds: ["1.65"] })).toEqual({ status: "empty" });
});
