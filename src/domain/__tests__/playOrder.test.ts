import { buildLesson } from "@/src/testFixtures/builders";

import { findNextLesson, findNextSentenceId } from "../playOrder";

const lessons = [
  buildLesson({ id: "a" }),
  buildLesson({ id: "b", isFree: false }),
  buildLesson({ id: "c" }),
];

test.each([
  ["a", false, "c"],
  ["a", true, "b"],
  ["c", false, "a"],
])("the lesson after %s with isUnlocked %s is %s", (lessonId, isUnlocked, expectedId) => {
  expect(findNextLesson(lessons, lessonId, { isUnlocked }).id).toBe(expectedId);
});

test("the only unlocked lesson follows itself", () => {
  expect(findNextLesson(lessons.slice(0, 2), "a", { isUnlocked: false }).id).toBe("a");
});

test.each([
  ["single", undefined],
  ["singleLoop", undefined],
  ["full", undefined],
  ["fullLoop", "a-1"],
  ["bookLoop", "c-1"],
])("in %s the sentence after a lesson's last is %s", (playMode, expectedId) => {
  const current = { lesson: lessons[0], sentenceId: "a-4" };

  expect(findNextSentenceId(lessons, current, { playMode, isUnlocked: false })).toBe(expectedId);
});
