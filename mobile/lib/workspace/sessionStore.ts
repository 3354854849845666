// The first screen imports this, so it must not import the code that opens a workspace.
import type { SignedIn, Workspace } from "@toolbox/rules/api";
import { createContext, useSyncExternalStore } from "react";
import { create } from "zustand";
import type { Owner } from "../storage/keys";
import type { Engine, EngineState } from "../sync/types";

export type Session = {
  engine: Engine;
  /** Its `displayName` is that of whoever is scouting, and may be empty. */
  user: SignedIn["user"];
  /** Its `teamNumber` is 0 until someone gives one. */
  workspace: Workspace;
  /** Whether it syncs with a server. Otherwise it lives on this phone. */
  linked: boolean;
  /** Where its data is stored. */
  owner: Owner;
};

/** `open` is the workspace in use. */
export const useSession = create<{
  started: boolean;
  failure?: unknown;
  open?: Session;
}>(() => ({ started: false }));

export const SessionContext = createContext<Session | undefined>(undefined);

const neverChanges = () => (): void => {};

/** `useSyncState` for a part that is also drawn while no workspace is open. */
export function useOpenState<Slice>(
  select: (state: EngineState) => Slice,
): Slice | undefined {
  const store = useSession(({ open }) => open?.engine.store);
  return useSyncExternalStore(
    store?.subscribe ?? neverChanges,
    () => store && select(store.getState()),
  );
}
