import { contentsOf } from "@toolbox/rules/competition";
import {
  compareMatches,
  matchLabel,
  type HeldRecords,
  type MatchScout,
} from "@toolbox/rules/records";
import { leftOutReasons, type LeftOutReason } from "@toolbox/rules/stats";
import { search } from "@toolbox/rules/text";
import { weakMapMemoize } from "reselect";

const reasonsById = weakMapMemoize(
  (held: HeldRecords, seasonId: string, competitionId: string | undefined) => {
    const { entries, matches } = contentsOf(held, { seasonId, competitionId });
    const reasons = [...leftOutReasons(entries, matches)];
    return new Map(reasons.map(([{ id }, reason]) => [id, reason]));
  },
);

/** Why an entry counts in none of its competition's averages, if it doesn't. */
export function leftOutReason(
  held: HeldRecords,
  { id, seasonId, competitionId }: MatchScout,
): LeftOutReason | undefined {
  return reasonsById(held, seasonId, competitionId).get(id);
}

/** "Left out: replayed", "No-show" and the like. */
export function entryMark(
  held: HeldRecords,
  entry: MatchScout,
): string | undefined {
  const reason = leftOutReason(held, entry);
  if (reason) return `Left out: ${reason.toLowerCase()}`;
  return entry.noShow ? "No-show" : undefined;
}

/** The entries that hold every word of `query`, the latest match first. */
export function searchEntries(
  held: HeldRecords,
  entries: readonly MatchScout[],
  query: string,
): MatchScout[] {
  return search(entries, query, (entry) => [
    matchLabel(entry),
    entry.teamNumber,
    entry.scoutName,
    entry.comments,
    entryMark(held, entry),
  ]).sort((a, b) => compareMatches(b, a) || a.teamNumber - b.teamNumber);
}
