import { fitBonuses, type BonusChance } from "./bonuses";
import { allSlices } from "./endings";
import { outingsOf } from "./evidence";
import { bestTwo, ratingOf } from "./forecast";
import { sumOf, tidy } from "./numbers";
import { fitPart, type PartSource } from "./parts";
import type { RatingInput, Ratings } from "./types";

type OfAlliance<Answer> = (teams: readonly number[]) => Answer;

/** What to expect of an alliance, or of one team, besides its score. A figure that nothing has shown is absent. */
export type Outlook = {
  auto: OfAlliance<number | undefined>;
  /** The foul points that it gives away in a match. */
  fouls: OfAlliance<number | undefined>;
  bonuses: OfAlliance<BonusChance[]>;
};

function fittedOnUse<Answer>(
  fit: () => OfAlliance<Answer>,
): OfAlliance<Answer> {
  let fitted: OfAlliance<Answer> | undefined;
  return (teams) => (fitted ??= fit())(teams);
}

/** Keep it beside its ratings: each figure is fitted when it is first asked for. */
export function outlookOf(input: RatingInput, ratings: Ratings): Outlook {
  const outings = outingsOf(input);
  const { typical } = ratings.fitted;
  const partOf = (source: PartSource): OfAlliance<number | undefined> =>
    fittedOnUse(() => {
      const part = fitPart(outings, source);
      return (teams) =>
        part &&
        tidy(sumOf(bestTwo(ratings, teams), ({ team }) => part.of(team)));
    });
  // The limits keep one mistyped figure from deciding a team's.
  const atMost = (most: number, figure?: number): number | undefined =>
    figure && Math.min(figure, most);
  return {
    auto: partOf({
      ofResult: ({ side, robots }) =>
        atMost(
          2 * sumOf(robots, ({ team }) => ratingOf(ratings, team).rating),
          side?.auto,
        ),
      ofEntry: ({ auto }) => auto,
      size: (team) => ratingOf(ratings, team).rating,
      firmness: 3,
    }),
    fouls: partOf({
      ofResult: ({ match, alliance }) =>
        atMost(
          4 * typical,
          match?.result?.[alliance === "red" ? "blue" : "red"].foulPoints,
        ),
      ofEntry: ({ given }) => given,
      size: () => 1,
      firmness: 3,
      // In real results an alliance's fouls say little of its robots' next ones.
      resultWeight: 0.15,
    }),
    bonuses: fittedOnUse(() => allSlices(fitBonuses(input, ratings, outings))),
  };
}
