import {
  contentsOf,
  lineupEdits,
  matchEdit,
  type FieldChanges,
  type RecordEdit,
} from "../competition";
import { findLineupMatch, sawRealMatch } from "../lineup";
import { lastWrite } from "../merge";
import {
  compareMatches,
  type HeldRecords,
  type MatchRecord,
  type MatchScout,
} from "../records";
import type { Entry } from "../stats";

/** The scouts of one play start within this many milliseconds of each other. */
const samePlay = 90_000;
/** With no competition to tell them apart, entries further apart than this are of different events. */
const sameDay = 12 * 3_600_000;

function startOf({ startedAt, createdAt = "" }: Entry): number {
  return Date.parse(startedAt ?? createdAt);
}

/**
 * When one match's entries come from more than one play, a `replayedAt` that keeps those of the last
 * play and voids the others.
 */
export function latestPlayStart(entries: readonly Entry[]): string | undefined {
  const starts = entries.map(startOf).filter(Number.isFinite);
  const from = Math.max(...starts) - samePlay;
  return starts.some((start) => start < from)
    ? new Date(from).toISOString()
    : undefined;
}

/** Which play of a replayed match an entry is of. */
export type Play = "abandoned" | "replay";

type Saved = Entry & Pick<MatchScout, "level" | "seasonId" | "createdAt">;

/** A no-show is saved before its play starts. Any other entry that was is of an earlier play. */
function precedes(earlier: Saved, later: Saved): boolean {
  return (
    !earlier.noShow &&
    !!later.startedAt &&
    Date.parse(earlier.createdAt) <= startOf(later)
  );
}

/** A time between the two plays' starts, and the replay's start if an entry shows it. */
function divide(
  entry: Saved,
  play: Play,
  others: Saved[],
): { between: number; replayStart: number } {
  const start = startOf(entry);
  const halfway = (other: Saved): number =>
    Math.ceil((start + startOf(other)) / 2);
  if (play === "replay") {
    const before = others.filter((other) => precedes(other, entry));
    return {
      between: Math.max(start - samePlay, ...before.map(halfway)),
      replayStart: start,
    };
  }
  const after = others.filter((other) => precedes(entry, other));
  const ended =
    entry.startedAt && !entry.noShow ? Date.parse(entry.createdAt) : Infinity;
  return {
    between: Math.max(
      start + 1,
      Math.min(start + samePlay, ended, ...after.map(halfway)),
    ),
    replayStart: Math.min(...after.map(startOf)),
  };
}

/** Takes out a result that was entered before the replay began, and remembers it, so that no old file brings it back. */
export function withoutResultBefore(
  match: MatchRecord,
  replayStart = Infinity,
): FieldChanges<"matches"> {
  const entered = lastWrite("matches", match, "result")?.at ?? "";
  return !match.result || Date.parse(entered) > replayStart
    ? {}
    : { result: null, abandonedResult: match.result };
}

/**
 * Marks an entry's match as replayed. That voids the abandoned play's result and every robot's entry of
 * it, those that arrive later too. With no competition there is no match to mark, so it voids those held.
 */
export function replayEdits(
  held: HeldRecords,
  entry: Saved,
  play: Play,
  now: number,
): RecordEdit[] {
  const { competition, matches, entries } = contentsOf(held, entry);
  const reports = entries.filter(
    (one) => sawRealMatch(one) && compareMatches(one, entry) === 0,
  );
  const others = reports.filter(({ id }) => id !== entry.id);
  const { between, replayStart } = divide(entry, play, others);
  if (!competition)
    return reports
      .filter(
        (one) => startOf(one) < between && startOf(one) > between - sameDay,
      )
      .map(({ id }) => ({
        name: "match-scouts",
        id,
        change: { voided: true },
      }));

  const mark = {
    replayedAt: new Date(between).toISOString(),
    // The abandoned play's result came after its entries, and may still be on a teammate's phone.
    abandonedUntil: new Date(Math.min(replayStart, now)).toISOString(),
  };
  const match = findLineupMatch(matches, entry);
  if (!match) {
    const unlisted = {
      level: entry.level,
      number: entry.matchNumber,
      play: entry.play,
    };
    return lineupEdits(held, competition.id, [
      { ...unlisted, red: [], blue: [], ...mark },
    ]);
  }
  return [
    matchEdit(match, { ...mark, ...withoutResultBefore(match, replayStart) }),
  ];
}
