import { createGateChallenge, isGateAnswerCorrect } from "../parentalGate";

test.each([0, 0.5, 0.999])("draws four distinct digits when the random value is %d", (value) => {
  expect(new Set(createGateChallenge(() => value)).size).toBe(4);
});

test.each([
  ["in reverse order", [8, 1, 7, 3], true],
  ["in reading order", [3, 7, 1, 8], false],
])("judges the digits %s", (_description, answer, isCorrect) => {
  expect(isGateAnswerCorrect([3, 7, 1, 8], answer)).toBe(isCorrect);
});
