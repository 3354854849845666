import { competitionsById } from "../competition";
import { matchRefOf, stationOf, type MatchRef } from "../lineup";
import {
  comparableName,
  compareMatches,
  matchId,
  type Competition,
  type HeldRecords,
  type MatchRecord,
  type MatchScout,
  type ScheduledMatch,
  type ScoreSheet,
} from "../records";
import { sightingsIn, wasSeenPlayed, type Sighting } from "./sightings";
import type { Slot, Timetable } from "./timetable";
import { HOUR, MINUTE, venueDay, whenClockShows } from "./venueClock";

/** With no sign that a match was played, it stays next for this long after its expected start. */
const OVERDUE = HOUR;

type Sides = Pick<ScheduledMatch, "alliance" | "partners" | "opponents">;

/** A row of our schedule: a match of a line-up, one that was added by hand, or both as one. */
export type OurMatch = MatchRef &
  Sides & {
    id: string;
    eventName: string;
    day: string;
    /** The zone in which its times are shown. Without one, the phone's. */
    timeZone?: string;
    /** As expected, with the delay. A line-up may give no time. */
    start?: number;
    queue?: number;
    lateMinutes: number;
    /** How many matches come before it, if it is in a line-up. */
    ahead?: number;
    played: boolean;
    /** When it is past even without a sign of play. The schedule is in this order. */
    lapsesAt: number;
    /** The competition whose delay it has. */
    competition?: Competition;
    listed?: MatchRecord;
    /** The ids that `listed` had in competitions that were merged into its own. */
    formerIds?: string[];
    added?: ScheduledMatch;
  };

export type ScheduleSources = {
  teamNumber: number;
  timetables: readonly Timetable[];
  /** With those that were merged away. */
  competitions?: HeldRecords["competitions"];
  /** The competition that the team is at. */
  currentId?: string;
  /** The matches added by hand. */
  added: readonly ScheduledMatch[];
  /** Of any competition or none. They tell when a match added by hand was played. */
  entries: readonly MatchScout[];
  sheets: readonly ScoreSheet[];
};

function sidesOf(match: MatchRecord, teamNumber: number): Sides | undefined {
  const alliance = stationOf(match, teamNumber)?.alliance;
  return (
    alliance && {
      alliance,
      partners: match[alliance].filter((team) => team !== teamNumber),
      opponents: match[alliance === "red" ? "blue" : "red"],
    }
  );
}

function delayed(
  time: string | undefined,
  minutes: number,
): number | undefined {
  return time === undefined ? undefined : Date.parse(time) + minutes * MINUTE;
}

function listedMatches(
  { competition, days, slots }: Timetable,
  { teamNumber, currentId }: ScheduleSources,
): OurMatch[] {
  const { timeZone, chosenAt } = competition;
  const closes = whenClockShows(`${days.at(-1)}T23:59`, timeZone);
  const hasLeft = chosenAt !== undefined && competition.id !== currentId;
  return slots.flatMap((slot, index): OurMatch | [] => {
    const { match, day, expected, lateMinutes, ahead } = slot;
    const sides = sidesOf(match, teamNumber);
    if (!sides) return [];
    const dueBy = slots.slice(index).find((later) => later.expected)?.expected;
    return {
      ...matchRefOf(match),
      ...sides,
      id: match.id,
      eventName: competition.name,
      day,
      timeZone,
      start: expected,
      queue: expected ? delayed(match.queueTime, lateMinutes) : slot.call,
      lateMinutes,
      ahead,
      played: slot.played || (hasLeft && !dueBy),
      lapsesAt: dueBy ? dueBy + OVERDUE : closes,
      competition,
      listed: match,
    };
  });
}

/** Whether two rows may be of one event. A row that names none may be of any. */
export function sameEvent(a: string, b: string): boolean {
  return !a || !b || comparableName(a) === comparableName(b);
}

