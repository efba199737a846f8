import { useEffect, useState } from "react";

/** Longer than the interval of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** True just after mounting, while the second tap on the control that was replaced can still arrive. */
export function useIsWithinDoubleTap(): boolean {
  const [isWithinDoubleTap, setIsWithinDoubleTap] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsWithinDoubleTap(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isWithinDoubleTap;
}
