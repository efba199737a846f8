import { range } from "es-toolkit/math/range";

import { computeScore, summarizeAnswers } from "../answers";
import { getGrade } from "../grade";

test("scores below 100 with one mistake in a long exercise", () => {
  const answers = range(300).map((index) => ({ wordId: "a", isCorrect: index > 0 }));

  expect(computeScore(answers)).toBe(99);
});

test("counts a word as missed when any answer on it was wrong", () => {
  const answers = [false, true].map((isCorrect) => ({ wordId: "a", isCorrect, mastery: null }));

  expect(summarizeAnswers(answers)).toEqual([{ wordId: "a", isCorrect: false, mastery: null }]);
});

test("spans a word's mastery from before its first answer to after its last", () => {
  const [result] = summarizeAnswers([
    { wordId: "a", isCorrect: true, mastery: { before: 0, after: 33 } },
    { wordId: "a", isCorrect: true, mastery: { before: 33, after: 50 } },
  ]);

  expect(result.mastery).toEqual({ before: 0, after: 50 });
});

test.each([
  [49, 0],
  [50, 1],
  [80, 2],
  [99, 2],
  [100, 3],
])("gives a score of %i %i stars", (score, expected) => {
  expect(getGrade(score).starCount).toBe(expected);
});
