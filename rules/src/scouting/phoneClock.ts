import type { Timing } from "../clock";
import { hasStarted, isRunOver, onMovedClock, type Run } from "./run";

const hourMs = 3_600_000;
/** A shorter gap is taken for a locked phone. The scout can nudge the clock that far. */
const jumpMs = 300_000;

/** What happened between two readings of the phone's clock. */
type ClockGap = {
  from: number;
  to: number;
  /** What passed on a clock that nobody can set, and that may stop in sleep. Unknown after a restart. */
  steadyMs?: number;
  /** The app stayed on screen, so the phone did not sleep. */
  onScreen?: boolean;
};

/** The run, kept at the match's true time although the phone's clock was set. It is the same object if it wasn't. */
export function followPhoneClock(
  timing: Timing,
  run: Run,
  { from, to, steadyMs, onScreen }: ClockGap,
): Run {
  const gap = to - from;
  const jumpedAhead =
    gap - (steadyMs ?? 0) >= jumpMs && !isRunOver(timing, run, from);
  if (!hasStarted(run) || (gap >= 0 && !jumpedAhead)) return run;

  // A clock is mostly out by whole hours, so what is left over is the time that passed.
  const leftOver = ((gap % hourMs) + hourMs) % hourMs;
  const passed =
    steadyMs ?? (isRunOver(timing, run, from + leftOver) ? 0 : leftOver);
  const jump = {
    movedMs: Math.round(gap - passed),
    afterTaps: run.taps.length,
  };
  if (jumpedAhead && !onScreen) return { ...run, jump };
  // Setting the clock back also shows that an earlier jump ahead was no real time.
  const { jump: earlier, ...moved } = onMovedClock(run, jump);
  return earlier ? onMovedClock(moved, earlier) : moved;
}
