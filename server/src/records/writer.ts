import {
  applyWrite,
  isTooFarAhead,
  type Write,
  type WriteResult,
} from "@toolbox/rules/merge";
import {
  collectionOf,
  limits,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import type { Db, WorkspaceRow } from "../db/tables";
import { HttpError } from "../http/errors";
import { requireRoom } from "../workspaces/store";
import { findRow, recordOf, storeRecord, type RecordRow } from "./rows";

/** One user's turn with a locked workspace. `workspace` follows each record that is stored. */
export type Writer = {
  trx: Db;
  workspace: WorkspaceRow;
  userId: string;
  seasons: ReadonlyMap<string, Season>;
  workspaceBytes: number;
};

/** What a write makes of a record, before it is stored. */
export type Applied = {
  collection: CollectionName;
  row: RecordRow | undefined;
  alias: string | null;
  record: AnyRecord;
  won: boolean;
  changed: boolean;
  /** It came under a made-up id for a record that exists, and was ignored. */
  duplicate?: boolean;
};

/** The most that deleting adds to a record: a time for each of its fields. */
const deletionBytes = 20_000;

function keyChanged(collection: CollectionName): HttpError {
  const { naturalKey, noun } = collectionOf(collection);
  return new HttpError(
    422,
    "key_changed",
    `${naturalKey?.fields.join(", ")}: these identify a ${noun[0]}, so they can't change. Add another, then delete this one.`,
  );
}

/**
 * A client that makes up an id where a natural key gives one still gets its new record: it goes
 * under the natural id, and the made-up id goes on reaching it as an alias.
 */
export async function applyTo(
  { trx, workspace, userId, seasons }: Writer,
  collection: CollectionName,
  sentId: string,
  writeOnto: (stored: AnyRecord | undefined) => Write,
): Promise<Applied> {
  const find = (
    by: "id" | "alias",
    value: string,
  ): Promise<RecordRow | undefined> =>
    findRow(trx, workspace.id, collection, by, value);
  const apply = (
    row: RecordRow | undefined,
    id: string,
  ): WriteResult<AnyRecord> => {
    const stored = row && recordOf(row);
    const write = writeOnto(stored);
    return applyWrite(
      collection,
      stored,
      write.id === sentId ? { ...write, id } : write,
      {
        id,
        workspaceId: workspace.id,
        userId,
        seasonId: workspace.seasonId,
        findSeason: (seasonId) => seasons.get(seasonId),
      },
    );
  };

  let row = await find("id", sentId);
  // Release 1.0.0 also gave competitions their ids, and those aliases still work.
  if (
    !row &&
    (collectionOf(collection).naturalKey || collection === "competitions")
  )
    row = await find("alias", sentId);
  let alias = row?.alias ?? null;
  let result = apply(row, row?.id ?? sentId);
  if (result.outcome === "wrongId" && !row) {
    row = await find("id", result.naturalId);
    const record = row && recordOf(row);
    if (record && !record.deleted)
      return {
        collection,
        row,
        alias,
        record,
        won: false,
        changed: false,
        duplicate: true,
      };
    alias = sentId;
    result = apply(row, result.naturalId);
  }
  if (result.outcome === "wrongId") throw keyChanged(collection);
  if (result.outcome === "refused")
    throw new HttpError(result.status, result.code, result.message);
  const { record, changed, outcome } = result;
  return { collection, row, alias, record, changed, won: outcome === "won" };
}

/** Stores the record if it has changed, and returns its JSON. */
export async function storeApplied(
  writer: Writer,
  { collection, row, alias, record, changed }: Applied,
): Promise<string> {
  if (row && !changed) return row.body;
  if (isTooFarAhead(record, Date.now()))
    throw new HttpError(
      422,
      "clock_ahead",
      `updatedAt: it is more than ${limits.yearsAhead} years ahead, or older than one of its fields. Check this device's date.`,
    );
  const before = writer.workspace;
  const { body, workspace } = await storeRecord(
    writer.trx,
    before,
    { collection, alias, bytes: row?.bytes ?? 0 },
    record,
  );
  // A full workspace can still delete. For anything else that grows it, this undoes the transaction.
  const deletes = record.deleted && row !== undefined && !recordOf(row).deleted;
  const added = workspace.bytes - before.bytes;
  if (!deletes || added > deletionBytes)
    requireRoom(before, added, writer.workspaceBytes);
  writer.workspace = workspace;
  return body;
}
