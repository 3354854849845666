import { compareMatches, type Level, type Match } from "../records";

/** A match as entries and score sheets name it. */
export type MatchRef = { level: Level; matchNumber: number; play?: number };

export function matchRefOf({ level, number, play = 1 }: Match): MatchRef {
  return { level, matchNumber: number, ...(play > 1 && { play }) };
}

export function inPlayingOrder<Played extends Match>(
  lineup: readonly Played[],
): Played[] {
  return lineup
    .map((match) => ({ match, ref: matchRefOf(match) }))
    .sort((a, b) => compareMatches(a.ref, b.ref))
    .map(({ match }) => match);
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

/** Every team in the line-up, in rising order. */
export function lineupTeams(lineup: readonly Match[]): number[] {
  const teams = new Set(lineup.flatMap(({ red, blue }) => [...red, ...blue]));
  return [...teams].sort((a, b) => a - b);
}
