import type { CarriedOver } from "@toolbox/rules/rating";
import type { Owner } from "../storage/keys";
import type { PersistedStore } from "../storage/persistedStore";
import type { ReadFirst } from "../sync/types";
import { localStore } from "./hooks";

/**
 * What lets a launch show the figures of the team's competition before it has read every record.
 * All of it is worked out from the records again once they have been read.
 */
export type LaunchNotes = Partial<
  Pick<ReadFirst, "competitionId" | "ids"> & { carriedOver: CarriedOver }
>;

export function launchNotes(owner: Owner): PersistedStore<LaunchNotes> {
  return localStore<LaunchNotes>({ owner }, "launch-notes", {});
}

export async function notedRecords(
  owner: Owner,
): Promise<ReadFirst | undefined> {
  const notes = launchNotes(owner);
  // Without them, the launch is only slower.
  await notes.ready.catch(() => undefined);
  const { competitionId, ids } = notes.getState();
  const onUnreadable = (): void => void notes.update({ ids: undefined });
  return competitionId && ids
    ? { competitionId, ids, onUnreadable }
    : undefined;
}
