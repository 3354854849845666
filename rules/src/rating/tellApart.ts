import { ownVariance, ratingOf } from "./forecast";
import { chanceAbove, tidy } from "./numbers";
import type { Ratings } from "./types";

export type ToldApart = {
  /** Best first. The data can't tell the teams of one group from its first. */
  groups: number[][];
  /** Whether one team is clearly the best. */
  clear: boolean;
  /** "The data can't tell 5292 and 9476 apart." */
  text: string;
};

const sureEnough = 0.9;

/** The chance that `team` truly adds more than `other`. */
function chanceBetter(ratings: Ratings, team: number, other: number): number {
  const [a, b] = [ratingOf(ratings, team), ratingOf(ratings, other)];
  const spread = Math.sqrt(ownVariance(ratings, a) + ownVariance(ratings, b));
  return spread > 0 ? tidy(chanceAbove((a.rating - b.rating) / spread)) : 0.5;
}

function listed(teams: readonly number[]): string {
  return teams.join(", ").replace(/, (\d+)$/, " and $1");
}

/** Says which of a few teams the ratings can put in order. */
export function tellApart(
  ratings: Ratings,
  teams: readonly number[],
): ToldApart {
  const points = (team: number): number => ratingOf(ratings, team).rating;
  const bestFirst = [...new Set(teams)].sort(
    (a, b) => points(b) - points(a) || a - b,
  );
  const groups: number[][] = [];
  for (const team of bestFirst) {
    const group = groups.at(-1) ?? [];
    const [first] = group;
    if (first && chanceBetter(ratings, first, team) < sureEnough)
      group.push(team);
    else groups.push([team]);
  }
  const [best = [], ...rest] = groups;
  const clear = best.length === 1 && rest.length > 0;
  const sentences = groups
    .filter((group) => group.length > 1)
    .map((group) => `The data can't tell ${listed(group)} apart.`);
  if (clear)
    sentences.unshift(`${best[0]} is clearly ahead of ${listed(rest.flat())}.`);
  return { groups, clear, text: sentences.join(" ") };
}
