import type { Season } from "../season";
import { scoreMatch, type Columns } from "./score";

export type PracticeTrend = {
  scores: number[];
  /** When each run was saved. */
  times: string[];
  best: number;
  average: number;
};

/**
 * Practice runs, oldest first. A run's score is the better column's own points, so it doesn't matter
 * which colour the team practised as, and a foul never raises it.
 */
export function practiceTrend(
  season: Season,
  runs: readonly (Columns & { createdAt: string })[],
): PracticeTrend | undefined {
  if (runs.length === 0) return undefined;
  const inOrder = [...runs].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  const scores = inOrder.map((run) => {
    const { red, blue } = scoreMatch(season, run);
    return Math.max(red.own, blue.own);
  });
  return {
    scores,
    times: inOrder.map(({ createdAt }) => createdAt),
    best: scores.reduce((best, score) => Math.max(best, score)),
    average: scores.reduce((sum, score) => sum + score) / scores.length,
  };
}
