import {
  compareMatches,
  type Alliance,
  type Level,
  type Match,
} from "../records";
import { teamAt, type Station } from "./stations";

/** A match as entries and score sheets name it. */
export type MatchRef = { level: Level; matchNumber: number; play?: number };

/** The robot that a scout watches. */
export type Assignment = MatchRef & { teamNumber: number; alliance: Alliance };

export function matchRefOf({ level, number, play = 1 }: Match): MatchRef {
  return { level, matchNumber: number, ...(play > 1 && { play }) };
}

export function inPlayingOrder<Played extends Match>(
  lineup: readonly Played[],
): Played[] {
  return [...lineup].sort((a, b) =>
    compareMatches(matchRefOf(a), matchRefOf(b)),
  );
}

export function findLineupMatch<Played extends Match>(
  lineup: readonly Played[],
  { level, matchNumber, play }: MatchRef,
): Played | undefined {
  return lineup.find(
    (match) =>
      match.level === level &&
      match.number === matchNumber &&
      (match.play ?? 1) === (play ?? 1),
  );
}

function assignmentAt(match: Match, station: Station): Assignment | undefined {
  const teamNumber = teamAt(match, station);
  return teamNumber === undefined
    ? undefined
    : { ...matchRefOf(match), teamNumber, alliance: station.alliance };
}

/** The first match with a robot at `station`, after `previous` if given. None once the line-up ends. */
export function nextAssignment(
  lineup: readonly Match[],
  station: Station,
  previous?: MatchRef,
): Assignment | undefined {
  return inPlayingOrder(lineup)
    .map((match) => assignmentAt(match, station))
    .find((next) => next && (!previous || compareMatches(next, previous) > 0));
}

/** Every team in the line-up, in rising order. */
export function lineupTeams(lineup: readonly Match[]): number[] {
  const teams = new Set(lineup.flatMap(({ red, blue }) => [...red, ...blue]));
  return [...teams].sort((a, b) => a - b);
}
