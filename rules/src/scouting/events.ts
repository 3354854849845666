import { halfOf, periodAt, periodStarts, type Timing } from "../clock";
import type { MatchEvent } from "../records";
import { limits } from "../records/limits";
import type { Season } from "../season";
import { indexOf } from "../season/byKey";
import { findRecordable, recordables, type Recordable } from "./actions";
import { replacedEvents } from "./replaced";

export type EventInput = Omit<MatchEvent, "period">;
export type EventEdit = { events: MatchEvent[] } | { problem: string };

/** Rounding down keeps a tap at 29.99 s in auto; the 1e-6 absorbs binary fractions. */
export function wholeTenths(seconds: number): number {
  return Math.floor(Math.max(0, seconds) * 10 + 1e-6) / 10;
}

/** An event inside the match, at a tenth of a second, in the period that its time gives. */
export function stampEvent(
  timing: Timing,
  { t, key, count }: EventInput,
): MatchEvent {
  const inside = Math.min(wholeTenths(t), periodStarts(timing).end);
  return { t: inside, period: periodAt(timing, inside), key, count };
}

/** The events that fit their action's limit. The earliest keep their place. */
function withinLimits(
  season: Season,
  events: readonly MatchEvent[],
): MatchEvent[] {
  const replaced = replacedEvents(season, events);
  const used = new Map<string, number>();
  return events.filter((event) => {
    const { key, period, count } = event;
    const action = findRecordable(season, key);
    if (!action?.limit || replaced.has(event)) return true;
    const { limit, countsAs } = action;
    const half = halfOf(period);
    // A slip in a half where the action scores nothing must not use up the real tap.
    const apart = limit.per === "period" || (countsAs && !countsAs[half]);
    const scope = apart ? `${key}/${half}` : key;
    const total = (used.get(scope) ?? 0) + count;
    if (total > limit.times) return false;
    used.set(scope, total);
    return true;
  });
}

const inTimeOrder = (events: readonly MatchEvent[]): MatchEvent[] =>
  [...events].sort((a, b) => a.t - b.t);

/** The event at the instant of the other half that lies nearest to it. */
export function inOtherHalf(timing: Timing, event: MatchEvent): MatchEvent {
  const { teleop } = periodStarts(timing);
  const t = halfOf(event.period) === "auto" ? teleop : teleop - 0.1;
  return stampEvent(timing, { ...event, t });
}

/**
 * Every one of these as an event, in time order. Where a clock correction has crowded one half past an
 * action's limit, the event nearest to the other half stays there, at its edge.
 */
export function stampAll(
  season: Season,
  inputs: readonly EventInput[],
): MatchEvent[] {
  let events = inTimeOrder(inputs.map((input) => stampEvent(season, input)));
  const fitting = new Set(withinLimits(season, events));
  for (const extra of events.filter((event) => !fitting.has(event))) {
    const half = halfOf(extra.period);
    const nearest = events
      .filter(({ key, period }) => key === extra.key && halfOf(period) === half)
      .at(half === "auto" ? -1 : 0);
    const eased = inTimeOrder(
      events.map((one) => (one === nearest ? inOtherHalf(season, one) : one)),
    );
    if (
      withinLimits(season, eased).length > withinLimits(season, events).length
    )
      events = eased;
  }
  return events;
}

function limitSentence({ label, limit }: Recordable): string {
  const times = limit?.times === 1 ? "once" : `${limit?.times} times`;
  return limit?.per === "period"
    ? `${label} counts ${times} in auto and ${times} in tele-op.`
    : `${label} counts ${times} in a match.`;
}

/** Why `event` can't join `events`, if it can't. */
export function refusalOf(
  season: Season,
  events: readonly MatchEvent[],
  event: MatchEvent,
): string | undefined {
  const action = findRecordable(season, event.key);
  if (!action) return `${season.name} has no action "${event.key}".`;
  const { count } = event;
  if (!Number.isInteger(count) || count < 1 || count > action.maxCount)
    return `${action.label} takes a count from 1 to ${action.maxCount}.`;
  if (events.length >= limits.eventsPerEntry)
    return `An entry holds at most ${limits.eventsPerEntry} events.`;
  if (!action.limit) return undefined;
  const rivals = action.countsAs?.option
    ? events
    : events.filter(({ key }) => key === event.key);
  return withinLimits(season, [...rivals, event]).at(-1) === event
    ? undefined
    : limitSentence(action);
}

/** The same events, with a count that a corrected season no longer takes at once split into several. */
export function splitToFit(
  season: Season,
  events: readonly MatchEvent[],
): MatchEvent[] {
  return events.flatMap((event) => {
    const most =
      indexOf(season).actions.get(event.key)?.maxCount ?? event.count;
    return Array.from({ length: Math.ceil(event.count / most) }, (_, part) => ({
      ...event,
      count: Math.min(most, event.count - part * most),
    }));
  });
}

export function removeEvent(
  events: readonly MatchEvent[],
  index: number,
): MatchEvent[] {
  return events.filter((_, place) => place !== index);
}

/** Adds an event, or puts it in place of the one at `replacing`. The result is in time order. */
export function placeEvent(
  season: Season,
  events: readonly MatchEvent[],
  input: EventInput,
  replacing = -1,
): EventEdit {
  const { end } = periodStarts(season);
  if (!(input.t >= 0 && input.t <= end))
    return { problem: `Use a time from 0 to ${end} seconds.` };
  const event = stampEvent(season, input);
  const others = removeEvent(events, replacing);
  const problem = refusalOf(season, others, event);
  if (problem) return { problem };
  // Among events of one instant, such as "stopped" and "moving again", a changed one keeps its place.
  others.splice(replacing < 0 ? others.length : replacing, 0, event);
  return { events: inTimeOrder(others) };
}

/** Typed seconds, with a point or a comma. NaN for anything else. */
export function parseSeconds(text: string): number {
  const typed = text.trim();
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(typed)
    ? Number(typed.replace(",", "."))
    : NaN;
}

/** Each action's running count, or for a choice its latest option. */
export function runningCounts(
  season: Season,
  events: readonly MatchEvent[],
): Map<string, number> {
  const choices = recordables(season).filter(({ options }) => options);
  const counts = new Map<string, number>();
  const replaced = replacedEvents(season, events);
  for (const event of events) {
    if (replaced.has(event)) continue;
    const { key, count } = event;
    const replaces = choices.some((choice) => choice.key === key);
    counts.set(key, count + (replaces ? 0 : (counts.get(key) ?? 0)));
  }
  return counts;
}

/** Whether the robot stands still after these events. */
export function isStopped(
  season: Season,
  events: readonly MatchEvent[],
): boolean {
  const roles = new Map(season.actions.map(({ key, role }) => [key, role]));
  let stopped = false;
  for (const { key } of events) {
    if (roles.get(key) === "stopped") stopped = true;
    if (roles.get(key) === "resumed") stopped = false;
  }
  return stopped;
}
