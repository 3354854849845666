import type { ScheduledMatch } from "../records";

export const MINUTE = 60_000;
/** A match whose time has only just passed may still be waiting for the field. */
const OVERDUE = 10 * MINUTE;
/** A longer gap between two matches is a night, after which an event starts on time again. */
export const OVERNIGHT = 8 * 60 * MINUTE;

type Timed = Pick<ScheduledMatch, "startTime" | "queueTime" | "lateMinutes">;

/** When the match is expected to start, with the event's delay. */
export function expectedStart(match: Timed): number {
  return Date.parse(match.startTime) + match.lateMinutes * MINUTE;
}

export function expectedQueue(match: Timed): number | undefined {
  return match.queueTime === undefined
    ? undefined
    : Date.parse(match.queueTime) + match.lateMinutes * MINUTE;
}

/** A match's times once the event gives it another start: it queues as long before, and is no longer late. */
export function retimed(match: Timed, startTime: string): Timed {
  const { queueTime, lateMinutes } = match;
  const shift = Date.parse(startTime) - Date.parse(match.startTime);
  return {
    startTime,
    queueTime:
      queueTime && new Date(Date.parse(queueTime) + shift).toISOString(),
    lateMinutes: shift === 0 ? lateMinutes : 0,
  };
}

export function isPast(match: Timed, now: number): boolean {
  return expectedStart(match) <= now;
}

/** Matches to come, soonest first; then past ones, latest first. */
export function inScheduleOrder<M extends Timed>(
  matches: readonly M[],
  now: number,
): M[] {
  const sorted = matches
    .map((match) => ({ match, start: expectedStart(match) }))
    .sort((a, b) => a.start - b.start)
    .map(({ match }) => match);
  return [
    ...sorted.filter((match) => !isPast(match, now)),
    ...sorted.filter((match) => isPast(match, now)).reverse(),
  ];
}

export function nextMatch<M extends Timed>(
  matches: readonly M[],
  now: number,
): M | undefined {
  const [first] = inScheduleOrder(matches, now);
  return first && !isPast(first, now) ? first : undefined;
}

/** The matches that "running late by" moves: what is left of the day of play at hand. */
export function matchesToDelay<M extends Timed>(
  matches: readonly M[],
  now: number,
): M[] {
  const day: M[] = [];
  for (const match of inScheduleOrder(matches, now - OVERDUE)) {
    const last = day[day.length - 1];
    if (isPast(match, now - OVERDUE)) break;
    const wait = last
      ? expectedStart(match) - expectedStart(last)
      : Date.parse(match.startTime) - now;
    if (wait > OVERNIGHT) break;
    day.push(match);
  }
  return day;
}

/** The delay that a match takes on when it is added to a day that already runs late. */
export function inheritedDelay(
  matches: readonly Timed[],
  startTime: string,
  now: number,
): number {
  const [current] = matchesToDelay(matches, now);
  if (!current) return 0;
  const added = { startTime, lateMinutes: current.lateMinutes };
  const day = matchesToDelay([...matches, added], now);
  return day.includes(added) && day.includes(current) ? current.lateMinutes : 0;
}
