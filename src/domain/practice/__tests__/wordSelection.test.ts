import { countBy } from "es-toolkit/array/countBy";
import { uniq } from "es-toolkit/array/uniq";
import { mean } from "es-toolkit/math/mean";
import { range } from "es-toolkit/math/range";

import { createSeededRandom } from "@/src/testFixtures/seededRandom";

import { drawNewWordItemCount, selectListedWords, selectMixedWords } from "../wordSelection";

const SEEDS = range(300);
const NEW_WORD_COUNTS = [0, 1, 3, 9, 10, 500];

const buildNewWords = (count, mastery = 0, prefix = "new") =>
  range(count).map((index) => ({ wordId: `${prefix}-${index}`, mastery }));
const buildLessonWordIds = (count) => range(count).map((index) => `lesson-${index}`);
const filterByPrefix = (wordIds, prefix) => wordIds.filter((wordId) => wordId.startsWith(prefix));
const getMaxOccurrenceCount = (wordIds) =>
  Math.max(0, ...Object.values(countBy(wordIds, (wordId) => wordId)));
const hasAdjacentRepeat = (wordIds) =>
  wordIds.some((wordId, index) => wordId === wordIds[index - 1]);

function selectSessions(pools, maxOccurrenceCount = 3) {
  return SEEDS.map((seed) =>
    selectMixedWords(
      { firstWordId: null, newWords: [], lessonWordIds: buildLessonWordIds(40), ...pools },
      { maxOccurrenceCount, getRandom: createSeededRandom(seed) },
    ),
  );
}

describe.each(NEW_WORD_COUNTS)("with %i new words", (newWordCount) => {
  const sessions = selectSessions({ newWords: buildNewWords(newWordCount) });

  test("selects ten words", () => {
    expect(uniq(sessions.map(({ length }) => length))).toEqual([10]);
  });

  test("never repeats a word of a lesson that has ten or more", () => {
    const counts = sessions.map((ids) => getMaxOccurrenceCount(filterByPrefix(ids, "lesson")));

    expect(Math.max(...counts)).toBe(1);
  });

  test("never asks a word twice in a row", () => {
    expect(sessions.filter(hasAdjacentRepeat)).toEqual([]);
  });
});

test.each([
  [1, 3],
  [3, 3],
  [9, 3],
  [10, 1],
  [500, 1],
])("with %i new words, asks one word at most %i times", (newWordCount, expected) => {
  const sessions = selectSessions({ newWords: buildNewWords(newWordCount) });

  expect(Math.max(...sessions.map(getMaxOccurrenceCount))).toBe(expected);
});

test.each([3, 9, 10, 500])("with %i new words, asks at least five questions on them", (count) => {
  const sessions = selectSessions({ newWords: buildNewWords(count) });

  expect(Math.min(...sessions.map((wordIds) => filterByPrefix(wordIds, "new").length))).toBe(5);
});

test("gives New Words 0.7 of the raw draw", () => {
  const getRandom = createSeededRandom(1);

  const shares = range(5000).map(() => drawNewWordItemCount(10, getRandom) / 10);

  expect(mean(shares)).toBeCloseTo(0.7, 2);
});

test("gives a long New Words list about seven questions of a session", () => {
  const sessions = selectSessions({ newWords: buildNewWords(500) });

  expect(mean(sessions.map((wordIds) => filterByPrefix(wordIds, "new").length))).toBeCloseTo(7, 0);
});

test.each([
  [0, 100, 110 / 120],
  [0, 50, 110 / 170],
  [40, 40, 0.5],
])("weights mastery %i against mastery %i", (weakMastery, strongMastery, expectedShare) => {
  const newWords = [
    ...buildNewWords(250, weakMastery, "new-weak"),
    ...buildNewWords(250, strongMastery, "new-strong"),
  ];

  const wordIds = filterByPrefix(selectSessions({ newWords }).flat(), "new");

  const share = filterByPrefix(wordIds, "new-weak").length / wordIds.length;
  expect(Math.abs(share - expectedShare)).toBeLessThan(0.03);
});

test("does not repeat a word that is in both pools", () => {
  const newWords = buildNewWords(12);

  const sessions = selectSessions({
    newWords,
    lessonWordIds: newWords.map(({ wordId }) => wordId),
  });

  expect(Math.max(...sessions.map(getMaxOccurrenceCount))).toBe(1);
});

test("fills the session with new words when the lesson pool is empty", () => {
  const sessions = selectSessions({ newWords: buildNewWords(20), lessonWordIds: [] });

  expect(uniq(sessions.map(({ length }) => length))).toEqual([10]);
});

test("repeats the words of a lesson that has fewer than ten", () => {
  const sessions = selectSessions({ lessonWordIds: buildLessonWordIds(4) });

  expect(uniq(sessions.map(({ length }) => length))).toEqual([10]);
});

test("asks the chosen word first", () => {
  const sessions = selectSessions({ firstWordId: "chosen", newWords: buildNewWords(3) });

  expect(uniq(sessions.map((wordIds) => wordIds[0]))).toEqual(["chosen"]);
});

test("counts the chosen word towards maxOccurrenceCount", () => {
  const sessions = selectSessions({ firstWordId: "new-0", newWords: buildNewWords(1) });

  expect(Math.max(...sessions.map(getMaxOccurrenceCount))).toBe(3);
});

test("repeats no word when maxOccurrenceCount is 1", () => {
  const sessions = selectSessions({ newWords: buildNewWords(3) }, 1);

  expect(Math.max(...sessions.map(getMaxOccurrenceCount))).toBe(1);
});

describe("a session on listed words", () => {
  const selectListedSessions = (count) =>
    SEEDS.map((seed) =>
      selectListedWords(buildLessonWordIds(count), {
        maxOccurrenceCount: 3,
        getRandom: createSeededRandom(seed),
      }),
    );

  test.each([
    [0, 0],
    [1, 3],
    [2, 6],
    [4, 10],
    [30, 10],
  ])("makes %i words into %i questions", (count, expected) => {
    expect(uniq(selectListedSessions(count).map(({ length }) => length))).toEqual([expected]);
  });

  test.each([2, 7, 10])("asks every one of %i words", (count) => {
    expect(uniq(selectListedSessions(count).map((ids) => uniq(ids).length))).toEqual([count]);
  });

  test.each([2, 3, 4])("never asks one of %i words twice in a row", (count) => {
    expect(selectListedSessions(count).filter(hasAdjacentRepeat)).toEqual([]);
  });
});
