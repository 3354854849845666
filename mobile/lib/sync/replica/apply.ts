import { applyWrite, type Write, type WriteResult } from "@toolbox/rules/merge";
import type { AnyRecord, CollectionName } from "@toolbox/rules/records";
import type { ReplicaDeps } from "../types";

/** A `queued` write fitted its season when it was made, and is not held to it again. */
export type Apply = (
  name: CollectionName,
  id: string,
  onto: AnyRecord | undefined,
  write: Write,
  queued?: boolean,
) => WriteResult<AnyRecord>;

type Applied = { onto: AnyRecord | undefined; result: WriteResult<AnyRecord> };

/**
 * Merges as the server will. Each write's last result is kept, so a save merges once, however many
 * of its record's writes wait before it. That holds because no write or record is ever altered.
 */
export function createApply(deps: ReplicaDeps): Apply {
  const applied = new WeakMap<Write, Applied>();
  return (name, id, onto, write, queued = false) => {
    const last = applied.get(write);
    if (queued && last && last.onto === onto) return last.result;
    const { workspaceId, userId, findSeason, seasonId } = deps;
    const result = applyWrite(name, onto, write, {
      id,
      workspaceId,
      userId,
      seasonId: seasonId(),
      findSeason,
      queued,
      keepUnknown: true,
    });
    // A refusal can pass, as when a season arrives.
    if ("changed" in result) applied.set(write, { onto, result });
    return result;
  };
}

const wholeRecords = new WeakMap<Write, AnyRecord>();

/** The record that a copy carries. It is the same object each time, so what was merged onto it is still known. */
export function recordIn(write: Write): AnyRecord {
  const known = wholeRecords.get(write);
  if (known) return known;
  const { copy, recordFormat, ...record } = write;
  wholeRecords.set(write, record as AnyRecord);
  return record as AnyRecord;
}
