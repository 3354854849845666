import { shippedSeasons } from "../../season";
import {
  simulateCompetition,
  simulateCrew,
  trueRatings,
  type SimulatedScout,
  type SimulationOptions,
} from "../../simulation";
import { seededRandom } from "../../simulation/random";
import { averageOf } from "../numbers";
import { rateTeams } from "../rateTeams";
import { opr } from "./baselines";

const [current, previous] = shippedSeasons();

export const qualifier: SimulationOptions = { season: current! };

/** Another game, a longer event, two tiers of robots, and more than twice the breakdowns. */
export const twoTiers: SimulationOptions = {
  season: previous!,
  teams: 40,
  rounds: 6,
  pace: 18,
  variety: 0.3,
  elite: 0.2,
  unevenness: 0.15,
  breakdowns: 0.25,
};

export const seeds = (count: number) =>
  Array.from({ length: count }, (_, index) => index + 1);

/** Scouts who each miss 0 to 30% of attempts. */
export function crewOf(size: number, seed: number): SimulatedScout[] {
  const random = seededRandom(seed, 30);
  return seeds(size).map((place) => ({
    name: `Scout ${place}`,
    misses: random.between(0, 0.3),
  }));
}

/** For each size of crew: the squared error of ratings as a share of OPR's, and how often the spread holds the truth. */
export function ratingTrial(options: SimulationOptions, runs: number) {
  const events = seeds(runs).map((seed) => {
    const event = simulateCompetition({ ...options, seed });
    return { event, truth: trueRatings(event), byOpr: opr(event.matches) };
  });
  return [0, 1, 2, 4].map((scouts) => {
    const teams = events.flatMap(({ event, truth, byOpr }) => {
      const entries = simulateCrew(event, crewOf(scouts, event.seed));
      return rateTeams({ ...event, entries }).teams.map(
        ({ team, rating, spread }) => ({
          miss: Math.abs(rating - truth.get(team)!),
          oprMiss: byOpr(team) - truth.get(team)!,
          spread,
        }),
      );
    });
    const within = (spreads: number) =>
      averageOf(teams, ({ miss, spread }) => Number(miss <= spreads * spread));
    return {
      scouts,
      error:
        averageOf(teams, ({ miss }) => miss ** 2) /
        averageOf(teams, ({ oprMiss }) => oprMiss ** 2),
      withinOne: within(1),
      withinTwo: within(2),
    };
  });
}
