import { useDeferredValue, useState } from "react";

import type { WordLookup } from "@/src/domain/wordLookup";

import { useSetting, useUpdateSettings } from "./useSettings";

/** The word that is open in the Reader, and the one that a finger is holding. */
export function useReaderLookup() {
  const [lookup, setLookup] = useState<WordLookup | null>(null);
  const [heldLookup, setHeldLookup] = useState<WordLookup | null>(null);
  const isHintDismissed = useSetting("isLookupHintDismissed");
  const updateSettings = useUpdateSettings();

  return {
    lookup,
    setLookup,
    /** Deferred, so that a finger that lifts early does not wait for the held word's popup. */
    heldLookup: useDeferredValue(heldLookup),
    setHeldLookup,
    closeLookup() {
      setLookup(null);
      if (!isHintDismissed) updateSettings({ isLookupHintDismissed: true });
    },
  };
}
