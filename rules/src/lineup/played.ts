import { labelOf, matchLabel, type Match } from "../records";
import { currentResult } from "../standings";
import { isBeforeReplay, type Entry } from "../stats";
import { type MatchRef } from "./lookups";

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
    (byLabel.get(labelOf(match)) ?? []).filter(
      (entry) => !isBeforeReplay(match, entry.startedAt ?? entry.createdAt),
    );
}

/** No field gets through a match in less. */
const QUICKEST_MATCH_MS = 2 * 60_000;
/** Allows for wrong clocks, and for matches that swap places. */
const LEEWAY_MS = 12 * 60_000;
/** A second entry within this many matches bears an entry out. */
const NEARBY = 3;

/** The first time at which anyone saw a match played. Infinity if nobody noted one. */
function firstSeen(match: Match, entries: readonly Entry[]): number {
  const times = entries.map(
    ({ startedAt, createdAt }) => startedAt ?? createdAt,
  );
  return Math.min(
    ...[...times, match.doneAt].flatMap((time) =>
      time ? Date.parse(time) : [],
    ),
  );
}

/** Whether a lone entry was made long before its match's turn could have come, as when Q34 is typed during Q3. */
function isMistyped(
  lineup: readonly Match[],
  reports: readonly Entry[][],
  index: number,
): boolean {
  const nearby = reports.slice(Math.max(0, index - NEARBY), index + NEARBY + 1);
  if (nearby.flat().length > 1) return false;
  const seenAt = (at: number): number => firstSeen(lineup[at]!, reports[at]!);
  for (let before = index - 1; before >= 0; before--) {
    if (lineup[before]!.replayedAt || seenAt(before) === Infinity) continue;
    const soonest = seenAt(before) + (index - before - 1) * QUICKEST_MATCH_MS;
    return seenAt(index) < soonest - LEEWAY_MS;
  }
  return false;
}

/** For each match, whether it has a result or a believable entry, was marked as done, or is in `scored`. */
export function signsOfPlay(
  lineup: readonly Match[],
  entries: readonly Entry[],
  scored: readonly MatchRef[] = [],
): boolean[] {
  const reports = lineup.map(entriesByMatch(entries));
  const sheets = new Set(scored.map(matchLabel));
  return lineup.map(
    (match, index) =>
      currentResult(match) !== undefined ||
      (match.doneAt !== undefined && !isBeforeReplay(match, match.doneAt)) ||
      (reports[index]!.length > 0 && !isMistyped(lineup, reports, index)) ||
      sheets.has(labelOf(match)),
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
