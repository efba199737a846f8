import { useEffect } from "react";

import type { Lesson } from "@/src/domain/content";

import { usePreparedDictionary } from "./useDictionary";
import { usePreparedLesson } from "./usePlayer";
import { useServices } from "./useServices";
import { useStudyActivity } from "./useStudyTime";

/** What an open lesson entails: audio and dictionary are prepared, the visit is recorded and the time counts. */
export function useReaderSession(lesson: Lesson, targetSentenceId: string | undefined) {
  const { lessonPlayer, progressRepository, reportSaveError } = useServices();
  usePreparedLesson(lesson.id);
  usePreparedDictionary();
  useStudyActivity({ lessonId: lesson.id });

  useEffect(() => {
    progressRepository.recordOpened(lesson.id).catch(reportSaveError);
  }, [progressRepository, reportSaveError, lesson.id]);

  return {
    /** Resumes the lesson, or starts it at the sentence that the Reader was opened at. */
    playLesson: () => lessonPlayer.playLesson(lesson.id, targetSentenceId ?? null),
  };
}
