import { useEffect, useState } from "react";

/** Lets the current frame be drawn first. */
const DELAY_MS = 20;

/**
 * Follows `value` a frame later. Unlike `useDeferredValue`, it never causes a render that React can
 * discard, which FlashList does not support: it changes its layout while it renders.
 */
export function useDelayedValue<Value>(value: Value, initialValue: Value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const timeout = setTimeout(() => setDelayedValue(value), DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return delayedValue;
}
