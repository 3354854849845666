import { z } from "zod";
import { keySchema } from "../season";
import {
  levelSchema,
  matchNumberSchema,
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

const resultSchema = z.object({
  red: sideSchema,
  blue: sideSchema,
  disqualified: z.array(teamNumberSchema).max(8).optional(),
});
export type MatchResult = z.infer<typeof resultSchema>;

export const matchSchema = z.object({
  level: levelSchema,
  number: matchNumberSchema,
  play: z.int().min(1).max(9).optional().describe("2 follows a playoff tie."),
  red: teamList,
  blue: teamList,
  surrogates: teamList.optional(),
  date: z.iso.date().optional(),
  time: z.iso
    .time({ precision: -1 })
    .optional()
    .describe("24-hour time at the venue, HH:MM."),
  replayedAt: timeSchema
    .optional()
    .describe("Voids the entries and the result from before it."),
  result: resultSchema.optional(),
});
/** One match of a competition, without a record's envelope. */
export type Match = z.infer<typeof matchSchema>;
