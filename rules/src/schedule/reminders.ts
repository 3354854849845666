import { isPast, type OurMatch } from "./ourMatches";
import { MINUTE } from "./venueClock";

/** iOS keeps only this many of an app's pending notifications. */
const MOST_PENDING = 64;
/** A reminder that has rung rings again only if the delay has grown by this much. */
const RING_AGAIN = 10 * MINUTE;

export type DueReminder = { match: OurMatch; at: number };

/** At the queue time if the match has one, otherwise the lead time before its start. */
export function reminderTime(
  { start, queue }: Pick<OurMatch, "start" | "queue">,
  leadMinutes: number,
): number | undefined {
  return queue ?? (start && start - leadMinutes * MINUTE);
}

/** From its reminder's time, whether the clock or a change brought that into the past, until the match is past. */
export function isTimeToQueue(
  match: OurMatch,
  leadMinutes: number,
  now: number,
): boolean {
  return (
    !isPast(match, now) && (reminderTime(match, leadMinutes) ?? Infinity) <= now
  );
}

const withoutDelay = ({ match, at }: DueReminder): number =>
  at - match.lateMinutes * MINUTE;

/**
 * The reminders that a phone should hold now, soonest first. A time in the past gets none. Nor does
 * one that has `rung` and has only drifted a little with the delay since.
 */
export function remindersDue(
  matches: readonly OurMatch[],
  leadMinutes: number,
  now: number,
  rung: readonly DueReminder[] = [],
): DueReminder[] {
  const hasRung = (due: DueReminder): boolean =>
    rung.some(
      (before) =>
        before.match.id === due.match.id &&
        withoutDelay(before) === withoutDelay(due) &&
        due.at - before.at < RING_AGAIN,
    );
  return matches
    .map((match) => ({ match, at: reminderTime(match, leadMinutes) ?? now }))
    .filter((due) => !due.match.played && due.at > now && !hasRung(due))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
}
