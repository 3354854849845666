import { labelOf, type Match } from "../../records";
import { findLineupMatch, matchRefOf } from "../lookups";
import { stationOf, stations, teamAt, type Station } from "../stations";
import { cursorOf, isNewMatch, newMatch, rowAt, teamsOf } from "./rows";
import { pacedTime } from "./times";
import type { Pad, PadCell, Pressed } from "./types";

const teamDigits = 5;
const timeDigits = 4;

/** The pad with other digits at its cursor. */
function withTyped(pad: Pad, typed: string): Pad {
  return pad.cell
    ? { ...pad, cell: { ...pad.cell, typed } }
    : { ...pad, teams: [...pad.teams.slice(0, -1), typed] };
}

/** A surrogate mark stays in its cell. A team from another cell of the match changes places, mark and all. */
function withTeamAt(match: Match, station: Station, team: number): Match {
  const changed = {
    ...teamsOf(match),
    red: [...match.red],
    blue: [...match.blue],
  };
  const put = ({ alliance, position }: Station, ...teams: number[]): void =>
    void changed[alliance].splice(position - 1, 1, ...teams);
  const old = teamAt(match, station);
  const other = stationOf(match, team);
  put(station, team);
  if (other) put(other, ...(old ? [old] : []));
  else
    changed.surrogates &&= changed.surrogates.map((marked) =>
      marked === old ? team : marked,
    );
  return changed;
}

/** Puts a changed row back, in the pad or the line-up, and ends the correction. */
function withRow(pad: Pad, row: Match): Pressed {
  const ended = { ...pad, cell: undefined };
  if (!isNewMatch(pad, matchRefOf(row))) return { pad: ended, save: [row] };
  const teams = [...row.red, ...row.blue, pad.teams.at(-1) ?? ""].map(String);
  return { pad: { ...ended, teams, surrogates: row.surrogates } };
}

function correct(
  pad: Pad,
  row: Match,
  station: Station,
  team: number,
): Pressed {
  const old = teamAt(row, station);
  const pressed = withRow(pad, withTeamAt(row, station, team));
  if (!pressed.save || !old || old === team) return pressed;
  const change = stationOf(row, team)
    ? `${old} and ${team} swapped`
    : `${old} is now ${team}`;
  const message = `${labelOf(row)}: ${change}`;
  return { ...pressed, replaced: { matches: [teamsOf(row)], message } };
}

/** Puts a team at the cursor. The fourth finishes the new match. */
function enter(pad: Pad, lineup: readonly Match[], team: number): Pressed {
  const { at, station } = cursorOf(pad);
  const row = rowAt(pad, lineup, at);
  if (!row || !station) return { pad };
  if (pad.cell) return correct(pad, row, station, team);
  if (stationOf(row, team))
    return { pad, problem: `Team ${team} is already in this match.` };
  const teams = [...pad.teams.slice(0, -1), String(team), ""];
  if (teams.length <= stations.length) return { pad: { ...pad, teams } };
  const time = findLineupMatch(lineup, at)?.time ?? pacedTime(pad, at);
  return {
    pad: { ...pad, teams: [], surrogates: undefined },
    save: [{ ...newMatch({ ...pad, teams }), ...(time && { time }) }],
  };
}

/** The cell that was filled last. At the start of a match, that is the last of the match before. */
function lastFilled(pad: Pad, lineup: readonly Match[]): PadCell | undefined {
  const done = pad.teams.length - 1;
  if (done > 0) return { at: pad.at, station: stations[done - 1], typed: "" };
  const at = { ...pad.at, matchNumber: pad.at.matchNumber - 1 };
  return (
    findLineupMatch(lineup, at) && { at, station: stations.at(-1), typed: "" }
  );
}

function erase(pad: Pad, lineup: readonly Match[]): Pad {
  const { typed } = cursorOf(pad);
  if (typed) return withTyped(pad, typed.slice(0, -1));
  if (pad.cell) return { ...pad, cell: undefined };
  // A slip in a match's last team has already saved it, so that team is offered for correcting.
  if (pad.teams.length <= 1) return { ...pad, cell: lastFilled(pad, lineup) };
  const teams = [...pad.teams.slice(0, -2), ""];
  return { ...pad, teams, surrogates: newMatch({ ...pad, teams }).surrogates };
}

/** As on paper, the star follows its team. It also marks or unmarks a chosen cell. */
function mark(pad: Pad, lineup: readonly Match[]): Pressed {
  const { typed } = cursorOf(pad);
  if (typed && pad.cell) return { pad, problem: `Tap Next to keep ${typed}.` };
  if (typed) {
    const surrogates = [...(pad.surrogates ?? []), Number(typed)];
    const entered = enter({ ...pad, surrogates }, lineup, Number(typed));
    return entered.problem ? { ...entered, pad } : entered;
  }
  const cell = pad.cell ?? lastFilled(pad, lineup);
  const row = cell && rowAt(pad, lineup, cell.at);
  const team = row && cell.station && teamAt(row, cell.station);
  if (!row || !team) return { pad, problem: "Type the surrogate first." };
  const { surrogates: marked = [] } = row;
  const surrogates = marked.includes(team)
    ? marked.filter((other) => other !== team)
    : [...marked, team];
  return withRow(pad, { ...teamsOf(row), surrogates });
}

/** A known team's key. It completes the digits that were typed of it. */
export function pressTeam(
  pad: Pad,
  lineup: readonly Match[],
  team: number,
): Pressed {
  const { typed } = cursorOf(pad);
  return pad.cell || String(team).startsWith(typed)
    ? enter(pad, lineup, team)
    : { pad, problem: `Tap Next to keep ${typed}, or erase it.` };
}

/**
 * A digit, "Erase", "Next" or "Surrogate". Only a fifth digit moves on by itself: after 5980, which is
 * known, a 1 may still make 59801.
 */
export function pressKey(
  pad: Pad,
  lineup: readonly Match[],
  key: string,
): Pressed {
  if (key === "Erase") return { pad: erase(pad, lineup) };
  const { station, typed } = cursorOf(pad);
  if (!station)
    return /\d/.test(key)
      ? { pad: withTyped(pad, (typed + key).slice(0, timeDigits)) }
      : { pad, problem: "Type the start, then tap the minutes per match." };
  if (key === "Surrogate") return mark(pad, lineup);
  if (key === "Next")
    return typed
      ? enter(pad, lineup, Number(typed))
      : { pad: { ...pad, cell: undefined } };
  if (typed.length === teamDigits)
    return { pad, problem: `A team number has at most ${teamDigits} digits.` };
  const digits = (typed + key).replace(/^0/, "");
  const next = withTyped(pad, digits);
  return digits.length === teamDigits
    ? enter(next, lineup, Number(digits))
    : { pad: next };
}
