import type { Random } from "../simulation/random";
import { bestTwo, ownVariance, scoreBelief } from "./forecast";
import { sumOf } from "./numbers";
import type { Ratings } from "./types";

/** Work in slices of a few milliseconds. Each `next()` gives the share done, and the last the answer. */
export type Sliced<Answer> = Generator<number, Answer, void>;

/** Does all of the work at once, where no screen is waiting. */
export function allSlices<Answer>(work: Sliced<Answer>): Answer {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** An alliance, ready to play many imagined matches. */
export type Contender = {
  mean: number;
  /** The spread of its score from match to match, if its ratings were exact. */
  luck: number;
  robots: { team: number; spread: number }[];
};

export function contenderOf(
  ratings: Ratings,
  teams: readonly number[],
): Contender {
  const fielded = bestTwo(ratings, teams);
  const { mean, variance } = scoreBelief(
    ratings,
    fielded.map((robot) => ({ ...robot, spread: 0 })),
  );
  const robots = fielded.map((robot) => ({
    team: robot.team,
    spread: Math.sqrt(ownVariance(ratings, robot)),
  }));
  return { mean, luck: Math.sqrt(variance), robots };
}

/**
 * One way in which the rest of a competition could go. Each team's true rating is drawn once, so a
 * team that we underrate does well in all its matches.
 */
export function drawEnding(
  ratings: Ratings,
  random: Random,
): {
  /** A score without foul points. */
  score(side: Contender): number;
  /** The foul points that red receives, less those that blue does. */
  foulLead(): number;
} {
  const errors = new Map<number, number>();
  function errorOf({ team, spread }: Contender["robots"][number]): number {
    let error = errors.get(team);
    if (error === undefined)
      errors.set(team, (error = spread * random.normal()));
    return error;
  }
  const foulSpread = Math.sqrt(2 * ratings.fitted.foulVariance);
  return {
    score: ({ mean, luck, robots }) =>
      Math.max(0, mean + sumOf(robots, errorOf) + luck * random.normal()),
    foulLead: () => foulSpread * random.normal(),
  };
}
