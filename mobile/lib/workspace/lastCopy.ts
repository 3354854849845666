import type { PersistedStore } from "../storage/persistedStore";
import { localStore } from "./hooks";
import type { Session } from "./session";

/** When a workspace's work last left this phone, other than for a server. */
type LastCopy = {
  backedUpAt?: number;
  handedOverAt?: number;
  /** When to ask for a backup. Absent while the last one holds everything. */
  backupDueAt?: number;
};

/** From the first change until the app asks for a backup. */
export const workingDayMs = 6 * 3_600_000;

export function lastCopyStore(
  session: Pick<Session, "owner">,
): PersistedStore<LastCopy> {
  return localStore<LastCopy>(session, "last-copy", {});
}

export async function noteWork(session: Pick<Session, "owner">): Promise<void> {
  const store = lastCopyStore(session);
  await store.ready;
  if (store.getState().backupDueAt === undefined)
    await store.update({ backupDueAt: Date.now() + workingDayMs });
}
