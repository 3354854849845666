import { existsSync, statSync } from "node:fs";
import { chmod, copyFile, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { copiedTables, countOf, describeContents } from "../db/copy";
import { hasOurTables, lockTables } from "../db/engine";
import { migrate } from "../db/migrations";
import {
  describeLocation,
  makeDataDir,
  withDatabase,
  type Location,
} from "../db/open";
import { connectSqlite } from "../db/sqlite";
import type { Db } from "../db/tables";
import { PlainError, reasonOf } from "../plainError";
import { rebuild } from "../restore/rebuild";
import { storeShippedSeasons } from "../seasons/store";
import { datedName, writeBackup } from "./backup";

/** Checks a scratch copy of the backup and brings it up to this release. The file itself is only read. */
async function openBackup(file: string, scratch: string): Promise<Db> {
  let db: Db | undefined;
  try {
    if (!existsSync(file) || !statSync(file).isFile())
      throw new Error("there is no file by that name.");
    // In a copied data folder, the newest writes are in the log beside the database.
    for (const part of existsSync(`${file}-wal`) ? ["", "-wal"] : [""]) {
      await copyFile(file + part, scratch + part);
      await chmod(scratch + part, 0o600);
    }
    db = await connectSqlite(scratch, "delete");
    const { rows } = await sql<{
      integrity_check: string;
    }>`pragma integrity_check(1)`.execute(db);
    if (rows[0]?.integrity_check !== "ok")
      throw new Error("the file is damaged.");
    if (!(await hasOurTables(db)))
      throw new Error("it is not a robotics-toolbox backup.");
    await migrate(db);
    await storeShippedSeasons(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw new PlainError(`Can't restore ${file}: ${reasonOf(error)}`);
  }
}

async function holdsAnything(db: Db): Promise<boolean> {
  const addedSeason = await db
    .selectFrom("seasons")
    .select("id")
    .where("source", "=", "added")
    .executeTakeFirst();
  return addedSeason !== undefined || (await countOf(db, "users")) > 0;
}

/** Saves what the database holds, then rebuilds it from that copy and the backup. Returns what to tell. */
async function restoreOverLive(
  trx: Db,
  source: Db,
  dataDir: string,
): Promise<string[]> {
  makeDataDir(dataDir);
  const previous = join(dataDir, datedName("before-restore"));
  await writeBackup(trx, previous);
  const live = await connectSqlite(previous, "delete");
  await rebuild(trx, source, live).finally(() => live.destroy());
  return [
    "Newer accounts, passwords, workspaces, members and join codes were kept.",
    `What it held before is in ${previous}; restore that file to get those records back.`,
  ];
}

function replaceAll(db: Db, source: Db, location: Location): Promise<string> {
  return db.transaction().execute(async (trx) => {
    // Workspaces first, as every save takes them.
    await lockTables(trx, ["workspaces", ...copiedTables]);
    let notes: string[] = [];
    if (await holdsAnything(trx))
      notes = await restoreOverLive(trx, source, location.dataDir);
    // With no records to keep it needs no copy, though it may still know of deleted accounts.
    else await rebuild(trx, source, trx);
    return [
      `Restored ${describeLocation(location)} (${await describeContents(trx)}).`,
      ...notes,
      "Phones will send what the backup lacks when they next connect.",
    ].join("\n");
  });
}

/** Replaces the database, all or nothing, after saving what it held. The new epoch tells phones. */
export async function restore(
  location: Location,
  file: string,
): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "toolbox-restore-"));
  let source: Db | undefined;
  try {
    const opened = (source = await openBackup(
      file,
      join(folder, "backup.sqlite"),
    ));
    return await withDatabase(location, (db) =>
      replaceAll(db, opened, location),
    );
  } finally {
    await source?.destroy();
    await rm(folder, { recursive: true, force: true });
  }
}
