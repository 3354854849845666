import { z } from "zod";

/** Safe as a file name on the server and on a phone. */
export const documentIdSchema = z
  .string()
  .regex(
    /^[\w-]{1,64}$/,
    "Use up to 64 letters, digits, dashes or underscores.",
  );

export const listedDocumentSchema = z.object({
  id: documentIdSchema,
  title: z.string(),
  version: z
    .string()
    .regex(/^\w*$/)
    .describe("A digest of the content. Empty until the source is reached."),
  publishedAt: z.iso.date().nullable(),
  url: z.string().describe("The PDF's path on this server."),
  sizeBytes: z.number().int(),
  stale: z
    .boolean()
    .default(false)
    .describe("The source didn't answer, so it may hold a newer version."),
});
export type ListedDocument = z.infer<typeof listedDocumentSchema>;

export const documentTextSchema = listedDocumentSchema.extend({
  pages: z.array(z.string()).describe("The text of each page, in order."),
});
export type DocumentText = z.infer<typeof documentTextSchema>;
