import {
  fieldClockAt,
  periodAt,
  periodNames,
  periodStarts,
  type Period,
  type Timing,
} from "../clock";
import type { Season, Sound } from "../season";

const timerModes = ["full", "auto", "teleop"] as const;
export type TimerMode = (typeof timerModes)[number];
export const timerModeNames: Record<TimerMode, string> = {
  full: "Full match",
  auto: "Autonomous only",
  teleop: "Tele-op only",
};
export const timerModeOptions = timerModes.map((value) => ({
  value,
  label: timerModeNames[value],
}));

type TimedSeason = Timing & Pick<Season, "cues">;

/** A run holds wall-clock times and never counts ticks, so a lock or a restart can't make it drift. */
export type TimerRun = {
  mode: TimerMode;
  /** Milliseconds run before the last pause. */
  banked: number;
  /** When it was last started, or null while it stands still. */
  startedAt: number | null;
};

export type TimerCue = { at: number; label: string; sound: Sound };

export type TimerReading = {
  status: "ready" | "running" | "paused" | "finished";
  /** Seconds into a whole match, whichever part of it is being timed. */
  elapsed: number;
  /** As `elapsed`, but it runs on past the end, which tells a fresh buzzer from a missed one. */
  reached: number;
  period: Period;
  /** Seconds on the big clock. */
  clock: number;
};

/** A sound that is later than this would mislead the drivers, so it is dropped. */
const CUE_GRACE_SECONDS = 1.5;

export function freshRun(mode: TimerMode): TimerRun {
  return { mode, banked: 0, startedAt: null };
}

function millisecondsRun({ banked, startedAt }: TimerRun, now: number): number {
  return banked + (startedAt === null ? 0 : Math.max(0, now - startedAt));
}

export function startRun(run: TimerRun, now: number): TimerRun {
  return { ...run, startedAt: run.startedAt ?? now };
}

export function pauseRun(run: TimerRun, now: number): TimerRun {
  return { ...run, banked: millisecondsRun(run, now), startedAt: null };
}

/** The part of a match that a mode times, in elapsed seconds. */
export function timerSpan(
  timing: Timing,
  mode: TimerMode,
): { from: number; to: number } {
  const starts = periodStarts(timing);
  return {
    from: mode === "teleop" ? starts.teleop : 0,
    to: mode === "auto" ? starts.transition : starts.end,
  };
}

export function readTimer(
  timing: Timing,
  run: TimerRun,
  now: number,
): TimerReading {
  const { from, to } = timerSpan(timing, run.mode);
  const reached = from + millisecondsRun(run, now) / 1000;
  const elapsed = Math.min(to, reached);
  const still = run.banked === 0 ? "ready" : "paused";
  const live = run.startedAt === null ? still : "running";
  const autoOnly = run.mode === "auto";
  return {
    status: elapsed >= to ? "finished" : live,
    elapsed,
    reached,
    period: autoOnly ? "auto" : periodAt(timing, elapsed),
    clock: autoOnly ? to - elapsed : fieldClockAt(timing, elapsed),
  };
}

/** Every sound of a run in order, one to a moment. A period of no length has none. */
export function timerCues(season: TimedSeason, mode: TimerMode): TimerCue[] {
  const starts = periodStarts(season);
  const { from, to } = timerSpan(season, mode);
  // Of two at one moment the later in this list stays.
  const all: TimerCue[] = [
    { at: starts.endgame, label: periodNames.endgame, sound: "beeps" },
    ...season.cues,
    { at: starts.auto, label: periodNames.auto, sound: "bugle" },
    { at: starts.transition, label: periodNames.transition, sound: "buzzes" },
    { at: starts.teleop, label: periodNames.teleop, sound: "bells" },
    {
      at: to,
      label: "Time is up",
      sound: mode === "auto" ? "buzzes" : "buzzer",
    },
  ];
  return [...new Map(all.map((cue) => [cue.at, cue])).values()]
    .filter(({ at }) => at >= from && at <= to)
    .sort((a, b) => a.at - b.at);
}

/** The sound to play when the clock has moved from `before` to `elapsed`. Missed ones stay silent. */
export function cueDue(
  cues: readonly TimerCue[],
  before: number,
  elapsed: number,
): TimerCue | undefined {
  const since = Math.max(before, elapsed - CUE_GRACE_SECONDS);
  return cues.filter(({ at }) => at > since && at <= elapsed).pop();
}
