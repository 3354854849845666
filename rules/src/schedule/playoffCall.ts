import { entriesByMatch } from "../lineup";
import { lastWrite } from "../merge";
import type { MatchRecord, MatchScout } from "../records";
import { MINUTE } from "./venueClock";

/** So that a phone which hears the news by sync still has its reminder ahead of it. */
const NOTICE = MINUTE;

/**
 * When to queue for a playoff match that has no time, and is at most one match away: just after it
 * was drawn, or after the first sign that play had come that close, whichever was later.
 */
export function playoffCall(
  match: MatchRecord,
  before: readonly MatchRecord[],
  entries: readonly MatchScout[],
): number {
  const entriesOf = entriesByMatch(entries);
  const signs = before
    .filter(
      ({ level, number }) =>
        level === "playoff" && match.number > 2 && number >= match.number - 2,
    )
    .flatMap((near) => [
      near.result && lastWrite("matches", near, "result")?.at,
      near.doneAt,
      ...entriesOf(near).map(({ createdAt }) => createdAt),
    ])
    .flatMap((time) => (time ? Date.parse(time) : []));
  const drawnAt = Date.parse(
    lastWrite("matches", match, "red+blue")?.at ?? match.createdAt,
  );
  return Math.max(drawnAt, signs.length > 0 ? Math.min(...signs) : 0) + NOTICE;
}
