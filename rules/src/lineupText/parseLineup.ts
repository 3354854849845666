import { inPlayingOrder, matchRefOf } from "../lineup";
import { sameValue } from "../merge/values";
import {
  limits,
  matchLabel,
  matchNumberSchema,
  teamNumberSchema,
  type Match,
} from "../records";
import type { Figure } from "./cells";
import { draftsOf, type Draft } from "./drafts";
import type { TeamColumn } from "./header";
import { regroup } from "./regroup";
import { rowsOf } from "./rows";
import { teamsOf } from "./teams";
import { unstack } from "./unstack";

export const lineupTextLimit = 500_000;

/** Room for the most matches, each with team names, times and scores, one cell a line. */
const mostLines = 30_000;
const mostNumbers = 30_000;

export type LineupProblem = { line: number; reason: string };
export type ParsedLineup = {
  matches: Match[];
  problems: LineupProblem[];
};

/** The match, or the reason why the row is none. */
function matchOf(draft: Draft, teams: Figure[] | undefined): Match | string {
  const { label, level, figures, order, date, time } = draft;
  if (draft.fault) return draft.fault;
  if (!label)
    return `A match needs its number and four teams, such as Q12 1111 2222 3333 4444. This line has ${figures.length} numbers.`;
  if (!teams)
    return figures.length < 4
      ? `A match needs four teams, and this one has ${figures.length}.`
      : "It isn't clear which four numbers are the teams. Add a header row: Match, Red 1, Red 2, Blue 1, Blue 2.";
  const numbers = teams.map(({ value }) => value);
  const error = [
    matchNumberSchema.safeParse(label.number),
    ...numbers.map((team) => teamNumberSchema.safeParse(team)),
  ].find(({ success }) => !success)?.error;
  if (error) return error.issues[0]?.message ?? error.message;
  const twice = numbers.find((team, at) => numbers.indexOf(team) !== at);
  if (twice) return `Team ${twice} is in this match twice.`;
  const at = (column: TeamColumn): number =>
    numbers[order.indexOf(column)] ?? 0;
  const surrogates = teams
    .filter(({ starred }) => starred)
    .map(({ value }) => value);
  return {
    level,
    number: label.number,
    red: [at("red1"), at("red2")],
    blue: [at("blue1"), at("blue2")],
    ...(surrogates.length > 0 && { surrogates }),
    ...(date && { date }),
    ...(time && { time }),
  };
}

function refusal(reason: string): ParsedLineup {
  return { matches: [], problems: [{ line: 1, reason }] };
}

/** Reads a pasted or saved match schedule. A row that looks like a match ends up in one of the two lists. */
export function parseLineup(text: string): ParsedLineup {
  if (text.length > lineupTextLimit)
    return refusal(
      `A line-up holds at most ${lineupTextLimit} characters. Copy only the table of matches.`,
    );
  if (text.includes("\0"))
    return refusal(
      "This isn't plain text. Save it as CSV UTF-8, or copy the table and paste it.",
    );
  const tooMany = refusal(
    `A line-up holds at most ${limits.lineupMatches} matches. Copy only the table of matches.`,
  );
  if (
    text.split(/\r\n?|\n/, mostLines + 1).length > mostLines ||
    text.split(/\d+/, mostNumbers + 1).length > mostNumbers
  )
    return tooMany;
  const drafts = draftsOf(regroup(unstack(rowsOf(text))));
  if (drafts.length === 0 && text.trim())
    return refusal(
      "No match was found. Each needs its number and four teams, such as Q12 1111 2222 3333 4444.",
    );
  const teams = teamsOf(drafts);
  const read = new Map<string, { line: number; match: Match }>();
  const problems: LineupProblem[] = [];
  for (const draft of drafts) {
    const { line } = draft;
    const match = matchOf(draft, teams.get(draft));
    if (typeof match === "string") {
      problems.push({ line, reason: match });
      continue;
    }
    const name = matchLabel(matchRefOf(match));
    const earlier = read.get(name);
    if (!earlier) read.set(name, { line, match });
    else if (
      !sameValue(
        [match.red, match.blue],
        [earlier.match.red, earlier.match.blue],
      )
    )
      problems.push({
        line,
        reason: `${name} is already on line ${earlier.line} with other teams.`,
      });
  }
  if (read.size > limits.lineupMatches) return tooMany;
  return {
    matches: inPlayingOrder([...read.values()].map(({ match }) => match)),
    problems,
  };
}
