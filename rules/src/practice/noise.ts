export type Sample = {
  count: number;
  mean: number;
  /** The standard deviation. One value has none. */
  spread: number | undefined;
};

export function sampleOf(values: readonly number[]): Sample {
  const count = values.length;
  const mean = values.reduce((sum, value) => sum + value, 0) / (count || 1);
  const squares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  const spread = count > 1 ? Math.sqrt(squares / (count - 1)) : undefined;
  return { count, mean, spread };
}

/** Student's t for 95%, two-sided, by degrees of freedom. */
// prettier-ignore
const tTable = [
  [120, 1.98], [60, 2], [30, 2.042], [20, 2.086], [15, 2.131], [12, 2.179], [10, 2.228], [9, 2.262],
  [8, 2.306], [7, 2.365], [6, 2.447], [5, 2.571], [4, 2.776], [3, 3.182],
] as const;
const tForTwoDegrees = 4.303;

/** Between two lines of the table it takes the more cautious. */
function tFor(degrees: number): number {
  return (
    tTable.find(([least]) => degrees + 1e-9 >= least)?.[1] ?? tForTwoDegrees
  );
}

const fewestRuns = 3;

/**
 * The gap between two means that luck alone exceeds only 1 time in 20. Undefined when there are too
 * few runs to say. It is the wider of Welch's interval and the pooled one: scores come in steps, so a
 * few runs are often alike by chance, and Welch's alone would take that for steadiness.
 */
export function noiseBetween(a: Sample, b: Sample): number | undefined {
  const fewer = Math.min(a.count, b.count);
  if (fewer < fewestRuns) return undefined;
  const [varianceA, varianceB] = [(a.spread ?? 0) ** 2, (b.spread ?? 0) ** 2];
  // Shuffled, three alike and three others alike fall apart like that 1 time in 10.
  if (varianceA + varianceB === 0) return fewer > fewestRuns ? 0 : undefined;

  const [errorA, errorB] = [varianceA / a.count, varianceB / b.count];
  const welchDegrees =
    (errorA + errorB) ** 2 /
    (errorA ** 2 / (a.count - 1) + errorB ** 2 / (b.count - 1));
  const degrees = a.count + b.count - 2;
  const pooled =
    ((a.count - 1) * varianceA + (b.count - 1) * varianceB) / degrees;
  return Math.max(
    tFor(welchDegrees) * Math.sqrt(errorA + errorB),
    tFor(degrees) * Math.sqrt(pooled * (1 / a.count + 1 / b.count)),
  );
}
