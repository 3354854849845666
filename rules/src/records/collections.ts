import { z } from "zod";
import { declareCollection, type Collection } from "./collection";
import { competitionFields } from "./competition";
import { matchId, pickId, teamScoutId } from "./ids";
import { matchFields } from "./match";
import { labelOf, matchLabel } from "./matches";
import { matchScoutFields } from "./matchScout";
import { collectionNames, type CollectionName } from "./names";
import { pickFields } from "./pick";
import { pitQuestionFields } from "./pitQuestion";
import { planFields } from "./plan";
import { scheduledMatchFields } from "./scheduledMatch";
import { scoreSheetFields, sharedRows } from "./scoreSheet";
import { teamScoutApiFields, teamScoutFields } from "./teamScout";

const total = z.int().default(0).describe("Worked out by the server.");
const matchTeams = ["red", "blue", "surrogates"];

/** A collection is its name in `names.ts` and its entry here. Everything else follows from them. */
export const collections = {
  "score-sheets": declareCollection({
    noun: ["score sheet", "score sheets"],
    fields: scoreSheetFields,
    derived: { redTotal: total, blueTotal: total },
    title: ({ redTotal, blueTotal }) => `Score sheet ${redTotal}–${blueTotal}`,
    maps: { red: 1, blue: 1 },
    together: sharedRows,
    sentTogether: ["red", "blue"],
    quiet: ["stations"],
    clearedByOmission: ["matchNumber"],
  }),
  "team-scouts": declareCollection({
    noun: ["pit record", "pit records"],
    fields: teamScoutFields,
    derived: teamScoutApiFields,
    title: ({ teamNumber, teamName }) =>
      `Team ${teamNumber} ${teamName}`.trim(),
    maps: { answers: 2, visits: 1 },
    quiet: ["visits"],
    clearedByOmission: ["photoUrl"],
    naturalKey: {
      fields: ["teamNumber"],
      id: (team) => teamScoutId(team.workspaceId, team.teamNumber),
    },
  }),
  "match-scouts": declareCollection({
    noun: ["entry", "entries"],
    fields: matchScoutFields,
    derived: { estimatedScore: total },
    title: (entry) => `${matchLabel(entry)} entry for ${entry.teamNumber}`,
  }),
  plans: declareCollection({
    noun: ["plan", "plans"],
    fields: planFields,
    title: ({ name }) => `Plan ${name}`,
    lists: ["strokes"],
    maps: { robots: 2 },
    quiet: ["robots"],
  }),
  "scheduled-matches": declareCollection({
    noun: ["scheduled match", "scheduled matches"],
    fields: scheduledMatchFields,
    title: (match) => `${matchLabel(match)} in the schedule`,
    quiet: ["lateMinutes", "doneAt"],
    clearedByOmission: ["queueTime"],
    deviceFields: ["remind", "notificationId"],
  }),
  competitions: declareCollection({
    noun: ["competition", "competitions"],
    fields: competitionFields,
    title: ({ name }) => `Competition ${name}`,
    maps: { crew: 1, roster: 1, selectionSteps: 1 },
    quiet: [
      "name",
      "chosenAt",
      "timeZone",
      "delay",
      "roster",
      "selectionSteps",
      "allianceCount",
      "alliances",
      "crew",
      "pitShares",
      "mergedInto",
    ],
    retired: {
      lineup:
        "a line-up is now one record a match. Update the app, or put each match to `matches`.",
    },
  }),
  matches: declareCollection({
    noun: ["match", "matches"],
    fields: matchFields,
    title: (match) => `${labelOf(match)} in the line-up`,
    maps: { scouts: 1, confirmed: 1 },
    together: () => [matchTeams],
    sentTogether: matchTeams,
    quiet: [
      "scouts",
      "drawn",
      "setAside",
      "confirmed",
      "doneAt",
      "replayedAt",
      "abandonedUntil",
      "abandonedResult",
    ],
    dated: ["result", "replayedAt"],
    naturalKey: {
      fields: ["competitionId", "level", "number", "play"],
      id: (match) => matchId(match.competitionId, match),
    },
  }),
  picks: declareCollection({
    noun: ["pick", "picks"],
    fields: pickFields,
    title: ({ teamNumber }) => `Team ${teamNumber} on the pick list`,
    quiet: ["status", "shortlistRank"],
    naturalKey: { fields: ["competitionId", "teamNumber"], id: pickId },
  }),
  "pit-questions": declareCollection({
    noun: ["pit question", "pit questions"],
    fields: pitQuestionFields,
    title: ({ label }) => `Pit question “${label}”`,
  }),
} satisfies Record<CollectionName, unknown>;

export const recordSchemas = Object.fromEntries(
  collectionNames.map((name) => [name, collections[name].schema]),
) as { [Name in CollectionName]: (typeof collections)[Name]["schema"] };

export type Records = {
  [Name in CollectionName]: z.infer<(typeof recordSchemas)[Name]>;
};
export type AnyRecord = Records[CollectionName];
export type ScoreSheet = Records["score-sheets"];
export type TeamScout = Records["team-scouts"];
export type MatchScout = Records["match-scouts"];
export type StrategyPlan = Records["plans"];
export type ScheduledMatch = Records["scheduled-matches"];
export type Competition = Records["competitions"];
export type MatchRecord = Records["matches"];
export type TeamPick = Records["picks"];
export type OwnQuestion = Records["pit-questions"];

/** Records by collection and id, deleted ones included. */
export type HeldRecords = {
  [Name in CollectionName]: ReadonlyMap<string, Records[Name]>;
};

type AnyCollection = Collection<AnyRecord> & { schema: z.ZodType<AnyRecord> };

const fromNewerRelease = declareCollection({
  noun: ["other record", "other records"],
  fields: {},
  title: () => "A record from a newer version",
});

/** A collection by name. One that only a newer release knows has the envelope and no declared field. */
export function collectionOf(name: string): AnyCollection {
  const declared: unknown = Object.hasOwn(collections, name)
    ? collections[name as CollectionName]
    : fromNewerRelease;
  return declared as AnyCollection;
}
