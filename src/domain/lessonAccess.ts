import type { Lesson } from "./content";

export function isLessonLocked(lesson: Lesson, { isUnlocked }: { isUnlocked: boolean }): boolean {
  return !lesson.isFree && !isUnlocked;
}

/** A unit's key words come from all of its lessons, so one locked lesson locks them. */
export function isUnitLocked(
  lessons: Lesson[],
  unitNumber: number,
  access: { isUnlocked: boolean },
): boolean {
  return lessons.some((lesson) => lesson.unit === unitNumber && isLessonLocked(lesson, access));
}
