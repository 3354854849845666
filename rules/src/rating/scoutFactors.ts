import { Matrix, solve } from "ml-matrix";
import type { Reading } from "./evidence";
import type { Belief } from "./model";
import { clamp } from "./numbers";
import type { FitState } from "./state";
import type { ScoutFactor } from "./types";

/** Scouts miss more than they imagine, so a factor starts a little above 1. */
const usualFactor = 1.1;
const crewSpread = 0.12;
const ownSpread = 0.15;
/** How many points a robot may add that no entry shows, as a share of the average rating. */
export const uncreditedSpread = 0.15;
/** Any more scouts than this, those with the fewest entries, share the crew's factor. */
const mostScouts = 16;

/**
 * What a scout's misses are in proportion to. That is mostly what they counted, but a low count is
 * partly low because of the misses, so it is drawn a little toward the average.
 */
function missable(typical: number, { points, repeated }: Reading): number {
  return points > 0 ? 0.9 * repeated + 0.1 * typical : 0;
}

/** What a robot made by one entry, once its scout's misses are allowed for. */
export function corrected(
  { typical, uncredited }: { typical: number; uncredited: number },
  reading: Reading,
  factor: number,
): Belief {
  const { points, squares } = reading;
  const missed = (factor - 1) * missable(typical, reading);
  const mean = points > 0 ? points + missed + uncredited : 0;
  // Each action is missed or not by chance, and even a careful scout slips now and then.
  const slips = 0.05 + (factor > 1 ? factor * (factor - 1) : 0);
  return {
    mean: mean > 0 ? mean : 0,
    variance: slips * (squares + 0.01 * typical * typical),
  };
}

/** Works out each watched robot's `seen` from the scouts' factors as they stand. */
export function correctCounts(state: FitState): void {
  for (const { robots, partial } of state.outings)
    for (let place = 0; place < robots.length; place++) {
      const robot = robots[place]!;
      const { length } = robot.counts;
      if (length === 0) continue;
      let mean = 0;
      let variance = partial ? state.typical ** 2 : 0;
      for (let at = 0; at < length; at++) {
        const { reading, by } = robot.counts[at]!;
        const one = corrected(state, reading, by.factor);
        mean += one.mean / length;
        variance += one.variance / (length * length);
      }
      robot.seen = { mean, variance };
    }
}

/**
 * The normal equations of a regression of what the entries leave of each score on what each scout
 * counted. Column 0 is the points that nobody is credited with, and 1 the crew's factor.
 */
export type ScoutEquations = {
  columns: Map<ScoutFactor, number>;
  normal: number[][];
  target: number[];
};
type Term = { column: number; slope: number };
const [uncredited, crew] = [0, 1];

function observe(
  { normal, target }: ScoutEquations,
  terms: Term[],
  value: number,
  variance: number,
): void {
  terms.forEach(({ column, slope }) => {
    const weight = slope / variance;
    const row = normal[column]!;
    target[column]! += weight * value;
    for (let at = 0; at < terms.length; at++)
      row[terms[at]!.column]! += weight * terms[at]!.slope;
  });
}

export function scoutEquations(state: FitState): ScoutEquations {
  const checked = state.scouts
    .filter((scout) => scout.checked > 0)
    .sort((a, b) => b.checked - a.checked)
    .slice(0, mostScouts);
  const columns = new Map(checked.map((scout, index) => [scout, index + 2]));
  const size = columns.size + 2;
  const target = Array<number>(size).fill(0);
  const equations = { columns, target, normal: target.map(() => [...target]) };
  for (const { robots, score, surpriseVariance } of state.outings) {
    if (score === undefined) continue;
    const shared = { column: uncredited, slope: 0 };
    const terms = [shared];
    let left = score;
    robots.forEach(({ counts, usual }) => {
      if (counts.length === 0) left -= usual;
      const share = 1 / counts.length;
      counts.forEach(({ reading, by }) => {
        const column = columns.get(by) ?? crew;
        const slope = share * missable(state.typical, reading);
        left -= share * reading.points - slope;
        if (reading.points > 0) shared.slope += share;
        terms.push({ column, slope });
      });
    });
    if (terms.length > 1) observe(equations, terms, left, surpriseVariance);
  }
  return equations;
}

/** Finds how much each scout misses. Each one's factor is held toward the crew's. */
export function fitScouts(state: FitState): void {
  if (state.scouts.every(({ checked }) => checked === 0)) return;
  const equations = scoutEquations(state);
  const { columns, normal, target } = equations;
  const just = (column: number): Term[] => [{ column, slope: 1 }];
  observe(
    equations,
    just(uncredited),
    0,
    (uncreditedSpread * state.typical) ** 2,
  );
  observe(equations, just(crew), usualFactor, crewSpread ** 2);
  const lessCrew = { column: crew, slope: -1 };
  for (const column of columns.values())
    observe(equations, [...just(column), lessCrew], 0, ownSpread ** 2);

  const solved = solve(normal, Matrix.columnVector(target));
  state.uncredited = solved.get(uncredited, 0);
  for (const scout of state.scouts)
    scout.factor = clamp(solved.get(columns.get(scout) ?? crew, 0), 0.5, 3);
  correctCounts(state);
}
