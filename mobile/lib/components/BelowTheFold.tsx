import { useDeferredValue, type ReactNode } from "react";

/** The end of a long screen. It is drawn just after the top, and taps can interrupt it. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
