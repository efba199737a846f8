import { useEffect, useState } from "react";

/** Lets the current frame be drawn first. */
const DELAY_MS = 20;

/**
 * `useDeferredValue` for the data of a FlashList. The list changes its layout while it renders, so
 * its render must not be one that React can discard.
 */
export function useDelayedValue<Value>(value: Value, initialValue: Value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const timeout = setTimeout(() => setDelayedValue(value), DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return delayedValue;
}
