import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { setForTransaction } from "./engine";
import { busy, lockWasTaken } from "./failures";
import type { Db } from "./tables";

/** Longer than a frozen instance keeps its locks, and shorter than the app waits for a reply. */
const patienceMs = 10_000;

/** For each database, the last transaction in line under each key. */
const lines = new WeakMap<Db, Map<string, Promise<unknown>>>();

async function tryUntil<Result>(
  deadline: number,
  db: Db,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  while (performance.now() < deadline) {
    try {
      return await db.transaction().execute(async (trx) => {
        await setForTransaction(trx, "lock_timeout", "200ms");
        return work(trx);
      });
    } catch (error) {
      if (!lockWasTaken(error)) throw error;
      await sleep(randomInt(200));
    }
  }
  throw busy();
}

/**
 * Runs a transaction after the earlier ones with the same key, such as a workspace's id. If another
 * instance holds its locks, it is undone and tried again, so `work` may run more than once.
 * The waiting happens here and not in PostgreSQL, where it would use up the connections of every team.
 */
export async function inTurn<Result>(
  db: Db,
  key: string,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  const line = lines.get(db) ?? new Map<string, Promise<unknown>>();
  lines.set(db, line);
  const deadline = performance.now() + patienceMs;
  const start = (): Promise<Result> => tryUntil(deadline, db, work);
  const turn = line.get(key)?.then(start, start) ?? start();
  line.set(key, turn);
  try {
    return await turn;
  } finally {
    if (line.get(key) === turn) line.delete(key);
  }
}
