import type { Match, MatchResult } from "../records";
import type { Season } from "../season";
import { resultCrediter, type Credit } from "./figures";
import { qualifications } from "./qualifications";
import type { HeldMatch } from "./results";
import {
  addFigures,
  inRankOrder,
  totalsSoFar,
  type StandingsOptions,
} from "./totals";

export type RankProjector = {
  /** In rising order. */
  teams: number[];
  /** The qualification matches with no result, in order. */
  remaining: Match[];
  /** The rank of each of `teams`, from 1, if `remaining` ended with these results. */
  ranksAfter(results: readonly MatchResult[]): number[];
};

/** For trying many endings of a competition. The matches already played are added up only once. */
export function rankProjector(
  season: Season,
  matches: readonly HeldMatch[],
  options: Omit<StandingsOptions, "postedOrder"> = {},
): RankProjector {
  const all = qualifications(matches);
  const soFar = totalsSoFar(season, all, options);
  const indexOf = new Map(soFar.map(({ team }, index) => [team, index]));
  const remaining = all.filter(({ result }) => !result);
  const creditResult = resultCrediter(season);
  return {
    teams: [...indexOf.keys()],
    remaining,
    ranksAfter(results) {
      const rows = soFar.map(({ team, sums, counts }) => ({
        team,
        sums: sums.slice(),
        counts: counts.slice(),
        rank: 0,
      }));
      const credit: Credit = (team, figures) =>
        addFigures(rows[indexOf.get(team)!]!, figures);
      remaining.forEach((match, index) => {
        const result = results[index];
        if (result) creditResult(match, result, credit);
      });
      inRankOrder(rows).forEach(({ totals }, index) => {
        totals.rank = index + 1;
      });
      return rows.map(({ rank }) => rank);
    },
  };
}
