import { type CollectionName, type Records } from "@toolbox/rules/records";
import { shippedSeasons, type Season } from "@toolbox/rules/season";
import { useContext, useMemo } from "react";
import { useWhileInFront } from "../components/useWhileInFront";
import {
  localStoreName,
  storageKeys,
  type LocalName,
  type Owner,
} from "../storage/keys";
import { persistedStore, type PersistedStore } from "../storage/persistedStore";
import { usePhone, type PhoneWorkspace } from "../storage/phone";
import { serverSeasons, useServerSeasons } from "../storage/seasons";
import type { EngineState } from "../sync/types";
import { SessionContext, type Session } from "./sessionStore";

/** The engine, user and workspace. Every route but sign-in and Workspace choice has them. */
export function useWorkspace(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error("No workspace is open.");
  return session;
}

/** The open workspace's place on this phone. A linked one has none. */
export function usePhoneWorkspace(): PhoneWorkspace | undefined {
  const { owner } = useWorkspace();
  return usePhone(({ workspaces }) =>
    workspaces.find((one) => one.owner === owner),
  );
}

export function useSyncState<Slice>(
  select: (state: EngineState) => Slice,
): Slice {
  return useWhileInFront(useWorkspace().engine.store, select);
}

/** Whether what a competition's figures need has been read. For the team's own, that is before the rest. */
export function useIsRead(competitionId: string | undefined): boolean {
  return useSyncState(
    ({ loaded, readFirst }) =>
      loaded || (readFirst !== undefined && readFirst === competitionId),
  );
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

/** A linked workspace has its server's seasons. Any other has all that are on this phone. */
export function useSeasons(): Season[] {
  const linked = useContext(SessionContext)?.linked !== false;
  const fetched = useServerSeasons((state) => state.seasons);
  const received = usePhone((state) => state.seasons);
  return useMemo(() => {
    if (linked) return serverSeasons(fetched);
    return [...(fetched ?? []), ...shippedSeasons(), ...received].filter(
      (season, at, all) => all.findIndex(({ id }) => id === season.id) === at,
    );
  }, [linked, fetched, received]);
}

/** False from a change of season until its rules have been fetched. `useSeason` throws meanwhile. */
export function useHasSeason(): boolean {
  const { seasonId } = useWorkspace().workspace;
  return useSeasons().some(({ id }) => id === seasonId);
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

const localStores = new Map<string, unknown>();

/** For data that was changed in storage itself: its stores are read afresh when next used. */
export function dropLocalStores(owner: Owner): void {
  for (const key of [...localStores.keys()])
    if (key.startsWith(storageKeys.local(owner))) localStores.delete(key);
}

/** This user's phone-only state for this workspace, such as a scout's station. Wait for its `loaded`. */
export function localStore<Value extends object>(
  { owner }: Pick<Session, "owner">,
  name: LocalName,
  initial: Value,
): PersistedStore<Value> {
  const storeName = localStoreName(owner, name);
  const key = storageKeys.store(storeName);
  if (!localStores.has(key))
    localStores.set(key, persistedStore(storeName, initial));
  const store = localStores.get(key) as PersistedStore<Value>;
  // Reads again if the last read failed, or its screen would stay blank until a restart.
  void store.ready;
  return store;
}
