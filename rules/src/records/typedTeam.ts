import { z } from "zod";
import { parseWholeNumber } from "../typed";
import { teamNumberSchema } from "./fields";

export const typedTeamNumber = z
  .string()
  .transform(parseWholeNumber)
  .pipe(teamNumberSchema);

/** For a field that may be left empty. */
export const typedTeamOrNone = z
  .string()
  .transform((text) => (text.trim() ? parseWholeNumber(text) : undefined))
  .pipe(teamNumberSchema.optional());
