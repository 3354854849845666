import { measured } from "../scoring";
import { countsFromEvents } from "../scouting";
import { gameTiebreaks, type Season, type Tiebreak } from "../season";
import { counted } from "../text";
import { onField, type Outing } from "./evidence";
import { bestTwo, ratingOf, scoreBelief } from "./forecast";
import { chanceAbove, chanceText, sumOf, tidy } from "./numbers";
import { fitPart, type Part } from "./parts";
import type { RatingInput, Ratings } from "./types";

export type Bonus = NonNullable<Season["ranking"]>["bonuses"][number];
type Measure = Pick<Tiebreak, "measure" | "of" | "atLeast">;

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

export function measureSame(a: Measure, b: Measure): boolean {
  const text = ({ measure, of = [], atLeast = 1 }: Measure): string =>
    [measure, atLeast, ...[...of].sort()].join();
  return text(a) === text(b);
}

/** The fewest points with which an alliance can reach `amount` of a bonus's or tiebreak's measure. */
export function leastScoreFor(
  season: Season,
  { measure, of = [] }: Measure,
  amount: number,
): number {
  const worths = [...season.elements, ...season.combos]
    .filter(({ key }) => of.includes(key))
    .flatMap((source) => {
      if ("awardedTo" in source && source.awardedTo === "opponent") return 0;
      if (measure !== "count") return 1;
      return typeof source.points === "number"
        ? source.points
        : (Object.values(source.points).slice(1) as number[]);
    });
  return worths.length > 0 ? amount * Math.min(...worths) : 0;
}

function fitMeasure(
  season: Season,
  ratings: Ratings,
  outings: readonly Outing[],
  bonus: Bonus,
): Part | undefined {
  const posted = gameTiebreaks(season).find((one) => measureSame(one, bonus));
  const isUnlimited = season.elements.some(
    ({ key, kind, max }) => bonus.of.includes(key) && kind === "count" && !max,
  );
  return fitPart(outings, {
    ofResult: ({ side }) => posted && side?.tiebreaks?.[posted.key],
    ofEntry({ entry: { events = [], noShow } }) {
      const whole = events.map((tap) => ({ ...tap, count: tap.count ?? 1 }));
      return noShow
        ? 0
        : measured(season, bonus, countsFromEvents(season, whole));
    },
    // What can be done only a few times sets good robots less far apart.
    size: (team) => ratingOf(ratings, team).rating ** (isUnlimited ? 1.2 : 0.4),
    firmness: 8,
  });
}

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
export function fitBonuses(
  { season, tier = "regular" }: RatingInput,
  ratings: Ratings,
  outings: readonly Outing[],
): (teams: readonly number[]) => BonusChance[] {
  const bonuses = season.ranking?.bonuses ?? [];
  const parts = new Map<Bonus, Part | undefined>();
  const fits = bonuses.map((bonus) => {
    const first = bonuses.find((other) => measureSame(other, bonus)) ?? bonus;
    if (!parts.has(first))
      parts.set(first, fitMeasure(season, ratings, outings, first));
    const part = parts.get(first);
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
    return { bonus, first, part, threshold, above };
  });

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
