import {
  applyWrite,
  isTooFarAhead,
  type WriteResult,
} from "@toolbox/rules/merge";
import {
  collections,
  limits,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import type { Db } from "../db/tables";
import { HttpError } from "../http/errors";
import { currentSeasons } from "../seasons/store";
import { changeWorkspace, type Actor } from "../workspaces/access";
import { requireRoom } from "../workspaces/store";
import { findRow, recordOf, storeRecord, type RecordRow } from "./rows";
import { readdressed, withoutLocalPhoto } from "./sentBody";

export type Put = Actor & {
  collection: CollectionName;
  id: string;
  body: unknown;
};
/** The server's copy after a write, as JSON, and whether the write had its way in any field. */
export type PutResult = { won: boolean; json: string };

/** The most that deleting adds to a record: a time for each of its fields. */
const deletionBytes = 20_000;

function keyChanged(collection: CollectionName): HttpError {
  const message =
    collection === "team-scouts"
      ? "teamNumber: a scouted team keeps its number. Add the other team, then delete this one."
      : "name: a competition keeps its name. Add another competition, then delete this one.";
  return new HttpError(422, "key_changed", message);
}

/**
 * Applies one PUT. A client that makes up an id where a natural key gives one still gets its new
 * record: it is stored under the natural id, and the made-up id goes on reaching it as an alias.
 */
export function putRecord(
  db: Db,
  put: Put,
  workspaceBytes: number,
): Promise<PutResult> {
  const { workspaceId, userId, collection } = put;
  return changeWorkspace(db, put, async (trx, workspace) => {
    const seasons = await currentSeasons(trx);
    const find = (
      by: "id" | "alias",
      value: string,
    ): Promise<RecordRow | undefined> =>
      findRow(trx, workspaceId, collection, by, value);
    const apply = (
      row: RecordRow | undefined,
      id: string,
    ): WriteResult<AnyRecord> => {
      const held = row && recordOf(row);
      const body = withoutLocalPhoto(readdressed(put.body, put.id, id), held);
      return applyWrite(collection, held, body, {
        id,
        workspaceId,
        userId,
        seasonId: workspace.seasonId,
        findSeason: (seasonId) => seasons.get(seasonId),
      });
    };

    let row = await find("id", put.id);
    if (!row && collections[collection].naturalId)
      row = await find("alias", put.id);
    let alias = row?.alias ?? null;
    let result = apply(row, row?.id ?? put.id);
    if (result.outcome === "wrongId" && !row) {
      row = await find("id", result.naturalId);
      if (row && !recordOf(row).deleted) return { won: false, json: row.body };
      alias = put.id;
      result = apply(row, result.naturalId);
    }
    if (result.outcome === "wrongId") throw keyChanged(collection);
    if (result.outcome === "refused")
      throw new HttpError(result.status, result.code, result.message);

    const { record, changed, outcome } = result;
    const won = outcome === "won";
    if (row && !changed) return { won, json: row.body };
    if (isTooFarAhead(record, Date.now()))
      throw new HttpError(
        422,
        "clock_ahead",
        `updatedAt: it is more than ${limits.yearsAhead} years ahead, or older than one of its fields. Check this device's date.`,
      );
    const stored = await storeRecord(
      trx,
      workspace,
      { collection, alias, bytes: row?.bytes ?? 0 },
      record,
    );
    // A full workspace can still delete. For anything else that grows it, this undoes the transaction.
    const deletes =
      record.deleted && row !== undefined && !recordOf(row).deleted;
    const added = stored.workspace.bytes - workspace.bytes;
    if (!deletes || added > deletionBytes)
      requireRoom(workspace, added, workspaceBytes);
    return { won, json: stored.body };
  });
}
