import type { Lesson } from "./content";

export function isLessonLocked(lesson: Lesson, { isUnlocked }: { isUnlocked: boolean }): boolean {
  return !lesson.isFree && !isUnlocked;
}
