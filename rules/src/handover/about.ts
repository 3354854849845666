import { z } from "zod";
import { idSchema, teamNumberSchema } from "../records";
import {
  readServedSeasons,
  seasonIdSchema,
  seasonSchema,
  type Season,
} from "../season";
import { HandoverError } from "./errors";

/** The workspace that a hand-over or an invitation comes from. Its team number is 0 if it has none yet. */
export const senderSchema = z.object({
  id: z.uuid().toLowerCase(),
  seasonId: seasonIdSchema,
  teamNumber: z.union([z.literal(0), teamNumberSchema]),
  teamName: z.string().max(100),
  ownerId: idSchema,
});
export type Sender = z.infer<typeof senderSchema>;

/** What travels beside the records. */
export type About = {
  sender?: Sender;
  /** For a phone that lacks a season of the records. */
  seasons?: Season[];
  /** The photos that follow the records in a file. */
  photoIds?: string[];
};

const aboutSchema = z.object({
  sender: senderSchema.optional(),
  seasons: z.array(z.unknown()).max(50).default([]),
  photoIds: z.array(idSchema).default([]),
});

export function senderOf(workspace: Sender): Sender {
  const { id, seasonId, teamNumber, teamName, ownerId } = workspace;
  return { id, seasonId, teamNumber, teamName, ownerId };
}

/** A season that this app can't use is left out, so its records are refused by name. */
export function readAbout(sent: unknown = {}): About {
  const { data } = aboutSchema.safeParse(sent);
  if (!data) throw new HandoverError("damaged");
  const seasons = readServedSeasons(data.seasons).filter(
    (season) => seasonSchema.safeParse(season).success,
  );
  return { ...data, seasons };
}
