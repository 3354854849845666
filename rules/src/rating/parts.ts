import { onField, type Outing, type Reading } from "./evidence";
import { averageOf, sumOf } from "./numbers";

/** How to read one part of the game, such as auto points, from a result and from an entry. */
export type PartSource = {
  ofResult(outing: Outing): number | undefined;
  ofEntry(reading: Reading): number;
  /** What a team's part is thought to be in proportion to, before any of it has been seen. */
  size(team: number): number;
  /** How many matches that first thought is worth. */
  firmness: number;
  /** How much a result says of its robots, where an entry says 1. */
  resultWeight?: number;
};

export type Part = {
  of(team: number): number;
  /** The variance of an alliance's next figure, divided by its mean. */
  dispersion: number;
};

/**
 * Shares one part of the game among the robots, by ridge regression toward each team's `size`.
 * Absent when neither a result nor an entry has the part.
 */
export function fitPart(
  outings: readonly Outing[],
  { ofResult, ofEntry, size, firmness, resultWeight = 1 }: PartSource,
): Part | undefined {
  type Figure = { value: number; size: number; weight: number; left: number };
  const figures: Figure[] = [];
  const teams = new Map<number, { own: number; figures: Figure[] }>();
  function note(
    robots: readonly { team: number }[],
    value: number,
    weight = 1,
  ): void {
    const figure = { value, size: 0, weight: weight / robots.length, left: 0 };
    figures.push(figure);
    for (const { team } of robots) {
      figure.size += size(team);
      const held = teams.get(team);
      if (held) held.figures.push(figure);
      else teams.set(team, { own: 0, figures: [figure] });
    }
  }

  for (const outing of outings) {
    const robots = onField(outing.robots);
    const counts = robots.map(({ readings }) =>
      readings.length > 0 ? averageOf(readings, ofEntry) : undefined,
    );
    const posted = ofResult(outing);
    const unseen = robots.filter((_, place) => counts[place] === undefined);
    const rest =
      posted === undefined ? 0 : posted - sumOf(counts, (count) => count ?? 0);
    if (posted !== undefined && unseen.length > 0)
      note(unseen, Math.max(0, rest), resultWeight);
    // With every robot watched, they share what the scouts missed.
    const missed = unseen.length > 0 ? 0 : rest / robots.length;
    robots.forEach((robot, place) => {
      const count = counts[place];
      if (count !== undefined) note([robot], Math.max(0, count + missed));
    });
  }
  if (figures.length === 0) return undefined;

  const total = sumOf(figures, ({ value }) => value);
  const rate = total / (sumOf(figures, (figure) => figure.size) || 1);
  for (const figure of figures) figure.left = figure.value - rate * figure.size;
  let learnt = 0;
  for (let pass = 0; pass < 4; pass++) {
    learnt = 0;
    for (const team of teams.values()) {
      let pull = -firmness * team.own;
      let weight = firmness;
      for (const figure of team.figures) {
        pull += figure.weight * figure.left;
        weight += figure.weight;
      }
      const step = pull / weight;
      team.own += step;
      for (const figure of team.figures) figure.left -= step;
      learnt += 1 - firmness / weight;
    }
  }

  // The fit has seen these figures, so it misses new ones by more (generalised cross-validation).
  const flattery = Math.max(0.3, 1 - learnt / figures.length) ** 2;
  const missed = sumOf(figures, ({ left }) => left * left) / flattery;
  // Four imagined figures that miss by half keep a few lucky ones from promising too much.
  const mean = total / figures.length;
  return {
    of: (team) => Math.max(0, rate * size(team) + (teams.get(team)?.own ?? 0)),
    dispersion: total > 0 ? (missed + mean ** 2) / (total + 4 * mean) : 0,
  };
}
