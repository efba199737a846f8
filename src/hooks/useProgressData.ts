import { useProgressByLessonId } from "./useLessonProgress";
import { useRecentStudyDays, useTotalStudySeconds } from "./useStudyTime";
import { useTodaySummary } from "./useTodaySummary";

export type ProgressData = NonNullable<ReturnType<typeof useProgressData>>;

/** Undefined until every part has been read, so that the cards appear together. */
export function useProgressData() {
  const progressByLessonId = useProgressByLessonId();
  const totalSeconds = useTotalStudySeconds();
  const recentDays = useRecentStudyDays();
  const todaySummary = useTodaySummary();
  if (!progressByLessonId || totalSeconds === undefined || !recentDays || !todaySummary) return;
  return { progressByLessonId, totalSeconds, recentDays, todaySummary };
}
