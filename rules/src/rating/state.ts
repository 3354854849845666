import { endedEarly } from "../stats";
import {
  hasEvidence,
  isWatched,
  onField,
  type Outing,
  type Reading,
} from "./evidence";
import type { Belief, Model } from "./model";
import { averageOf } from "./numbers";
import type { ScoutFactor } from "./types";

/** Teams whose starting guesses rise and fall together: those seen earlier, or the rest. */
export type Group = {
  level: number;
  /** What earlier competitions suggest for `level`. */
  expected?: number;
};

export type TeamState = Belief & {
  team: number;
  group: Group;
  /** The starting guess is this times the group's level. */
  base: number;
  /** The guess's variance as a share of its square. Absent for a team not seen earlier. */
  doubt?: number;
  /** The sums of its robots' `weight` and `weighted`. */
  weight: number;
  weighted: number;
  results: number;
  watched: number;
};

/** One robot in one match. */
export type RobotState = {
  of: TeamState;
  counts: { reading: Reading; by: ScoutFactor }[];
  /** What its scouts counted, corrected. Absent if nobody watched. */
  seen?: Belief;
  /** What this match says of the rating: one over a variance, and a value times that. */
  weight: number;
  weighted: number;
  /** Its points in this match, as the team's other matches suggest them. */
  usual: number;
  usualVariance: number;
  /** The part of `usualVariance` that is the match's own luck. */
  luck: number;
  /** The same once `seen` is taken into account. */
  likely: number;
  likelyVariance: number;
};

export type OutingState = {
  robots: RobotState[];
  score?: number;
  /** How late in the competition it was. The average is 0. */
  lateness: number;
  /** What its robots score here as a multiple of their ratings, apart from lateness. */
  room: number;
  /** An entry that was ended early says little. */
  partial: boolean;
  /** The score less what its robots likely made, and the variance to expect of that. */
  surprise: number;
  surpriseVariance: number;
};

export type FitState = {
  teams: TeamState[];
  outings: OutingState[];
  scouts: ScoutFactor[];
  known: Group;
  newcomers: Group;
  typical: number;
  variety: number;
  noise: number;
  slack: number;
  rise: number;
  uncredited: number;
};

/** How far a score is from the sum of true contributions, until results and entries show it. */
export const usualSlack = 0.15;

/** The average robot's points, with any that are far above the rest cut down. */
function roughAverage(outings: readonly OutingState[]): number {
  const points = outings
    .flatMap(({ score, robots }) =>
      score === undefined
        ? robots.flatMap(({ counts }) => counts[0]?.reading.points ?? [])
        : score / robots.length,
    )
    .sort((a, b) => a - b);
  const high = points[Math.floor(0.75 * (points.length - 1))];
  return averageOf(points, (each) => Math.min(each, 4 * (high || each)));
}

/** The fit before it has learnt anything. `earlier` holds each team's last rating this season. */
export function startingState(
  model: Model,
  all: readonly Outing[],
  earlier: ReadonlyMap<number, Belief>,
): FitState {
  const known: Group = { level: 1 + model.growth, expected: 1 + model.growth };
  const newcomers: Group = { level: 0 };
  const teams = new Map<number, TeamState>();
  function teamState(team: number): TeamState {
    let state = teams.get(team);
    if (state) return state;
    const last = earlier.get(team);
    state = {
      team,
      group: last ? known : newcomers,
      base: last?.mean ?? 1,
      doubt: last && last.variance / last.mean ** 2 + model.change ** 2,
      mean: 0,
      variance: 0,
      weight: 0,
      weighted: 0,
      results: 0,
      watched: 0,
    };
    teams.set(team, state);
    return state;
  }
  for (const { robots } of all) for (const { team } of robots) teamState(team);

  const scouts = new Map<string, ScoutFactor>();
  function scoutState(scout: string): ScoutFactor {
    let state = scouts.get(scout);
    if (!state) scouts.set(scout, (state = { scout, factor: 1, checked: 0 }));
    return state;
  }

  const perRound = Math.max(3, teams.size / 4);
  let played = 0;
  const outings = all.filter(hasEvidence).map((outing): OutingState => {
    const { score, match } = outing;
    if (score !== undefined && match?.level !== "playoff") played++;
    const robots = onField(outing.robots).map((robot): RobotState => {
      const of = teamState(robot.team);
      const counts = robot.readings.map((reading) => {
        const by = scoutState(reading.scout);
        if (score !== undefined) by.checked++;
        return { reading, by };
      });
      if (score !== undefined) of.results++;
      if (isWatched(robot)) of.watched++;
      return {
        of,
        counts,
        seen: undefined,
        weight: 0,
        weighted: 0,
        usual: 0,
        usualVariance: 0,
        luck: 0,
        likely: 0,
        likelyVariance: 0,
      };
    });
    const first = robots[0]?.counts[0]?.reading.entry;
    const lacksPartner = score !== undefined && robots.length === 1;
    return {
      robots,
      score,
      lateness: Math.log(1 + Math.ceil(played / 2) / perRound),
      room: lacksPartner ? model.alone : 1,
      partial: !!first && endedEarly(first),
      surprise: 0,
      surpriseVariance: 1,
    };
  });
  const middle = averageOf(outings, ({ lateness }) => lateness);
  for (const outing of outings) outing.lateness -= middle;

  if (earlier.size > 0)
    newcomers.expected = averageOf([...earlier.values()], ({ mean }) => mean);
  const typical =
    outings.length > 0 ? roughAverage(outings) : (newcomers.expected ?? 0);
  newcomers.level = Math.max(0.01, typical);
  return {
    teams: [...teams.values()],
    outings,
    scouts: [...scouts.values()],
    known,
    newcomers,
    typical: Math.max(1, typical),
    variety: model.variety,
    noise: model.noise,
    slack: usualSlack,
    rise: model.rise,
    uncredited: 0,
  };
}
