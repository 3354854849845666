import { z } from "zod";
import { periodStarts, type Timing } from "../clock";
import type { MatchEvent } from "../records";
import type { Season } from "../season";
import { findRecordable } from "./actions";
import { refusalOf, stampEvent, withinLimits } from "./events";

/**
 * A match being scouted. Its times are wall-clock milliseconds, so it survives a restart, and
 * moving `startedAt` moves every event's time and period with it.
 */
export const runSchema = z.object({
  startedAt: z.number().optional(),
  taps: z.array(z.object({ at: z.number(), key: z.string(), count: z.int() })),
  /** For Undo: how far each correction moved the start, and how many taps came before it. */
  corrections: z
    .array(z.object({ movedMs: z.number(), afterTaps: z.int() }))
    .optional(),
});
export type Run = z.infer<typeof runSchema>;

export type RunStep =
  | { type: "start" | "undo" | "restart" | "teleopNow" }
  | { type: "tap"; key: string; count: number }
  | { type: "nudge"; seconds: number };

export const unstartedRun: Run = { taps: [] };

/** Seconds since the start. It goes on counting after the buzzer. */
export function runElapsed({ startedAt }: Run, now: number): number {
  return startedAt === undefined ? 0 : Math.max(0, now - startedAt) / 1000;
}

/** The same run by a wall clock that was set back `milliseconds`. */
export function setRunBack(run: Run, milliseconds: number): Run {
  if (run.startedAt === undefined) return run;
  return {
    ...run,
    startedAt: run.startedAt - milliseconds,
    taps: run.taps.map((tap) => ({ ...tap, at: tap.at - milliseconds })),
  };
}

export function isRunOver(timing: Timing, run: Run, now: number): boolean {
  return runElapsed(run, now) >= periodStarts(timing).end;
}

/** A tap that a clock correction pushed over a limit is left out, and returns if that is reversed. */
export function runEvents(season: Season, run: Run): MatchEvent[] {
  const events = run.taps.map(({ at, key, count }) =>
    stampEvent(season, { t: runElapsed(run, at), key, count }),
  );
  return withinLimits(
    season,
    events.sort((a, b) => a.t - b.t),
  );
}

/** Why a tap would record nothing, if so. `events` are the run's own. */
export function tapRefusal(
  season: Season,
  run: Run,
  { key, count }: { key: string; count: number },
  now: number,
  events: readonly MatchEvent[] = runEvents(season, run),
): string | undefined {
  if (run.startedAt === undefined) return "Start the match first.";
  if (isRunOver(season, run, now) && !findRecordable(season, key)?.afterBuzzer)
    return "The match is over. Add this in the review.";
  const t = runElapsed(run, now);
  return refusalOf(season, events, stampEvent(season, { t, key, count }));
}

export function canUndoRun({ taps, corrections = [] }: Run): boolean {
  return taps.length + corrections.length > 0;
}

function corrected(run: Run, from: number, startedAt: number): Run {
  if (startedAt === from) return run;
  const correction = { movedMs: startedAt - from, afterTaps: run.taps.length };
  return {
    ...run,
    startedAt,
    corrections: [...(run.corrections ?? []), correction],
  };
}

/** Takes back the last tap or clock correction, whichever came later. */
function undone(run: Run, startedAt: number): Run {
  const { taps, corrections = [] } = run;
  const last = corrections.at(-1);
  if (last?.afterTaps === taps.length)
    return {
      taps,
      startedAt: startedAt - last.movedMs,
      corrections: corrections.slice(0, -1),
    };
  return taps.length > 0 ? { ...run, taps: taps.slice(0, -1) } : run;
}

/** The run after one step at the time `now`. A step that changes nothing returns the same object. */
export function advanceRun(
  season: Season,
  run: Run,
  step: RunStep,
  now: number,
): Run {
  if (run.startedAt === undefined)
    return step.type === "start" ? { ...run, startedAt: now } : run;
  switch (step.type) {
    case "start":
      return run;
    case "restart":
      return unstartedRun;
    case "undo":
      return undone(run, run.startedAt);
    case "teleopNow":
      return corrected(
        run,
        run.startedAt,
        now - periodStarts(season).teleop * 1000,
      );
    case "nudge":
      return corrected(
        run,
        run.startedAt,
        Math.min(now, run.startedAt - step.seconds * 1000),
      );
    case "tap": {
      const tap = { at: now, key: step.key, count: step.count };
      return tapRefusal(season, run, tap, now)
        ? run
        : { ...run, taps: [...run.taps, tap] };
    }
  }
}

/** What the run gives its entry. `endedAt` is set only when it ends before the buzzer. */
export function finishRun(
  season: Season,
  run: Run,
  now: number,
): { events: MatchEvent[]; endedAt?: number } {
  return {
    events: runEvents(season, run),
    endedAt: isRunOver(season, run, now)
      ? undefined
      : Math.floor(runElapsed(run, now) * 10) / 10,
  };
}
