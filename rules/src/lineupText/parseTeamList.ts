import { limits, teamNumberSchema } from "../records";
import { checkMatches } from "./checkMatches";
import { openInput, type LineupProblem } from "./input";
import {
  readJsonTeam,
  readTeamLines,
  readTeamTable,
  type ListedTeam,
  type TeamReading,
} from "./teamRows";
import { readMatchText } from "./textMatches";

type ParsedTeamList = { teams: ListedTeam[]; problems: LineupProblem[] };

const mostTeams = 1000;

const refusal = (reason: string): ParsedTeamList => ({
  teams: [],
  problems: [{ line: 1, reason }],
});

const lineupReason =
  "This is a list of matches, not of teams. Add it as the line-up, which brings its teams too.";

function isLineup(text: string): boolean {
  const { matches, problems } = checkMatches(readMatchText(text));
  // One line of five numbers is more likely five teams.
  const fewest = /[a-z]/i.test(text) ? 1 : 2;
  return matches.length >= Math.max(fewest, problems.length);
}

function checkTeams(readings: readonly TeamReading[]): ParsedTeamList {
  const teams = new Map<number, ListedTeam>();
  const problems: LineupProblem[] = [];
  for (const reading of readings) {
    const { line } = reading;
    if ("fault" in reading) {
      problems.push({ line, reason: reading.fault });
      continue;
    }
    const { teamNumber } = reading;
    const [teamName, location] = [reading.teamName, reading.location].map(
      (text) => text?.slice(0, limits.shortText),
    );
    const first = teams.get(teamNumber);
    const reason =
      teamName && first?.teamName && teamName !== first.teamName
        ? `Team ${teamNumber} is already listed as ${first.teamName}.`
        : teamNumberSchema.safeParse(teamNumber).error?.issues[0]?.message;
    if (reason) problems.push({ line, reason });
    else
      teams.set(teamNumber, {
        teamNumber,
        ...(teamName && { teamName }),
        ...(location && { location }),
        ...first,
      });
  }
  return teams.size > mostTeams
    ? refusal(`A list holds at most ${mostTeams} teams. Copy only one event's.`)
    : { teams: [...teams.values()], problems };
}

/** Reads a pasted or saved list of teams, each once and in the list's order. */
export function parseTeamList(text: string): ParsedTeamList {
  const input = openInput(text);
  if ("fault" in input) return refusal(input.fault);
  if ("matches" in input) return refusal(lineupReason);
  if ("teams" in input)
    return checkTeams(
      input.teams.map((row, at) => ({ line: at + 1, ...readJsonTeam(row) })),
    );
  const table = readTeamTable(text);
  if (!table && isLineup(text)) return refusal(lineupReason);
  if (text.includes("\ufffd"))
    return refusal(
      "This file isn't UTF-8, so some letters would be lost. Save it as CSV UTF-8.",
    );
  const readings = table ?? readTeamLines(text);
  return readings.length === 0 && text.trim()
    ? refusal("No team was found. Give one a line, such as 1234 Tin Otters.")
    : checkTeams(readings);
}
