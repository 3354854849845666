import type { Season } from "../season";

export const periods = ["auto", "transition", "teleop", "endgame"] as const;
export type Period = (typeof periods)[number];
/** Scoring knows two halves: the transition is credited to auto, the end game to tele-op. */
export type Half = "auto" | "teleop";
export type Timing = Pick<
  Season,
  "autoSeconds" | "transitionSeconds" | "teleopSeconds" | "endgameSeconds"
>;

export const periodNames: Record<Period, string> = {
  auto: "Autonomous",
  transition: "Transition",
  teleop: "Tele-op",
  endgame: "End game",
};

/** Elapsed seconds at which each period starts, and at which the match ends. */
export function periodStarts(timing: Timing): Record<Period | "end", number> {
  const teleop = timing.autoSeconds + timing.transitionSeconds;
  const end = teleop + timing.teleopSeconds;
  return {
    auto: 0,
    transition: timing.autoSeconds,
    teleop,
    endgame: end - timing.endgameSeconds,
    end,
  };
}

/** The period at an elapsed time. After the buzzer it stays the last one. */
export function periodAt(timing: Timing, elapsed: number): Period {
  const starts = periodStarts(timing);
  if (elapsed < starts.transition) return "auto";
  if (elapsed < starts.teleop) return "transition";
  return elapsed < starts.endgame || timing.endgameSeconds === 0
    ? "teleop"
    : "endgame";
}

export function halfOf(period: Period): Half {
  return period === "auto" || period === "transition" ? "auto" : "teleop";
}

/** Seconds on the field's display: playing time left, or during the transition its own countdown. */
export function fieldClockAt(timing: Timing, elapsed: number): number {
  const starts = periodStarts(timing);
  const period = periodAt(timing, elapsed);
  if (period === "transition") return starts.teleop - elapsed;
  if (period === "auto")
    return starts.end - timing.transitionSeconds - Math.max(0, elapsed);
  return Math.max(0, starts.end - elapsed);
}

/** "2:30". A countdown rounds up, so it shows 0:00 only when time is out. */
export function formatClock(seconds: number): string {
  const whole = Math.ceil(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}
