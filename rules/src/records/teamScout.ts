import { z } from "zod";
import { keySchema } from "../season";
import type { Conflict } from "./envelope";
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

const photoAddress = /^\/media\/([0-9a-f-]{36})$/;

export function photoIdOf(address: unknown): string | undefined {
  return typeof address === "string"
    ? photoAddress.exec(address)?.[1]
    : undefined;
}

/** The ids of the photos that a record, deleted or not, shows or keeps as other versions. */
export function photosOf(record: {
  photoUrl?: unknown;
  conflicts?: Conflict[];
}): string[] {
  const others = (record.conflicts ?? [])
    .filter(({ field }) => field === "photoUrl")
    .map(({ value }) => value);
  return [record.photoUrl, ...others].flatMap(
    (address) => photoIdOf(address) ?? [],
  );
}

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
    .regex(photoAddress, "A photo's address is /media/<id>.")
    .optional(),
  notes: longText.default(""),
  pickStatus: z.enum(pickStatuses).default("none"),
  shortlistRank: z.int().min(0).max(1_000_000).optional(),
};
