import { use, useEffect, useState } from "react";
import { WhenInFront } from "./screenContext";

/**
 * The wall clock, read again every `everyMs` while the screen is in front.
 * Keep it in the smallest component that shows time.
 */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(() => Date.now());
  const whenInFront = use(WhenInFront);
  useEffect(() => {
    const read = (): void => setNow(Date.now());
    const timer = setInterval(() => whenInFront(read), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, whenInFront]);
  return now;
}
