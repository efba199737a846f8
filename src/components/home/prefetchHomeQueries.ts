import { getDayStart } from "@/src/domain/studyTime";
import { getFavouritesQuery } from "@/src/hooks/useFavourites";
import { getProgressQuery } from "@/src/hooks/useLessonProgress";
import { getQueryOptions } from "@/src/hooks/useStoredQuery";
import { getRecentDaysQuery } from "@/src/hooks/useStudyTime";
import type { AppServices } from "@/src/services/createAppServices";

/** Lets Home's first frame show the stored progress. A failed read is reported when Home renders. */
export async function prefetchHomeQueries(services: AppServices): Promise<void> {
  const { queryClient, device } = services;
  const todayStart = getDayStart(device.getTime());
  await Promise.all([
    queryClient.prefetchQuery(getQueryOptions(getProgressQuery(services))),
    queryClient.prefetchQuery(getQueryOptions(getFavouritesQuery(services))),
    queryClient.prefetchQuery(getQueryOptions(getRecentDaysQuery(services, todayStart))),
  ]);
}
