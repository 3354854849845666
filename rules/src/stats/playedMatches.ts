import { compareMatches, type Level, type MatchScout } from "../records";
import {
  leftOutReasons,
  type Entry,
  type LeftOutReason,
  type Replayable,
} from "./counted";

/** One robot in one match, with every scout's report of it. */
export type PlayedMatch<Report extends Entry = MatchScout> = {
  key: string;
  competitionId?: string;
  level: Level;
  matchNumber: number;
  /** From 2, for a playoff tiebreaker. */
  play?: number;
  /** The reports that count. */
  reports: Report[];
  leftOut: Report[];
  /** Holds the reason for each of `leftOut`. */
  reasons: ReadonlyMap<Report, LeftOutReason>;
};

/**
 * One team's entries as matches: competitions in the order first scouted, each in playing order.
 * `matches` says which were replayed.
 */
export function playedMatches<Report extends Entry>(
  entries: readonly Report[],
  matches: readonly Replayable[] = [],
): PlayedMatch<Report>[] {
  const reasons = leftOutReasons(entries, matches);
  const played = new Map<string, PlayedMatch<Report>>();
  const firstSeen = new Map<string | undefined, string>();
  for (const entry of entries) {
    if (entry.deleted) continue;
    const { competitionId, matchNumber } = entry;
    const { level = "qualification", play = 1, createdAt = "" } = entry;
    const key = `${competitionId ?? ""}/${level}/${matchNumber}/${play}`;
    let match = played.get(key);
    if (!match) {
      match = {
        key,
        competitionId,
        level,
        matchNumber,
        play: play > 1 ? play : undefined,
        reports: [],
        leftOut: [],
        reasons,
      };
      played.set(key, match);
    }
    (reasons.has(entry) ? match.leftOut : match.reports).push(entry);
    const seen = firstSeen.get(competitionId);
    if (seen === undefined || createdAt < seen)
      firstSeen.set(competitionId, createdAt);
  }
  const began = ({ competitionId }: PlayedMatch<Report>) =>
    `${firstSeen.get(competitionId)}${competitionId}`;
  return [...played.values()].sort((a, b) => {
    if (a.competitionId === b.competitionId)
      return compareMatches(a, b) || (a.play ?? 1) - (b.play ?? 1);
    return began(a) < began(b) ? -1 : 1;
  });
}

export function matchesByTeam<Report extends Entry>(
  entries: readonly Report[],
  matches: readonly Replayable[] = [],
): Map<number, PlayedMatch<Report>[]> {
  const teams = new Map<number, Report[]>();
  for (const entry of entries) {
    if (entry.deleted) continue;
    const held = teams.get(entry.teamNumber);
    if (held) held.push(entry);
    else teams.set(entry.teamNumber, [entry]);
  }
  const replays = matches.filter((match) => match.replayedAt);
  return new Map(
    [...teams].map(([team, own]) => [team, playedMatches(own, replays)]),
  );
}
