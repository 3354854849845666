import type { Season } from "../season";
import { scoreMatch, type Columns } from "./score";

export type PracticeTrend = { scores: number[]; best: number; average: number };

/**
 * Practice runs, oldest first. A run's score is the better column's own points, so it doesn't matter
 * which colour the team practised as, and a foul never raises it.
 */
export function practiceTrend(
  season: Season,
  runs: readonly (Columns & { createdAt: string })[],
): PracticeTrend | undefined {
  if (runs.length === 0) return undefined;
  const scores = [...runs]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map((run) => {
      const { red, blue } = scoreMatch(season, run);
      return Math.max(red.own, blue.own);
    });
  return {
    scores,
    best: scores.reduce((best, score) => Math.max(best, score)),
    average: scores.reduce((sum, score) => sum + score) / scores.length,
  };
}
