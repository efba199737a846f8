import type { Lesson } from "./content";

export type LessonAccess = { isUnlocked: boolean };

export function isLessonLocked(lesson: Lesson, { isUnlocked }: LessonAccess): boolean {
  return !lesson.isFree && !isUnlocked;
}

/** A unit's key words come from all of its lessons, so one locked lesson locks them. */
export function isUnitLocked(lessons: Lesson[], unitNumber: number, access: LessonAccess): boolean {
  return lessons.some((lesson) => lesson.unit === unitNumber && isLessonLocked(lesson, access));
}
