import { buildLesson, buildProgress } from "@/src/testFixtures/builders";

import { findResumePoint, getLessonPercent } from "../lessonProgress";

describe("getLessonPercent", () => {
  test.each([
    ["an unopened lesson", undefined, 0],
    ["one of four sentences", buildProgress({ playedSentenceIds: ["lesson-1"] }), 25],
    ["a completed cloze", buildProgress({ clozeBestScore: 0 }), 100],
    ["sentences of another edition", buildProgress({ playedSentenceIds: ["x", "y"] }), 0],
  ])("scores %s", (_description, progress, expectedPercent) => {
    expect(getLessonPercent(buildLesson(), progress)).toBe(expectedPercent);
  });
});

describe("findResumePoint", () => {
  const lessons = [
    buildLesson({ id: "a" }),
    buildLesson({ id: "b", isFree: false }),
    buildLesson({ id: "c" }),
  ];

  function getResumeSentenceId(...records) {
    const progressByLessonId = new Map(
      records.map((record) => [record.lessonId, buildProgress(record)]),
    );
    const point = findResumePoint(lessons, progressByLessonId, { isUnlocked: false });
    return point.lesson.sentenceIds[point.sentenceIndex];
  }

  test("starts a new pupil at the first sentence of the book", () => {
    expect(getResumeSentenceId()).toBe("a-1");
  });

  test("resumes the most recent lesson at its last sentence", () => {
    const sentenceId = getResumeSentenceId(
      { lessonId: "a", lastSentenceId: "a-2", lastOpenedAt: 1 },
      { lessonId: "c", lastSentenceId: "c-3", lastOpenedAt: 2 },
    );

    expect(sentenceId).toBe("c-3");
  });

  test("moves from a finished lesson to the next playable one", () => {
    const playedSentenceIds = lessons[0].sentenceIds;

    expect(getResumeSentenceId({ lessonId: "a", lastSentenceId: "a-4", playedSentenceIds })).toBe(
      "c-1",
    );
  });

  test("ignores a sentence that the book no longer has", () => {
    expect(getResumeSentenceId({ lessonId: "c", lastSentenceId: "removed" })).toBe("c-1");
  });

  test("ignores a lesson that the book no longer has", () => {
    expect(getResumeSentenceId({ lessonId: "removed", lastSentenceId: "removed-2" })).toBe("a-1");
  });
});
