import { useDeferredValue, useState } from "react";

import type { WordLookup } from "@/src/domain/wordLookup";

import { useSetting, useUpdateSettings } from "./useSettings";

/**
 * `lookup` is the open word, or else the one that a finger is holding. Its entry renders invisibly
 * during the hold, so that the long-press only has to reveal it.
 */
export function useReaderLookup() {
  const [openLookup, setOpenLookup] = useState<WordLookup | null>(null);
  const [heldLookup, setHeldLookup] = useState<WordLookup | null>(null);
  // A finger that lifts early must not wait for that render.
  const deferredHeldLookup = useDeferredValue(heldLookup);
  const isHintDismissed = useSetting("isLookupHintDismissed");
  const updateSettings = useUpdateSettings();

  return {
    lookup: openLookup ?? deferredHeldLookup,
    isLookupOpen: openLookup !== null,
    setLookup: setOpenLookup,
    setHeldLookup,
    closeLookup() {
      setOpenLookup(null);
      if (!isHintDismissed) updateSettings({ isLookupHintDismissed: true });
    },
  };
}
