import { z } from "zod";
import {
  allianceSchema,
  levelSchema,
  matchNumberSchema,
  shortText,
  teamList,
  timeSchema,
} from "./fields";

/** A reminder's switch and notification id belong to one phone, so they are not fields here. */
export const scheduledMatchFields = {
  eventName: shortText.default(""),
  matchNumber: matchNumberSchema,
  level: levelSchema.default("qualification"),
  alliance: allianceSchema,
  partners: teamList.default([]),
  opponents: teamList.default([]),
  startTime: timeSchema,
  queueTime: timeSchema.optional(),
  lateMinutes: z.int().min(-600).max(600).default(0),
  doneAt: timeSchema
    .optional()
    .describe("When someone said that it had been played."),
};
