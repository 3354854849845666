import { counted } from "../text";
import {
  fitMeasure,
  leastScoreFor,
  measureSame,
  type Bonus,
} from "./bonusMeasures";
import type { Sliced } from "./endings";
import { onField, type Outing } from "./evidence";
import { bestTwo, ratingOf, scoreBelief } from "./forecast";
import { chanceAbove, chanceText, sumOf, tidy } from "./numbers";
import type { Part } from "./parts";
import type { RatingInput, Ratings } from "./types";

export type BonusChance = {
  key: string;
  label: string;
  /** Its threshold in words, such as "4 goals". Absent while that is unannounced. */
  needs?: string;
  /** How many of those the alliance is likely to reach, where entries or tiebreaks have counted them. */
  likely?: number;
  /** Absent while nothing shows how the bonus is earned here. */
  chance?: number;
  /** No alliance that scores less can have earned it. */
  leastScore: number;
  /** "Bonus 35%: needs 4 goals, about 3 likely". */
  text: string;
};

type BonusFit = {
  bonus: Bonus;
  /** The season's first bonus that counts the same thing. */
  first: Bonus;
  part?: Part;
  /** 0 while unannounced. */
  threshold: number;
  /** How many standard deviations above the threshold an alliance is likely to be. */
  above?: (teams: readonly number[]) => number;
};

/**
 * Corrects a first opinion, in standard deviations above the threshold, by the posted bonuses: one
 * shift for the whole competition, and a smaller one for each team.
 */
function correctedByResults(
  outings: readonly Outing[],
  key: string,
  opinion: (teams: readonly number[]) => number,
  doubt: number,
): ((teams: readonly number[]) => number) | undefined {
  const posted = outings.flatMap(({ match, side, robots }) => {
    if (match?.level !== "qualification" || !side?.bonuses) return [];
    const teams = onField(robots).map(({ team }) => team);
    return { teams, earned: side.bonuses.includes(key), above: opinion(teams) };
  });
  if (posted.length === 0) return undefined;
  const overall = { shift: 0, spread: doubt, sides: posted };
  const own = new Map<number, typeof overall>();
  for (const side of posted)
    for (const team of side.teams) {
      const held = own.get(team) ?? { shift: 0, spread: doubt / 3, sides: [] };
      held.sides.push(side);
      own.set(team, held);
    }
  // The curve is steepest at an even chance, so steps that assume that slope never overshoot.
  const slope = Math.PI / Math.sqrt(3);
  for (let pass = 0; pass < 8; pass++)
    for (const held of [overall, ...own.values()]) {
      const firmness = 1 / held.spread ** 2;
      const missed = sumOf(
        held.sides,
        ({ earned, above }) => Number(earned) - chanceAbove(above),
      );
      const step =
        (slope * missed - firmness * held.shift) /
        ((slope ** 2 / 4) * held.sides.length + firmness);
      held.shift += step;
      for (const side of held.sides) side.above += step;
    }
  return (teams) =>
    opinion(teams) +
    overall.shift +
    sumOf(teams, (team) => own.get(team)?.shift ?? 0);
}

function bonusText({
  label,
  needs,
  likely,
  chance,
}: Omit<BonusChance, "text">): string {
  if (!needs) return `${label}: threshold not announced`;
  const odds = chance === undefined ? "" : ` ${chanceText(chance)}`;
  const usual =
    likely === undefined ? "" : `, about ${Math.round(likely)} likely`;
  return `${label}${odds}: needs ${needs}${usual}`;
}

/** Gives a function that says how likely an alliance is to earn each bonus in a qualification. */
export function* fitBonuses(
  { season, tier = "regular" }: RatingInput,
  ratings: Ratings,
  outings: readonly Outing[],
): Sliced<(teams: readonly number[]) => BonusChance[]> {
  const bonuses = season.ranking?.bonuses ?? [];
  const fits: BonusFit[] = [];
  for (const bonus of bonuses) {
    yield 0;
    const twin = fits.find((fit) => measureSame(fit.bonus, bonus));
    const first = twin?.bonus ?? bonus;
    const part = twin ? twin.part : fitMeasure(season, ratings, outings, bonus);
    yield 0;
    const threshold = bonus.thresholds[tier] ?? 0;
    function opinion(teams: readonly number[]): number {
      if (!part) {
        const sum = sumOf(teams, (team) => ratingOf(ratings, team).rating);
        return 1.5 * Math.log((1 + sum) / (1 + 2 * ratings.fitted.typical));
      }
      const likely = sumOf(teams, part.of);
      const variance = (part.dispersion * (likely + threshold)) / 2;
      return (likely + 0.5 - threshold) / Math.sqrt(variance + threshold / 50);
    }
    const above =
      correctedByResults(outings, bonus.key, opinion, part ? 0.5 : 1.5) ??
      (part && opinion);
    fits.push({ bonus, first, part, threshold, above });
  }

  return (alliance) => {
    const robots = bestTwo(ratings, alliance);
    const teams = robots.map(({ team }) => team);
    const score = scoreBelief(ratings, robots);
    return fits.map(({ bonus, first, part, threshold, above }) => {
      const { key, label, unit } = bonus;
      const leastScore = leastScoreFor(season, bonus, threshold);
      // It is no likelier than the score that it takes, or than a lower threshold of the same thing.
      const limits = fits
        .filter((fit) => fit.first === first && fit.threshold <= threshold)
        .map((fit) =>
          fit.threshold && fit.above ? fit.above(teams) : Infinity,
        );
      limits.push((score.mean - leastScore) / Math.sqrt(score.variance));
      const facts = {
        key,
        label,
        needs: threshold ? counted(threshold, unit.one, unit.many) : undefined,
        likely: part && tidy(sumOf(teams, part.of)),
        chance:
          threshold && above
            ? tidy(chanceAbove(Math.min(...limits)))
            : undefined,
        leastScore,
      };
      return { ...facts, text: bonusText(facts) };
    });
  };
}
