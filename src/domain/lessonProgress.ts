import { intersection } from "es-toolkit/array/intersection";
import { maxBy } from "es-toolkit/array/maxBy";

import type { Lesson } from "./content";
import { isLessonLocked, type LessonAccess } from "./lessonAccess";
import type { LessonProgress } from "./records";

export type ProgressByLessonId = ReadonlyMap<string, LessonProgress>;

/** Rounds down, so that 100 always means complete. Ignores sentences that the lesson no longer has. */
export function getLessonPercent(lesson: Lesson, progress: LessonProgress | undefined): number {
  if (!progress) return 0;
  if (progress.clozeBestScore !== null) return 100;
  const playedCount = intersection(lesson.sentenceIds, progress.playedSentenceIds).length;
  return Math.floor((100 * playedCount) / lesson.sentenceIds.length);
}

/** The playable lesson that was opened last. */
export function findRecentLesson(
  lessons: Lesson[],
  progressByLessonId: ProgressByLessonId,
  access: LessonAccess,
): Lesson | undefined {
  const openedLessons = lessons.filter(
    (lesson) => progressByLessonId.has(lesson.id) && !isLessonLocked(lesson, access),
  );
  return maxBy(openedLessons, (lesson) => progressByLessonId.get(lesson.id)?.lastOpenedAt ?? 0);
}

export type ResumePoint = { lesson: Lesson; sentenceIndex: number };

/**
 * The last sentence of the most recent lesson. Once that lesson has been heard to its end, the
 * start of the next playable lesson that is incomplete. Undefined when every lesson is locked.
 */
export function findResumePoint(
  lessons: Lesson[],
  progressByLessonId: ProgressByLessonId,
  access: LessonAccess,
): ResumePoint | undefined {
  const playableLessons = lessons.filter((lesson) => !isLessonLocked(lesson, access));
  const lesson = findRecentLesson(lessons, progressByLessonId, access) ?? playableLessons[0];
  if (!lesson) return undefined;

  const isComplete = (candidate: Lesson) =>
    getLessonPercent(candidate, progressByLessonId.get(candidate.id)) === 100;
  const lastSentenceId = progressByLessonId.get(lesson.id)?.lastSentenceId;
  const sentenceIndex = lastSentenceId ? lesson.sentenceIds.indexOf(lastSentenceId) : 0;
  const isAtEnd = lastSentenceId === null || sentenceIndex === lesson.sentenceIds.length - 1;
  if (!isAtEnd || !isComplete(lesson)) return { lesson, sentenceIndex: Math.max(sentenceIndex, 0) };

  const nextLesson = playableLessons
    .slice(playableLessons.indexOf(lesson) + 1)
    .find((candidate) => !isComplete(candidate));
  return { lesson: nextLesson ?? lesson, sentenceIndex: 0 };
}