/** The competition at which a match added by hand is played, and the same match in its line-up. */
function placeOf(
  added: ScheduledMatch,
  { timetables, teamNumber }: ScheduleSources,
): { timetable?: Timetable; twin?: Slot; day?: string } {
  const start = Date.parse(added.startTime);
  for (const timetable of timetables) {
    const { competition, days, slots } = timetable;
    const day = venueDay(start, competition.timeZone);
    if (!days.includes(day)) continue;
    const twin = slots.find(
      ({ match }) =>
        compareMatches(matchRefOf(match), added) === 0 &&
        stationOf(match, teamNumber),
    );
    const sameTime = Math.abs((twin?.printed ?? Infinity) - start) <= HOUR;
    if (sameTime || sameEvent(added.eventName, competition.name))
      return { timetable, twin, day };
  }
  return {};
}

function addedMatch(
  added: ScheduledMatch,
  sources: ScheduleSources,
  sightings: readonly Sighting[],
): OurMatch {
  const { id, level, matchNumber, alliance, partners, opponents } = added;
  const {
    timetable,
    twin,
    day = venueDay(added.startTime),
  } = placeOf(added, sources);
  const lateMinutes = timetable?.delays.get(day) ?? added.lateMinutes;
  const start = Date.parse(added.startTime) + lateMinutes * MINUTE;
  return {
    id,
    level,
    matchNumber,
    alliance,
    partners,
    opponents,
    ...(twin && sidesOf(twin.match, sources.teamNumber)),
    eventName: timetable?.competition.name ?? added.eventName,
    day,
    start,
    queue: delayed(added.queueTime, lateMinutes),
    lateMinutes,
    ahead: twin?.ahead,
    played:
      added.doneAt !== undefined ||
      (twin?.played ?? wasSeenPlayed(added, start, sightings)),
    lapsesAt: start + OVERDUE,
    competition: timetable?.competition,
    listed: twin?.match,
    added,
  };
}

/** A match without a time comes before the later ones of its competition that were given a time by hand. */
function beforeLaterOnes(
  match: OurMatch,
  added: readonly OurMatch[],
): OurMatch {
  const later = added.filter(
    (other) =>
      other.competition === match.competition &&
      compareMatches(other, match) > 0,
  );
  return {
    ...match,
    lapsesAt: Math.min(...[match, ...later].map(({ lapsesAt }) => lapsesAt)),
  };
}

function withFormerIds(
  match: OurMatch,
  { competitions }: ScheduleSources,
): OurMatch {
  const { listed } = match;
  if (!listed || !competitions) return match;
  const formerIds = [...competitionsById(competitions)]
    .filter(([id, kept]) => id !== kept.id && kept.id === listed.competitionId)
    .map(([id]) => matchId(id, listed));
  return { ...match, formerIds };
}

/** Our matches in every line-up, playoffs included, with those added by hand. Earliest first. */
export function ourMatches(sources: ScheduleSources): OurMatch[] {
  const sightings =
    sources.added.length > 0
      ? sightingsIn(sources.entries, sources.sheets)
      : [];
  const added = sources.added.map((one) => addedMatch(one, sources, sightings));
  const twins = new Set(added.map(({ listed }) => listed));
  return sources.timetables
    .flatMap((timetable) => listedMatches(timetable, sources))
    .filter(({ listed }) => !twins.has(listed))
    .map((match) => (match.start ? match : beforeLaterOnes(match, added)))
    .concat(added)
    .map((match) => withFormerIds(match, sources))
    .sort((a, b) => a.lapsesAt - b.lapsesAt || compareMatches(a, b));
}

export function isPast(match: OurMatch, now: number): boolean {
  return match.played || now >= match.lapsesAt;
}

/** Matches to come, soonest first; then past ones, latest first. */
export function inScheduleOrder(
  matches: readonly OurMatch[],
  now: number,
): OurMatch[] {
  return [
    ...matches.filter((match) => !isPast(match, now)),
    ...matches.filter((match) => isPast(match, now)).reverse(),
  ];
}
