import type { KeyValue } from "../../device/keyValue.types";
import { loadLater } from "../../device/loadLater";
import { storageKeys } from "../keys";
import { release1HasWritten } from "./release1";

/** The version that the last of `steps` leaves. Raise it with each new step. */
export const latestVersion = 3;

async function isEmpty(storage: KeyValue): Promise<boolean> {
  if (await storage.get(storageKeys.store("account"))) return false;
  let empty = true;
  await storage.scan("", () => void (empty = false));
  return empty;
}

/** Brings what an earlier release stored up to date. Await it before any workspace's data is read. */
export async function migrateStorage(storage: KeyValue): Promise<void> {
  const [stored, oldTabWrote] = await Promise.all([
    storage.get(storageKeys.version),
    release1HasWritten(storage),
  ]);
  const version = (!oldTabWrote && Number(stored)) || 1;
  if (version >= latestVersion) return;
  // Without the note, a step only runs again at the next launch.
  const note = (reached: number): Promise<void> =>
    storage
      .set([[storageKeys.version, String(reached)]])
      .catch(() => undefined);
  if (await isEmpty(storage)) return note(latestVersion);

  // Only the first launch after an update needs the steps, so they are not in the script at start.
  const steps = (await loadLater(() => import("./steps")))?.steps;
  if (!steps)
    throw new Error(
      "The update hasn't finished downloading. Try again with a signal.",
    );
  for (const [index, step] of steps.entries()) {
    const next = index + 2;
    if (next <= version) continue;
    await step(storage);
    await note(next);
  }
}
