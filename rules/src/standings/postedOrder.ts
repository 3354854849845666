import { limits, teamNumberSchema } from "../records";
import { parseWholeNumber } from "../typed";

/** The words of a line that should be teams: all of a plain list, and one of a table's row. */
function teamWords(
  line: string,
  rank: number,
  isTeam: (word: string) => boolean,
): string[] {
  const words = line
    .normalize("NFKC")
    .split(/[\s,;|"]+/)
    .filter((word) => word && !/^team$/i.test(word));
  if (words.every(isTeam)) return words;
  const isRanked =
    words.length > 1 &&
    parseWholeNumber(words[0]!.replace(/[.):]$/, "")) === rank;
  if (isRanked) return words.slice(1, 2);
  if (words.every((word) => parseWholeNumber(word) >= 0)) return words;
  // A heading names no team.
  if (!words.some((word) => isTeam(word) || /\d{3}/.test(word))) return [];
  // Two teams in a row are a list with a slip in it, and not a team followed by its name.
  return words.slice(1).some(isTeam) ? words : words.slice(0, 1);
}

/**
 * Team numbers in rank order, typed as a list or pasted as the event's table. They must be among
 * `known`, unless that is empty. `teams` stops at the first problem.
 */
export function readPostedOrder(
  text: string,
  known: readonly number[],
): { teams: number[]; problem?: string } {
  const teams: number[] = [];
  if (text.length > limits.longText)
    return { teams, problem: `Use at most ${limits.longText} characters.` };
  // With no teams to go by, only a long number can be told from a rank or a score.
  const isTeam = (word: string): boolean =>
    known.length > 0
      ? known.includes(parseWholeNumber(word))
      : parseWholeNumber(word) > 999;
  function problemWith(word: string, team: number): string | undefined {
    if (!teamNumberSchema.safeParse(team).success)
      return `“${word}” is not a team number.`;
    if (teams.includes(team)) return `${team} is listed twice.`;
    return known.length > 0 && !known.includes(team)
      ? `${team} is not at this competition.`
      : undefined;
  }
  for (const line of text.split(/[\r\n]+/))
    for (const word of teamWords(line, teams.length + 1, isTeam)) {
      const team = parseWholeNumber(word);
      const problem = problemWith(word, team);
      if (problem) return { teams, problem };
      teams.push(team);
    }
  return { teams };
}
