import type { Match } from "../records";
import { findLineupMatch, lineupTeams, type MatchRef } from "./lookups";

/** How many slips of the thumb (a digit wrong, missed, added, or two swapped) turn one number into the other. */
function slipsBetween(typed: number, meant: number): number {
  const [a, b] = [String(typed), String(meant)];
  const width = b.length + 1;
  const table: number[] = [];
  const at = (i: number, j: number): number => table[i * width + j] ?? 0;
  for (let i = 0; i <= a.length; i++) {
    for (let j = 0; j <= b.length; j++) {
      const swapped =
        i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table.push(
        i === 0 || j === 0
          ? i + j
          : Math.min(
              at(i - 1, j) + 1,
              at(i, j - 1) + 1,
              at(i - 1, j - 1) + (a[i - 1] === b[j - 1] ? 0 : 1),
              swapped ? at(i - 2, j - 2) + 1 : Infinity,
            ),
      );
    }
  }
  return at(a.length, b.length);
}

/**
 * The team most likely meant by a number that is not in the line-up; undefined when it is there, or
 * when there is no line-up. Among equally near numbers, one that plays in `match` comes first.
 */
export function nearestTeam(
  lineup: readonly Match[],
  typed: number,
  match?: MatchRef,
): number | undefined {
  const teams = lineupTeams(lineup);
  if (teams.includes(typed)) return undefined;
  const found = match && findLineupMatch(lineup, match);
  const playing = found ? lineupTeams([found]) : [];
  const digits = (team: number): string => [...String(team)].sort().join("");
  return teams
    .map((team) => ({
      team,
      slips: slipsBetween(typed, team),
      absent: Number(!playing.includes(team)),
      otherDigits: Number(digits(team) !== digits(typed)),
    }))
    .sort(
      (a, b) =>
        a.slips - b.slips ||
        a.absent - b.absent ||
        a.otherDigits - b.otherDigits ||
        Math.abs(a.team - typed) - Math.abs(b.team - typed),
    )[0]?.team;
}
