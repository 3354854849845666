import { z } from "zod";
import { keySchema } from "../season";
import { longText, shortText, teamNumberSchema } from "./fields";

export const pickStatuses = [
  "none",
  "picked",
  "declined",
  "unavailable",
] as const;
export type PickStatus = (typeof pickStatuses)[number];

const answer = z.union([
  z.boolean(),
  z.number(),
  longText,
  z.array(shortText).max(20),
]);

export const teamScoutFields = {
  teamNumber: teamNumberSchema,
  teamName: shortText.default(""),
  location: shortText.default(""),
  drivetrain: shortText.default(""),
  sizeInches: shortText.default(""),
  autoNotes: longText.default(""),
  gameData: z
    .record(keySchema, answer)
    .refine(
      (answers) => Object.keys(answers).length <= 200,
      "At most 200 answers.",
    )
    .default({}),
  photoUrl: z
    .string()
    .regex(/^\/media\/[0-9a-f-]{36}$/, "A photo's address is /media/<id>.")
    .optional(),
  notes: longText.default(""),
  pickStatus: z.enum(pickStatuses).default("none"),
  shortlistRank: z.int().min(0).max(1_000_000).optional(),
};
