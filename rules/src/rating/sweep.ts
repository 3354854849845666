import { matchVariance, uncreditedVariance, type Model } from "./model";
import type { FitState, OutingState, RobotState, TeamState } from "./state";

/** Evidence for changing one figure: the slope of the log-likelihood, and its curvature. */
export type Pull = { slope: number; curvature: number };
export type Pulls = Record<"noise" | "slack" | "rise", Pull>;

/** Beyond this many standard deviations a figure may be a mistake, and counts less and less. */
const suspect = 3;
const suspectSquared = suspect * suspect;
/** An entry this many standard deviations low starts to count less, as a low result does. */
const lowEntry = 1.5;

/**
 * Joins a team's starting guess with what its matches say. The guess is a gamma distribution, as
 * real ratings are: never negative, with a few far above the rest.
 */
export function believe(state: FitState, team: TeamState): void {
  const shape = 1 / (team.doubt ?? state.variety * state.variety);
  const lean = shape / (team.base * team.group.level) - team.weighted;
  const { weight, results, watched } = team;
  // This gives the mean, not the peak. An entry needs no correction: its noise grows with the rating.
  const unwatched = results > watched ? 1 - watched / results : 0;
  const learnt =
    (unwatched * weight) / (weight + shape / (team.mean * team.mean));
  const held = learnt < shape / 2 ? shape - learnt : shape / 2;
  const root = Math.sqrt(lean * lean + 4 * weight * held);
  const mean =
    lean > 0 ? (2 * held) / (lean + root) : (root - lean) / (2 * weight);
  team.mean = mean;
  team.variance = 1 / (weight + shape / (mean * mean));
}

/** Notes a squared miss, in variances, of which `share` is put down to the figure being pulled. */
function pullVariance(pull: Pull, share: number, squared: number): void {
  pull.slope +=
    share * ((squared < suspectSquared ? squared : suspectSquared) - 1);
  pull.curvature += share * share;
}

function pullRise(pull: Pull, gain: number, miss: number, doubt: number): void {
  pull.slope += (gain * miss) / doubt;
  pull.curvature += (gain * gain) / doubt;
}

/** Takes this match out of the team's rating, and works out what the robot likely made in it. */
function leaveOut(state: FitState, robot: RobotState, form: number): void {
  const { of: team, seen } = robot;
  const luck = form * form * matchVariance(state, team.mean);
  team.weight -= robot.weight;
  team.weighted -= robot.weighted;
  believe(state, team);
  const usual = form * team.mean;
  const variance = form * form * team.variance + luck;
  const trust = seen ? variance / (variance + seen.variance) : 0;
  robot.luck = luck;
  robot.usual = usual;
  robot.usualVariance = variance;
  robot.likely = seen ? usual + trust * (seen.mean - usual) : usual;
  robot.likelyVariance = (1 - trust) * variance;
}

/** Compares the score with what the robots likely made, and decides how far to trust it. */
function weighScore(
  model: Model,
  state: FitState,
  outing: OutingState,
  score: number,
  pulls: Pulls,
): void {
  let likely = 0;
  let variance = 0;
  let unseen = 0;
  let unseenLuck = 0;
  for (let at = 0; at < outing.robots.length; at++) {
    const robot = outing.robots[at]!;
    likely += robot.likely;
    variance += robot.likelyVariance;
    if (robot.seen) continue;
    unseen += robot.usual;
    unseenLuck += robot.luck;
  }
  const slack = uncreditedVariance(state, likely);
  variance += slack;
  const surprise = score - likely;
  const squared = (surprise * surprise) / variance;
  if (unseenLuck > 0) pullVariance(pulls.noise, unseenLuck / variance, squared);
  else pullVariance(pulls.slack, slack / variance, squared);

  if (surprise < 0 && unseenLuck > 0)
    variance *= Math.max(1, Math.sqrt(squared) / model.lowResult);
  else if (squared > suspectSquared) variance *= squared / suspectSquared;
  if (unseen > 0)
    pullRise(pulls.rise, unseen * outing.lateness, surprise, variance);
  outing.surprise = surprise;
  outing.surpriseVariance = variance;
}

/**
 * Puts the match back into the team's rating. It measures the robot twice: by what its scouts
 * counted, and by the score less what its partner likely made.
 */
function putBack(
  outing: OutingState,
  robot: RobotState,
  form: number,
  pulls: Pulls,
): void {
  const { of: team, seen } = robot;
  let { luck } = robot;
  let weight = 0;
  let weighted = 0;
  if (outing.score !== undefined) {
    weight = 1 / (outing.surpriseVariance - robot.likelyVariance);
    weighted = weight * (robot.likely + outing.surprise);
  }
  if (seen) {
    weight += 1 / seen.variance;
    weighted += seen.mean / seen.variance;
    const miss = seen.mean - robot.usual;
    const variance = robot.usualVariance + seen.variance;
    const squared = (miss * miss) / variance;
    pullVariance(pulls.noise, luck / variance, squared);
    pullRise(pulls.rise, robot.usual * outing.lateness, miss, variance);
    const limit = miss < 0 ? lowEntry : suspect;
    if (squared > limit * limit) luck *= Math.sqrt(squared) / limit;
  }
  const kept = form / (1 + weight * luck);
  robot.weight = weight * kept * form;
  robot.weighted = weighted * kept;
  team.weight += robot.weight;
  team.weighted += robot.weighted;
}

/** Goes through the matches once, judging each by all the others. Repeated, it settles on the best fit. */
export function sweep(model: Model, state: FitState): Pulls {
  const pulls: Pulls = {
    noise: { slope: 0, curvature: 0 },
    slack: { slope: 0, curvature: 0 },
    rise: { slope: 0, curvature: 0 },
  };
  for (const outing of state.outings) {
    const { robots, score } = outing;
    const form = outing.room * Math.exp(state.rise * outing.lateness);
    for (let at = 0; at < robots.length; at++)
      leaveOut(state, robots[at]!, form);
    if (score !== undefined) weighScore(model, state, outing, score, pulls);
    for (let at = 0; at < robots.length; at++) {
      putBack(outing, robots[at]!, form, pulls);
      believe(state, robots[at]!.of);
    }
  }
  return pulls;
}
