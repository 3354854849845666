import {
  changedUnits,
  definedFields,
  readUnit,
  sameValue,
  withUnits,
  writeForChange,
  type Fields,
  type Write,
} from "@toolbox/rules/merge";
import type { AnyRecord, Conflict } from "@toolbox/rules/records";
import type { Edit } from "../types";
import type { Batch } from "./batch";
import { takeOverFromRefused } from "./refused";

/** Later than the record, so that an edit wins over what its user saw, whatever this phone's clock says. */
function timeAfter({ replica }: Batch, record: AnyRecord | undefined): string {
  const earliest = record ? Date.parse(record.updatedAt) + 1 : 0;
  return new Date(Math.max(replica.serverNow(), earliest)).toISOString();
}

function writeFor(
  batch: Batch,
  edit: Edit,
  current: AnyRecord | undefined,
): Write {
  const { name, change, units = {}, replaced = {}, dismiss, reopen } = edit;
  const start = edit.seen === undefined ? current : edit.seen;
  const { deleted, ...fields }: Fields = { ...start };
  const next = withUnits(
    { ...fields, ...definedFields({ ...change }) },
    Object.entries(units),
  );
  // A unit that the edit leaves as it is must not look changed because of what it once replaced.
  const seen = withUnits(
    { ...start },
    Object.entries(replaced).filter(
      ([unit]) => !sameValue(readUnit(next, unit), readUnit(fields, unit)),
    ),
  );
  const write = {
    seasonId: edit.seasonId ?? batch.replica.deps.seasonId(),
    ...writeForChange(name, seen, next, timeAfter(batch, current)),
    ...(dismiss?.length ? { dismiss } : {}),
    ...(reopen?.length ? { reopen } : {}),
  };
  // As the server will get it, and out of reach of a caller who reuses its objects.
  return JSON.parse(JSON.stringify(write)) as Write;
}

/** The edit that leads from `after` back to `before`. */
function reverseOf(
  { replica }: Batch,
  { name, id }: Edit,
  before: AnyRecord | undefined,
  after: AnyRecord,
): Edit {
  if (!before) return { name, id, change: { deleted: true } };
  const season = replica.deps.findSeason(after.seasonId);
  const units = [...changedUnits(name, after, before, season)];
  const clashesOnlyIn = (record: AnyRecord, other: AnyRecord): Conflict[] =>
    (record.conflicts ?? []).filter(
      (clash) => !other.conflicts?.some((known) => known.id === clash.id),
    );
  return {
    name,
    id,
    units: Object.fromEntries(units),
    replaced: Object.fromEntries(
      units.map(([unit]) => [unit, readUnit(after, unit)]),
    ),
    dismiss: clashesOnlyIn(after, before).map((clash) => clash.id),
    reopen: clashesOnlyIn(before, after),
  };
}

/** Adds an edit to the batch, and returns the way to work out the edit that takes it back. */
export function addEdit(batch: Batch, edit: Edit): () => Edit {
  const { name, id, photoIds = [] } = edit;
  const before = batch.view(name, id);
  const write = writeFor(batch, edit, before);
  const { record } = batch.check(name, id, before, write);
  if (write.dismiss || write.reopen || Object.keys(write.base ?? {}).length > 0)
    batch.addWrite(name, id, takeOverFromRefused(batch, name, id, write));
  for (const photoId of photoIds)
    batch.addUpload({
      name,
      id,
      photoId,
      replaces: before && "photoUrl" in before ? before.photoUrl : undefined,
    });
  return () => reverseOf(batch, edit, before, record);
}
