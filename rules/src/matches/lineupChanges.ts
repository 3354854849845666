import { findLineupMatch, matchRefOf } from "../lineup";
import { definedFields, sameValue } from "../merge";
import type { Match, MatchResult } from "../records";
import {
  currentResult,
  fullerResult,
  sameTotals,
  type HeldMatch,
} from "../standings";

/** What a paste or a file does to one match. */
export type MatchChange = {
  /** What to save. */
  match: Match;
  /** Absent for a new match. */
  before?: Match;
  teams: boolean;
  time: boolean;
  /** "details" has the same totals as before. */
  result?: "new" | "changed" | "details";
};

/** A stored pair says more than a list of its whole alliance, or than results that drop a robot which stayed away. */
function fielded(
  pasted: number[],
  stored: number[],
  played: boolean,
): number[] {
  const shared = stored.filter((team) => pasted.includes(team)).length;
  const saysLess =
    pasted.length > 2
      ? shared === 2
      : played && pasted.length === 1 && shared === 1;
  return stored.length === 2 && saysLess ? stored : pasted;
}

function changeTo(stored: HeldMatch, pasted: Match): MatchChange {
  const held = currentResult(stored);
  const before = { ...stored, result: held };
  const isRepeated = (other?: MatchResult): boolean =>
    !!other && !!pasted.result && sameTotals(other, pasted.result);
  const repeatsVoid =
    stored.replayedAt &&
    !isRepeated(held) &&
    [stored.result, stored.abandonedResult].some(isRepeated);
  const result =
    pasted.result && !repeatsVoid
      ? fullerResult(pasted.result, held)
      : undefined;
  // A list of results gives the time at which a match really began, which must not replace its scheduled one.
  const keepsTime = pasted.result && (stored.time ?? stored.startTime);
  const match = definedFields({
    ...pasted,
    red: fielded(pasted.red, stored.red, !!pasted.result),
    blue: fielded(pasted.blue, stored.blue, !!pasted.result),
    date: keepsTime ? undefined : pasted.date,
    time: keepsTime ? undefined : pasted.time,
    result,
  });
  const differs = (...fields: (keyof Match)[]): boolean =>
    fields.some(
      (field) => field in match && !sameValue(match[field], before[field]),
    );
  const change = {
    match,
    before,
    teams: differs("red", "blue", "surrogates"),
    time: differs("date", "time"),
  };
  if (!result || !differs("result")) return change;
  if (!held) return { ...change, result: "new" };
  return {
    ...change,
    result: sameTotals(held, result) ? "details" : "changed",
  };
}

/** The matches that a paste adds or changes. It never replaces what is stored with something that says less. */
export function lineupChanges(
  lineup: readonly HeldMatch[],
  pasted: readonly Match[],
): MatchChange[] {
  return pasted
    .map((match): MatchChange => {
      const stored = findLineupMatch(lineup, matchRefOf(match));
      return stored
        ? changeTo(stored, match)
        : { match, teams: false, time: false, result: match.result && "new" };
    })
    .filter(
      ({ before, teams, time, result }) => !before || teams || time || result,
    );
}
