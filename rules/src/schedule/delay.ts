import { stationOf } from "../lineup";
import type { Match } from "../records";
import type { Entry } from "../stats";
import { MINUTE } from "./venueClock";

/** How many minutes late a competition was at some time. Below 0 is early. */
type Lateness = { at: number; minutes: number };

/** As far as a record's delay goes, either way. */
export const MOST_DELAY = 600;
/** From one match to the next, a delay seldom changes by more minutes than this. */
const LIKELY_CHANGE = 10;

/** Of an even count, the lower of the middle two. */
function middleOf(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}

/** How late a match's scouts started their clocks. A replay is played out of its turn, so it says nothing. */
export function scoutedLateness(
  match: Match,
  printed: number,
  entries: readonly Entry[],
): Lateness | undefined {
  const at = middleOf(
    entries.flatMap(({ startedAt, teamNumber }) =>
      startedAt && stationOf(match, teamNumber) ? Date.parse(startedAt) : [],
    ),
  );
  if (at === undefined || match.replayedAt) return undefined;
  const minutes = (at - printed) / MINUTE;
  return Math.abs(minutes) <= MOST_DELAY ? { at, minutes } : undefined;
}

/**
 * One day's delay in minutes: the middle one of the last three scouted starts since someone `set` it.
 * Until there are three, what was set fills in, so it always takes two matches to move it.
 */
export function delayOfDay(
  scouted: readonly Lateness[],
  set: Lateness = { at: -Infinity, minutes: 0 },
): number {
  const since = scouted
    .filter(({ at }) => at > set.at)
    .sort((a, b) => a.at - b.at)
    .map(({ minutes }) => minutes);
  const believed = [set.minutes, set.minutes];
  for (const [index, minutes] of since.entries()) {
    const agrees = (other = NaN): boolean =>
      Math.abs(other - minutes) <= LIKELY_CHANGE;
    if (agrees(believed.at(-1)) || agrees(since[index + 1]))
      believed.push(minutes);
  }
  // Adding 0 turns the -0 that rounding can give into 0.
  return Math.round(middleOf(believed.slice(-3)) ?? 0) + 0;
}
