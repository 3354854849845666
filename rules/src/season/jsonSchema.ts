import { z } from "zod";
import { seasonShape } from "./schema";

/** The Season record's JSON Schema, for editors. It can't express the cross-checks. */
export function seasonJsonSchema(): object {
  return { title: "Season", ...z.toJSONSchema(seasonShape, { io: "input" }) };
}
