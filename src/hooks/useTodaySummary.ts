import { summarizeDay, type DaySummary } from "@/src/domain/progressSummary";
import { getNextDayStart } from "@/src/domain/studyTime";

import { useServices } from "./useServices";
import { useStoredQuery } from "./useStoredQuery";
import { useTodayStart } from "./useTodayStart";

export function useTodaySummary(): DaySummary | undefined {
  const { book, studyRepository } = useServices();
  const todayStart = useTodayStart();
  return useStoredQuery({
    queryKey: ["todaySummary", todayStart],
    tableNames: ["studySessions", "testAttempts"],
    async queryFn() {
      const today = { startedAt: todayStart, endedAt: getNextDayStart(todayStart) };
      const [sessions, attempts] = await Promise.all([
        studyRepository.listSessions(today),
        studyRepository.listAttempts(today),
      ]);
      return summarizeDay(book.lessons, sessions, attempts);
    },
  });
}
