import { indexBy } from "@/src/domain/collections";
import type { ProgressByLessonId } from "@/src/domain/lessonProgress";
import type { LessonProgress } from "@/src/domain/records";
import type { AppServices } from "@/src/services/createAppServices";

import { useServices } from "./useServices";
import { useStoredQuery, type StoredQuery } from "./useStoredQuery";

export function useProgressByLessonId(): ProgressByLessonId | undefined {
  return useProgressSelection(indexByLessonId);
}

/** Re-renders only when this lesson's record changes. */
export function useLessonProgress(lessonId: string): LessonProgress | undefined {
  return useProgressSelection((records) => records.find((record) => record.lessonId === lessonId));
}

function useProgressSelection<Selection>(select: (records: LessonProgress[]) => Selection) {
  return useStoredQuery({ ...getProgressQuery(useServices()), select });
}

export function getProgressQuery({
  progressRepository,
}: AppServices): StoredQuery<LessonProgress[]> {
  return {
    queryKey: ["lessonProgress"],
    tableNames: ["lessonProgress"],
    queryFn: progressRepository.listProgress,
  };
}

function indexByLessonId(records: LessonProgress[]): ProgressByLessonId {
  return indexBy(records, (record) => record.lessonId);
}
