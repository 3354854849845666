import { use, useEffect, useState } from "react";
import { InFront } from "./screenContext";

/**
 * The wall clock, read again every `everyMs` while the screen is in front.
 * Keep it in the smallest component that shows time.
 */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(() => Date.now());
  const inFront = use(InFront);
  useEffect(() => {
    if (!inFront) return;
    const read = (): void => setNow(Date.now());
    read();
    const timer = setInterval(read, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, inFront]);
  return now;
}
