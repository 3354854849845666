import {
  readUnit,
  sameValue,
  unitsOf,
  writeForChange,
  type Write,
} from "@toolbox/rules/merge";
import type { AnyRecord, Conflict } from "@toolbox/rules/records";
import type { Edit } from "../types";
import type { Batch } from "./batch";
import { takeOverFromRefused } from "./refused";
import { withUnits } from "./writes";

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
  const { name, change, units = {}, replaced = {}, dismiss } = edit;
  const start = edit.seen === undefined ? current : edit.seen;
  const { deleted, ...fields }: Record<string, unknown> = { ...start };
  const given = Object.entries({ ...change }).filter(
    ([, value]) => value !== undefined,
  );
  const next = withUnits(
    { ...fields, ...Object.fromEntries(given) },
    Object.entries(units),
  );
  // A unit that the edit leaves as it is must not look changed because of what it once replaced.
  const seen = withUnits(
    { ...start },
    Object.entries(replaced).filter(
      ([unit]) => !sameValue(readUnit(next, unit), readUnit(fields, unit)),
    ),
  );
  return {
    seasonId: edit.seasonId ?? batch.replica.seasonId(),
    ...writeForChange(name, seen as AnyRecord, next, timeAfter(batch, current)),
    ...(dismiss?.length ? { dismiss } : {}),
  };
}

/** A write that is sure to lose, so that its value becomes a clash again. A dropped id never returns, so its time differs. */
function writeReopening(write: Write, { field, value, at }: Conflict): Write {
  return {
    ...withUnits(write, [[field, value]]),
    base: Object.fromEntries(field.split("+").map((part) => [part, null])),
    updatedAt: new Date(Date.parse(at) - 1).toISOString(),
  };
}

/** The edit that leads from `after` back to `before`. */
function reverseOf(
  { name, id }: Edit,
  before: AnyRecord | undefined,
  after: AnyRecord,
): Edit {
  if (!before) return { name, id, change: { deleted: true } };
  const changed = [
    ...new Set([
      ...unitsOf(name, before).keys(),
      ...unitsOf(name, after).keys(),
    ]),
  ].filter((unit) => !sameValue(readUnit(before, unit), readUnit(after, unit)));
  const valuesIn = (record: AnyRecord): Record<string, unknown> =>
    Object.fromEntries(changed.map((unit) => [unit, readUnit(record, unit)]));
  const clashesOnlyIn = (record: AnyRecord, other: AnyRecord): Conflict[] =>
    (record.conflicts ?? []).filter(
      (clash) => !other.conflicts?.some((known) => known.id === clash.id),
    );
  return {
    name,
    id,
    units: valuesIn(before),
    replaced: valuesIn(after),
    dismiss: clashesOnlyIn(after, before).map((clash) => clash.id),
    reopen: clashesOnlyIn(before, after),
  };
}

/** Adds an edit to the batch, and returns the edit that takes it back. */
export function addEdit(batch: Batch, edit: Edit): Edit {
  const { name, id, photoIds = [], reopen = [] } = edit;
  const before = batch.view(name, id);
  const write = writeFor(batch, edit, before);
  const { record } = batch.check(name, id, before, write);
  if (write.dismiss || Object.keys(write.base ?? {}).length > 0)
    batch.addWrite(name, id, takeOverFromRefused(batch, name, id, write));
  for (const clash of reopen)
    batch.addWrite(name, id, writeReopening(write, clash));
  for (const photoId of photoIds)
    batch.added.add({
      kind: "photo",
      key: batch.replica.newKey(),
      name,
      id,
      photoId,
      replaces: before && "photoUrl" in before ? before.photoUrl : undefined,
    });
  return reverseOf(edit, before, record);
}
