import { v4 } from "uuid";
import { recordsApi } from "../api/records";
import { photoFiles } from "../device/photoStore";
import { disk } from "../storage/disk";
import { usePhone, type PhoneWorkspace } from "../storage/phone";
import { findSeason } from "../storage/seasons";
import { openEngine } from "../sync/engine";
import { prunePhotos } from "../sync/photoFiles";
import type { Engine, EngineDeps, ReplicaDeps } from "../sync/types";

const thisDevice = {
  storage: disk,
  now: () => Date.now(),
  newId: () => v4(),
  findSeason,
};

let running = new Set<Engine>();

/** Closes every linked engine, those still opening included, before the user or the workspace changes. */
export function closeEngines(): void {
  for (const engine of running) engine.close();
  running = new Set();
}

/** A failure leaves the files for the next time. */
export function dropUnusedPhotos(pauseMs = 0): Promise<void> {
  return prunePhotos(disk, photoFiles, pauseMs).catch(() => undefined);
}

export function localDeps({
  owner,
  userId,
  workspace,
}: PhoneWorkspace): ReplicaDeps {
  const seasonId = (): string =>
    usePhone.getState().workspaces.find((one) => one.owner === owner)?.workspace
      .seasonId ?? workspace.seasonId;
  return { ...thisDevice, owner, userId, workspaceId: workspace.id, seasonId };
}

/** An engine on this device's storage and network, unless it was closed while it opened. */
export async function startEngine(
  own: Pick<
    EngineDeps,
    | "userId"
    | "workspaceId"
    | "seasonId"
    | "readFirst"
    | "onSignedOut"
    | "onChanges"
  >,
): Promise<Engine | undefined> {
  const group = running;
  let pruning: Promise<void> | undefined;
  const engine = await openEngine({
    ...own,
    ...thisDevice,
    api: recordsApi,
    photos: photoFiles,
    onChanges(changes) {
      own.onChanges(changes);
      if (!changes.more) pruning ??= dropUnusedPhotos(5000);
    },
  });
  if (group !== running) return void engine.close();
  running.add(engine);
  engine.store.subscribe(({ ended }, before) => {
    if (ended && !before.ended) void dropUnusedPhotos();
  });
  return engine;
}
