import { compareMatches, type Match } from "../../records";
import { counted } from "../../text";
import { findLineupMatch, matchRefOf, type MatchRef } from "../lookups";
import { teamsOf } from "./rows";
import type { Pace, Pad, PadCell, Pressed } from "./types";

/** Matches further apart than this have a break between them, such as lunch. */
const longestGapMinutes = 20;
/** Paper seldom says AM or PM. No event starts before this hour, so earlier ones are in the afternoon. */
const firstMorningHour = 7;

const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Absent past midnight. Half minutes are dropped, as they are on a printed line-up. */
function timeAt(minutes: number): string | undefined {
  return minutes < 24 * 60
    ? new Date(minutes * 60_000).toISOString().slice(11, 16)
    : undefined;
}

function paceOf({ paces = [] }: Pad, at: MatchRef): Pace | undefined {
  return paces
    .filter(({ from }) => from.level === at.level)
    .sort((a, b) => compareMatches(b.from, a.from))
    .find(({ from }) => from.matchNumber <= at.matchNumber);
}

/** The start that the typed times give a match. */
export function pacedTime(pad: Pad, at: MatchRef): string | undefined {
  const pace = paceOf(pad, at);
  if (!pace) return undefined;
  const later = at.matchNumber - pace.from.matchNumber;
  return timeAt(minutesOf(pace.time) + later * pace.minutes);
}

/** The time that a chosen cell stands for: "11" is 11:00 and "115" is 13:15. With no digits, it is the match's own. */
export function startInCell(
  pad: Pad,
  lineup: readonly Match[],
  { at, typed, afternoon }: PadCell,
): string | undefined {
  const own = findLineupMatch(lineup, at)?.time ?? pacedTime(pad, at);
  const digits = typed || own?.replace(":", "");
  if (!digits) return undefined;
  const clock = Number(digits) * (digits.length > 2 ? 1 : 100);
  const [hour, minute] = [Math.floor(clock / 100), clock % 100];
  if (hour > 23 || minute > 59) return undefined;
  const isLate =
    afternoon ??
    (hour >= 12 || (hour < firstMorningHour && !digits.startsWith("0")));
  return timeAt(((hour % 12) + (isLate ? 12 : 0)) * 60 + minute);
}

function followsBreak(match: Match, before: Match | undefined): boolean {
  if (!match.time || !before?.time) return false;
  const gap = minutesOf(match.time) - minutesOf(before.time);
  return gap < 0 || gap / (match.number - before.number) > longestGapMinutes;
}

/** The saved matches that a run gives times to. It ends at a break in the times that they have. */
function matchesOfRun(pad: Pad, lineup: readonly Match[], pace: Pace): Match[] {
  const run = lineup.filter(
    (match) =>
      (match.play ?? 1) === 1 && paceOf(pad, matchRefOf(match)) === pace,
  );
  const end = run.findIndex((match, at) => followsBreak(match, run[at - 1]));
  return end < 0 ? run : run.slice(0, end);
}

/** Ends the typing of a start. With `minutes` the matches after it follow, also those not typed yet. */
export function pressMinutes(
  pad: Pad,
  lineup: readonly Match[],
  minutes?: number,
): Pressed {
  const { cell, paces = [] } = pad;
  if (!cell || cell.station) return { pad };
  const time = startInCell(pad, lineup, cell);
  if (!time) return { pad, problem: "Type the start, such as 9 or 1045." };
  const next: Pad = { ...pad, cell: undefined };
  let run = [findLineupMatch(lineup, cell.at) ?? []].flat();
  if (minutes) {
    const pace = { from: cell.at, time, minutes };
    const others = paces.filter(({ from }) => compareMatches(from, cell.at));
    next.paces = [...others, pace];
    run = matchesOfRun(next, lineup, pace);
  }
  const timed = (timeOf: (match: Match) => string | undefined): Match[] =>
    run
      .map((match) => ({ ...teamsOf(match), time: timeOf(match) }))
      .filter((match) => match.time);
  const save = timed((match) =>
    minutes ? pacedTime(next, matchRefOf(match)) : time,
  );
  const matches = timed((match) => match.time);
  const message = `${counted(save.length, "start")} changed`;
  return {
    pad: next,
    save,
    replaced: matches.length > 0 ? { matches, message } : undefined,
  };
}
