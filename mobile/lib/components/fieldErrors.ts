import type { z } from "zod";

/** The first message for each top-level field of a failed parse. */
export function fieldErrors(
  error: z.ZodError | undefined,
): Record<string, string | undefined> {
  return Object.fromEntries(
    [...(error?.issues ?? [])]
      .reverse()
      .map(({ path, message }) => [String(path[0]), message]),
  );
}
