import type { TeamScout } from "../records";
import type { Season } from "../season";
import type { Measure } from "./measures";
import { summarise, type PlayedMatch, type Summary } from "./teamStats";

export type RankedTeam = {
  teamNumber: number;
  /** Absent for a team that was only seen in matches. */
  pit?: TeamScout;
  summary?: Summary;
};

/** Equal averages can differ in their last binary digit, which must not break a tie. */
function figureOf({ mean }: Summary): number {
  return Math.round(mean * 1e9);
}

/** Every team with a pit record or an entry, best first. No data ranks last; ties go by team number. */
export function rankTeams(
  season: Season,
  pits: readonly TeamScout[],
  matches: ReadonlyMap<number, readonly PlayedMatch[]>,
  measure: Measure,
): RankedTeam[] {
  const pitOf = new Map(
    pits.filter((pit) => !pit.deleted).map((pit) => [pit.teamNumber, pit]),
  );
  const direction = measure.lowerIsBetter ? 1 : -1;
  return [...new Set([...pitOf.keys(), ...matches.keys()])]
    .map((teamNumber) => ({
      teamNumber,
      pit: pitOf.get(teamNumber),
      summary: summarise(season, matches.get(teamNumber) ?? [], measure),
    }))
    .sort(
      (a, b) =>
        (a.summary && b.summary
          ? direction * (figureOf(a.summary) - figureOf(b.summary))
          : Number(!a.summary) - Number(!b.summary)) ||
        a.teamNumber - b.teamNumber,
    );
}
