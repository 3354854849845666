import { z } from "zod";
import { seasonIdSchema } from "../season";
import { idSchema, itemIdSchema, timeSchema } from "./fields";
import { limits } from "./limits";

export const unitPathSchema = z.string().max(160);
const author = z.string().regex(/^[\w-]{1,64}$/, "An author is a user's id.");
export const versionIds = z
  .array(z.string().max(24))
  .max(limits.conflictsPerRecord);

/** A value that lost to another person's edit of the same field, kept until restored or dismissed. */
export const conflictSchema = z.object({
  id: z.string().max(24),
  field: z.string().max(20_000),
  value: z.unknown(),
  at: timeSchema,
  by: author.optional().describe("Who wrote it."),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** What every record carries besides its own fields. */
export const envelopeShape = {
  id: idSchema,
  workspaceId: idSchema,
  seasonId: seasonIdSchema,
  createdAt: timeSchema,
  createdBy: author,
  updatedAt: timeSchema,
  updatedBy: author,
  deleted: z.boolean().default(false),
  syncedAt: timeSchema
    .optional()
    .describe("The server's stamp. A record that never reached it has none."),
  fieldTimes: z
    .record(unitPathSchema, timeSchema)
    .optional()
    .describe(
      "When each field was written. Absent when all that is filled in dates from updatedAt.",
    ),
  fieldAuthors: z
    .record(unitPathSchema, author)
    .optional()
    .describe(
      "Who wrote each field. Left out where its time is updatedAt or createdAt, whose authors are known.",
    ),
  conflicts: z
    .array(conflictSchema)
    .max(
      limits.conflictsPerRecord,
      "This record has too many other versions. Restore or dismiss some first.",
    )
    .optional(),
  settled: versionIds
    .optional()
    .describe("Versions that someone knowingly replaced or dismissed."),
  erased: z
    .array(itemIdSchema)
    .max(limits.erasedPerRecord)
    .optional()
    .describe("The ids of list items, such as strokes, that were removed."),
};
