import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

/**
 * The wall clock, read again every `everyMs` while the screen is in front.
 * Keep it in the smallest component that shows time.
 */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(() => Date.now());
  useFocusEffect(
    useCallback(() => {
      const read = (): void => setNow(Date.now());
      read();
      const timer = setInterval(read, everyMs);
      return () => clearInterval(timer);
    }, [everyMs]),
  );
  return now;
}
