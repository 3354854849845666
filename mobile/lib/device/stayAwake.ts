import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId, useState } from "react";
import { AppState } from "react-native";

/**
 * Android can't release a lock once it has destroyed the app's window, and while that lock stands
 * it keeps no later window awake. So these are released before the next is taken.
 */
const stranded: string[] = [];

/** Keeps the screen on. A browser drops the lock when the page is hidden, so each return takes a new one. */
export function useStayAwake(): void {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") setReturns((count) => count + 1);
    });
    return () => listener.remove();
  }, []);

  const tag = `${useId()}${returns}`;
  useEffect(() => {
    for (const old of stranded.splice(0))
      deactivateKeepAwake(old).catch(() => undefined);
    // A browser refuses over plain HTTP, or to save its battery.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => stranded.push(tag));
  }, [tag]);
}
