import { indexBy } from "@/src/domain/collections";
import type { ProgressByLessonId } from "@/src/domain/lessonProgress";
import type { LessonProgress } from "@/src/domain/records";

import { useServices } from "./useServices";
import { useStoredQuery } from "./useStoredQuery";

export function useProgressByLessonId(): ProgressByLessonId | undefined {
  return useProgressSelection(indexByLessonId);
}

/** Re-renders only when this lesson's record changes. */
export function useLessonProgress(lessonId: string): LessonProgress | undefined {
  return useProgressSelection((records) => records.find((record) => record.lessonId === lessonId));
}

function useProgressSelection<Selection>(select: (records: LessonProgress[]) => Selection) {
  return useStoredQuery({
    queryKey: ["lessonProgress"],
    tableNames: ["lessonProgress"],
    queryFn: useServices().progressRepository.listProgress,
    select,
  });
}

function indexByLessonId(records: LessonProgress[]): ProgressByLessonId {
  return indexBy(records, (record) => record.lessonId);
}
