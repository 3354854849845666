import { CompiledQuery, Kysely, PostgresDialect } from "kysely";
import type { Db } from "./tables";

/** PostgreSQL itself then frees the locks of an instance that froze or lost its network in mid-write. */
const endWhenFrozen = CompiledQuery.raw(
  "set idle_in_transaction_session_timeout = '5s'",
);

export async function connectPostgres(url: string): Promise<Db> {
  const { default: pg } = await import("pg");
  // Every bigint here is a time or a size, far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its query and leaves the pool. Unheard, the event would end the process.
  const ignore = (): void => {};
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  return new Kysely({
    dialect: new PostgresDialect({
      pool,
      onCreateConnection: async (connection) => {
        await connection.executeQuery(endWhenFrozen);
      },
    }),
  });
}
