import { periodAt, periodStarts } from "../clock";
import type { Alliance, MatchEvent } from "../records";
import { seasonDetails, type ScoutingAction, type Season } from "../season";
import type { Move } from "./moves";
import type { Random } from "./random";

/** What kind of robots come to a simulated competition. */
export type FieldOfRobots = {
  /** How many of the season's main action an average robot scores in a match. */
  pace: number;
  /** How much robots differ: the spread of the logarithm of their pace. */
  variety: number;
  /** The share of robots that are three times as fast as the rest. */
  elite: number;
  /** How much one robot's pace differs between matches, on the same scale. */
  unevenness: number;
  /** The average robot's chance of stopping in a match. */
  breakdowns: number;
};

export const usualRobots: FieldOfRobots = {
  pace: 9,
  variety: 0.65,
  elite: 0,
  unevenness: 0.25,
  breakdowns: 0.1,
};

export type SimulatedRobot = {
  team: number;
  /** Points from cycles in an average match without a stop. */
  cyclePoints: number;
  autoShare: number;
  accuracy: number;
  taskChance: number;
  unevenness: number;
  breakdownChance: number;
  foulChance: number;
  /** From 0 to 1, which picks one of the season's start sides. */
  startSide: number;
};

/** The Season record puts what happens most nearest the scout's thumb. */
const cycleShares = { thumb: 1, near: 0.12, far: 0.03 };
const taskShares = { thumb: 1, near: 1, far: 0.2 };

export function buildRobot(
  moves: readonly Move[],
  team: number,
  field: FieldOfRobots,
  random: Random,
): SimulatedRobot {
  const tier = (random.chance(field.elite) ? 3 : 1) / (1 + 2 * field.elite);
  const strength = tier * random.factor(field.variety);
  const skill = strength / (1 + strength);
  const mainWorth = moves.find(({ kind }) => kind === "cycle")?.worth ?? 0;
  return {
    team,
    cyclePoints: strength * field.pace * mainWorth,
    autoShare: random.between(0, 0.6) * skill,
    accuracy: 0.35 + 0.5 * skill + random.between(0, 0.15),
    taskChance: Math.min(0.97, skill + random.between(0, 0.4)),
    unevenness: field.unevenness * random.between(0.6, 1.4),
    breakdownChance: Math.min(0.6, field.breakdowns * random.factor(0.8)),
    foulChance: Math.min(0.8, 0.15 * random.factor(0.8)),
    startSide: random.between(0, 1),
  };
}

/** An event at a time to a tenth of a second. */
export function eventAt(
  season: Season,
  time: number,
  key: string,
  count = 1,
): MatchEvent {
  const t = Math.floor(time * 10 + 1e-6) / 10;
  return { t, period: periodAt(season, t), key, count };
}

/** Plays one match, without the alliance's payouts, and gives the robot's contribution. It adds what it does to `events`. */
export function playRobot(
  season: Season,
  moves: readonly Move[],
  robot: SimulatedRobot,
  random: Random,
  events?: MatchEvent[],
): number {
  let contribution = 0;
  const { end } = periodStarts(season);
  const stopsAt = random.chance(robot.breakdownChance)
    ? random.between(0, 0.8 * end)
    : end;
  const resumesAt = random.chance(0.3) ? random.between(stopsAt, end) : end;
  const isRunning = (time: number): boolean =>
    time < stopsAt || time > resumesAt;
  function note(time: number, role: ScoutingAction["role"], count = 1): void {
    if (!events || count === 0 || time >= end) return;
    const key = season.actions.find((action) => action.role === role)?.key;
    if (key) events.push(eventAt(season, time, key, count));
  }
  note(stopsAt, "stopped");
  note(resumesAt, "resumed");

  const shareOf = ({ kind, action, half }: Move): number =>
    kind === "cycle"
      ? cycleShares[action.zone] *
        (half === "auto" ? robot.autoShare : 1 - robot.autoShare)
      : 0;
  const allShares = moves.reduce((sum, move) => sum + shareOf(move), 0);
  const points = robot.cyclePoints * random.factor(robot.unevenness);

  function cycle(move: Move): void {
    const { action, when, worth } = move;
    const accuracy = action.role === "made" ? robot.accuracy : 1;
    const wanted = (points * shareOf(move)) / allShares / worth;
    const volleys = Math.floor(
      wanted / (action.maxCount * accuracy) + random.between(0, 1),
    );
    for (let volley = 0; volley < volleys; volley++) {
      const through = (volley + random.between(0.2, 0.8)) / volleys;
      const time = when.from + (when.to - when.from) * (0.1 + 0.8 * through);
      if (!isRunning(time)) continue;
      const made = random.successes(action.maxCount, accuracy);
      if (made > 0) events?.push(eventAt(season, time, action.key, made));
      note(time, "missed", action.maxCount - made);
      contribution += made * worth;
    }
  }

  const filledBy = new Map<Move["fills"], Move>();
  function attempt(move: Move, chance: number): void {
    // Two tasks that fill one element are options of one choice.
    if (move.fills && (filledBy.get(move.fills) ?? move) !== move) return;
    const time = random.between(move.when.from, move.when.to);
    if (!random.chance(chance) || !isRunning(time)) return;
    events?.push(eventAt(season, time, move.action.key, move.count));
    filledBy.set(move.fills, move);
    contribution += move.worth;
  }

  let { foulChance } = robot;
  for (const move of moves) {
    if (move.kind === "cycle") cycle(move);
    if (move.kind === "task") {
      const chance = robot.taskChance * taskShares[move.action.zone];
      for (let left = move.times; left > 0; left--)
        attempt(move, chance / move.times);
    }
    if (move.kind === "foul") {
      attempt(move, foulChance);
      // A season lists its graver fouls later.
      foulChance /= 5;
    }
  }
  events?.sort((a, b) => a.t - b.t);
  return contribution;
}

/** Where a robot starts, against its wall, from the top left of the field drawing. */
export function startPositionOf(
  season: Season,
  robot: SimulatedRobot,
  alliance: Alliance,
  random: Random,
): [number, number] {
  const { size } = season.fieldImage;
  const { sides = [], blue } = seasonDetails(season).startSides ?? {};
  const side = sides[Math.floor(robot.startSide * sides.length)];
  const [low, high] = side?.y ?? [-size / 2, size / 2];
  const x = (side ? Math.min(...side.x) / size : -0.5) + 0.06;
  const y = (low + (high - low) * random.between(0.2, 0.7)) / size;
  const isBlue = alliance === "blue";
  const fraction = (offset: number): number =>
    Math.round((0.5 + offset) * 100) / 100;
  return [
    fraction(isBlue ? -x : x),
    fraction(isBlue && blue === "turned" ? y : -y),
  ];
}
