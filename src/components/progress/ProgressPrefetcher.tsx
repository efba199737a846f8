import { useProgressData } from "@/src/hooks/useProgressData";

/** Keeps the figures of Progress in the query cache, so that the tab opens with them. */
export function ProgressPrefetcher() {
  useProgressData();
  return null;
}
