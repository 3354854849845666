import { logDensity } from "../rating/agreement";
import type { Belief } from "../rating/model";
import { sumOf } from "../rating/numbers";
import { scoutEquations, uncreditedSpread } from "../rating/scoutFactors";
import type { FitState } from "../rating/state";
import type { ScoutFactor } from "../rating/types";
import { seededRandom, type Random } from "../simulation/random";

type Kind = Belief & { share: number };

/** The factors of careful scouts, of those who miss a good deal, and of the odd one out. */
const kindsOfScout: Kind[] = [
  { share: 0.6, mean: 1.02, variance: 0.03 ** 2 },
  { share: 0.37, mean: 1.35, variance: 0.15 ** 2 },
  { share: 0.03, mean: 1.3, variance: 0.6 ** 2 },
];
const rounds = 1000;

/** One value from what is believed of a figure of one of these kinds, once `seen` is known. */
function drawOne(kinds: readonly Kind[], seen: Belief, random: Random): number {
  const supports = kinds.map(
    ({ share, mean, variance }) =>
      Math.log(share) +
      logDensity({ mean, variance: variance + seen.variance }, seen.mean),
  );
  const most = Math.max(...supports);
  const weightOf = (support: number): number => Math.exp(support - most);
  let lot = random.between(0, sumOf(supports, weightOf));
  const drawn = supports.findIndex((support) => (lot -= weightOf(support)) < 0);
  const { mean, variance } = kinds.at(drawn)!;
  const trust = variance / (variance + seen.variance);
  const spread = Math.sqrt((1 - trust) * variance);
  return mean + trust * (seen.mean - mean) + spread * random.normal();
}

/**
 * Many factors that each scout could have, each as often as it is likely (Gibbs sampling). The
 * rating shares an alliance's shortfall between its two scouts, which would blame a careful one.
 * This asks which of them it was.
 */
export function drawFactors(state: FitState): Map<ScoutFactor, number[]> {
  const { columns, normal, target } = scoutEquations(state);
  const uncredited = [
    { share: 1, mean: 0, variance: (uncreditedSpread * state.typical) ** 2 },
  ];
  const values = target.map((_, column): number => (column === 0 ? 0 : 1));
  const draws = target.map((): number[] => []);
  const random = seededRandom(1);
  for (let round = 0; round < rounds; round++)
    normal.forEach((row, column) => {
      const weight = row[column]! + 1e-9;
      let left = target[column]!;
      for (let other = 0; other < row.length; other++)
        if (other !== column) left -= row[other]! * values[other]!;
      const seen = { mean: left / weight, variance: 1 / weight };
      const value = drawOne(
        column === 0 ? uncredited : kindsOfScout,
        seen,
        random,
      );
      values[column] = value;
      draws[column]!.push(Math.max(0.2, value));
    });
  return new Map(
    [...columns].map(([scout, column]) => [scout, draws[column]!]),
  );
}
