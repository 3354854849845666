import { z } from "zod";
import { keySchema } from "../season";
import {
  idSchema,
  levelSchema,
  longText,
  matchNumberSchema,
  teamList,
} from "./fields";

const counts = z.record(
  keySchema,
  z.int("A count is a whole number.").min(0, "A count can't be negative."),
);

export const scoreSheetFields = {
  mode: z.enum(["practice", "match"]).default("practice"),
  matchNumber: matchNumberSchema.optional(),
  level: levelSchema.default("qualification"),
  competitionId: idSchema.optional(),
  red: counts.default({}),
  blue: counts.default({}),
  redTeams: teamList.default([]),
  blueTeams: teamList.default([]),
  note: longText.default(""),
};
