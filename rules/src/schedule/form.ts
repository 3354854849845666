import { z } from "zod";
import {
  allianceSchema,
  levelSchema,
  matchNumberSchema,
  shortText,
  teamNumberSchema,
} from "../records/fields";
import { parseWholeNumber } from "../typed";
import { HOUR } from "./venueClock";

const MOST_TEAMS = 4;
const LONGEST_QUEUE = 8 * HOUR;

/** Full-width digits become plain ones. The length comes first, since normalising can take quadratic time. */
const typedText = shortText.transform((text) => text.normalize("NFKC").trim());

const typedTeams = typedText
  .refine(
    (text) => !/(^|\D)\d\d?[,.]\d{3}(\D|$)/.test(text),
    "Is that one team or two? Type a team’s number without a comma or point, and a space between teams.",
  )
  .transform((text) =>
    text
      .split(/(?:[\s,;./&+#]|\band\b)+/i)
      .filter(Boolean)
      .map(parseWholeNumber),
  )
  .pipe(
    z
      .array(teamNumberSchema)
      .max(MOST_TEAMS, `List at most ${MOST_TEAMS} teams.`)
      .refine(
        (teams) => new Set(teams).size === teams.length,
        "A team is listed twice.",
      ),
  );

const moment = (message: string) =>
  z.number(message).transform((time) => new Date(time).toISOString());

/** A start and a queue time as they are picked. */
export const timesFormSchema = z
  .object({
    startTime: moment("Choose the day and time of the match."),
    queueTime: moment("Choose a queue time, or turn it off.").optional(),
  })
  .refine(({ startTime, queueTime }) => !queueTime || queueTime <= startTime, {
    path: ["queueTime"],
    error: "The queue time can’t be after the start.",
  })
  .refine(
    ({ startTime, queueTime }) =>
      !queueTime ||
      !(Date.parse(startTime) - Date.parse(queueTime) > LONGEST_QUEUE),
    {
      path: ["queueTime"],
      error: "The queue time is many hours before the start. Check its day.",
    },
  );
export type TimesForm = z.input<typeof timesFormSchema>;

/** The schedule's form as it is typed and picked, to a scheduled match's fields. */
export const matchFormSchema = timesFormSchema
  .safeExtend({
    eventName: shortText.trim(),
    level: levelSchema,
    matchNumber: z.string().transform(parseWholeNumber).pipe(matchNumberSchema),
    alliance: allianceSchema,
    partners: typedTeams,
    opponents: typedTeams,
  })
  .refine(
    ({ partners, opponents }) =>
      !opponents.some((team) => partners.includes(team)),
    {
      path: ["opponents"],
      error: "A team can’t be both a partner and an opponent.",
    },
  );
export type MatchForm = z.input<typeof matchFormSchema>;
