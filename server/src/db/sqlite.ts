import type { Database } from "better-sqlite3";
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

class OurSqliteDialect extends SqliteDialect {
  constructor(private readonly database: Database) {
    super({ database: reusingStatements(database) });
  }

  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }

  override createDriver(): ReturnType<SqliteDialect["createDriver"]> {
    const driver = super.createDriver();
    // SQLite waits for the write lock as a transaction begins, but fails at once
    // if a transaction that has already read meets another process's write.
    driver.beginTransaction = async (connection, { accessMode }) => {
      await connection.executeQuery(
        CompiledQuery.raw(
          accessMode === "read only" ? "begin" : "begin immediate",
        ),
      );
    };
    // On a full disk SQLite rolls back by itself. A second rollback would fail, and hide the cause.
    driver.rollbackTransaction = async (connection) => {
      if (this.database.inTransaction)
        await connection.executeQuery(CompiledQuery.raw("rollback"));
    };
    return driver;
  }
}

/** A backup uses the `delete` journal, so that it is one self-contained file. */
export async function connectSqlite(
  file: string,
  journal: "wal" | "delete" = "wal",
): Promise<Db> {
  const { default: Sqlite } = await import("better-sqlite3");
  const database = new Sqlite(file, { timeout: 10_000 });
  try {
    database.pragma(`journal_mode = ${journal}`);
    database.pragma("synchronous = full");
    database.pragma("foreign_keys = on");
  } catch (error) {
    database.close();
    throw error;
  }
  return new Kysely({ dialect: new OurSqliteDialect(database) });
}
