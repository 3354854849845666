import { z } from "zod";
import { keySchema, tiers, type Season } from "../season";
import {
  allianceSchema,
  idSchema,
  levelSchema,
  longText,
  matchNumberSchema,
  playSchema,
  shortText,
  stationKeySchema,
  teamList,
  teamNumberSchema,
  timeSchema,
} from "./fields";
import { limits } from "./limits";
import { alliances } from "./names";

const count = z
  .int("A count is a whole number.")
  .min(0, "A count can't be negative.");
const counts = z.record(keySchema, count);

const tapSchema = z.object({
  t: z.number().min(0).max(7200).describe("Seconds into a whole match."),
  key: keySchema,
  value: count.describe("The element's count after the tap."),
});

export const scoreSheetFields = {
  mode: z.enum(["practice", "match"]).default("practice"),
  matchNumber: matchNumberSchema.optional(),
  level: levelSchema.default("qualification"),
  play: playSchema.optional(),
  competitionId: idSchema.optional(),
  red: counts.default({}),
  blue: counts.default({}),
  redTeams: teamList.default([]),
  blueTeams: teamList.default([]),
  stations: z
    .record(stationKeySchema, teamNumberSchema)
    .optional()
    .describe("Where the teams stand, if a station before one is empty."),
  note: longText.default(""),
  // The rest describe a practice run.
  ourAlliance: allianceSchema.optional(),
  tier: z.enum(tiers).optional(),
  timerMode: z.enum(["full", "auto", "teleop"]).optional(),
  drivers: shortText.optional(),
  robotVersion: shortText.optional(),
  startedAt: timeSchema.optional(),
  taps: z.array(tapSchema).max(limits.eventsPerEntry).optional(),
};

/** Only one alliance can hold an exclusive element, so those of one row merge as one, across both columns. */
export function sharedRows(season: Season | undefined): string[][] {
  const rows = new Map<string, string[]>();
  for (const { key, period, row, exclusive } of season?.elements ?? []) {
    if (!exclusive) continue;
    const name = row ? `${period}/${row}` : key;
    const paths = alliances.map((alliance) => `${alliance}.${key}`);
    rows.set(name, [...(rows.get(name) ?? []), ...paths]);
  }
  return [...rows.values()];
}
