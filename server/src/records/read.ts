import { limits, type CollectionName } from "@toolbox/rules/records";
import { readEpoch } from "../db/epoch";
import type { Db, WorkspaceRow } from "../db/tables";
import type { RecordRow } from "./rows";

/** A page ends with the record that takes it past this, so that it loads on a poor connection. */
const pageBytes = 1_000_000;

export type Page = {
  rows: Pick<RecordRow, "collection" | "body">[];
  cursor: string;
  more: boolean;
  epoch: string;
};

/**
 * The records stamped after `since`, oldest first. The workspace's stamp was read before them and
 * bounds the page, so a write that commits meanwhile falls after the cursor and is never skipped.
 */
export async function readPage(
  db: Db,
  {
    workspace: { id, stamp },
    epoch,
  }: { workspace: WorkspaceRow; epoch: string },
  since: string | undefined,
  collection?: CollectionName,
): Promise<Page> {
  const after = since ? Date.parse(since) : 0;
  if (after >= stamp)
    return {
      rows: [],
      cursor: new Date(stamp).toISOString(),
      more: false,
      epoch,
    };

  const upTo = (last: number) => {
    const range = db
      .selectFrom("records")
      .where("workspaceId", "=", id)
      .where("syncedAt", ">", after)
      .where("syncedAt", "<=", last)
      .orderBy("syncedAt");
    return collection ? range.where("collection", "=", collection) : range;
  };
  const sizes = await upTo(stamp)
    .select(["syncedAt", "bytes"])
    .limit(limits.pageSize + 1)
    .execute();
  let [taken, bytes, last] = [0, 0, after];
  for (const row of sizes) {
    if (taken === limits.pageSize || bytes >= pageBytes) break;
    [taken, bytes, last] = [taken + 1, bytes + row.bytes, row.syncedAt];
  }
  const more = taken < sizes.length;
  return {
    rows:
      taken > 0
        ? await upTo(last).select(["collection", "body"]).execute()
        : [],
    cursor: new Date(more ? last : stamp).toISOString(),
    more,
    // Read after the rows, so that rows from a restore never pass as the epoch's before it.
    epoch: await readEpoch(db),
  };
}

/** How many records are stamped after a page's cursor. */
export async function countAfter(
  db: Db,
  workspaceId: string,
  cursor: string,
): Promise<number> {
  const { count } = await db
    .selectFrom("records")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("workspaceId", "=", workspaceId)
    .where("syncedAt", ">", Date.parse(cursor))
    .executeTakeFirstOrThrow();
  return count;
}

// Stored bodies are spliced into a reply as they are, never parsed and written again.

export function listJson(rows: Page["rows"]): string {
  return `[${rows.map(({ body }) => body).join(",")}]`;
}

export function listsByCollectionJson(rows: Page["rows"]): string {
  const names = [...new Set(rows.map(({ collection }) => collection))];
  return `{${names.map((name) => `"${name}":${listJson(rows.filter(({ collection }) => collection === name))}`).join(",")}}`;
}

export function pageJson(itemsJson: string, rest: object): string {
  return `{"items":${itemsJson},${JSON.stringify(rest).slice(1)}`;
}
