import { checkMatches, type ParsedLineup } from "./checkMatches";
import { openInput } from "./input";
import { readJsonMatch } from "./jsonMatches";
import type { LineupOptions } from "./reading";
import { readTeamLines, readTeamTable } from "./teamRows";
import { readMatchText } from "./textMatches";

export type { ParsedLineup };

const refusal = (reason: string): ParsedLineup => ({
  matches: [],
  problems: [{ line: 1, reason }],
});

const teamListReason =
  "This is a list of teams, not of matches. Add it under Teams, or open the match schedule here.";

function isTeamList(text: string): boolean {
  if (readTeamTable(text)) return true;
  const rows = readTeamLines(text);
  // A "name" with a long number or several in it is more likely the rest of a match.
  const named = rows.filter(
    (row) =>
      "teamName" in row &&
      /^(?!.*\d{4}|(\D*\d+\b){3})./.test(row.teamName ?? ""),
  );
  return named.length * 2 > rows.length;
}

/**
 * Reads a pasted or saved match schedule, with its results. Whatever looks like a match is either
 * read or reported. A match that was read without its time or score is both.
 */
export function parseLineup(
  text: string,
  options: LineupOptions = {},
): ParsedLineup {
  const input = openInput(text);
  if ("fault" in input) return refusal(input.fault);
  if ("teams" in input) return refusal(teamListReason);
  if ("matches" in input)
    return checkMatches(
      input.matches.map((row, at) => ({
        line: at + 1,
        ...readJsonMatch(row, options),
      })),
    );
  const parsed = checkMatches(readMatchText(text, options));
  if (parsed.matches.length > 0 || !text.trim()) return parsed;
  if (isTeamList(text)) return refusal(teamListReason);
  return parsed.problems.length > 0
    ? parsed
    : refusal(
        "No match was found. Each needs its number and four teams, such as Q12 1111 2222 3333 4444.",
      );
}
