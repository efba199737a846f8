import { useEffect } from "react";

import type { StudyTarget } from "@/src/domain/studyTime";

import { useLessonPlayer, useWordPlayer } from "./usePlayer";
import { useStudyActivity } from "./useStudyTime";

/** Pauses the lesson on entry, counts study time, and stops a word's audio on exit. */
export function usePracticeActivity(target: Partial<StudyTarget>): void {
  const { pause } = useLessonPlayer();
  const { stop } = useWordPlayer();
  useStudyActivity(target);
  useEffect(() => {
    pause();
    return stop;
  }, [pause, stop]);
}
