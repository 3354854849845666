import { z } from "zod";
import { idSchema, shortText, teamNumberSchema } from "./fields";

export const pickStatuses = [
  "none",
  "picked",
  "declined",
  "unavailable",
] as const;
export type PickStatus = (typeof pickStatuses)[number];

/** What the team thinks of one other team as a partner, at one competition. */
export const pickFields = {
  competitionId: idSchema
    .optional()
    .describe("Absent while no competition is chosen."),
  teamNumber: teamNumberSchema,
  status: z.enum(pickStatuses).default("none"),
  shortlistRank: z.int().min(0).max(1_000_000).optional(),
  note: shortText.default(""),
  doNotPick: shortText
    .optional()
    .describe("Present when the team is ruled out: the reason."),
};
