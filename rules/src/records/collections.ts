import { z } from "zod";
import { scoreMatch, sheetProblems } from "../scoring";
import { estimatedScore, eventProblems } from "../scouting/estimate";
import type { Season } from "../season";
import { competitionFields } from "./competition";
import { envelopeShape } from "./envelope";
import { competitionId, teamScoutId } from "./ids";
import { matchScoutFields } from "./matchScout";
import type { CollectionName } from "./names";
import { planFields } from "./plan";
import { scheduledMatchFields } from "./scheduledMatch";
import { scoreSheetFields } from "./scoreSheet";
import { teamScoutFields } from "./teamScout";

const total = z.int().default(0).describe("Worked out by the server.");

export const recordSchemas = {
  "score-sheets": z.object({
    ...envelopeShape,
    ...scoreSheetFields,
    redTotal: total,
    blueTotal: total,
  }),
  "team-scouts": z.object({ ...envelopeShape, ...teamScoutFields }),
  "match-scouts": z.object({
    ...envelopeShape,
    ...matchScoutFields,
    estimatedScore: total,
  }),
  plans: z.object({ ...envelopeShape, ...planFields }),
  "scheduled-matches": z.object({ ...envelopeShape, ...scheduledMatchFields }),
  competitions: z.object({ ...envelopeShape, ...competitionFields }),
};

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

export type Collection<R> = {
  /** The fields that people write. */
  fields: z.ZodRawShape;
  /** Fields that win or lose as one. */
  together?: string[];
  /** A map whose keys each win or lose alone. */
  byKey?: string;
  /** Fields whose losing values are not worth keeping. */
  quiet?: string[];
  /** The spec's optional fields, which a whole-record write clears by leaving them out. */
  clearedByOmission?: string[];
  naturalId?(record: R): string;
  problems?(record: R, season: Season): string[];
  derive?(record: R, season: Season): Partial<R>;
};

/** A collection is its name, its schema and an entry here. The store, queue, routes and fake API follow from it. */
export const collections: {
  [Name in CollectionName]: Collection<Records[Name]>;
} = {
  "score-sheets": {
    fields: scoreSheetFields,
    together: ["red", "blue"],
    clearedByOmission: ["matchNumber"],
    problems: (sheet, season) => sheetProblems(season, sheet),
    derive: (sheet, season) => {
      const { red, blue } = scoreMatch(season, sheet);
      return { redTotal: red.total, blueTotal: blue.total };
    },
  },
  "team-scouts": {
    fields: teamScoutFields,
    byKey: "gameData",
    quiet: ["pickStatus", "shortlistRank"],
    clearedByOmission: ["photoUrl", "shortlistRank"],
    naturalId: (team) => teamScoutId(team.workspaceId, team.teamNumber),
  },
  "match-scouts": {
    fields: matchScoutFields,
    problems: (entry, season) => eventProblems(season, entry.events),
    derive: (entry, season) => ({
      estimatedScore: estimatedScore(season, entry),
    }),
  },
  plans: { fields: planFields },
  "scheduled-matches": {
    fields: scheduledMatchFields,
    quiet: ["lateMinutes"],
    clearedByOmission: ["queueTime"],
  },
  competitions: {
    fields: competitionFields,
    quiet: ["name", "chosenAt"],
    naturalId: ({ workspaceId, seasonId, name }) =>
      competitionId(workspaceId, seasonId, name),
  },
};
