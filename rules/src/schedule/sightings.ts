import { sawRealMatch, type MatchRef } from "../lineup";
import { lastWrite } from "../merge";
import {
  compareMatches,
  type MatchScout,
  type ScheduledMatch,
  type ScoreSheet,
} from "../records";
import { HOUR } from "./venueClock";

/** A match that an entry or a score sheet shows to have been played, and when. */
export type Sighting = { match: MatchRef; at: number };

export function sightingsIn(
  entries: readonly MatchScout[],
  sheets: readonly ScoreSheet[],
): Sighting[] {
  return [
    ...entries.filter(sawRealMatch).map((match) => ({
      match,
      at: Date.parse(match.startedAt ?? match.createdAt),
    })),
    ...sheets.flatMap(({ deleted, mode, level, matchNumber, createdAt }) =>
      !deleted && mode === "match" && matchNumber
        ? { match: { level, matchNumber }, at: Date.parse(createdAt) }
        : [],
    ),
  ];
}

/**
 * Whether a match added by hand, or a later one, was seen. Every event has the same match numbers,
 * so only what was recorded within an hour of its start, and after that start was entered, counts.
 */
export function wasSeenPlayed(
  added: ScheduledMatch,
  start: number,
  sightings: readonly Sighting[],
): boolean {
  const near = sightings.filter(
    ({ match, at }) =>
      Math.abs(at - start) <= HOUR && compareMatches(match, added) >= 0,
  );
  if (near.length === 0) return false;
  const timed = lastWrite("scheduled-matches", added, "startTime");
  return near.some(({ at }) => at > Date.parse(timed?.at ?? added.createdAt));
}
