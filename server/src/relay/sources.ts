import { readFile } from "node:fs/promises";
import { documentIdSchema } from "@toolbox/rules/api";
import { z } from "zod";
import { PlainError, reasonOf } from "../plainError";
import official from "./officialSources.json";

const sourcesSchema = z
  .array(
    z.object({
      id: documentIdSchema,
      title: z.string().trim().min(1),
      url: z.url({ protocol: /^https?$/ }),
    }),
  )
  .refine(
    (list) =>
      new Set(list.map(({ id }) => id.toLowerCase())).size === list.length,
    "Two documents have the same id.",
  );
export type DocumentSource = z.infer<typeof sourcesSchema>[number];

export const officialFeedUrl: string = official.news;

/** The documents in `file`, or the official ones when no file is named. */
export async function readSources(file?: string): Promise<DocumentSource[]> {
  if (!file) return official.documents;
  try {
    return sourcesSchema.parse(
      JSON.parse(new TextDecoder().decode(await readFile(file))),
    );
  } catch (error) {
    // JSON.parse quotes the text around a mistake, which may be an address's key.
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : reasonOf(error).replace(/, .* is not valid JSON$/s, ".");
    throw new PlainError(
      `DOCUMENTS_FILE (${file}) must be a JSON list of { id, title, url }.\n${reason}`,
      { cause: error },
    );
  }
}
