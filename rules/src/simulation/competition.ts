import type { Alliance, Match, MatchEvent } from "../records";
import type { Counts } from "../scoring";
import type { Season } from "../season";
import { resultOfSheet } from "../standings";
import { scoreAlliance } from "./alliance";
import { drawLineup, drawTeams } from "./lineup";
import { movesOf, type Move } from "./moves";
import { seededRandom } from "./random";
import {
  buildRobot,
  playRobot,
  startPositionOf,
  usualRobots,
  type FieldOfRobots,
  type SimulatedRobot,
} from "./robots";

/** What one robot truly did in one qualification. */
export type SimulatedPlay = {
  matchNumber: number;
  teamNumber: number;
  alliance: Alliance;
  events: MatchEvent[];
  startPosition: [number, number];
  contribution: number;
};

export type SimulatedCompetition = {
  season: Season;
  seed: number;
  robots: SimulatedRobot[];
  /** Every qualification in order, each with its result. */
  matches: Match[];
  plays: SimulatedPlay[];
};

export type SimulationOptions = Partial<FieldOfRobots> & {
  season: Season;
  seed?: number;
  /** How many teams, or their numbers. */
  teams?: number | readonly number[];
  rounds?: number;
};

/** A whole made-up qualifier for any season. The same options always give the same one. */
export function simulateCompetition({
  season,
  seed = 1,
  teams = 28,
  rounds = 5,
  ...field
}: SimulationOptions): SimulatedCompetition {
  const random = seededRandom(seed);
  const numbers =
    typeof teams === "number" ? drawTeams(teams, random) : [...new Set(teams)];
  if (numbers.length < 4)
    throw new RangeError("A competition needs at least 4 teams.");
  const moves = movesOf(season);
  const robots = numbers.map((team) =>
    buildRobot(moves, team, { ...usualRobots, ...field }, random),
  );
  const plays: SimulatedPlay[] = [];

  function playSide(match: Match, alliance: Alliance): Counts {
    const side = robots
      .filter(({ team }) => match[alliance].includes(team))
      .map((robot): SimulatedPlay => {
        const events: MatchEvent[] = [];
        return {
          matchNumber: match.number,
          teamNumber: robot.team,
          alliance,
          startPosition: startPositionOf(season, robot, alliance, random),
          contribution: playRobot(season, moves, robot, random, events),
          events,
        };
      });
    plays.push(...side);
    const events = side.map((play) => play.events);
    return scoreAlliance(season, moves, events, random);
  }

  const matches = drawLineup(numbers, rounds, random).map((match) => ({
    ...match,
    result: resultOfSheet(season, {
      level: match.level,
      red: playSide(match, "red"),
      blue: playSide(match, "blue"),
    }),
  }));
  return { season, seed, robots, matches, plays };
}

/** The line-up as it stood once its first `count` matches had been played. */
export function afterMatches(
  matches: readonly Match[],
  count: number,
): Match[] {
  return matches.map((match, index) => {
    const { result, ...unplayed } = match;
    return index < count ? match : unplayed;
  });
}

function usualContribution(
  { season, seed }: SimulatedCompetition,
  moves: readonly Move[],
  robot: SimulatedRobot,
): number {
  const random = seededRandom(seed, robot.team);
  const plays = 500;
  let sum = 0;
  for (let play = 0; play < plays; play++)
    sum += playRobot(season, moves, robot, random);
  return sum / plays;
}

/**
 * What each robot adds to an alliance in the long run: its mean contribution over many more
 * matches, and an even share of the points that are credited to no robot.
 */
export function trueRatings(
  competition: SimulatedCompetition,
): Map<number, number> {
  const { season, robots, matches, plays } = competition;
  let uncredited = 0;
  for (const { result } of matches)
    for (const side of result ? [result.red, result.blue] : [])
      uncredited += side.total - (side.foulPoints ?? 0);
  for (const { contribution } of plays) uncredited -= contribution;
  const moves = movesOf(season);
  return new Map(
    robots.map((robot) => [
      robot.team,
      usualContribution(competition, moves, robot) +
        uncredited / (plays.length || 1),
    ]),
  );
}
