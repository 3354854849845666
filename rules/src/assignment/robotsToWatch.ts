import { v5 } from "uuid";
import {
  entriesByMatch,
  inPlayingOrder,
  matchRefOf,
  stationKey,
  stationOf,
  type Station,
} from "../lineup";
import { scoutKey } from "../rating/evidence";
import { compareMatches, type Match } from "../records";
import { stationOfScout } from "../rota";
import { watchSuggestions, type WatchInput } from "../watching";
import { keyOf, type Scout, type Watched } from "./scout";

export type RobotToWatch = Station & { team: number; reason: string };

/** Whoever scouted one of this many matches before is taken to be scouting still. */
const recentMatches = 4;

/** Who else is scouting. Where their later entries can't arrive, it goes by the last that did. */
function teammates(
  { matches = [], entries = [] }: WatchInput,
  match: Match,
  { id, isCutOff }: Scout,
): string[] {
  const entriesOf = entriesByMatch(
    isCutOff ? entries.filter(({ createdBy }) => createdBy !== id) : entries,
  );
  const earlier = inPlayingOrder(matches)
    .filter((one) => compareMatches(matchRefOf(one), matchRefOf(match)) < 0)
    .map(entriesOf);
  while (isCutOff && earlier.at(-1)?.length === 0) earlier.pop();
  return earlier.slice(-recentMatches).flat().map(scoutKey);
}

/**
 * One scout's part of the field. Two take an alliance each, and more split those into stations. Phones
 * that hold different entries still agree on that, as they might not on an order of robots.
 */
function shareOf(me: string, others: readonly string[]): Watched | undefined {
  const scouts = [...new Set([me, ...others])].sort();
  if (scouts.length === 1) return undefined;
  const seat = scouts.indexOf(me) % 4;
  const isSplit = scouts.length > 2 + (seat % 2);
  return {
    alliance: seat % 2 === 0 ? "red" : "blue",
    position: isSplit ? Math.floor(seat / 2) + 1 : undefined,
  };
}

/** From 1 to 16. It looks random, and is always the same for one scout and team. */
function favourOf(scout: string, team: number): number {
  const digits = v5(new TextEncoder().encode(`${scout} ${team}`), v5.URL);
  return 16 ** (parseInt(digits.slice(0, 4), 16) / 0xffff);
}

/**
 * The suggestions, best first. Phones with no signal know nothing of each other, and would all name one
 * robot. So where a first look at several robots does as well, each scout but the lead has their own favourites.
 */
function suggested(
  input: WatchInput,
  match: Match,
  scout: Scout,
): RobotToWatch[] {
  const favour = (team: number): number =>
    scout.leads ? 1 : favourOf(keyOf(scout), team);
  return watchSuggestions({ ...input, favour }, match).flatMap(
    ({ team, reason }) => {
      const station = stationOf(match, team);
      return station ? { ...station, team, reason } : [];
    },
  );
}

function isAt(robot: RobotToWatch, watched: Watched | undefined): boolean {
  return (
    robot.alliance === watched?.alliance &&
    robot.position === (watched.position ?? robot.position)
  );
}

/**
 * A match's robots, each with the reason to watch it. First comes this scout's: the rota's, or the best
 * of those that they keep to, or the best that no teammate is likely to take.
 */
export function robotsToWatch(
  input: WatchInput,
  match: Match,
  scout: Scout,
): RobotToWatch[] {
  const { entries = [] } = input;
  const robots = suggested(input, match, scout);

  const entriesOf = entriesByMatch(entries);
  const share = shareOf(keyOf(scout), teammates(input, match, scout));
  // Until the first entries show who is scouting, the lead's robot is left to the lead.
  const [leads] =
    entries.length === 0 && !scout.leads ? watchSuggestions(input, match) : [];
  const wishes: ((robot: RobotToWatch) => boolean)[] = [
    (robot) => isAt(robot, stationOfScout(match, scout.name)),
    (robot) => isAt(robot, scout.keeps),
    (robot) => !match.scouts?.[stationKey(robot)],
    ({ team }) => !entriesOf(match).some((one) => one.teamNumber === team),
    (robot) => isAt(robot, share),
    ({ team }) => team !== leads?.team,
  ];
  const [mine] = wishes.reduce(
    (left, wish) => (left.some(wish) ? left.filter(wish) : left),
    robots,
  );
  return mine ? [mine, ...robots.filter((robot) => robot !== mine)] : [];
}
