import { z } from "zod";
import { tiers } from "../season";
import {
  levelSchema,
  matchNumberSchema,
  shortText,
  teamList,
  timeSchema,
} from "./fields";
import { limits } from "./limits";

const lineupMatchSchema = z.object({
  level: levelSchema,
  number: matchNumberSchema,
  red: teamList,
  blue: teamList,
  surrogates: teamList.optional(),
  date: z.iso.date().optional(),
  time: z.iso
    .time({ precision: -1 })
    .optional()
    .describe("24-hour time at the venue, HH:MM."),
});
export type LineupMatch = z.infer<typeof lineupMatchSchema>;

export const competitionFields = {
  name: shortText.trim().min(1, "Give the competition a name."),
  tier: z.enum(tiers).default("regular"),
  chosenAt: timeSchema
    .optional()
    .describe("The workspace is at the competition that was chosen last."),
  lineup: z
    .array(lineupMatchSchema)
    .max(
      limits.lineupMatches,
      `A line-up holds at most ${limits.lineupMatches} matches.`,
    )
    .default([]),
};
