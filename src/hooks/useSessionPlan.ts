import { useQuery } from "@tanstack/react-query";
import { useId } from "react";

import type { PracticeSource } from "@/src/domain/practice/practiceSource";
import {
  isSourceLocked,
  planSession,
  type SessionKind,
  type SessionPlan,
} from "@/src/domain/practice/sessionPlan";

import { getProgressQuery } from "./useLessonProgress";
import { getNewWordsQuery } from "./useNewWords";
import { useServices } from "./useServices";
import { useSetting } from "./useSettings";
import { getQueryOptions } from "./useStoredQuery";

/**
 * Drawn once for each mount, so that neither a saved answer nor a purchase changes the session's
 * words. Only a locked source is planned again, when a purchase unlocks it.
 */
export function useSessionPlan(kind: SessionKind, source: PracticeSource): SessionPlan | undefined {
  const services = useServices();
  const { book, device, queryClient } = services;
  const isUnlocked = useSetting("unlocked");
  const isLocked = isSourceLocked(source, { book, isUnlocked });

  return useQuery({
    queryKey: ["sessionPlan", useId(), kind, source, isLocked],
    gcTime: 0,
    throwOnError: true,
    async queryFn() {
      const newWords = await queryClient.fetchQuery(getQueryOptions(getNewWordsQuery(services)));
      const progress = await queryClient.fetchQuery(getQueryOptions(getProgressQuery(services)));
      const { getRandom } = device;
      return planSession(kind, source, { book, newWords, progress, isUnlocked, getRandom });
    },
  }).data;
}
