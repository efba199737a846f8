import { useEffect } from "react";

import type { Lesson } from "@/src/domain/content";

import { usePreparedLesson } from "./usePlayer";
import { useServices } from "./useServices";
import { useStudyActivity } from "./useStudyTime";

/** Prepares an open lesson's audio, records the visit and counts study time. */
export function useReaderSession(lesson: Lesson, targetSentenceId: string | undefined) {
  const { lessonPlayer, progressRepository, reportSaveError } = useServices();

  // Opening a sentence gives up the paused position, so that Play starts at that sentence.
  useEffect(() => {
    if (targetSentenceId) lessonPlayer.stop();
  }, [lessonPlayer, targetSentenceId]);

  usePreparedLesson(lesson.id);
  useStudyActivity({ lessonId: lesson.id });

  useEffect(() => {
    progressRepository.recordOpened(lesson.id).catch(reportSaveError);
  }, [progressRepository, reportSaveError, lesson.id]);

  return {
    /** Resumes the lesson, or starts it at the sentence that the Reader was opened at. */
    playLesson: () => lessonPlayer.playLesson(lesson.id, targetSentenceId ?? null),
  };
}
