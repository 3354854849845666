import { matchLabel, type Match, type MatchScout } from "../records";
import { leftOutReasons, whyLeftOut } from "../stats";
import { inPlayingOrder, matchRefOf, type MatchRef } from "./lookups";
import { playedCount } from "./played";
import { stations, teamAt, type Station } from "./stations";

export type CoveredMatch = {
  match: Match;
  played: boolean;
  robots: { station: Station; teamNumber?: number; entries: number }[];
};

/** How many entries each robot of a competition has, and which matches lie behind us. */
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
  const ordered = inPlayingOrder(lineup);
  const behindUs = playedCount(ordered, entries, scored);
  return ordered.map((match, index) => {
    const ref = matchRefOf(match);
    return {
      match,
      played: index < behindUs,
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
