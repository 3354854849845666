import { sameValue } from "../../merge/values";
import {
  compareMatches,
  matchNumberSchema,
  type Level,
  type Match,
} from "../../records";
import { findLineupMatch, type MatchRef } from "../lookups";
import { stations, teamAt, type Station } from "../stations";
import type { Pad, PadCell, Pressed } from "./types";

/** `at`, or the first match after it that the line-up lacks. */
function freeFrom(lineup: readonly Match[], at: MatchRef): MatchRef {
  const next = { ...at, matchNumber: at.matchNumber + 1 };
  return findLineupMatch(lineup, at) &&
    matchNumberSchema.safeParse(next.matchNumber).success
    ? freeFrom(lineup, next)
    : at;
}

/** The match after the last one that a level has. */
export function firstFreeMatch(
  lineup: readonly Match[],
  level: Level,
): MatchRef {
  const numbers = lineup
    .filter((match) => match.level === level)
    .map(({ number }) => number);
  return freeFrom(lineup, { level, matchNumber: Math.max(1, ...numbers) });
}

export function isBegun({ teams }: Pick<Pad, "teams">): boolean {
  return teams.join("") !== "";
}

/** A stored pad over today's line-up. Unless its match is half typed, it moves past those that exist. */
export function openPad(
  { at, teams, surrogates, cell, paces }: Omit<Pad, "at"> & Partial<Pad>,
  lineup: readonly Match[],
): Pad {
  const from = at ?? firstFreeMatch(lineup, "qualification");
  const place = isBegun({ teams }) ? from : freeFrom(lineup, from);
  const pad = { at: place, teams, surrogates, cell, paces };
  const isGone = cell?.station && !rowAt(pad, lineup, cell.at)?.red.length;
  return isGone ? { ...pad, cell: undefined } : pad;
}

/** The new match, with the teams that are typed in full. */
export function newMatch({ at, teams, surrogates = [] }: Pad): Match {
  const done = teams.slice(0, -1).map(Number);
  const marked = surrogates.filter((team) => done.includes(team));
  return {
    level: at.level,
    number: at.matchNumber,
    red: done.slice(0, 2),
    blue: done.slice(2),
    ...(marked.length > 0 && { surrogates: marked }),
  };
}

/** The part of a match that the pad writes back, so that it never touches a result or a rota. */
export function teamsOf({
  level,
  number,
  red,
  blue,
  surrogates,
}: Match): Match {
  return { level, number, red, blue, ...(surrogates && { surrogates }) };
}

export function isNewMatch(pad: Pad, at: MatchRef): boolean {
  return compareMatches(pad.at, at) === 0;
}

/** What a row of the table shows, if it isn't blank. */
export function rowAt(
  pad: Pad,
  lineup: readonly Match[],
  at: MatchRef,
): Match | undefined {
  return isNewMatch(pad, at) ? newMatch(pad) : findLineupMatch(lineup, at);
}

/** The cell that the next key goes to. */
export function cursorOf({ at, teams, cell }: Pad): PadCell {
  const station = stations[Math.max(0, teams.length - 1)];
  return cell ?? { at, station, typed: teams.at(-1) ?? "" };
}

/** A tap on the table. A filled cell or a time is chosen for correcting; a blank row takes the new match. */
export function pressCell(
  pad: Pad,
  lineup: readonly Match[],
  at: MatchRef,
  station?: Station,
): Pressed {
  const { cell } = pad;
  if (cell && !compareMatches(cell.at, at) && sameValue(cell.station, station))
    return { pad: { ...pad, cell: undefined } };
  const row = rowAt(pad, lineup, at);
  const isBlank =
    station && (!row || (isNewMatch(pad, at) && !teamAt(row, station)));
  return isBlank
    ? { pad: { ...pad, at, cell: undefined } }
    : { pad: { ...pad, cell: { at, station, typed: "" } } };
}
