import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
} from "kysely";
import type { Db } from "./tables";

const keptStatements = 200;

/** Kysely prepares each statement anew, which costs more than running a poll's query. */
function reusingStatements(database: SqliteDatabase): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    prepare(text) {
      const statement = statements.get(text) ?? database.prepare(text);
      if (statements.size < keptStatements) statements.set(text, statement);
      return statement;
    },
  };
}

/** SQLite can undo a change to its tables. Told so, Kysely migrates in one transaction. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/**
 * Takes the write lock when a transaction begins. SQLite waits for a lock there, but fails at once
 * if a transaction that has already read meets another process's write.
 */
class EagerlyLockingDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }

  override createDriver(): ReturnType<SqliteDialect["createDriver"]> {
    const driver = super.createDriver();
    driver.beginTransaction = async (connection, { accessMode }) => {
      await connection.executeQuery(
        CompiledQuery.raw(
          accessMode === "read only" ? "begin" : "begin immediate",
        ),
      );
    };
    return driver;
  }
}

/** A backup uses the `delete` journal, so that it is one self-contained file. */
export async function connectSqlite(
  file: string,
  journal: "wal" | "delete" = "wal",
): Promise<Db> {
  const { default: Database } = await import("better-sqlite3");
  const database = new Database(file, { timeout: 10_000 });
  try {
    database.pragma(`journal_mode = ${journal}`);
    database.pragma("synchronous = full");
    database.pragma("foreign_keys = on");
  } catch (error) {
    database.close();
    throw error;
  }
  return new Kysely({
    dialect: new EagerlyLockingDialect({
      database: reusingStatements(database),
    }),
  });
}
