import { periodStarts } from "../clock";
import type { Match } from "../records";
import { findRecordable } from "../scouting";
import type { SimulatedCompetition, SimulatedPlay } from "./competition";
import { seededRandom } from "./random";
import { eventAt } from "./robots";

export type SimulatedScout = {
  name: string;
  /** The share of a robot's attempts that this scout doesn't see, from 0 to 1. */
  misses: number;
};

export type SimulatedEntry = Omit<SimulatedPlay, "contribution"> & {
  level: "qualification";
  scoutName: string;
};

/**
 * What a scout records of one robot: every tap a little late, some attempts unseen, and other
 * actions unseen a third as often. The same scout, match and team always give the same entry.
 */
export function simulateEntry(
  { season, seed, plays }: SimulatedCompetition,
  match: Pick<Match, "number">,
  team: number,
  scout: SimulatedScout,
): SimulatedEntry {
  const play = plays.find(
    ({ matchNumber, teamNumber }) =>
      matchNumber === match.number && teamNumber === team,
  );
  if (!play) throw new RangeError(`${team} is not in match ${match.number}.`);
  const letters = [...scout.name].map((letter) => letter.charCodeAt(0));
  const random = seededRandom(seed, match.number, team, ...letters);
  const { end } = periodStarts(season);
  const lag = random.between(0.3, 1.2);
  const events = play.events.flatMap(({ t, key, count }) => {
    const { role, limit, options } = findRecordable(season, key) ?? {};
    const isAttempt =
      season.actions.length > 0
        ? role === "made" || role === "missed"
        : !options && limit?.times !== 1;
    const seen = isAttempt
      ? random.successes(count, 1 - scout.misses)
      : count * random.successes(1, 1 - scout.misses / 3);
    return seen > 0 ? eventAt(season, Math.min(end, t + lag), key, seen) : [];
  });
  const { contribution, ...where } = play;
  return { ...where, level: "qualification", scoutName: scout.name, events };
}

/** Every match's entries by scouts who keep their stations: Red 1, Blue 1, Red 2, Blue 2, and round again. */
export function simulateCrew(
  competition: SimulatedCompetition,
  scouts: readonly SimulatedScout[],
): SimulatedEntry[] {
  return competition.matches.flatMap((match) =>
    scouts.flatMap((scout, place) => {
      const side = place % 2 ? match.blue : match.red;
      const team = side[Math.floor(place / 2) % 2];
      return team ? simulateEntry(competition, match, team, scout) : [];
    }),
  );
}
