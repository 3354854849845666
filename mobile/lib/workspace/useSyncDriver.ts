import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import type { Engine } from "../sync/types";
import { useSyncState } from "./hooks";

export const useConnected = create<boolean>(() => true);

/** The phone has a connection, and the server answered the last call. */
export function useOnline(): boolean {
  const reachable = useSyncState((state) => state.reachable);
  return useConnected() && reachable;
}

/** Runs the engine while the app is in front and the phone has a connection. */
export function useSyncDriver(engine: Engine | undefined): void {
  useEffect(() => {
    // netinfo's own probe calls a Google address, and fails on a network that only has our server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stop = NetInfo.addEventListener(({ isConnected }) =>
      useConnected.setState(isConnected !== false, true),
    );
    // iOS doesn't report a signal that came back while the app was in the background.
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") void NetInfo.refresh();
    });
    return () => {
      stop();
      listener.remove();
    };
  }, []);

  const connected = useConnected();
  useEffect(() => {
    const follow = (): void =>
      engine?.setActive(connected && AppState.currentState !== "background");
    follow();
    const listener = AppState.addEventListener("change", follow);
    return () => listener.remove();
  }, [engine, connected]);
}
