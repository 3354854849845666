import type { Outing } from "./evidence";
import type { Belief, Model } from "./model";
import { averageOf, clamp } from "./numbers";
import { correctCounts, fitScouts } from "./scoutFactors";
import { startingState, usualSlack, type FitState, type Group } from "./state";
import { believe, sweep, type Pull } from "./sweep";

const sweeps = 7;
/** How many observations the starting value of each spread is worth. */
const firmness = { noise: 30, variety: 30, slack: 3 };
const riseSpread = 0.04;
/** How far a competition's level may be from what earlier ones suggest, as a share. */
export const levelSpread = 0.2;

/** One step of Fisher scoring on the logarithm of a spread, which is held toward its usual value. */
function adjusted(
  spread: number,
  usual: number,
  held: number,
  { slope, curvature }: Pull,
): number {
  const step =
    (slope - 2 * held * Math.log(spread / usual)) / (curvature + held);
  return clamp(spread * Math.exp(clamp(step, -1, 1) / 2), usual / 5, usual * 4);
}

/** Moves a group's starting guesses toward what its teams turn out to score. */
function adjustLevel(state: FitState, group: Group): void {
  let curvature = group.expected ? 1 / levelSpread ** 2 : 0;
  let slope = curvature * Math.log((group.expected ?? 1) / group.level);
  for (const team of state.teams) {
    if (team.group !== group || team.results + team.watched === 0) continue;
    const shape = 1 / (team.doubt ?? state.variety ** 2);
    slope += shape * (team.mean / (team.base * group.level) - 1);
    curvature += shape;
  }
  if (curvature > 0)
    group.level = Math.max(
      0.01,
      group.level * clamp(1 + slope / curvature, 0.5, 2),
    );
}

function varietyPull({ teams, newcomers, variety }: FitState): Pull {
  const pull = { slope: 0, curvature: 0 };
  const guessed = (variety * newcomers.level) ** 2;
  for (const { group, mean, weight } of teams) {
    if (group !== newcomers) continue;
    const learnt = 1 - 1 / (1 + weight * guessed);
    const ratio = mean / newcomers.level;
    // A gamma distribution's deviance stands where a normal one has the squared distance.
    pull.slope += (2 * (ratio - 1 - Math.log(ratio))) / variety ** 2 - learnt;
    pull.curvature += learnt ** 2;
  }
  return pull;
}

/** Fits one competition. Its time grows in step with the number of matches and entries. */
export function fitCompetition(
  model: Model,
  outings: readonly Outing[],
  earlier: ReadonlyMap<number, Belief>,
): FitState {
  const state = startingState(model, outings, earlier);
  const believeAll = (): void =>
    state.teams.forEach((team) => believe(state, team));
  correctCounts(state);
  believeAll();
  for (let done = 1; done <= sweeps; done++) {
    const pulls = sweep(model, state);
    if (done === sweeps) break;
    adjustLevel(state, state.known);
    adjustLevel(state, state.newcomers);
    if (done % 2 === 1) fitScouts(state);
    // The first sweep's misses come from knowing nothing yet.
    if (done > 1) {
      const all = { ...pulls, variety: varietyPull(state) };
      const usual = { ...model, slack: usualSlack };
      for (const name of ["noise", "slack", "variety"] as const)
        state[name] = adjusted(
          state[name],
          usual[name],
          firmness[name],
          all[name],
        );
      const { slope, curvature } = pulls.rise;
      state.rise +=
        (slope + (model.rise - state.rise) / riseSpread ** 2) /
        (curvature + 1 / riseSpread ** 2);
      state.rise = clamp(state.rise, -0.2, 0.3);
    }
    believeAll();
    if (state.teams.length > 0)
      state.typical = Math.max(
        1,
        averageOf(state.teams, ({ mean }) => mean),
      );
  }
  return state;
}
