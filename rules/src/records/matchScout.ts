import { z } from "zod";
import { periods } from "../clock";
import { keySchema } from "../season";
import {
  allianceSchema,
  fraction,
  idSchema,
  levelSchema,
  longText,
  matchNumberSchema,
  playSchema,
  shortText,
  teamNumberSchema,
  timeSchema,
} from "./fields";
import { limits } from "./limits";

const matchEventSchema = z.object({
  t: z.number().min(0).max(7200).describe("Seconds since the match started."),
  period: z.enum(periods),
  key: keySchema,
  count: z.int().min(1).max(999).default(1),
});
export type MatchEvent = z.infer<typeof matchEventSchema>;

const rating = z.int().min(1).max(5);

export const matchScoutFields = {
  matchNumber: matchNumberSchema,
  level: levelSchema.default("qualification"),
  play: playSchema.optional(),
  teamNumber: teamNumberSchema,
  alliance: allianceSchema,
  competitionId: idSchema.optional(),
  events: z
    .array(matchEventSchema)
    .max(
      limits.eventsPerEntry,
      `An entry holds at most ${limits.eventsPerEntry} events.`,
    )
    .default([]),
  comments: longText.default(""),
  scoutName: shortText.default(""),
  startPosition: z
    .tuple([fraction, fraction])
    .optional()
    .describe("From the top left of the field drawing, 0 to 1."),
  driverRating: rating.optional(),
  defenseRating: rating.optional(),
  startedAt: timeSchema
    .optional()
    .describe("When the match clock started, which tells a replay apart."),
  endedAt: z
    .number()
    .min(0)
    .max(7200)
    .optional()
    .describe("Set when the scout ended the match early: its elapsed seconds."),
  didNothingMore: z
    .boolean()
    .optional()
    .describe("The robot did nothing after endedAt, so the entry is whole."),
  unfinished: z.boolean().default(false),
  noShow: z.boolean().default(false),
  training: z.boolean().default(false),
  voided: z.boolean().default(false),
};
