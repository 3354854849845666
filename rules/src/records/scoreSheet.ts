import { z } from "zod";
import { keySchema, type Season } from "../season";
import {
  idSchema,
  levelSchema,
  longText,
  matchNumberSchema,
  playSchema,
  teamList,
} from "./fields";
import { alliances } from "./names";

const counts = z.record(
  keySchema,
  z.int("A count is a whole number.").min(0, "A count can't be negative."),
);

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
  note: longText.default(""),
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
