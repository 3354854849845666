import { z } from "zod";
import {
  envelopeShape,
  hasMoreKeysThan,
  limits,
  nestsDeeperThan,
  timeSchema,
  unitPathSchema,
  versionIds,
} from "../records";
import { Refused, valid } from "./refusal";

/** Goes up when records change shape in a way that needs a migration. */
export const recordFormat = 2;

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
      .record(unitPathSchema, z.unknown())
      .optional()
      .describe(
        "The fields that changed, each with the value the user saw (null for none). Without it the whole record competes.",
      ),
    dismiss: versionIds.optional().describe("Ids of conflicts to drop."),
    reopen: envelopeShape.conflicts.describe(
      "Versions to keep as conflicts, under new ids.",
    ),
    copy: z
      .boolean()
      .optional()
      .describe(
        "The body is another device's copy: each field competes at its own time.",
      ),
    recordFormat: z
      .int()
      .optional()
      .describe("Set by the app, so that the server can tell an older one."),
  });
export type Write = z.infer<typeof writeSchema>;

export const tooManyKeys = `An object holds at most ${limits.keysPerObject} keys.`;

/** Checks a body's size and its instructions, or throws `Refused`. Its record's fields are checked later. */
export function readWrite(body: unknown): Write {
  if (nestsDeeperThan(body, limits.nesting))
    throw new Refused(
      "too_deep",
      `Data may nest ${limits.nesting} levels deep.`,
    );
  if (hasMoreKeysThan(body, limits.keysPerObject))
    throw new Refused("too_large", tooManyKeys, 413);
  return valid(writeSchema.safeParse(body));
}
