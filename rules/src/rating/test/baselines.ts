import { CholeskyDecomposition, Matrix } from "ml-matrix";
import { alliances, type Match } from "../../records";
import type { Forecast } from "../forecast";
import { averageOf, sumOf } from "../numbers";

// The two ratings that teams use today, to measure ours against.

export function scoresOf(matches: readonly Match[]) {
  return matches.flatMap(({ result, ...match }) =>
    result
      ? alliances.map((alliance) => ({
          teams: match[alliance],
          score: result[alliance].total - (result[alliance].foulPoints ?? 0),
        }))
      : [],
  );
}

export function scoreVariance(matches: readonly Match[]): number {
  const scores = scoresOf(matches);
  const mean = averageOf(scores, ({ score }) => score);
  return averageOf(scores, ({ score }) => (score - mean) ** 2);
}

/** Least squares. While many answers fit equally well, it gives the smallest. */
export function opr(matches: readonly Match[]): (team: number) => number {
  const scores = scoresOf(matches);
  const all = [...new Set(scores.flatMap(({ teams }) => teams))];
  const normal = Matrix.eye(all.length, all.length, 1e-6);
  const sums = Matrix.zeros(all.length, 1);
  for (const { teams, score } of scores) {
    const places = teams.map((team) => all.indexOf(team));
    for (const row of places) {
      sums.set(row, 0, sums.get(row, 0) + score);
      for (const column of places)
        normal.set(row, column, normal.get(row, column) + 1);
    }
  }
  const solved = new CholeskyDecomposition(normal).solve(sums).to1DArray();
  return (team) => solved[all.indexOf(team)] ?? 0;
}

/**
 * Each robot starts at the mean so far, or where its earlier events left it, and moves by a third
 * of its share of each miss.
 */
export function epa(
  matches: readonly Match[],
  earlier: readonly { matches: readonly Match[] }[] = [],
): (team: number) => number {
  const ratings = new Map<number, number>();
  let start = 0;
  const of = (team: number) => ratings.get(team) ?? start;
  for (const event of [...earlier, { matches }]) {
    const scores = scoresOf(event.matches);
    if (scores.length > 0) start = averageOf(scores, ({ score }) => score) / 2;
    for (const { teams, score } of scores) {
      const step = (score - sumOf(teams, of)) / teams.length / 3;
      for (const team of teams) ratings.set(team, of(team) + step);
    }
  }
  return of;
}

export function baselineForecast(
  of: (team: number) => number,
  played: readonly Match[],
  match: Match,
): Forecast {
  const [red, blue] = [sumOf(match.red, of), sumOf(match.blue, of)];
  const margin = (red - blue) / Math.sqrt(scoreVariance(played));
  return { red, blue, redWins: 1 / (1 + 10 ** ((-5 / 8) * margin)) };
}
