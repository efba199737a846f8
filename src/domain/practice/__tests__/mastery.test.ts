import { computeMastery, isMastered } from "../mastery";

test.each([
  [0, 0, 0],
  [1, 0, 33],
  [0, 5, 0],
  [3, 1, 50],
  [8, 0, 80],
  [1000, 0, 100],
])("gives %i right and %i wrong answers a mastery of %i", (correctCount, wrongCount, expected) => {
  expect(computeMastery({ correctCount, wrongCount })).toBe(expected);
});

test.each([
  [79, false],
  [80, true],
])("isMastered(%i) is %s", (mastery, expected) => {
  expect(isMastered(mastery)).toBe(expected);
});
