import { inverse, Matrix } from "ml-matrix";
import type { Reading } from "./evidence";
import type { Belief } from "./model";
import { clamp } from "./numbers";
import type { FitState } from "./state";

/** Scouts miss more than they imagine, so a factor starts a little above 1. */
const usualFactor = 1.1;
const crewSpread = 0.12;
const ownSpread = 0.15;
/** As a share of the average rating. */
const uncreditedSpread = 0.12;
/** Any more scouts than this, those with the fewest entries, share the crew's factor. */
const mostScouts = 16;

/** What a robot made by one entry, once its scout's misses are allowed for. */
export function corrected(
  { typical, uncredited }: { typical: number; uncredited: number },
  { points, repeated, squares }: Reading,
  factor: number,
): Belief {
  const mean = points + (factor - 1) * repeated + (points > 0 ? uncredited : 0);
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
    for (const robot of robots) {
      const { length } = robot.counts;
      if (length === 0) continue;
      let mean = 0;
      let variance = partial ? state.typical ** 2 : 0;
      for (const { reading, by } of robot.counts) {
        const one = corrected(state, reading, by.factor);
        mean += one.mean / length;
        variance += one.variance / (length * length);
      }
      robot.seen = { mean, variance };
    }
}

/**
 * Finds how much each scout misses, by regressing what the entries leave of each score on what each
 * scout counted. The unknowns are the points that nobody is credited with, the crew's factor and
 * each scout's own.
 */
export function fitScouts(state: FitState): void {
  const checked = state.scouts
    .filter((scout) => scout.checked > 0)
    .sort((a, b) => b.checked - a.checked)
    .slice(0, mostScouts);
  if (checked.length === 0) return;
  const [uncredited, crew] = [0, 1];
  const columns = new Map(checked.map((scout, index) => [scout, index + 2]));
  const size = columns.size + 2;
  const normal = new Float64Array(size * size);
  const target = new Float64Array(size);
  type Term = { column: number; slope: number };
  function observe(terms: Term[], value: number, variance: number): void {
    for (const { column, slope } of terms) {
      target[column]! += (slope * value) / variance;
      for (const other of terms)
        normal[column * size + other.column]! +=
          (slope * other.slope) / variance;
    }
  }

  const just = (column: number): Term[] => [{ column, slope: 1 }];
  observe(just(uncredited), 0, (uncreditedSpread * state.typical) ** 2);
  observe(just(crew), usualFactor, crewSpread ** 2);
  for (const column of columns.values())
    observe([...just(column), { column: crew, slope: -1 }], 0, ownSpread ** 2);

  for (const { robots, score, surpriseVariance } of state.outings) {
    if (score === undefined) continue;
    const shared = { column: uncredited, slope: 0 };
    const terms = [shared];
    let left = score;
    for (const { counts, usual } of robots) {
      if (counts.length === 0) left -= usual;
      for (const { reading, by } of counts) {
        left -= (reading.points - reading.repeated) / counts.length;
        if (reading.points > 0) shared.slope += 1 / counts.length;
        const slope = reading.repeated / counts.length;
        terms.push({ column: columns.get(by) ?? crew, slope });
      }
    }
    if (terms.length > 1) observe(terms, left, surpriseVariance);
  }

  const covariance = inverse(Matrix.from1DArray(size, size, normal));
  const solved = covariance.mmul(Matrix.columnVector(target));
  state.uncredited = solved.get(uncredited, 0);
  for (const scout of state.scouts) {
    const column = columns.get(scout) ?? crew;
    scout.factor = clamp(solved.get(column, 0), 0.5, 3);
    scout.spread = Math.sqrt(
      covariance.get(column, column) + (column === crew ? ownSpread ** 2 : 0),
    );
  }
  correctCounts(state);
}
