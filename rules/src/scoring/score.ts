import type { ScoringElement, Season, Section } from "../season";
import { maxOf } from "../season/maxOf";

export { maxOf };

/** One alliance's column: element key → count, 0 or 1, or option index. A missing key is 0. */
export type Counts = Readonly<Record<string, number>>;

/** Both alliances' columns. */
export type Columns = { red: Counts; blue: Counts };

export type Tally = Record<Section, number> & {
  /** Points this column earns its own alliance. */
  own: number;
  /** Points this column hands to the other alliance. */
  given: number;
};

export type AllianceScore = Tally & { received: number; total: number };

export function pointsFor(element: ScoringElement, value: number): number {
  if (typeof element.points !== "number")
    return Object.values(element.points)[value] ?? 0;
  return Math.min(value, maxOf(element)) * element.points;
}

export function comboPoints(
  combo: Season["combos"][number],
  counts: Counts,
): number {
  return combo.when.every(({ key, atLeast }) => (counts[key] ?? 0) >= atLeast)
    ? combo.points
    : 0;
}

export function tally(season: Season, counts: Counts): Tally {
  const sum: Tally = {
    auto: 0,
    teleop: 0,
    endgame: 0,
    penalty: 0,
    own: 0,
    given: 0,
  };
  for (const element of season.elements) {
    const points = pointsFor(element, counts[element.key] ?? 0);
    if (element.awardedTo === "opponent") sum.given += points;
    else sum[element.period] += points;
  }
  for (const combo of season.combos)
    sum[combo.period] += comboPoints(combo, counts);
  sum.own = sum.auto + sum.teleop + sum.endgame + sum.penalty;
  return sum;
}

export function scoreMatch(
  season: Season,
  sheet: Columns,
): { red: AllianceScore; blue: AllianceScore } {
  const red = tally(season, sheet.red);
  const blue = tally(season, sheet.blue);
  return {
    red: { ...red, received: blue.given, total: red.own + blue.given },
    blue: { ...blue, received: red.given, total: blue.own + red.given },
  };
}
