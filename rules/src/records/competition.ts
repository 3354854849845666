import { z } from "zod";
import { tiers } from "../season";
import { shortText, timeSchema } from "./fields";
import { limits } from "./limits";
import { matchSchema } from "./match";

export const competitionFields = {
  name: shortText.trim().min(1, "Give the competition a name."),
  tier: z.enum(tiers).default("regular"),
  chosenAt: timeSchema
    .optional()
    .describe("The workspace is at the competition that was chosen last."),
  lineup: z
    .array(matchSchema)
    .max(
      limits.lineupMatches,
      `A line-up holds at most ${limits.lineupMatches} matches.`,
    )
    .default([]),
};
