import { z } from "zod";
import { idSchema } from "../records";

/** The reply to an upload. */
export const photoSchema = z.object({
  id: idSchema,
  url: z.string().describe("What a team's photoUrl holds: /media/<id>."),
});
