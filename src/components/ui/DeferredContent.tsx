import { useDeferredValue, type ReactNode } from "react";

/** Leaves `children` out of a screen's first frame, and adds them in a background render. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
