import { uniq } from "es-toolkit/array/uniq";
import { sumBy } from "es-toolkit/math/sumBy";

import { indexGroupsBy } from "./collections";
import type { Lesson } from "./content";
import { getLessonPercent, type ProgressByLessonId } from "./lessonProgress";
import { ATTEMPT_KINDS, type AttemptKind, type StudySession, type TestAttempt } from "./records";

export type BookSummary = { percent: number; finishedLessonCount: number };

export type HeardLesson = { lesson: Lesson; seconds: number };
type PracticeResult = { kind: AttemptKind; correctCount: number; totalCount: number };

export type DaySummary = {
  /** In reading order. */
  heardLessons: HeardLesson[];
  /** One for each kind of practice that was done. */
  practiceResults: PracticeResult[];
  testedWordCount: number;
  correctCount: number;
};

/** Weights every lesson, locked ones included, by its sentence count. 100 means complete. */
export function summarizeBook(lessons: Lesson[], progress: ProgressByLessonId): BookSummary {
  const getPercent = (lesson: Lesson) => getLessonPercent(lesson, progress.get(lesson.id));
  const weightedSum = sumBy(lessons, (lesson) => getPercent(lesson) * lesson.sentenceIds.length);
  return {
    percent: Math.floor(weightedSum / sumBy(lessons, (lesson) => lesson.sentenceIds.length)),
    finishedLessonCount: lessons.filter((lesson) => getPercent(lesson) === 100).length,
  };
}

export function summarizeDay(
  lessons: Lesson[],
  sessions: StudySession[],
  attempts: TestAttempt[],
): DaySummary {
  const sessionsByLessonId = indexGroupsBy(sessions, (session) => session.lessonId);
  const heardLessons = lessons.map((lesson) => ({
    lesson,
    seconds: sumBy(sessionsByLessonId.get(lesson.id) ?? [], (session) => session.listeningSeconds),
  }));
  const practiceResults = ATTEMPT_KINDS.map((kind) => {
    const kindAttempts = attempts.filter((attempt) => attempt.kind === kind);
    return { kind, correctCount: countCorrect(kindAttempts), totalCount: kindAttempts.length };
  });

  return {
    heardLessons: heardLessons.filter(({ seconds }) => seconds > 0),
    practiceResults: practiceResults.filter(({ totalCount }) => totalCount > 0),
    testedWordCount: uniq(attempts.flatMap((attempt) => attempt.wordId ?? [])).length,
    correctCount: countCorrect(attempts),
  };
}

function countCorrect(attempts: TestAttempt[]): number {
  return attempts.filter((attempt) => attempt.correct).length;
}
