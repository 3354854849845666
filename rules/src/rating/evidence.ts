import {
  alliances,
  levels,
  type Alliance,
  type Level,
  type Match,
  type Side,
} from "../records";
import { currentResult } from "../standings";
import { countedEntries, endedEarly, type Entry } from "../stats";
import { pointsReader, type EntryPoints } from "./entryPoints";
import { averageOf, sumOf } from "./numbers";
import type { RatingInput } from "./types";

export type Reading<Report extends Entry = Entry> = EntryPoints & {
  entry: Report;
  scout: string;
};

/** One robot in one match, with a reading for each entry that counts. */
export type Appearance<Report extends Entry = Entry> = {
  team: number;
  readings: Reading<Report>[];
};

/** One alliance in one match. An entry that the line-up has no place for makes one of its own. */
export type Outing<Report extends Entry = Entry> = {
  /** As `playingOrder` gives it. */
  order: number;
  match?: Match;
  alliance?: Alliance;
  robots: Appearance<Report>[];
  /** The posted result, unless it says nothing of the robots. */
  side?: Side;
  /** Its total without foul points. */
  score?: number;
};

/** A number for each match, which rises in the order of play. */
function playingOrder(
  level: Level | undefined,
  number: number,
  play = 1,
): number {
  return (levels.indexOf(level ?? "qualification") * 1e4 + number) * 10 + play;
}

export function orderOf({ level, number, play }: Match): number {
  return playingOrder(level, number, play);
}

/** Who made an entry. Scouts share phones and accounts, so the name comes first. */
export function scoutKey({
  scoutName,
  createdBy,
}: Pick<Entry, "scoutName" | "createdBy">): string {
  return scoutName?.trim().toLowerCase() || createdBy || "";
}

/** The foul points that scouts saw an alliance give away. */
function scoutedFouls({ robots }: Outing): number {
  return sumOf(robots, ({ readings }) =>
    averageOf(readings, ({ given }) => given),
  );
}

function addResult(outing: Outing, opponents: Outing): void {
  const { match, alliance, robots } = outing;
  const side = alliance && match?.result?.[alliance];
  if (!side || robots.length === 0) return;
  // A playoff disqualification posts 0, whatever the robots did.
  const disqualified = match?.result?.disqualified;
  if (!side.total && robots.some(({ team }) => disqualified?.includes(team)))
    return;
  if (!Number.isFinite(side.total) || side.total < (side.foulPoints ?? 0))
    return;
  outing.side = side;
  outing.score = Math.max(
    0,
    side.total - (side.foulPoints ?? scoutedFouls(opponents)),
  );
}

/** Every alliance in every match but practice, played or not. The input's order changes nothing. */
export function outingsOf<Report extends Entry>({
  season,
  matches = [],
  entries = [],
}: RatingInput<Report>): Outing<Report>[] {
  const appearances = new Map<number, Appearance<Report>>();
  const keyOf = (order: number, team: number): number => order * 1e6 + team;
  function appear(order: number, team: number): Appearance<Report> {
    const appearance = { team, readings: [] };
    appearances.set(keyOf(order, team), appearance);
    return appearance;
  }

  const pairs = matches
    .filter(({ level, deleted }) => level !== "practice" && !deleted)
    .map((held) => {
      const result = currentResult(held);
      const match = result === held.result ? held : { ...held, result };
      const order = orderOf(match);
      return alliances.map((alliance): Outing<Report> => {
        const robots = match[alliance].map((team) => appear(order, team));
        return { order, match, alliance, robots };
      });
    });

  const strays: Outing<Report>[] = [];
  const read = pointsReader(season);
  for (const entry of countedEntries(entries, matches)) {
    // Half a match can't be subtracted from a result, so such an entry stands apart from its alliance.
    const order =
      playingOrder(entry.level, entry.matchNumber, entry.play) +
      (endedEarly(entry) ? 0.5 : 0);
    let appearance = appearances.get(keyOf(order, entry.teamNumber));
    if (!appearance) {
      appearance = appear(order, entry.teamNumber);
      strays.push({ order, robots: [appearance] });
    }
    const { readings } = appearance;
    readings.push(
      Object.assign(read(entry), { entry, scout: scoutKey(entry) }),
    );
    if (readings.length > 1)
      readings.sort(
        (a, b) => a.points - b.points || (a.scout < b.scout ? -1 : 1),
      );
  }

  for (const [red, blue] of pairs) {
    if (!red || !blue) continue;
    addResult(red, blue);
    addResult(blue, red);
  }
  const teamOf = ({ robots }: Outing): number => robots[0]?.team ?? 0;
  return [...pairs.flat(), ...strays].sort(
    (a, b) => a.order - b.order || teamOf(a) - teamOf(b),
  );
}

export function isWatched({ readings }: Appearance): boolean {
  return readings.length > 0;
}

/** Whether a result or an entry says anything of an alliance's match. */
export function hasEvidence({ score, robots }: Outing): boolean {
  return score !== undefined || robots.some(isWatched);
}

/** The two robots on the field. Of a larger alliance: those that scouts saw, then the lead and first pick. */
export function onField<Robot extends Appearance>(robots: Robot[]): Robot[] {
  return robots.length <= 2
    ? robots
    : [...robots]
        .sort((a, b) => Number(isWatched(b)) - Number(isWatched(a)))
        .slice(0, 2);
}
