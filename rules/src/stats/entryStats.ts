import { halfOf, periodStarts, type Half } from "../clock";
import type { MatchEvent } from "../records";
import { tally } from "../scoring";
import { countsFromEvents } from "../scouting/estimate";
import { replacedEvents } from "../scouting/replaced";
import type { Season } from "../season";
import { indexOf } from "../season/byKey";

/** An event that may leave out a count of 1. */
export type PlainEvent = Omit<MatchEvent, "count"> & { count?: number };

/** A saved entry, or a match that is still being scouted. */
export type Observed<Event = MatchEvent> = {
  events: readonly Event[];
  noShow?: boolean;
  endedAt?: number;
  didNothingMore?: boolean;
};

export type Span = { from: number; to: number };

export type EntryStats = {
  /** The calculator's formula over this robot's events. */
  estimatedScore: number;
  /** The same, with the season's own worth for the actions that have one. */
  contribution: number;
  scoreIn: Record<Half, number>;
  contributionIn: Record<Half, number>;
  /** Event key → how many. A missing key is 0. */
  countsIn: Record<Half, Record<string, number>>;
  made: number;
  missed: number;
  /** From 0 to 1. Absent when nothing was attempted. */
  accuracy?: number;
  /** Mean seconds from one volley to the next. Absent without two volleys in one half. */
  secondsBetweenVolleys?: number;
  secondsStopped: number;
  pointsGivenAway: number;
};

/** "3 made" and "1 missed" are two taps for one volley, so taps this close count as one. */
const volleySeconds = 2;

export function mean(values: readonly number[]): number | undefined {
  return values.length === 0
    ? undefined
    : values.reduce((sum, value) => sum + value, 0) / values.length;
}

function volleyGaps(attempts: readonly MatchEvent[]): number[] {
  const gaps: number[] = [];
  let volley: MatchEvent | undefined;
  for (const event of attempts) {
    if (volley && halfOf(volley.period) === halfOf(event.period)) {
      if (event.t - volley.t <= volleySeconds) continue;
      gaps.push(event.t - volley.t);
    }
    volley = event;
  }
  return gaps;
}

/** A robot that never moves again is stopped until the match ends. */
export function stopsOf(season: Season, entry: Observed<PlainEvent>): Span[] {
  if (entry.noShow) return [];
  const roleOf = ({ key }: { key: string }) =>
    indexOf(season).actions.get(key)?.role;
  const events = entry.events
    .filter(
      (event) => roleOf(event) === "stopped" || roleOf(event) === "resumed",
    )
    .sort((a, b) => a.t - b.t);
  const starts = periodStarts(season);
  const watchedTo = Math.min(entry.endedAt ?? Infinity, starts.end);
  const end = entry.didNothingMore ? starts.end : watchedTo;
  const spans: Span[] = [];
  let from: number | undefined;
  for (const event of events) {
    if (roleOf(event) === "stopped") from ??= event.t;
    if (roleOf(event) === "resumed" && from !== undefined) {
      spans.push({ from, to: Math.min(event.t, end) });
      from = undefined;
    }
  }
  // A robot with nothing more to do in the end game has finished, not broken down.
  if (entry.didNothingMore && watchedTo < starts.endgame) from ??= watchedTo;
  if (from !== undefined) spans.push({ from, to: end });
  return spans.filter((span) => span.to > span.from);
}

function workOut(season: Season, entry: Observed<PlainEvent>): EntryStats {
  const events = entry.noShow
    ? []
    : entry.events
        .map(({ t, period, key, count = 1 }) => ({ t, period, key, count }))
        .sort((a, b) => a.t - b.t);
  const { actions } = indexOf(season);

  const countsIn: EntryStats["countsIn"] = { auto: {}, teleop: {} };
  const worth = { auto: 0, teleop: 0 };
  const atFaceValue: MatchEvent[] = [];
  const attempts: MatchEvent[] = [];
  const outcomes = { made: 0, missed: 0 };
  const replaced = replacedEvents(season, events);
  for (const event of events) {
    if (replaced.has(event)) continue;
    const half = halfOf(event.period);
    countsIn[half][event.key] = (countsIn[half][event.key] ?? 0) + event.count;
    const action = actions.get(event.key);
    if (action?.contribution === undefined) atFaceValue.push(event);
    else worth[half] += action.contribution * event.count;
    if (action?.role === "made" || action?.role === "missed") {
      outcomes[action.role] += event.count;
      attempts.push(event);
    }
  }

  const score = tally(season, countsFromEvents(season, events));
  const rest = tally(season, countsFromEvents(season, atFaceValue));
  const stops = stopsOf(season, entry);
  const tried = outcomes.made + outcomes.missed;
  return {
    estimatedScore: score.own,
    contribution: rest.own + worth.auto + worth.teleop,
    scoreIn: { auto: score.auto, teleop: score.own - score.auto },
    contributionIn: {
      auto: rest.auto + worth.auto,
      teleop: rest.own - rest.auto + worth.teleop,
    },
    countsIn,
    ...outcomes,
    accuracy: tried === 0 ? undefined : outcomes.made / tried,
    secondsBetweenVolleys: mean(volleyGaps(attempts)),
    secondsStopped: stops.reduce((sum, { from, to }) => sum + to - from, 0),
    pointsGivenAway: score.given,
  };
}

const worked = new WeakMap<object, { season: Season; stats: EntryStats }>();

/** Kept per entry object, so replace an entry to change it. */
export function entryStats(
  season: Season,
  entry: Observed<PlainEvent>,
): EntryStats {
  const kept = worked.get(entry);
  if (kept?.season === season) return kept.stats;
  const stats = workOut(season, entry);
  worked.set(entry, { season, stats });
  return stats;
}
