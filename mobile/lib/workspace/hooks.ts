import { type CollectionName, type Records } from "@toolbox/rules/records";
import { shippedSeasons, type Season } from "@toolbox/rules/season";
import { createContext, useContext, useMemo } from "react";
import { useStore } from "zustand";
import { localStoreName, ownerOf } from "../storage/keys";
import { persistedStore, type PersistedStore } from "../storage/persistedStore";
import { useServerSeasons } from "../storage/seasons";
import type { EngineState } from "../sync/types";
import type { Session } from "./session";

export const SessionContext = createContext<Session | undefined>(undefined);

/** The engine, user and workspace. Every route but sign-in and Workspace choice has them. */
export function useWorkspace(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error("No workspace is open.");
  return session;
}

export function useSyncState<Slice>(
  select: (state: EngineState) => Slice,
): Slice {
  return useStore(useWorkspace().engine.store, select);
}

/** A collection without its deleted records, of every season. */
export function useRecords<Name extends CollectionName>(
  name: Name,
): Records[Name][] {
  const records = useSyncState(
    (state) => state.records[name] as ReadonlyMap<string, Records[Name]>,
  );
  return useMemo(
    () => [...records.values()].filter(({ deleted }) => !deleted),
    [records],
  );
}

/** One record, which may be deleted. */
export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): Records[Name] | undefined {
  return useSyncState((state) =>
    (state.records[name] as ReadonlyMap<string, Records[Name]>).get(id ?? ""),
  );
}

export function useSeasons(): Season[] {
  return useServerSeasons((state) => state.seasons) ?? shippedSeasons();
}

/** A record's season, or with no id the workspace's. */
export function useSeason(id?: string): Season {
  const { workspace } = useWorkspace();
  const season = useSeasons().find(
    (known) => known.id === (id ?? workspace.seasonId),
  );
  if (!season)
    throw new Error(
      "This season's rules haven't reached this phone yet. Connect once to fetch them.",
    );
  return season;
}

const drafts = new Map<string, unknown>();

/** This user's phone-only state for this workspace, such as a match in progress. Wait for its `loaded`. */
export function localStore<Value extends object>(
  { user, workspace }: Session,
  name: string,
  initial: Value,
): PersistedStore<Value> {
  const key = localStoreName(ownerOf(user.id, workspace.id), name);
  if (!drafts.has(key)) drafts.set(key, persistedStore(key, initial));
  const store = drafts.get(key) as PersistedStore<Value>;
  // Reads again if the last read failed, or its screen would stay blank until a restart.
  void store.ready;
  return store;
}
