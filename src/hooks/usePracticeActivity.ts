import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import type { StudyTarget } from "@/src/domain/studyTime";

import { useLessonPlayer, useWordPlayer } from "./usePlayer";
import { useStudyActivity } from "./useStudyTime";

/**
 * While the calling screen is focused, counts study time and keeps the lesson silent, because its
 * audio could give an answer away. Stops a word's audio when the focus is lost.
 */
export function usePracticeActivity(target: Partial<StudyTarget>): void {
  const { unloadLesson } = useLessonPlayer();
  const { stop } = useWordPlayer();
  const isFocused = useIsFocused();
  useStudyActivity(target);
  useEffect(() => {
    if (!isFocused) return;
    unloadLesson();
    return stop;
  }, [isFocused, unloadLesson, stop]);
}
