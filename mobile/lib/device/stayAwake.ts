import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useId, useState } from "react";
import { AppState } from "react-native";

/** Keeps the screen on. A browser drops the lock when the page is hidden, so each return takes a new one. */
export function useStayAwake(): void {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") setReturns((count) => count + 1);
    });
    return () => listener.remove();
  }, []);
  useKeepAwake(`${useId()}${returns}`, { suppressDeactivateWarnings: true });
}
