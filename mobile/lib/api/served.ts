import { changesSchema, type Changes } from "@toolbox/rules/api";
import { idSchema } from "@toolbox/rules/records";
import { z } from "zod";

// A newer server can send collections, fields and options that this app doesn't know. So a reply is
// only checked for what storing a record needs, and each record is read by itself later.
export const servedRecordSchema = z.looseObject({
  id: idSchema,
  syncedAt: z.string(),
});
export const servedChangesSchema = changesSchema.extend({
  items: z.record(z.string(), z.array(servedRecordSchema)),
});
export type ServedRecord = z.infer<typeof servedRecordSchema>;
export type ServedChanges = Omit<Changes, "items"> & {
  items: Record<string, ServedRecord[]>;
};
