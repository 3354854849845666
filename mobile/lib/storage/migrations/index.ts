import type { KeyValue } from "../../device/keyValue.types";
import { storageKeys } from "../keys";
import { upgradeReplicas } from "./002-records";
import { upgradeDrafts } from "./003-drafts";
import { release1HasWritten } from "./release1";

/**
 * Storage starts at version 1, and each step takes it one further. A step must be safe to run again,
 * and on its own results: it can be cut off, and another tab may be running it too.
 */
const steps: ((storage: KeyValue) => Promise<void>)[] = [
  (storage) => upgradeReplicas(storage),
  (storage) => upgradeDrafts(storage),
];

/** Brings what an earlier release stored up to date. Await it before any workspace's data is read. */
export async function migrateStorage(storage: KeyValue): Promise<void> {
  const [stored, oldTabWrote] = await Promise.all([
    storage.get(storageKeys.version),
    release1HasWritten(storage),
  ]);
  const version = (!oldTabWrote && Number(stored)) || 1;
  for (const [index, step] of steps.entries()) {
    const next = index + 2;
    if (next <= version) continue;
    await step(storage);
    // Without the note, the step only runs again at the next launch.
    await storage
      .set([[storageKeys.version, String(next)]])
      .catch(() => undefined);
  }
}
