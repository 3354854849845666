import { halfOf, periodStarts, type Timing } from "../clock";
import type { MatchEvent } from "../records";
import type { Season } from "../season";
import { findRecordable } from "./actions";
import { inOtherHalf, refusalOf, stampAll, stampEvent } from "./events";

export type Tap = { at: number; key: string; count: number };

/** How far something moved the start, and how many taps came before that. */
export type ClockMove = { movedMs: number; afterTaps: number };

/**
 * A match being scouted. Its times are wall-clock milliseconds, so it survives a restart, and
 * moving `startedAt` moves every event's time and period with it.
 */
export type Run = {
  startedAt?: number;
  taps: Tap[];
  /** For Undo. One that mended a `jump` holds it. */
  corrections?: (ClockMove & { jump?: ClockMove })[];
  /** The phone's clock went far ahead while nobody looked. Only the scout knows whether that time really passed. */
  jump?: ClockMove;
};
type StartedRun = Run & { startedAt: number };

export type RunStep =
  | { type: "start" | "undo" | "restart" | "teleopNow" | "stillPlaying" }
  | { type: "tap"; key: string; count: number }
  | { type: "nudge"; seconds: number };

export const unstartedRun: Run = { taps: [] };

export function hasStarted(run: Run | undefined): run is StartedRun {
  return run?.startedAt !== undefined;
}

/** Seconds since the start. It goes on counting after the buzzer. */
export function runElapsed({ startedAt }: Run, now: number): number {
  return startedAt === undefined ? 0 : Math.max(0, now - startedAt) / 1000;
}

/** The same match by a phone clock that was moved. The taps since then are on that clock already. */
export function onMovedClock(
  run: StartedRun,
  { movedMs, afterTaps }: ClockMove,
): StartedRun {
  return {
    ...run,
    startedAt: run.startedAt + movedMs,
    taps: run.taps.map((tap, index) =>
      index < afterTaps ? { ...tap, at: tap.at + movedMs } : tap,
    ),
  };
}

export function isRunOver(timing: Timing, run: Run, now: number): boolean {
  return runElapsed(run, now) >= periodStarts(timing).end;
}

/** One event for each tap, whatever corrections followed it. */
export function runEvents(season: Season, run: Run): MatchEvent[] {
  return stampAll(
    season,
    run.taps.map((tap) => ({ ...tap, t: runElapsed(run, tap.at) })),
  );
}

/** The run's events, each in the half that the clock showed when it was tapped. */
function eventsAsTapped(season: Season, run: Run): MatchEvent[] {
  return run.taps.map((tap, index) => {
    const movedSince = (run.corrections ?? [])
      .filter(({ afterTaps }) => afterTaps > index)
      .reduce((sum, { movedMs }) => sum + movedMs, 0);
    const stamp = (at: number): MatchEvent =>
      stampEvent(season, { ...tap, t: runElapsed(run, at) });
    const [then, event] = [stamp(tap.at + movedSince), stamp(tap.at)];
    return halfOf(then.period) === halfOf(event.period)
      ? event
      : inOtherHalf(season, event);
  });
}

/** Why a tap would record nothing, if so. `events` are the run's own. */
export function tapRefusal(
  season: Season,
  run: Run,
  { key, count }: { key: string; count: number },
  now: number,
  events: readonly MatchEvent[] = runEvents(season, run),
): string | undefined {
  if (!hasStarted(run)) return "Start the match first.";
  const isOver = isRunOver(season, run, now) && !run.jump;
  if (isOver && !findRecordable(season, key)?.afterBuzzer)
    return "The match is over. Add this in the review.";
  const event = stampEvent(season, { t: runElapsed(run, now), key, count });
  const refusal = refusalOf(season, events, event);
  // A tap that was meant for auto must not use up tele-op's.
  return refusal && run.corrections?.length && halfOf(event.period) !== "auto"
    ? refusalOf(season, eventsAsTapped(season, run), event)
    : refusal;
}

export function canUndoRun({ taps, corrections = [] }: Run): boolean {
  return taps.length + corrections.length > 0;
}

/** Takes a jump as no real time. The start then moves to what `startOf` makes of it. */
function corrected(run: StartedRun, startOf: (start: number) => number): Run {
  const { jump, corrections = [] } = run;
  const { startedAt, taps } = jump ? onMovedClock(run, jump) : run;
  const movedMs = startOf(startedAt) - startedAt;
  if (movedMs === 0 && !jump) return run;
  return {
    startedAt: startedAt + movedMs,
    taps,
    corrections: [...corrections, { movedMs, afterTaps: taps.length, jump }],
  };
}

/** Takes back the last tap or clock correction, whichever came later. */
function undone(run: StartedRun): Run {
  const { startedAt, taps, jump, corrections = [] } = run;
  const last = corrections.at(-1);
  if (last?.afterTaps === taps.length) {
    const before = {
      ...run,
      startedAt: startedAt - last.movedMs,
      corrections: corrections.slice(0, -1),
    };
    if (!last.jump) return before;
    const back = { ...last.jump, movedMs: -last.jump.movedMs };
    return { ...onMovedClock(before, back), jump: last.jump };
  }
  const left = taps.length - 1;
  if (left < 0) return run;
  return {
    ...run,
    taps: taps.slice(0, left),
    jump: jump && { ...jump, afterTaps: Math.min(jump.afterTaps, left) },
  };
}

/** The run after one step at the time `now`. A step that changes nothing returns the same object. */
export function advanceRun(
  season: Season,
  run: Run,
  step: RunStep,
  now: number,
  /** The run's own, if they are at hand. */
  events?: readonly MatchEvent[],
): Run {
  if (!hasStarted(run))
    return step.type === "start" ? { ...run, startedAt: now } : run;
  switch (step.type) {
    case "start":
      return run;
    case "restart":
      return unstartedRun;
    case "undo":
      return undone(run);
    case "stillPlaying":
      return corrected(run, (start) => start);
    case "teleopNow":
      return corrected(run, () => now - periodStarts(season).teleop * 1000);
    case "nudge":
      return corrected(run, (start) =>
        Math.min(now, start - step.seconds * 1000),
      );
    case "tap": {
      const tap = { at: now, key: step.key, count: step.count };
      return tapRefusal(season, run, tap, now, events)
        ? run
        : { ...run, taps: [...run.taps, tap] };
    }
  }
}
