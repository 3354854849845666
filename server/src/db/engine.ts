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
