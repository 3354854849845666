import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { PlainError, reasonOf } from "../plainError";
import { storeShippedSeasons } from "../seasons/store";
import type { Settings } from "../settings";
import { hasOurTables } from "./engine";
import { migrate } from "./migrations";
import { connectPostgres } from "./postgres";
import { connectSqlite } from "./sqlite";
import type { Db } from "./tables";

export type Location = Pick<Settings, "dataDir" | "databaseUrl">;

const sqliteFile = (dataDir: string): string => join(dataDir, "toolbox.sqlite");

export function makeDataDir(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
}

/** Where the data is, in words that hold no password. */
export function describeLocation({ dataDir, databaseUrl }: Location): string {
  return databaseUrl
    ? "the PostgreSQL database in DATABASE_URL"
    : sqliteFile(dataDir);
}

const noData =
  "Use the server's folder, DATA_DIR or DATABASE_URL. A new server makes its database when it first starts.";

/** Opens the database, with its tables and shipped seasons up to date. */
export async function openDatabase(
  location: Location,
  { create = true } = {},
): Promise<Db> {
  const { dataDir, databaseUrl } = location;
  if (!create && !databaseUrl && !existsSync(sqliteFile(dataDir)))
    throw new PlainError(`There is no data in ${dataDir}. ${noData}`);
  let db: Db | undefined;
  try {
    if (!databaseUrl) makeDataDir(dataDir);
    db = await (databaseUrl
      ? connectPostgres(databaseUrl)
      : connectSqlite(sqliteFile(dataDir)));
    if (!create && !(await hasOurTables(db)))
      throw new Error(`There is no data in it. ${noData}`);
    await migrate(db);
    await storeShippedSeasons(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw new PlainError(
      `Can't open ${describeLocation(location)}: ${reasonOf(error)}`,
      { cause: error },
    );
  }
}

export async function withDatabase<Result>(
  location: Location,
  work: (db: Db) => Promise<Result>,
  options?: { create: boolean },
): Promise<Result> {
  const db = await openDatabase(location, options);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** For commands that would seem to succeed on a new, empty database when run in the wrong folder. */
export function withExistingDatabase<Result>(
  location: Location,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return withDatabase(location, work, { create: false });
}
