import type {
  AnyRecord,
  CollectionName,
  Records,
} from "@toolbox/rules/records";
import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables, WorkspaceRow } from "../db/tables";

export type RecordRow = Tables["records"];

export function rowsOf(
  trx: Db,
  workspaceId: string,
  collection: CollectionName,
): SelectQueryBuilder<Tables, "records", RecordRow> {
  return trx
    .selectFrom("records")
    .selectAll()
    .where("workspaceId", "=", workspaceId)
    .where("collection", "=", collection);
}

export function findRow(
  trx: Db,
  workspaceId: string,
  collection: CollectionName,
  by: "id" | "alias",
  value: string,
): Promise<RecordRow | undefined> {
  return rowsOf(trx, workspaceId, collection)
    .where(by, "=", value)
    .executeTakeFirst();
}

/** All of a small collection, or one season of it, by id. */
export async function readCollection<Name extends CollectionName>(
  trx: Db,
  workspaceId: string,
  collection: Name,
  seasonId?: string,
): Promise<Map<string, Records[Name]>> {
  const all = rowsOf(trx, workspaceId, collection);
  const rows = await (
    seasonId ? all.where("seasonId", "=", seasonId) : all
  ).execute();
  return new Map(rows.map((row) => [row.id, recordOf(row) as Records[Name]]));
}

export function recordOf(row: Pick<RecordRow, "body">): AnyRecord {
  return JSON.parse(row.body) as AnyRecord;
}

/**
 * Stores a record under a stamp later than any that the locked `workspace` has handed out, even if
 * the clock has gone back. Returns its JSON and the workspace's row as it now is.
 */
export async function storeRecord(
  trx: Db,
  workspace: WorkspaceRow,
  {
    collection,
    alias,
    bytes: bytesBefore,
  }: Pick<RecordRow, "collection" | "alias" | "bytes">,
  record: AnyRecord,
): Promise<{ body: string; workspace: WorkspaceRow }> {
  const stamp = Math.max(Date.now(), workspace.stamp + 1);
  const body = JSON.stringify({
    ...record,
    syncedAt: new Date(stamp).toISOString(),
  });
  const size = Buffer.byteLength(body);
  const bytes = workspace.bytes + size - bytesBefore;
  await trx
    .insertInto("records")
    .values({
      workspaceId: workspace.id,
      collection,
      id: record.id,
      alias,
      seasonId: record.seasonId,
      syncedAt: stamp,
      bytes: size,
      body,
    })
    .onConflict((conflict) =>
      conflict
        .columns(["workspaceId", "collection", "id"])
        .doUpdateSet((row) => ({
          alias: row.ref("excluded.alias"),
          syncedAt: row.ref("excluded.syncedAt"),
          bytes: row.ref("excluded.bytes"),
          body: row.ref("excluded.body"),
        })),
    )
    .execute();
  await trx
    .updateTable("workspaces")
    .set({ stamp, bytes })
    .where("id", "=", workspace.id)
    .execute();
  return { body, workspace: { ...workspace, stamp, bytes } };
}
