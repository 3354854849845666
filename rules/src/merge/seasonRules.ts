import type { AnyRecord, CollectionName, Records } from "../records";
import { scoreMatch, sheetProblems } from "../scoring";
import { estimatedScore, eventProblems } from "../scouting/estimate";
import type { Season } from "../season";

type SeasonRules<R> = {
  /** What makes the record impossible in its season, each as "path: reason". */
  problems(record: R, season: Season): string[];
  derive(record: R, season: Season): Partial<R>;
};

const rules: { [Name in CollectionName]?: SeasonRules<Records[Name]> } = {
  "score-sheets": {
    problems: (sheet, season) => sheetProblems(season, sheet),
    derive: (sheet, season) => {
      const { red, blue } = scoreMatch(season, sheet);
      return { redTotal: red.total, blueTotal: blue.total };
    },
  },
  "match-scouts": {
    problems: (entry, season) => eventProblems(season, entry.events),
    derive: (entry, season) => ({
      estimatedScore: estimatedScore(season, entry),
    }),
  },
};

/** The collections that a season checks and scores. */
export const seasonRules = rules as Partial<
  Record<CollectionName, SeasonRules<AnyRecord>>
>;
