import type { ScheduledMatch } from "../records";
import { expectedQueue, expectedStart, MINUTE } from "./times";

type Timed = Parameters<typeof expectedStart>[0];

/** iOS keeps only this many of an app's pending notifications. */
const MOST_PENDING = 64;

/** At the queue time if the match has one, otherwise the lead time before its start. */
export function reminderTime(match: Timed, leadMinutes: number): number {
  return expectedQueue(match) ?? expectedStart(match) - leadMinutes * MINUTE;
}

/** The reminders that a phone should hold now, soonest first. A time in the past gets none. */
export function remindersDue<M extends Timed & Pick<ScheduledMatch, "deleted">>(
  matches: readonly M[],
  leadMinutes: number,
  now: number,
): { match: M; at: number }[] {
  return matches
    .map((match) => ({ match, at: reminderTime(match, leadMinutes) }))
    .filter(({ match, at }) => !match.deleted && at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
}
