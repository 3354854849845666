import type { ScoreSheet } from "../records";
import { ourPossibleSides } from "../scoring/ourSide";
import { tally, type Counts, type Tally } from "../scoring/score";
import type { Season } from "../season";
import type { TimerMode } from "../timer";

/** Our side of a practice sheet. */
export type PracticeRun = {
  sheet: ScoreSheet;
  at: number;
  mode: TimerMode;
  counts: Counts;
  /** `own` is the run's score, which no foul raises. */
  points: Tally;
};

/** `date` is noon of its day, on this device's clock. */
export type Night = { date: number; runs: PracticeRun[] };

export type PracticeRuns = {
  /** Oldest first. */
  runs: PracticeRun[];
  /** Sheets that score both alliances and don't say which was ours. */
  sideUnknown: ScoreSheet[];
};

/** The season's practice runs among `sheets`, whether they were timed or saved in the calculator. */
export function practiceRuns(
  season: Season,
  sheets: ReadonlyMap<string, ScoreSheet>,
  teamNumber: number,
): PracticeRuns {
  const found: PracticeRuns = { runs: [], sideUnknown: [] };
  for (const sheet of sheets.values()) {
    const { deleted, mode, seasonId } = sheet;
    if (deleted || mode !== "practice" || seasonId !== season.id) continue;
    const [side, other] = ourPossibleSides(season, sheet, teamNumber);
    if (other) found.sideUnknown.push(sheet);
    else if (side)
      found.runs.push({
        sheet,
        at: Date.parse(sheet.startedAt ?? sheet.createdAt),
        mode: sheet.timerMode ?? "full",
        counts: sheet[side],
        points: tally(season, sheet[side]),
      });
  }
  found.runs.sort((a, b) => a.at - b.at);
  return found;
}

/** A practice that goes on past midnight is still one night. */
const nightEndsAtHour = 4;

export function nightOf(time: number): number {
  const date = new Date(time);
  if (date.getHours() < nightEndsAtHour) date.setDate(date.getDate() - 1);
  return date.setHours(12, 0, 0, 0);
}

/** `runs` are oldest first, and so are the nights. */
export function byNight(runs: readonly PracticeRun[]): Night[] {
  const nights: Night[] = [];
  let nightEnds = -Infinity;
  for (const run of runs) {
    if (run.at >= nightEnds) {
      const date = nightOf(run.at);
      nightEnds = new Date(date).setHours(24 + nightEndsAtHour);
      nights.push({ date, runs: [] });
    }
    nights.at(-1)?.runs.push(run);
  }
  return nights;
}

export function latestNight(runs: readonly PracticeRun[]): Night | undefined {
  const twoDays = 48 * 3_600_000;
  const since = (runs.at(-1)?.at ?? 0) - twoDays;
  return byNight(runs.filter(({ at }) => at > since)).at(-1);
}

export function bestScore(runs: readonly PracticeRun[]): number {
  return runs.reduce((best, { points }) => Math.max(best, points.own), 0);
}

export function scoresOf(runs: readonly PracticeRun[]): number[] {
  return runs.map(({ points }) => points.own);
}
