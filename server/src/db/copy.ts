import { sql, type Kysely } from "kysely";
import type { Db, Tables } from "./tables";

type Copied = Exclude<
  keyof Tables,
  "schemaVersion" | "rateLimits" | "unusedPhotos" | "diskProbe"
>;

/** All that a backup holds, parents before children: each table's key, and rows to read at a time. */
const layout: {
  [Table in Copied]: { key: (keyof Tables[Table])[]; batch: number };
} = {
  server: { key: ["epoch"], batch: 500 },
  seasons: { key: ["id"], batch: 500 },
  users: { key: ["id"], batch: 500 },
  deletedUsers: { key: ["id"], batch: 500 },
  endedSessions: { key: ["tokenHash"], batch: 500 },
  sessions: { key: ["tokenHash"], batch: 500 },
  workspaces: { key: ["id"], batch: 500 },
  deletedWorkspaces: { key: ["id"], batch: 500 },
  memberships: { key: ["workspaceId", "userId"], batch: 500 },
  records: { key: ["workspaceId", "collection", "id"], batch: 100 },
  media: { key: ["workspaceId", "id"], batch: 10 },
};

export const copiedTables = Object.keys(layout) as Copied[];

type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

const untyped = (db: Db): AnyTables => db as unknown as AnyTables;

export async function emptyTables(db: Db): Promise<void> {
  for (const table of [...copiedTables].reverse())
    await db.deleteFrom(table).execute();
}

export async function insertRows(
  db: Db,
  table: Copied,
  rows: Record<string, unknown>[],
): Promise<void> {
  const { batch } = layout[table];
  for (let start = 0; start < rows.length; start += batch)
    await untyped(db)
      .insertInto(table)
      .values(rows.slice(start, start + batch))
      .execute();
}

/** Adds a table's rows, or one workspace's, to `target`, whichever engine each side is. */
export async function copyTable(
  source: Db,
  target: Db,
  table: Copied,
  workspaceId?: string,
): Promise<void> {
  const { batch } = layout[table];
  // SQLite seeks to the next batch only if the comparison leaves out a column that is fixed.
  const key = layout[table].key.slice(workspaceId === undefined ? 0 : 1);
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const all = untyped(source)
    .selectFrom(table)
    .selectAll()
    .$if(workspaceId !== undefined, (query) =>
      query.where("workspaceId", "=", workspaceId),
    )
    .orderBy(columns)
    .limit(batch);
  let rows = await all.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    await insertRows(target, table, rows);
    const values = sql.join(key.map((column) => last[column]));
    rows = await all.where(sql<boolean>`(${columns}) > (${values})`).execute();
  }
}

/** Replaces everything in `target` with what is in `source`. */
export async function copyTables(source: Db, target: Db): Promise<void> {
  await emptyTables(target);
  for (const table of copiedTables) await copyTable(source, target, table);
}

export async function countOf(db: Db, table: Copied): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

export async function describeContents(db: Db): Promise<string> {
  const names = {
    users: "accounts",
    workspaces: "workspaces",
    records: "records",
    media: "photos",
  } as const;
  const parts = [];
  for (const [table, name] of Object.entries(names))
    parts.push(`${name}: ${await countOf(db, table as Copied)}`);
  return parts.join(", ");
}
