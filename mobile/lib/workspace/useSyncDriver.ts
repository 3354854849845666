import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { noteSystemReport, useConnected } from "../api/connection";
import { retryFailedStores } from "../storage/failedStores";
import type { Engine } from "../sync/types";
import { useSyncState } from "./hooks";

export { useConnected };

const storeRetryMs = 5000;

/** The phone has a connection, and the server has not failed to answer. */
export function useOnline(): boolean {
  const reachable = useSyncState((state) => state.reachable !== false);
  return useConnected() && reachable;
}

/**
 * Runs the engine while the app is in front. What the system reports about the connection only makes
 * it try at once: a report can be wrong, and the next may never come.
 */
export function useSyncDriver(engine: Engine | undefined): void {
  useEffect(() => {
    // netinfo's own probe calls a Google address, and fails on a network that only has our server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const retries = setInterval(() => void retryFailedStores(), storeRetryMs);
    return () => clearInterval(retries);
  }, []);

  useEffect(() => {
    const follow = (): void =>
      engine?.setActive(AppState.currentState !== "background");
    follow();
    const stop = NetInfo.addEventListener(({ isConnected }) => {
      noteSystemReport(isConnected !== false);
      follow();
    });
    const listener = AppState.addEventListener("change", (state) => {
      // iOS doesn't report a signal that came back while the app was in the background.
      if (state === "active") void NetInfo.refresh();
      follow();
    });
    return () => {
      stop();
      listener.remove();
    };
  }, [engine]);
}
