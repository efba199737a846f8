import { useEffect } from "react";

import { useServices } from "./useServices";

/** Long enough for Home to finish drawing. */
const START_DELAY_MS = 400;
/** Leaves a frame for touches and rendering between two indexes. */
const STEP_DELAY_MS = 20;

/** Builds the book's indexes after start-up, one at a time, so that no first tap has to. */
export function usePreparedIndexes(): void {
  const { book, dictionary } = useServices();
  useEffect(() => {
    const pendingBuilders = [...book.indexBuilders, ...dictionary.indexBuilders];
    let timeout = setTimeout(buildNextIndex, START_DELAY_MS);
    function buildNextIndex() {
      pendingBuilders.shift()?.();
      if (pendingBuilders.length > 0) timeout = setTimeout(buildNextIndex, STEP_DELAY_MS);
    }
    return () => clearTimeout(timeout);
  }, [book, dictionary]);
}
