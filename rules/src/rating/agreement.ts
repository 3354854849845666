import { onField, type Appearance, type Outing } from "./evidence";
import { ratingOf } from "./forecast";
import { matchVariance, uncreditedVariance, type Belief } from "./model";
import { sumOf } from "./numbers";
import { corrected } from "./scoutFactors";
import type { Ratings } from "./types";

/** What an alliance's entries suggest that it scored, and the log-likelihood of those entries. */
export type ScoutedScore = Belief & { fit: number };

/** Misses beyond this are what a check should find, so they are not allowed for. */
const forgivenFactor = 1.2;

/** The log-density of a normal distribution. */
export function logDensity({ mean, variance }: Belief, value: number): number {
  return (
    -((value - mean) ** 2 / variance + Math.log(2 * Math.PI * variance)) / 2
  );
}

function scoutedRobot(
  ratings: Ratings,
  { team, readings }: Appearance,
): ScoutedScore {
  const { rating, spread } = ratingOf(ratings, team);
  let mean = rating;
  let variance = spread ** 2 + matchVariance(ratings.fitted, rating);
  let fit = 0;
  for (const reading of readings) {
    const by = ratings.scouts.find(({ scout }) => scout === reading.scout);
    const factor = Math.min(by?.factor ?? 1, forgivenFactor);
    const seen = corrected(ratings.fitted, reading, factor);
    const both = variance + seen.variance;
    fit += logDensity({ mean, variance: both }, seen.mean);
    mean += ((seen.mean - mean) * variance) / both;
    variance *= seen.variance / both;
  }
  return { mean, variance, fit };
}

/** How much a total may hold of fouls that nobody entered. */
export function hiddenFoulVariance({ fitted }: Ratings): number {
  return fitted.foulVariance || (0.2 * fitted.typical) ** 2;
}

/** An alliance's score by its entries. A robot that nobody watched counts as its rating. */
export function scoutedScore(ratings: Ratings, outing: Outing): ScoutedScore {
  const robots = onField(outing.robots).map((robot) =>
    scoutedRobot(ratings, robot),
  );
  const mean = sumOf(robots, (robot) => robot.mean);
  return {
    mean,
    variance:
      sumOf(robots, ({ variance }) => variance) +
      uncreditedVariance(ratings.fitted, mean) +
      (outing.side?.foulPoints === undefined ? hiddenFoulVariance(ratings) : 0),
    fit: sumOf(robots, ({ fit }) => fit),
  };
}

/** How many standard deviations a value is above a belief. */
export function deviations({ mean, variance }: Belief, value: number): number {
  return (value - mean) / Math.sqrt(variance);
}
