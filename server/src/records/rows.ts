import type { AnyRecord, CollectionName } from "@toolbox/rules/records";
import type { Db, Tables, WorkspaceRow } from "../db/tables";

export type RecordRow = Tables["records"];

export function findRow(
  trx: Db,
  workspaceId: string,
  collection: CollectionName,
  by: "id" | "alias",
  value: string,
): Promise<RecordRow | undefined> {
  return trx
    .selectFrom("records")
    .selectAll()
    .where("workspaceId", "=", workspaceId)
    .where("collection", "=", collection)
    .where(by, "=", value)
    .executeTakeFirst();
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
