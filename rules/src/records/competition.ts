import { z } from "zod";
import { tiers } from "../season";
import {
  idSchema,
  matchNumberSchema,
  shortText,
  teamList,
  teamNumberSchema,
  timeSchema,
} from "./fields";
import { limits } from "./limits";

const rosterTeamSchema = z.object({
  name: shortText.default(""),
  city: shortText.default(""),
  removed: z
    .boolean()
    .optional()
    .describe("It was taken off, even if the line-up has it."),
});
export type RosterTeam = z.infer<typeof rosterTeamSchema>;

const crewMemberSchema = z.object({
  name: shortText.trim().min(1, "Give the scout a name."),
  drives: z.boolean().optional().describe("They are on the drive team."),
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

const pitShareSchema = z.object({
  scout: shortText,
  from: teamNumberSchema.describe("Their teams run up to the next share's."),
});
export type PitShare = z.infer<typeof pitShareSchema>;

const allianceCountSchema = z.int().min(2).max(8).multipleOf(2);

const recordedStepSchema = z.object({
  type: z.enum(["lead", "accept", "decline", "absent"]),
  team: teamNumberSchema,
  turn: z.int().min(0).max(16).describe("How many teams had accepted before."),
  place: z.int().min(0).max(2000).describe("How many steps came before."),
  lead: teamNumberSchema.optional().describe("Whose invitation was accepted."),
  allianceCount: allianceCountSchema,
});
/** One tap on the selection board. */
export type RecordedStep = z.infer<typeof recordedStepSchema>;

export const competitionFields = {
  name: shortText.trim().min(1, "Give the competition a name."),
  tier: z.enum(tiers).default("regular"),
  chosenAt: timeSchema
    .optional()
    .describe("The team is at the competition that was chosen last."),
  date: z.iso.date().optional().describe("Its first day."),
  timeZone: z
    .string()
    .regex(/^[\w+:/-]{1,64}$/, "Use a time zone such as America/Detroit.")
    .optional()
    .describe("The venue's. Without it, each phone uses its own."),
  delay: z
    .object({ minutes: z.int().min(-600).max(600), setAt: timeSchema })
    .optional()
    .describe("How late it runs on the day of setAt. Below 0 is early."),
  roster: z
    .record(
      z.string().regex(/^[1-9]\d{0,4}$/, "A roster's keys are team numbers."),
      rosterTeamSchema,
    )
    .refine(
      (teams) => Object.keys(teams).length <= limits.rosterTeams,
      `A roster holds at most ${limits.rosterTeams} teams.`,
    )
    .default({}),
  crew: z
    .record(
      z.string().regex(/^[\w-]{1,60}$/, "Use letters and digits as a key."),
      crewMemberSchema,
    )
    .optional()
    .describe("The people who are here to scout."),
  pitShares: z
    .array(pitShareSchema)
    .max(limits.rosterTeams)
    .optional()
    .describe("Who visits which pits, in the order of the teams' numbers."),
  postedOrder: z
    .object({
      teams: z.array(teamNumberSchema).max(limits.rosterTeams),
      after: matchNumberSchema
        .optional()
        .describe("The last qualification that it counts. Absent means all."),
    })
    .optional()
    .describe("The event's own standings, or their first few teams."),
  leagueMeets: z
    .array(idSchema)
    .max(50)
    .optional()
    .describe("At a league tournament, the competitions that were its meets."),
  alliances: z
    .array(teamList)
    .max(16)
    .optional()
    .describe("The playoff alliances in order, each with its lead first."),
  selectionSteps: z
    .record(z.string().regex(/^[a-z]{1,12}-\d{1,5}$/), recordedStepSchema)
    .optional()
    .describe("While there are any, the app sets `alliances` from them."),
  allianceCount: allianceCountSchema
    .optional()
    .describe("Absent, it follows from the number of teams."),
  mergedInto: idSchema
    .optional()
    .describe("Its records count as that competition's, whenever they arrive."),
};
