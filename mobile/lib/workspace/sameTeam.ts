import type { PersistedStore } from "../storage/persistedStore";
import { localStore } from "./hooks";
import type { Session } from "./session";

// The other workspaces that the user has said are their own team's, so that they are asked only once.

type Place = Pick<Session, "owner">;

async function loadedStore(
  place: Place,
): Promise<PersistedStore<{ ids: string[] }>> {
  const store = localStore(place, "same-team", { ids: [] as string[] });
  await store.ready;
  return store;
}

export async function sameTeamIds(place: Place): Promise<string[]> {
  return (await loadedStore(place)).getState().ids;
}

export async function noteSameTeam(
  place: Place,
  workspaceId: string,
): Promise<void> {
  const store = await loadedStore(place);
  await store.update({
    ids: [...new Set([...store.getState().ids, workspaceId])],
  });
}
