import { sql, type Kysely } from "kysely";
import type { Db, Tables } from "./tables";

type Copied = Exclude<
  keyof Tables,
  "schemaVersion" | "rateLimits" | "unusedPhotos"
>;

/** All that a backup holds, parents before children: each table's key, and rows to read at a time. */
const layout: {
  [Table in Copied]: { key: (keyof Tables[Table])[]; batch: number };
} = {
  server: { key: ["epoch"], batch: 500 },
  seasons: { key: ["id"], batch: 500 },
  users: { key: ["id"], batch: 500 },
  sessions: { key: ["tokenHash"], batch: 500 },
  workspaces: { key: ["id"], batch: 500 },
  deletedWorkspaces: { key: ["id"], batch: 500 },
  memberships: { key: ["workspaceId", "userId"], batch: 500 },
  records: { key: ["workspaceId", "collection", "id"], batch: 100 },
  media: { key: ["workspaceId", "id"], batch: 10 },
};

export const copiedTables = Object.keys(layout) as Copied[];

type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

/** Replaces everything in `target` with what is in `source`, whichever engine each one is. */
export async function copyTables(source: Db, target: Db): Promise<void> {
  const [from, to] = [source, target] as unknown as [AnyTables, AnyTables];
  for (const table of [...copiedTables].reverse())
    await to.deleteFrom(table).execute();
  for (const table of copiedTables) {
    const { key, batch } = layout[table];
    const columns = sql.join(key.map((column) => sql.ref(column)));
    const all = from
      .selectFrom(table)
      .selectAll()
      .orderBy(columns)
      .limit(batch);
    let rows = await all.execute();
    for (let last = rows.at(-1); last; last = rows.at(-1)) {
      await to.insertInto(table).values(rows).execute();
      const values = sql.join(key.map((column) => last[column]));
      rows = await all
        .where(sql<boolean>`(${columns}) > (${values})`)
        .execute();
    }
  }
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
