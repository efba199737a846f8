import { useEffect } from "react";

import type { Dictionary } from "@/src/domain/dictionary";

import { useServices } from "./useServices";

/** Longer than a screen transition, and shorter than a long-press. */
const PREPARATION_DELAY_MS = 400;

export function useDictionary(): Dictionary {
  return useServices().dictionary;
}

/** Builds the indexes once the screen has appeared, so that the first lookup or search is fast. */
export function usePreparedDictionary(): void {
  const dictionary = useDictionary();
  useEffect(() => {
    const timeout = setTimeout(dictionary.buildLookupIndexes, PREPARATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [dictionary]);
}
