import type { Side } from "../records";
import { gameTiebreaks, type Season, type Tier } from "../season";
import { counted } from "../text";
import { leastScoreFor, measureSame } from "./bonusMeasures";

/** Whether some number of the season's fouls adds up to these points. */
function foulsCanMake(season: Season, points: number): boolean {
  const prices = season.elements
    .filter(({ awardedTo }) => awardedTo === "opponent")
    .flatMap((foul) =>
      typeof foul.points === "number"
        ? foul.points
        : Object.values(foul.points),
    );
  const reached = new Set([0]);
  for (const sum of reached)
    for (const price of prices)
      if (sum + price <= points) reached.add(sum + price);
  return reached.has(points);
}

function bonusProblem(
  season: Season,
  tier: Tier,
  { bonuses: earned, tiebreaks }: Side,
  score: number,
): string | undefined {
  if (!earned) return undefined;
  const bonuses = season.ranking?.bonuses ?? [];
  if (!earned.every((key) => bonuses.some((bonus) => bonus.key === key)))
    return `has a bonus that ${season.name} doesn't give`;
  for (const bonus of bonuses) {
    const { key, label, unit } = bonus;
    const threshold = bonus.thresholds[tier];
    if (!threshold) continue;
    const posted = gameTiebreaks(season).find((one) => measureSame(one, bonus));
    const reached = posted && tiebreaks?.[posted.key];
    const has = earned.includes(key);
    if (reached !== undefined && has !== reached >= threshold)
      return `has ${counted(reached, unit.one, unit.many)}, so it ${has ? "can't" : "must"} have ${label}`;
    if (!has) continue;
    const least = leastScoreFor(season, bonus, threshold);
    if (score < least)
      return `needs ${counted(least, "point")} for ${label}, but scored ${score}`;
    const easier = bonuses.find(
      (other) =>
        measureSame(other, bonus) &&
        (other.thresholds[tier] ?? Infinity) < threshold &&
        !earned.includes(other.key),
    );
    if (easier) return `can't have ${label} without ${easier.label}`;
  }
  return undefined;
}

/** Why no match could end like this for one alliance, in words that follow its name. */
export function whyImpossible(
  season: Season,
  tier: Tier,
  side: Side,
  disqualified: boolean,
): string | undefined {
  const { total, foulPoints = 0, auto = 0, tiebreaks = {} } = side;
  const figures = [total, foulPoints, auto, ...Object.values(tiebreaks)];
  if (!figures.every((n) => Number.isInteger(n) && n >= 0 && n <= 99_999))
    return "needs whole numbers from 0 to 99999";
  if (!foulsCanMake(season, foulPoints))
    return `can't have ${counted(foulPoints, "foul point")}: no fouls add up to that`;
  // A disqualified alliance's total is 0, and its other figures keep their values.
  if (disqualified && total === 0) return undefined;
  if (foulPoints > total)
    return `has ${counted(foulPoints, "foul point")} in a total of ${total}`;
  const score = total - foulPoints;
  if (auto > score)
    return `has ${counted(auto, "point")} in auto, but scored ${score} in all`;
  for (const tiebreak of gameTiebreaks(season)) {
    const amount = tiebreaks[tiebreak.key] ?? 0;
    if (leastScoreFor(season, tiebreak, amount) > score)
      return `scored ${score}, which is too few for “${tiebreak.label}: ${amount}”`;
  }
  return bonusProblem(season, tier, side, score);
}
