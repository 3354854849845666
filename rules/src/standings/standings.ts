import { seasonDetails, type Season } from "../season";
import { compareFigureLists } from "./figures";
import { qualifications } from "./qualifications";
import type { HeldMatch } from "./results";
import {
  inRankOrder,
  totalsSoFar,
  type StandingsOptions,
  type WinsAndLosses,
} from "./totals";

export type Standing = WinsAndLosses & {
  team: number;
  /** From 1. It follows the posted order where there is one. */
  rank: number;
  /** The rank that the results alone give. */
  rankByResults: number;
  /** Its ranked matches with a result, at this competition. A disqualification is a loss. */
  played: number;
  /** The average, without bonuses that aren't known. Absent before the team's first result. */
  rankingPoints?: number;
  /** Tiebreak key → the average over the matches that give it. */
  tiebreaks: Record<string, number | undefined>;
  /** Level with another team on every figure, so that a random draw decides. */
  drawn: boolean;
};

/** A competition's teams in the season's order, best first. */
export function standings(
  season: Season,
  matches: readonly HeldMatch[],
  options: StandingsOptions = {},
): Standing[] {
  const { tiebreaks } = seasonDetails(season);
  const ours = inRankOrder(
    totalsSoFar(season, qualifications(matches), options),
  );
  const order = [
    ...new Set([
      ...(options.postedOrder ?? []),
      ...ours.map(({ totals }) => totals.team),
    ]),
  ];
  return ours
    .map(({ totals: { team, record }, averages }, index) => ({
      team,
      rank: order.indexOf(team) + 1,
      rankByResults: index + 1,
      ...record,
      played: record.wins + record.losses + record.ties,
      rankingPoints: averages[0],
      tiebreaks: Object.fromEntries(
        tiebreaks.map(({ key }, at) => [key, averages[at + 1]]),
      ),
      drawn: [ours[index - 1], ours[index + 1]].some(
        (other) => other && compareFigureLists(averages, other.averages) === 0,
      ),
    }))
    .sort((a, b) => a.rank - b.rank);
}

/** "4-1-0". */
export function recordText({ wins, losses, ties }: WinsAndLosses): string {
  return `${wins}-${losses}-${ties}`;
}
