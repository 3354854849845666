import { useEffect } from "react";

/**
 * A browser drops the lock when the page is hidden, and Safari grants one only just after a tap,
 * so not after a reload. Each of these is a chance to ask again.
 */
const chances = ["visibilitychange", "touchend", "click", "keydown"];

/** Keeps the screen on. */
export function useStayAwake(): void {
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    let lock: WakeLockSentinel | undefined;
    let asking = false;
    async function hold(): Promise<void> {
      if (
        asking ||
        document.visibilityState === "hidden" ||
        lock?.released === false
      )
        return;
      asking = true;
      // There is no lock over plain HTTP, and a browser may refuse one to save its battery.
      lock = await navigator.wakeLock?.request("screen").catch(() => undefined);
      asking = false;
      if (signal.aborted) void lock?.release();
    }
    void hold();
    for (const chance of chances)
      document.addEventListener(chance, hold, { capture: true, signal });
    return () => {
      leaving.abort();
      void lock?.release();
    };
  }, []);
}
