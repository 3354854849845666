import {
  compareMatches,
  matchLabel,
  type Match,
  type MatchScout,
} from "../records";
import { leftOutReasons, whyLeftOut } from "../stats";
import { inPlayingOrder, matchRefOf, type MatchRef } from "./lookups";
import { stations, teamAt, type Station } from "./stations";

export type CoveredMatch = {
  match: Match;
  played: boolean;
  robots: { station: Station; teamNumber?: number; entries: number }[];
};

/**
 * How many entries each robot of a competition has. A match counts as played once it, or a later
 * one, has an entry or a result, or is in `scored`.
 */
export function coverageOf(
  lineup: readonly Match[],
  entries: readonly MatchScout[],
  scored: readonly MatchRef[] = [],
): CoveredMatch[] {
  const reasons = leftOutReasons(entries, lineup);
  const counted = entries.filter(
    (entry) =>
      !entry.deleted && !whyLeftOut(entry) && reasons.get(entry) !== "Replayed",
  );
  const counts = new Map<string, number>();
  for (const entry of counted) {
    const key = `${matchLabel(entry)}/${entry.teamNumber}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  // A mistyped match number that the line-up lacks must not mark the whole day as played.
  const listed = new Set(lineup.map((match) => matchLabel(matchRefOf(match))));
  const decided = lineup.filter(({ result }) => result).map(matchRefOf);
  const latest = [...counted, ...scored, ...decided]
    .filter((match) => listed.has(matchLabel(match)))
    .sort(compareMatches)
    .pop();
  return inPlayingOrder(lineup).map((match) => {
    const ref = matchRefOf(match);
    return {
      match,
      played: !!latest && compareMatches(ref, latest) <= 0,
      robots: stations.map((station) => {
        const teamNumber = teamAt(match, station);
        return {
          station,
          teamNumber,
          entries: counts.get(`${matchLabel(ref)}/${teamNumber}`) ?? 0,
        };
      }),
    };
  });
}
