import { PostgresAdapter, sql } from "kysely";
import type { Db, Tables } from "./tables";

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** Holds off other writers until the transaction ends. On SQLite, every transaction does. */
export async function lockTables(
  trx: Db,
  tables: readonly (keyof Tables)[],
): Promise<void> {
  if (!isPostgres(trx)) return;
  await sql`lock table ${sql.join(tables.map((table) => sql.table(table)))} in exclusive mode`.execute(
    trx,
  );
}

/** The PostgreSQL schema that holds our tables. SQLite has none. */
export async function currentSchema(db: Db): Promise<string | undefined> {
  if (!isPostgres(db)) return undefined;
  const { rows } = await sql<{
    name: string;
  }>`select current_schema() as name`.execute(db);
  return rows[0]?.name;
}

/** Whether any release has set this database up. */
export async function hasOurTables(db: Db): Promise<boolean> {
  const ours = await currentSchema(db);
  return (await db.introspection.getTables()).some(
    ({ name, schema }) => name === "schemaVersion" && schema === ours,
  );
}

/** Changes a PostgreSQL setting until the transaction ends. */
export async function setForTransaction(
  trx: Db,
  name: string,
  value: string,
): Promise<void> {
  if (isPostgres(trx))
    await sql`select set_config(${name}, ${value}, true)`.execute(trx);
}
