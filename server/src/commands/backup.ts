import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { copyTables, describeContents } from "../db/copy";
import { setForTransaction } from "../db/engine";
import { migrate } from "../db/migrations";
import { withExistingDatabase, type Location } from "../db/open";
import { connectSqlite } from "../db/sqlite";
import type { Db } from "../db/tables";
import { PlainError, reasonOf } from "../plainError";

export function datedName(prefix: string): string {
  return `${prefix}-${new Date().toISOString().replace(/[:.]/g, "-")}.sqlite`;
}

/** A backup is a SQLite file, whichever engine it came from. It gets its name once it is whole. */
export async function writeBackup(snapshot: Db, file: string): Promise<void> {
  if (existsSync(file))
    throw new PlainError(`${file} already exists. Name a new file.`);
  // Flushing a large file takes long enough for PostgreSQL to think this process frozen.
  await setForTransaction(
    snapshot,
    "idle_in_transaction_session_timeout",
    "10min",
  );
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await writeFile(partial, "", { mode: 0o600 });
    const copy = await connectSqlite(partial, "delete");
    try {
      await migrate(copy);
      await copy.transaction().execute((trx) => copyTables(snapshot, trx));
    } finally {
      await copy.destroy();
    }
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw new PlainError(`Can't write ${file}: ${reasonOf(error)}`);
  }
}

/** Copies one moment of the database, while the server goes on working. */
export function backup(
  location: Location,
  name = datedName("toolbox-backup"),
): Promise<string> {
  const file = resolve(name);
  return withExistingDatabase(location, (db) =>
    db
      .transaction()
      .setIsolationLevel("repeatable read")
      .setAccessMode("read only")
      .execute(async (snapshot) => {
        await writeBackup(snapshot, file);
        return `Backed up to ${file} (${await describeContents(snapshot)}).`;
      }),
  );
}
