import { allianceNames } from "../scoring";
import type { Alliance } from "../records";
import {
  fittedModel,
  matchVariance,
  uncreditedVariance,
  upsets,
  type Belief,
  type Model,
} from "./model";
import { chanceAbove, chanceText, sumOf, tidy } from "./numbers";
import type { Ratings, TeamRating } from "./types";

export type Forecast = {
  /** The likely scores, without foul points. */
  red: number;
  blue: number;
  /** The chance that red wins, fouls included. A tie counts as half. */
  redWins: number;
};

type Sides = Record<Alliance, readonly number[]>;

/** A team's rating. One that was never seen gets what is assumed of any newcomer. */
export function ratingOf(ratings: Ratings, team: number): TeamRating {
  return (
    ratings.teams.find((rated) => rated.team === team) ??
    ratings.seenEarlier.find((rated) => rated.team === team) ?? {
      team,
      ...ratings.newcomer,
      results: 0,
      watched: 0,
    }
  );
}

/** The variance of a rating beside other teams': doubt that they all share decides no match. */
export function ownVariance(
  { fitted }: Ratings,
  { rating, spread }: TeamRating,
): number {
  return Math.max(0, spread ** 2 - (fitted.sharedDoubt * rating) ** 2);
}

/** The robots that an alliance would field: its best two. */
export function bestTwo(
  ratings: Ratings,
  teams: readonly number[],
): TeamRating[] {
  return teams
    .map((team) => ratingOf(ratings, team))
    .sort((a, b) => b.rating - a.rating)
    .slice(0, 2);
}

/** An alliance's next score without foul points. */
export function scoreBelief(
  ratings: Ratings,
  robots: readonly TeamRating[],
  model: Model = fittedModel,
): Belief {
  const { fitted } = ratings;
  const { form } = fitted;
  let sum = sumOf(robots, ({ rating }) => rating);
  // A lone robot gains from the room, though never as much as the weakest partner would add.
  if (robots.length === 1)
    sum += Math.min(
      (model.alone - 1) * sum,
      0.9 * (ratings.teams.at(-1)?.rating ?? 0),
    );
  const variance = sumOf(
    robots,
    (robot) =>
      ownVariance(ratings, robot) + matchVariance(fitted, robot.rating),
  );
  return {
    mean: form * sum,
    variance: form ** 2 * variance + uncreditedVariance(fitted, sum),
  };
}

/** `forecast` under any constants, for the bench that fits them. */
export function forecastUnder(
  model: Model,
  ratings: Ratings,
  match: Sides,
): Forecast {
  const red = scoreBelief(ratings, bestTwo(ratings, match.red), model);
  const blue = scoreBelief(ratings, bestTwo(ratings, match.blue), model);
  const spread = Math.sqrt(
    red.variance + blue.variance + 2 * ratings.fitted.foulVariance,
  );
  const redWins = chanceAbove((red.mean - blue.mean) / spread);
  return {
    red: tidy(red.mean),
    blue: tidy(blue.mean),
    redWins: tidy(upsets / 2 + (1 - upsets) * redWins),
  };
}

/** How a match is likely to end. Without `ratings.hasData` it is 0 to 0 and even, and not worth showing. */
export function forecast(ratings: Ratings, match: Sides): Forecast {
  return forecastUnder(fittedModel, ratings, match);
}

/** "Likely win, 68%" for our alliance, or "Red favoured, 68%" for a match that we aren't in. */
export function forecastText({ redWins }: Forecast, ours?: Alliance): string {
  const side = ours ?? (redWins >= 0.5 ? "red" : "blue");
  const chance = side === "red" ? redWins : 1 - redWins;
  const percent = Math.round(chance * 100);
  const figure = chanceText(chance);
  if (!ours)
    return percent < 60
      ? "Close match"
      : `${allianceNames[side]} favoured, ${figure}`;
  if (percent >= 60) return `Likely win, ${figure}`;
  return `${percent > 40 ? "Close match" : "Likely loss"}, ${figure} to win`;
}
