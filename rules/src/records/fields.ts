import { z } from "zod";
import { limits } from "./limits";
import { alliances, levels } from "./names";

function wholeNumber(name: string, max: number): z.ZodInt {
  const message = `A ${name} is a whole number from 1 to ${max}.`;
  return z.int(message).min(1, message).max(max, message);
}

export const teamNumberSchema = wholeNumber("team number", 99_999);
export const matchNumberSchema = wholeNumber("match number", 999);
export const playSchema = wholeNumber("play", 9).describe(
  "2 follows a playoff tie. Absent means 1.",
);
export const allianceSchema = z.enum(alliances);
export const levelSchema = z.enum(levels);
export const stationKeySchema = z
  .string()
  .regex(/^(red|blue)[1-4]$/, "A station is red1 to blue4.");
export const idSchema = z.guid("An id is a UUID.").toLowerCase();
/** An item's place in its list, then a hash of its content. */
export const itemIdPattern = /^[0-9a-z]{4}-[0-9a-z]{7}$/;
export const itemIdSchema = z.string().regex(itemIdPattern);
export const shortText = z
  .string()
  .max(limits.shortText, `Use at most ${limits.shortText} characters.`);
export const longText = z
  .string()
  .max(limits.longText, `Use at most ${limits.longText} characters.`);
export const teamList = z.array(teamNumberSchema).max(4);

const isInStoredForm = (time: string): boolean =>
  time.length === 24 && time.endsWith("Z");

/** Any ISO time with a zone, rewritten in UTC to the millisecond so that times compare as text. */
export const timeSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: "Use an ISO time such as 2027-01-09T16:30:00.000Z.",
  })
  .overwrite((time) =>
    isInStoredForm(time) || Number.isNaN(Date.parse(time))
      ? time
      : new Date(time).toISOString(),
  )
  .regex(/^\d{4}-/, "Use a time from the years 0000 to 9999.");
/** A place on the field, as a share of its side. */
export const fraction = z.number().min(0).max(1);
