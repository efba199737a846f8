import type { Lesson } from "./content";
import { isLessonLocked, type LessonAccess } from "./lessonAccess";
import type { PlayMode } from "./settings";

export type LoopMode = "none" | "single" | "all";

export function isSentenceMode(playMode: PlayMode): boolean {
  return playMode === "single" || playMode === "singleLoop";
}

/** `single` loops too, so that a late pause replays its own sentence and never starts the next. */
export function getLoopMode(
  playMode: PlayMode,
  { isBookQueued }: { isBookQueued: boolean },
): LoopMode {
  if (isSentenceMode(playMode)) return "single";
  if (playMode === "fullLoop" || (playMode === "bookLoop" && isBookQueued)) return "all";
  return "none";
}

/** The unlocked lessons in bookLoop order, from the one after `lessonId` round to `lessonId`. */
export function listFollowingLessons(
  lessons: Lesson[],
  lessonId: string,
  access: LessonAccess,
): Lesson[] {
  const startIndex = lessons.findIndex((lesson) => lesson.id === lessonId) + 1;
  return [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)].filter(
    (lesson) => !isLessonLocked(lesson, access),
  );
}

export function findNextLesson(
  lessons: Lesson[],
  lessonId: string,
  access: LessonAccess,
): Lesson | undefined {
  return listFollowingLessons(lessons, lessonId, access)[0];
}

/** Undefined after a lesson's last sentence, unless `playMode` continues from there. */
export function findNextSentenceId(
  lessons: Lesson[],
  { lesson, sentenceId }: { lesson: Lesson; sentenceId: string },
  { playMode, isUnlocked }: LessonAccess & { playMode: PlayMode },
): string | undefined {
  const nextSentenceId = lesson.sentenceIds[lesson.sentenceIds.indexOf(sentenceId) + 1];
  if (nextSentenceId !== undefined) return nextSentenceId;
  if (playMode === "fullLoop") return lesson.sentenceIds[0];
  if (playMode !== "bookLoop") return undefined;
  return findNextLesson(lessons, lesson.id, { isUnlocked })?.sentenceIds[0];
}

/** The first sentence is its own previous one. */
export function getPreviousSentenceId(lesson: Lesson, sentenceId: string): string {
  return lesson.sentenceIds[lesson.sentenceIds.indexOf(sentenceId) - 1] ?? sentenceId;
}

/** A stored `lastSentenceId` can belong to an earlier edition of the lesson. */
export function getResumeSentenceId(lesson: Lesson, lastSentenceId: string | null): string {
  const sentenceId =
    lesson.sentenceIds.find((id) => id === lastSentenceId) ?? lesson.sentenceIds[0];
  if (sentenceId === undefined) throw new RangeError(`lessonId "${lesson.id}" has no sentences`);
  return sentenceId;
}
