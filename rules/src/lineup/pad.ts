import { matchNumberSchema, type Level, type Match } from "../records";
import { findLineupMatch, lineupTeams, type MatchRef } from "./lookups";
import { stations } from "./stations";

/** The match being typed on the number pad. The last of `teams` is the one that digits go to. */
export type Pad = { at: MatchRef; teams: string[] };
export type Pressed = Pad & { finished?: Match; problem?: string };

const mostDigits = 5;

/** Whether the number pad can move on: five digits, or a listed team that starts no other. */
export function isWholeTeam(lineup: readonly Match[], typed: string): boolean {
  const alike = lineupTeams(lineup)
    .map(String)
    .filter((team) => team.startsWith(typed));
  return (
    typed.length >= mostDigits ||
    (typed.length === mostDigits - 1 && alike.join() === typed)
  );
}

/** The match `steps` further on, or the same one where the numbers end. */
export function stepMatch(at: MatchRef, steps: number): MatchRef {
  const matchNumber = at.matchNumber + steps;
  return matchNumberSchema.safeParse(matchNumber).success
    ? { ...at, matchNumber }
    : at;
}

/** The match after the last one that a level has. */
export function firstFreeMatch(
  lineup: readonly Match[],
  level: Level,
): MatchRef {
  const numbers = lineup
    .filter((match) => match.level === level)
    .map(({ number }) => number);
  return stepMatch({ level, matchNumber: Math.max(0, ...numbers) }, 1);
}

/** With nothing typed, Erase reopens the match before, since a slip in its last digit finished it. */
function erase({ at, teams }: Pad, lineup: readonly Match[]): Pad {
  const [done, typed] = [teams.slice(0, -1), teams[teams.length - 1]];
  if (typed) return { at, teams: [...done, typed.slice(0, -1)] };
  if (done.length > 0) return { at, teams: done };
  const before = { ...at, matchNumber: at.matchNumber - 1 };
  const match = findLineupMatch(lineup, before);
  return match
    ? {
        at: before,
        teams: [...match.red, ...match.blue]
          .slice(0, stations.length)
          .map(String),
      }
    : { at, teams: [] };
}

/** The pad after a digit, "Erase" or "Next". The fourth team finishes the match and starts the next. */
export function pressKey(
  pad: Pad,
  key: string,
  lineup: readonly Match[],
): Pressed {
  if (key === "Erase") return erase(pad, lineup);
  const { at } = pad;
  const done = pad.teams.slice(0, -1);
  const typed = pad.teams[done.length] ?? "";
  const team = key === "Next" ? typed : (typed + key).replace(/^0/, "");
  if (team.length > mostDigits)
    return {
      ...pad,
      problem: `A team number has at most ${mostDigits} digits. Tap Next or Erase.`,
    };
  const teams = [...done, team];
  if (!team || (key !== "Next" && !isWholeTeam(lineup, team)))
    return { at, teams };
  if (done.includes(team))
    return { at, teams, problem: `Team ${team} is already in this match.` };
  if (teams.length < stations.length) return { at, teams: [...teams, ""] };
  const numbers = teams.map(Number);
  return {
    at: stepMatch(at, 1),
    teams: [],
    finished: {
      level: at.level,
      number: at.matchNumber,
      red: numbers.slice(0, 2),
      blue: numbers.slice(2),
    },
  };
}
