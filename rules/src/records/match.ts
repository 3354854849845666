import { z } from "zod";
import { keySchema } from "../season";
import {
  idSchema,
  levelSchema,
  matchNumberSchema,
  playSchema,
  shortText,
  stationKeySchema,
  teamList,
  teamNumberSchema,
  timeSchema,
} from "./fields";

const points = z.int().min(0).max(99_999);

const sideSchema = z.object({
  total: points.describe("As posted."),
  foulPoints: points.optional().describe("Received, and part of the total."),
  auto: points.optional(),
  bonuses: z
    .array(keySchema)
    .max(10)
    .optional()
    .describe("Absent means unknown, not none."),
  tiebreaks: z.record(keySchema, points).optional(),
});
export type Side = z.infer<typeof sideSchema>;

export const resultSchema = z.object({
  red: sideSchema,
  blue: sideSchema,
  disqualified: z.array(teamNumberSchema).max(8).optional(),
});
export type MatchResult = z.infer<typeof resultSchema>;

const scoutsSchema = z
  .record(stationKeySchema, shortText)
  .describe("The name of the scout who watches each station.");

export const matchSchema = z.object({
  level: levelSchema,
  number: matchNumberSchema,
  play: playSchema.optional(),
  red: teamList,
  blue: teamList,
  surrogates: teamList.optional(),
  date: z.iso.date().optional(),
  time: z.iso
    .time({ precision: -1 })
    .optional()
    .describe("24-hour time at the venue, HH:MM."),
  startTime: timeSchema
    .optional()
    .describe("An exact start, which takes the place of date and time."),
  queueTime: timeSchema
    .optional()
    .describe("When our team queues for this match."),
  doneAt: timeSchema
    .optional()
    .describe("When someone said that it had been played."),
  replayedAt: timeSchema
    .optional()
    .describe("Voids the entries and the result from before it."),
  abandonedUntil: timeSchema
    .optional()
    .describe("With replayedAt, a result entered before this is void too."),
  abandonedResult: resultSchema
    .optional()
    .describe("The result that a replay voided, which old files still hold."),
  result: resultSchema.optional(),
  drawn: z
    .array(teamNumberSchema)
    .max(8)
    .optional()
    .describe("The teams that the bracket put in. Empty once it took it out."),
  setAside: z
    .array(z.object({ red: teamList, blue: teamList, result: resultSchema }))
    .max(4)
    .optional()
    .describe("Results from before the bracket changed its teams."),
  scouts: scoutsSchema.optional(),
  confirmed: z
    .record(
      z.string().regex(/^(red|blue|\d{1,5})$/, "Use an alliance or a team."),
      shortText,
    )
    .optional()
    .describe("Sums of entries that look wrong, but were found to be right."),
});
/** One match of a competition, without a record's envelope. */
export type Match = z.infer<typeof matchSchema>;

export const matchFields = {
  competitionId: idSchema,
  ...matchSchema.shape,
  red: teamList.default([]),
  blue: teamList.default([]),
  scouts: scoutsSchema.default({}),
};
