import type { Contents } from "../competition";
import { entriesByMatch, playedCount, signsOfPlay } from "../lineup";
import type { Competition, MatchRecord } from "../records";
import type { Season } from "../season";
import { withResults } from "../standings";
import { competitionDays, matchDays, printedStart } from "./days";
import { delayOfDay, scoutedLateness } from "./delay";
import { playoffCall } from "./playoffCall";
import { MINUTE, venueDay } from "./venueClock";

/** One match's place in time. */
export type Slot = {
  match: MatchRecord;
  /** At the venue. */
  day: string;
  /** Its start in the line-up, which may give none. */
  printed: number | undefined;
  /** The printed start with the day's delay. */
  expected: number | undefined;
  /** The day's delay, or 0 once it is played. Below 0 is early. */
  lateMinutes: number;
  played: boolean;
  /** A result or an entry shows it to be played, and not only someone's tap. */
  isRecorded: boolean;
  /** How many matches of its level come before it is on. */
  ahead: number;
  /** When to queue for a playoff match without a time, once it is close. */
  call?: number;
};

export type Timetable = {
  competition: Competition;
  /** The days on which it is on, in order. */
  days: string[];
  /** In playing order. */
  slots: Slot[];
  /** As `playedCount` gives it, so `slots[playedCount]` is the match that is on now. */
  playedCount: number;
  /** In minutes, for each day on which a delay was set, or scouted starts show one. */
  delays: Map<string, number>;
};

type Printed = Pick<Slot, "match" | "day" | "printed">;

/** When most of a day's remaining matches were last given new times, which allow for any delay until then. */
function retimedAt(slots: readonly Printed[]): number | undefined {
  const changedAt = ({ match: { fieldTimes, createdAt } }: Printed): number =>
    fieldTimes?.time && fieldTimes.time > createdAt
      ? Date.parse(fieldTimes.time)
      : -Infinity;
  const changes = [...new Set(slots.map(changedAt))].filter(Number.isFinite);
  return changes
    .sort((a, b) => b - a)
    .find((at) => {
      const left = slots.filter(({ printed = 0 }) => printed > at);
      // One save stamps its matches a moment apart.
      const moved = left.filter(
        (slot) => Math.abs(changedAt(slot) - at) < MINUTE,
      );
      return moved.length > Math.max(1, left.length / 2);
    });
}

function delaysByDay(
  { delay, timeZone }: Competition,
  lineup: readonly Printed[],
  entries: Contents["entries"],
): Map<string, number> {
  const entriesOf = entriesByMatch(entries);
  const set = delay && { at: Date.parse(delay.setAt), minutes: delay.minutes };
  const setOn = set && venueDay(set.at, timeZone);
  const timed = lineup.filter(({ printed }) => printed !== undefined);
  const days = new Set([timed.map(({ day }) => day), setOn ?? []].flat());
  return new Map(
    [...days].flatMap((day): [string, number][] => {
      const slots = timed.filter((slot) => slot.day === day);
      const scouted = slots.flatMap(
        ({ match, printed = 0 }) =>
          scoutedLateness(match, printed, entriesOf(match)) ?? [],
      );
      const onTime = { at: retimedAt(slots) ?? -Infinity, minutes: 0 };
      const isSet = set && day === setOn && set.at > onTime.at;
      const minutes = delayOfDay(scouted, isSet ? set : onTime);
      return minutes !== 0 || day === setOn ? [[day, minutes]] : [];
    }),
  );
}

/** How far a competition has got, and when each of its matches is expected. */
export function timetableOf(
  season: Season,
  competition: Competition,
  {
    matches,
    entries,
    sheets,
  }: Pick<Contents, "matches" | "entries" | "sheets">,
): Timetable {
  const days = matchDays(competition, matches);
  const lineup = matches.map((match, index): Printed => {
    const day = days[index] ?? "";
    return { match, day, printed: printedStart(competition, match, day) };
  });
  const delays = delaysByDay(competition, lineup, entries);
  const decided = withResults(season, matches, sheets, competition.tier);
  const signs = signsOfPlay(decided, entries);
  const recordedCount = playedCount(
    decided.map((match) => ({ ...match, doneAt: undefined })),
    entries,
  );
  const lastIndex = signs.lastIndexOf(true);
  const last = lineup[lastIndex];

  const slots = lineup.map(({ match, day, printed }, index): Slot => {
    // A match that was given a later time is still to come, though others have overtaken it.
    const putOff = (printed ?? -Infinity) > (last?.printed ?? Infinity);
    const played = signs[index] || (index < lastIndex && !putOff);
    const lateMinutes = played ? 0 : (delays.get(day) ?? 0);
    // Counted by number, since the line-up may hold only some of the matches.
    const lastNumber =
      last?.match.level === match.level ? last.match.number : 0;
    const ahead = Math.max(0, match.number - lastNumber - 1);
    const isCalled =
      match.level === "playoff" && !printed && !played && ahead <= 1;
    return {
      match,
      day,
      printed,
      expected: printed && printed + lateMinutes * MINUTE,
      lateMinutes,
      played,
      isRecorded: played && index < recordedCount,
      ahead,
      ...(isCalled && {
        call: playoffCall(match, matches.slice(0, index), entries),
      }),
    };
  });
  return {
    competition,
    days: competitionDays(competition, matches, days),
    slots,
    playedCount: lastIndex + 1,
    delays,
  };
}

/** About one match and the reset of the field. */
const NEAR_MINUTES = 10;

/** The match that is on, or about to be. There is none on another day, before the start or over lunch. */
export function matchOnNow(
  { competition, days, slots, playedCount }: Timetable,
  now: number,
): MatchRecord | undefined {
  const { match, expected = now } = slots[playedCount] ?? {};
  const isToday = days.includes(venueDay(now, competition.timeZone));
  return isToday && expected - now <= NEAR_MINUTES * MINUTE ? match : undefined;
}
