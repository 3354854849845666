import { z } from "zod";
import { recordSchemas, timeSchema } from "../records";
import { workspaceSchema } from "./account";

const page = {
  cursor: timeSchema.describe("Pass it as `since` next time."),
  more: z.boolean().describe("Ask again at once: the page was full."),
  epoch: z
    .string()
    .describe(
      "Changes when the server is restored from a backup. Then pull everything again.",
    ),
};

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), ...page });
}

type Lists = {
  [Name in keyof typeof recordSchemas]: z.ZodArray<
    (typeof recordSchemas)[Name]
  >;
};
const lists = Object.fromEntries(
  Object.entries(recordSchemas).map(([name, schema]) => [
    name,
    z.array(schema),
  ]),
) as Lists;

export const changesSchema = z.object({
  items: z
    .object(lists)
    .partial()
    .describe(
      "Changed records by collection. One without changes is left out.",
    ),
  ...page,
  left: z
    .int()
    .optional()
    .describe("With `more`, how many records follow this page."),
  missingPhotos: z
    .array(z.string())
    .optional()
    .describe(
      "Photos that these records refer to and the server lacks. Upload any that you hold.",
    ),
  recordFormat: z
    .int()
    .optional()
    .describe(
      "The format of its records. A server of release 1.0.0 gives none.",
    ),
  serverTime: timeSchema,
  seasonsVersion: z
    .string()
    .describe("Changes when a season is added or corrected."),
  workspace: workspaceSchema,
});
export type Changes = z.infer<typeof changesSchema>;
