import { sameValue } from "@toolbox/rules/merge";
import type { Season } from "@toolbox/rules/season";
import { upgradeRecords, type UpgradeContext } from "@toolbox/rules/upgrade";
import {
  readCollection,
  recordOf,
  rowsOf,
  storeRecord,
  type RecordRow,
} from "../../records/rows";
import type { Db, WorkspaceRow } from "../tables";

/** Few enough that a batch of the largest plans fits in memory. */
const batchSize = 10;

/** Replaces rows by what they become. Those that change get a new stamp, so that clients pull them. */
async function upgradeRows(
  db: Db,
  workspace: WorkspaceRow,
  rows: RecordRow[],
  context: UpgradeContext,
): Promise<WorkspaceRow> {
  const left = new Map(rows.map((row) => [`${row.collection}/${row.id}`, row]));
  const old = rows.map((row) => ({
    name: row.collection,
    record: recordOf(row),
  }));
  for (const { name, record } of upgradeRecords(old, context)) {
    const row = left.get(`${name}/${record.id}`);
    left.delete(`${name}/${record.id}`);
    if (row && sameValue(record, recordOf(row))) continue;
    const place = row ?? { collection: name, alias: null, bytes: 0 };
    ({ workspace } = await storeRecord(db, workspace, place, record));
  }
  for (const { collection, id, bytes } of left.values()) {
    await db
      .deleteFrom("records")
      .where("workspaceId", "=", workspace.id)
      .where("collection", "=", collection)
      .where("id", "=", id)
      .execute();
    workspace = { ...workspace, bytes: workspace.bytes - bytes };
  }
  return workspace;
}

async function upgradeWorkspace(
  db: Db,
  workspace: WorkspaceRow,
  seasons: Season[],
): Promise<void> {
  const { id, seasonId, teamNumber } = workspace;
  const competitions = await readCollection(db, id, "competitions");
  const context = { seasonId, teamNumber, seasons, competitions };
  // The schedule's copies fold into the competitions' matches, so the two go together.
  const together = [
    ...(await rowsOf(db, id, "competitions").execute()),
    ...(await rowsOf(db, id, "scheduled-matches").execute()),
  ];
  workspace = await upgradeRows(db, workspace, together, context);
  for (const name of ["team-scouts", "score-sheets", "plans"] as const)
    for (let after: string | undefined = ""; after !== undefined;) {
      const rows: RecordRow[] = await rowsOf(db, id, name)
        .where("id", ">", after)
        .orderBy("id")
        .limit(batchSize)
        .execute();
      workspace = await upgradeRows(db, workspace, rows, context);
      after = rows[batchSize - 1]?.id;
    }
  await db
    .updateTable("workspaces")
    .set({ bytes: workspace.bytes })
    .where("id", "=", id)
    .execute();
}

/** A record for each match and pick, pit answers by season, and an id for each stroke. */
export async function up(db: Db): Promise<void> {
  const seasons = (await db.selectFrom("seasons").select("body").execute()).map(
    ({ body }) => JSON.parse(body) as Season,
  );
  for (const workspace of await db
    .selectFrom("workspaces")
    .selectAll()
    .execute())
    await upgradeWorkspace(db, workspace, seasons);
}
