import { z } from "zod";
import {
  envelopeShape,
  timeSchema,
  versionIds,
  type AnyRecord,
  type CollectionName,
} from "../records";
import { isBlank, readUnit, unitsOf } from "./units";
import { sameValue, type Fields } from "./values";

/** The body of a PUT: a record's fields, and how they compete with the stored ones. */
export const writeSchema = z
  .looseObject(envelopeShape)
  .partial()
  .omit({ deleted: true, syncedAt: true })
  .extend({
    updatedAt: timeSchema,
    // The server knows who is writing, so a name or email here is no reason to refuse a record.
    createdBy: envelopeShape.createdBy.optional().catch(undefined),
    updatedBy: envelopeShape.updatedBy.optional().catch(undefined),
    base: z
      .record(z.string().max(80), z.unknown())
      .optional()
      .describe(
        "The fields that changed, each with the value the user saw (null for none). Without it the whole record competes.",
      ),
    dismiss: versionIds.optional().describe("Ids of conflicts to drop."),
    copy: z
      .boolean()
      .optional()
      .describe(
        "The body is another device's copy: each field competes at its own time.",
      ),
  });
export type Write = z.infer<typeof writeSchema>;

/**
 * The write for a user's change. It names only what differs from the record they saw, and `deleted`
 * whenever that is given. The unchanged fields travel along so that a server that has lost the
 * record can still take it.
 */
export function writeForChange(
  name: CollectionName,
  seen: AnyRecord | undefined,
  change: Fields,
  updatedAt: string,
): Write {
  const {
    syncedAt,
    fieldTimes,
    conflicts,
    settled,
    updatedBy,
    ...kept
  }: Fields = seen ?? {};
  const next = {
    ...kept,
    ...Object.fromEntries(
      Object.entries(change).filter(([, value]) => value !== undefined),
    ),
  };
  const base: Fields = {};
  for (const unit of new Set([
    ...unitsOf(name, kept).keys(),
    ...unitsOf(name, next).keys(),
  ])) {
    const [before, after] = [readUnit(kept, unit), readUnit(next, unit)];
    const same =
      sameValue(before, after) ||
      (isBlank(name, unit, before) && isBlank(name, unit, after));
    if (unit === "deleted" ? change.deleted === undefined : same) continue;
    if (unit.includes("+"))
      for (const field of unit.split("+")) base[field] = kept[field] ?? null;
    else base[unit] = before ?? null;
  }
  return { ...next, updatedAt, base };
}

/** The write that offers a record from elsewhere (a hand-over, a backup) with its own times. */
export function writeForCopy(record: AnyRecord): Write {
  const { syncedAt, ...fields } = record;
  return { ...fields, copy: true };
}
