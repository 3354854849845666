import { findLineupMatch, matchRefOf } from "../lineup/lookups";
import { changedUnits, definedFields, sameValue } from "../merge";
import {
  collections,
  matchId,
  type HeldRecords,
  type Match,
  type MatchRecord,
} from "../records";
import { matchesAt, recordsAt } from "./contents";
import type { FieldChanges, RecordEdit } from "./edits";
import { findCompetition } from "./merged";

type Held = Pick<HeldRecords, "competitions" | "matches">;
type MatchChanges = FieldChanges<"matches">;

/** Changes one of a competition's matches, as `contentsOf` shows it. */
export function matchEdit(
  match: MatchRecord,
  change: MatchChanges,
): RecordEdit {
  const { id, seasonId } = match;
  return {
    name: "matches",
    id,
    seasonId,
    change: { ...change, deleted: false },
    seen: match,
  };
}

/** A new time takes the place of an exact start, and the team queues as long before it as before. */
function retiming(before: Match, { date, time }: Match): MatchChanges {
  if (!time || !before.time) return {};
  const anyDay = date ?? before.date ?? "2000-01-01";
  const shift =
    Date.parse(`${anyDay}T${time}Z`) -
    Date.parse(`${before.date ?? anyDay}T${before.time}Z`);
  if (shift === 0) return {};
  return {
    startTime: null,
    queueTime:
      before.queueTime &&
      new Date(Date.parse(before.queueTime) + shift).toISOString(),
  };
}

/** What a paste or the number pad doesn't mention stays, such as a match's time or its result. */
function changesTo(before: Match, match: Match): MatchChanges {
  const redrawn = !sameValue(
    [before.red, before.blue],
    [match.red, match.blue],
  );
  return {
    ...retiming(before, match),
    ...match,
    surrogates: match.surrogates ?? (redrawn ? null : undefined),
  };
}

/** Adds matches to a competition's line-up, or changes those that it has. */
export function lineupEdits(
  held: Held,
  into: string,
  matches: readonly Match[],
): RecordEdit[] {
  // Matches typed for a competition that was deleted meanwhile come back with it.
  const competition =
    findCompetition(held.competitions, into) ?? held.competitions.get(into);
  if (!competition) throw new Error("That competition is not on this phone.");
  const { id: competitionId, seasonId } = competition;
  const shown = matchesAt(held, { seasonId, competitionId });
  // A match that was removed starts afresh, without its old time or result.
  const blank = Object.fromEntries(
    Object.keys(collections.matches.fields).map((field) => [field, null]),
  );
  return matches.flatMap((match): RecordEdit | [] => {
    const before = findLineupMatch(shown, matchRefOf(match));
    if (before) {
      const change = definedFields(changesTo(before, match));
      const changed = changedUnits("matches", before, { ...before, ...change });
      return changed.size > 0 ? matchEdit(before, change) : [];
    }
    const id = matchId(competitionId, match);
    return {
      name: "matches",
      id,
      seasonId,
      change: {
        ...(held.matches.has(id) && blank),
        ...match,
        competitionId,
        deleted: false,
      },
    };
  });
}

/** Removes matches, each with every record that stands for it after a merge. */
export function matchRemovals(
  held: Held,
  matches: readonly MatchRecord[],
): RecordEdit[] {
  const [first] = matches;
  if (!first) return [];
  return recordsAt(held, "matches", first)
    .filter(
      (stored) =>
        !stored.deleted && findLineupMatch(matches, matchRefOf(stored)),
    )
    .map(({ id }) => ({ name: "matches", id, change: { deleted: true } }));
}

/** The matches that a paste leaves out, of the levels that it has. */
export function matchesLeftOut<Listed extends Match>(
  lineup: readonly Listed[],
  pasted: readonly Match[],
): Listed[] {
  const levels = new Set(pasted.map(({ level }) => level));
  return lineup.filter(
    (match) =>
      levels.has(match.level) && !findLineupMatch(pasted, matchRefOf(match)),
  );
}
