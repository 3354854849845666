import type { TeamScout } from "../records";
import type { Season } from "../season";
import type { Entry } from "./counted";
import type { Measure } from "./measures";
import { compareFigures } from "./place";
import type { PlayedMatch } from "./playedMatches";
import { summarise, type Summary } from "./teamStats";

export type RankedTeam = {
  teamNumber: number;
  /** Absent for a team that nobody visited. */
  pit?: TeamScout;
  summary?: Summary;
};

/**
 * Exactly `teams`, or else every team with a pit record or an entry, best first. No data ranks last;
 * ties go by team number.
 */
export function rankTeams(
  season: Season,
  pits: readonly TeamScout[],
  matches: ReadonlyMap<number, readonly PlayedMatch<Entry>[]>,
  measure: Measure,
  teams?: readonly number[],
): RankedTeam[] {
  const pitOf = new Map(
    pits.filter((pit) => !pit.deleted).map((pit) => [pit.teamNumber, pit]),
  );
  return [...new Set(teams ?? [...pitOf.keys(), ...matches.keys()])]
    .map((teamNumber) => ({
      teamNumber,
      pit: pitOf.get(teamNumber),
      summary: summarise(season, matches.get(teamNumber) ?? [], measure),
    }))
    .sort(
      (a, b) =>
        (a.summary && b.summary
          ? compareFigures(
              a.summary.mean,
              b.summary.mean,
              measure.lowerIsBetter,
            )
          : Number(!a.summary) - Number(!b.summary)) ||
        a.teamNumber - b.teamNumber,
    );
}
