import { useStore } from "zustand";

import type { Lesson } from "@/src/domain/content";
import { isLessonLocked } from "@/src/domain/lessonAccess";
import type { Settings } from "@/src/domain/settings";

import { useServices } from "./useServices";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settingsStore, (settings: Settings) => settings[name]);
}

/** The returned function applies the changes at once, and shows an error if saving them fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore, reportSaveError } = useServices();
  return (changes) => void settingsStore.getState().updateSettings(changes).catch(reportSaveError);
}

export function useIsLessonLocked(lesson: Lesson): boolean {
  return isLessonLocked(lesson, { isUnlocked: useSetting("unlocked") });
}
