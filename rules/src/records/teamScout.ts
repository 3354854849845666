import { z } from "zod";
import { keySchema, seasonIdSchema } from "../season";
import type { Conflict } from "./envelope";
import { idSchema, longText, shortText, teamNumberSchema } from "./fields";
import { limits } from "./limits";
import { pickFields } from "./pick";

const answer = z.union([
  z.boolean(),
  z.number(),
  longText,
  z.array(shortText).max(20),
]);

const answersSchema = z
  .record(keySchema, answer)
  .refine(
    (answers) => Object.keys(answers).length <= limits.answersPerSeason,
    `At most ${limits.answersPerSeason} answers.`,
  );
/** One season's pit answers, by the question's key. */
export type Answers = z.infer<typeof answersSchema>;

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
  answers: z
    .record(seasonIdSchema, answersSchema)
    .default({})
    .describe("The game-specific answers, by season."),
  photoUrl: z
    .string()
    .regex(photoAddress, "A photo's address is /media/<id>.")
    .optional(),
  notes: longText.default(""),
  visits: z
    .record(idSchema, z.boolean())
    .optional()
    .describe("The competitions at which it was filled in or checked."),
};

/** The server fills these in for API clients, as the current season's and competition's. The app uses `answers` and `picks`. */
export const teamScoutApiFields = {
  gameData: answersSchema.default({}),
  pickStatus: pickFields.status,
  shortlistRank: pickFields.shortlistRank,
};
