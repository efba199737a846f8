import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import {
  getRecentDaysRange,
  getStudyMinutes,
  sumRecentDays,
  type StudyDay,
  type StudyTarget,
} from "@/src/domain/studyTime";
import type { AppServices } from "@/src/services/createAppServices";

import { useServices } from "./useServices";
import { useStoredQuery, type StoredQuery } from "./useStoredQuery";
import { useTodayStart } from "./useTodayStart";

/** Counts study time while the calling screen is focused. `wordId` is the word being practised. */
export function useStudyActivity({ lessonId = null, wordId = null }: Partial<StudyTarget>): void {
  const { studyTimer } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) return studyTimer.startActivity({ lessonId, wordId });
  }, [studyTimer, isFocused, lessonId, wordId]);
}

/** Resets the idle timeout. Only typing needs this: the system keyboard sends the app no touches. */
export function useRecordInteraction(): () => void {
  return useServices().studyTimer.recordInteraction;
}

/** Today and the six days before it, oldest first. */
export function useRecentStudyDays(): StudyDay[] | undefined {
  return useStoredQuery(getRecentDaysQuery(useServices(), useTodayStart()));
}

export function getRecentDaysQuery(
  { studyRepository }: AppServices,
  todayStart: number,
): StoredQuery<StudyDay[]> {
  return {
    queryKey: ["recentStudyDays", todayStart],
    tableNames: ["studySessions"],
    queryFn: async () =>
      sumRecentDays(await studyRepository.listSessions(getRecentDaysRange(todayStart)), todayStart),
  };
}

export function useTodayStudySeconds(): number | undefined {
  return useRecentStudyDays()?.at(-1)?.seconds;
}

export function useTotalStudySeconds(): number | undefined {
  return useStoredQuery({
    queryKey: ["totalStudySeconds"],
    tableNames: ["studySessions"],
    queryFn: useServices().studyRepository.getTotalSeconds,
  });
}

export function useStudyTimeLabel(seconds: number): string {
  const { t } = useTranslation();
  const count = getStudyMinutes(seconds);
  return seconds > 0 && count === 0 ? t("progress.underOneMinute") : t("common.minutes", { count });
}
