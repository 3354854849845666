import type { Season } from "../season";
import {
  compareFigureLists,
  resultCrediter,
  zeroFigures,
  type Credit,
  type Figures,
} from "./figures";
import { qualifications } from "./qualifications";
import type { HeldMatch } from "./results";

export type StandingsOptions = {
  /** Teams to list even if they are in no match. */
  teams?: readonly number[];
  /** The posted order, or its first few teams. It overrides ours. */
  postedOrder?: readonly number[];
  /** At a league tournament, the matches of each league meet. */
  leagueMeets?: readonly (readonly HeldMatch[])[];
};

export type WinsAndLosses = { wins: number; losses: number; ties: number };

/** A team's figures added up, and for each, how many matches gave it. */
export type Totals = { team: number; sums: number[]; counts: number[] };

const leagueMatchesCounted = 10;

export function addFigures({ sums, counts }: Totals, figures: Figures): void {
  for (let index = 0; index < figures.length; index++) {
    const figure = figures[index];
    if (figure === undefined) continue;
    sums[index]! += figure;
    counts[index]! += 1;
  }
}

/** Best first. The official last tiebreak is a random draw, so ours is the team number. */
export function inRankOrder<Row extends Totals>(
  rows: readonly Row[],
): { totals: Row; averages: Figures }[] {
  return rows
    .map((totals) => ({
      totals,
      averages: totals.counts.map((count, index) =>
        count === 0 ? undefined : totals.sums[index]! / count,
      ),
    }))
    .sort(
      (a, b) =>
        compareFigureLists(a.averages, b.averages) ||
        a.totals.team - b.totals.team,
    );
}

/** Every team's totals so far. `matches` have been through `qualifications`. */
export function totalsSoFar(
  season: Season,
  matches: readonly HeldMatch[],
  { teams = [], postedOrder = [], leagueMeets = [] }: StandingsOptions,
): (Totals & { record: WinsAndLosses })[] {
  const zeros = zeroFigures(season);
  const playing = matches.flatMap(({ red, blue }) => [...red, ...blue]);
  const rows = new Map(
    [...new Set([...playing, ...teams, ...postedOrder])]
      .sort((a, b) => a - b)
      .map((team) => [
        team,
        {
          team,
          sums: zeros.map(() => 0),
          counts: zeros.map(() => 0),
          record: { wins: 0, losses: 0, ties: 0 },
          atMeets: [] as Figures[],
        },
      ]),
  );
  const creditResult = resultCrediter(season);
  const creditAll = (played: readonly HeldMatch[], credit: Credit): void => {
    for (const match of played)
      if (match.result) creditResult(match, match.result, credit);
  };

  creditAll(matches, (team, figures, lead) => {
    const row = rows.get(team)!;
    addFigures(row, figures);
    row.record[lead > 0 ? "wins" : lead < 0 ? "losses" : "ties"] += 1;
  });
  for (const meet of leagueMeets)
    creditAll(qualifications(meet), (team, figures) =>
      rows.get(team)?.atMeets.push(figures),
    );
  if (leagueMeets.length > 0)
    for (const row of rows.values()) {
      row.atMeets.sort(compareFigureLists);
      for (let index = 0; index < leagueMatchesCounted; index++)
        addFigures(row, row.atMeets[index] ?? zeros);
    }
  return [...rows.values()];
}
