import { buildLesson, buildProgress } from "@/src/testFixtures/builders";

import { summarizeBook, summarizeDay } from "../progressSummary";

const shortLesson = buildLesson({ id: "short", sentenceIds: ["s-1"] });
const longLesson = buildLesson({ id: "long", isFree: false });
const lessons = [shortLesson, longLesson];

const indexProgress = (...records) =>
  new Map(records.map((record) => [record.lessonId, buildProgress(record)]));

test("weights the book percentage by sentence count, over locked lessons too", () => {
  const progress = indexProgress({ lessonId: "short", playedSentenceIds: ["s-1"] });

  expect(summarizeBook(lessons, progress)).toEqual({ percent: 20, finishedLessonCount: 1 });
});

test("ignores the progress of a lesson that the book no longer has", () => {
  const progress = indexProgress({ lessonId: "removed", clozeBestScore: 90 });

  expect(summarizeBook(lessons, progress)).toEqual({ percent: 0, finishedLessonCount: 0 });
});

test("lists only the lessons of the book that were listened to", () => {
  const sessions = [
    { lessonId: "short", seconds: 50, listeningSeconds: 0 },
    { lessonId: "long", seconds: 50, listeningSeconds: 30 },
    { lessonId: "long", seconds: 50, listeningSeconds: 40 },
    { lessonId: "removed", seconds: 50, listeningSeconds: 50 },
  ];

  expect(summarizeDay(lessons, sessions, []).heardLessons).toEqual([
    { lesson: longLesson, seconds: 70 },
  ]);
});

describe("a day's attempts", () => {
  const attempts = [
    { kind: "test", wordId: "heavy", correct: true },
    { kind: "test", wordId: "quiet", correct: false },
    { kind: "spelling", wordId: "heavy", correct: true },
  ];

  test("count a word once and every right answer", () => {
    expect(summarizeDay(lessons, [], attempts)).toMatchObject({
      testedWordCount: 2,
      correctCount: 2,
    });
  });

  test("give one result for each kind of practice that was done", () => {
    expect(summarizeDay(lessons, [], attempts).practiceResults).toEqual([
      { kind: "test", correctCount: 1, totalCount: 2 },
      { kind: "spelling", correctCount: 1, totalCount: 1 },
    ]);
  });
});
