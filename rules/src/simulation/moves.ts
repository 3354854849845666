import { periodStarts, type Half } from "../clock";
import { countsFromEvents, recordables, type Recordable } from "../scouting";
import type { ScoringElement, Season } from "../season";
import { entryStats, type Span } from "../stats";

/** One thing that a robot can do in one half of a match, as the Season record implies it. */
export type Move = {
  action: Recordable;
  half: Half;
  when: Span;
  /**
   * A `cycle` is repeated all match, and a `task` is done once or a few times. A `payout` is what
   * the alliance is paid once both robots' unpaid cycles have added up to it.
   */
  kind: "cycle" | "task" | "payout" | "foul";
  /** What one adds to the robot's contribution. */
  worth: number;
  /** What one adds to the official score. */
  paid: number;
  /** An event's count: for a choice, the option. */
  count: number;
  /** How often a task can be done. */
  times: number;
  fills?: ScoringElement;
};

const plenty = 100;

function moveOf(season: Season, action: Recordable, half: Half): Move[] {
  const count = action.options?.length ?? 1;
  const event = { t: 0, period: half, key: action.key, count };
  const counts = countsFromEvents(season, [event]);
  const filled = season.elements.filter(({ key }) => counts[key]);
  const fills = filled.find(
    ({ period }) => (period === "auto") === (half === "auto"),
  );
  const once = entryStats(season, { events: [event] });
  const [worth, paid] = [once.contribution, once.estimatedScore];
  const starts = periodStarts(season);
  const when =
    half === "auto"
      ? { from: 0, to: starts.transition }
      : { from: starts.teleop, to: starts.end };
  if ((filled.length > 0 && !fills) || when.to === when.from) return [];

  const move = { action, half, when, worth, paid, count, times: 1, fills };
  if (once.pointsGivenAway > 0) return [{ ...move, kind: "foul" }];
  if (worth === 0) return paid > 0 ? [{ ...move, kind: "payout" }] : [];

  const often = entryStats(season, { events: Array(plenty).fill(event) });
  const times = Math.min(
    Math.round(often.contribution / worth),
    action.limit?.times ?? plenty,
  );
  if (times === plenty) return [{ ...move, kind: "cycle" }];
  // A task that both halves pay for, and any in tele-op, is where a robot finishes.
  const opens = half === "auto" && action.limit?.per !== "period";
  const moment = (when.to - when.from) / 10;
  const span = opens
    ? { from: when.from, to: when.from + moment }
    : { from: when.to - moment, to: when.to };
  return [{ ...move, kind: "task", times, when: span }];
}

export function movesOf(season: Season): Move[] {
  return recordables(season).flatMap((action) => [
    ...moveOf(season, action, "auto"),
    ...moveOf(season, action, "teleop"),
  ]);
}
