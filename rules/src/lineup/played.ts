import { matchLabel, type Match } from "../records";
import { currentResult } from "../standings";
import { isBeforeReplay, type Entry } from "../stats";
import { matchRefOf, type MatchRef } from "./lookups";

/** Whether an entry comes from a real match. One that is unfinished does, though it counts in no average. */
export function sawRealMatch({ deleted, training, voided }: Entry): boolean {
  return !deleted && !training && !voided;
}

/** Finds a match's entries, without training runs, void ones and those of a play that was abandoned. */
export function entriesByMatch<Report extends Entry>(
  entries: readonly Report[],
): (match: Match) => Report[] {
  const byLabel = new Map<string, Report[]>();
  for (const entry of entries.filter(sawRealMatch)) {
    const { level = "qualification", matchNumber, play } = entry;
    const label = matchLabel({ level, matchNumber, play });
    byLabel.set(label, [...(byLabel.get(label) ?? []), entry]);
  }
  return (match) =>
    (byLabel.get(matchLabel(matchRefOf(match))) ?? []).filter(
      (entry) => !isBeforeReplay(match, entry.startedAt ?? entry.createdAt),
    );
}

/** For each match, whether it has a result or an entry, was marked as done, or is in `scored`. */
export function signsOfPlay(
  lineup: readonly Match[],
  entries: readonly Entry[],
  scored: readonly MatchRef[] = [],
): boolean[] {
  const entriesOf = entriesByMatch(entries);
  const sheets = new Set(scored.map(matchLabel));
  return lineup.map(
    (match) =>
      currentResult(match) !== undefined ||
      (match.doneAt !== undefined && !isBeforeReplay(match, match.doneAt)) ||
      entriesOf(match).length > 0 ||
      sheets.has(matchLabel(matchRefOf(match))),
  );
}

/**
 * How many matches of a line-up in playing order lie behind us: all up to the last with a sign of
 * play. `lineup[playedCount(…)]` is the match that is on now.
 */
export function playedCount(
  lineup: readonly Match[],
  entries: readonly Entry[],
  scored?: readonly MatchRef[],
): number {
  return signsOfPlay(lineup, entries, scored).lastIndexOf(true) + 1;
}
