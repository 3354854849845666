import { matchEdit, type FieldChanges, type RecordEdit } from "../competition";
import type { Competition, MatchRecord } from "../records";
import { matchDays, printedStart } from "./days";
import { MOST_DELAY } from "./delay";
import { isPast, type OurMatch } from "./ourMatches";
import type { Slot, Timetable } from "./timetable";
import { MINUTE, venueDay, wallClock } from "./venueClock";

const iso = (time: number): string => new Date(time).toISOString();

function delayEdit(
  { id }: Competition,
  minutes: number,
  now: number,
): RecordEdit {
  const delay = { minutes, setAt: iso(now) };
  return { name: "competitions", id, change: { delay } };
}

/** Says that a match is on the field now: those before it are done, and the day is as late as it is. */
export function onFieldEdits(
  { competition, slots }: Timetable,
  slot: Slot,
  now: number,
): RecordEdit[] {
  const { match, day, printed = NaN } = slot;
  const index = slots.indexOf(slot);
  const before = slots[index - 1]?.match;
  const minutes = Math.round((now - printed) / MINUTE) + 0;
  const tellsDelay =
    day === venueDay(now, competition.timeZone) &&
    Math.abs(minutes) <= MOST_DELAY;
  return [
    ...(before && !before.result
      ? [matchEdit(before, { doneAt: iso(now) })]
      : []),
    // This takes back a Done, or the same tap on a later match, that was made by mistake.
    ...slots
      .slice(index)
      .filter((later) => later.match.doneAt)
      .map((later) => matchEdit(later.match, { doneAt: null })),
    ...(tellsDelay && !match.replayedAt
      ? [delayEdit(competition, minutes, now)]
      : []),
  ];
}

export function doneEdits({ listed, id }: OurMatch, now: number): RecordEdit[] {
  const change = { doneAt: iso(now) };
  return [
    listed
      ? matchEdit(listed, change)
      : { name: "scheduled-matches", id, change },
  ];
}

/** The matches that a change of the delay moves: what is left of today at our next match's event. */
export function matchesToDelay(
  matches: readonly OurMatch[],
  now: number,
): OurMatch[] {
  const today = matches.filter(
    (match) =>
      match.start !== undefined &&
      !isPast(match, now) &&
      match.day === venueDay(now, match.competition?.timeZone),
  );
  return today.filter(
    ({ competition }) => competition === today[0]?.competition,
  );
}

/** Sets the delay of `matchesToDelay`. Matches added by hand at no competition each hold their own. */
export function delayEdits(
  matches: readonly OurMatch[],
  lateMinutes: number,
  now: number,
): RecordEdit[] {
  const competition = matches[0]?.competition;
  if (competition) return [delayEdit(competition, lateMinutes, now)];
  return matches.map(({ id }) => ({
    name: "scheduled-matches",
    id,
    change: { lateMinutes },
  }));
}

/** Gives a match of the line-up another start, or none. Our team queues as long before it as before. */
export function startChange(
  { timeZone }: Competition,
  { match, printed }: Slot,
  start: number | undefined,
): FieldChanges<"matches"> {
  const [date = null, time = null] = start
    ? wallClock(start, timeZone).split("T")
    : [];
  return {
    date,
    time,
    startTime: null,
    queueTime: movedQueue(match, printed, start),
  };
}

function movedQueue(
  { queueTime }: MatchRecord,
  from: number | undefined,
  to: number | undefined,
): string | null {
  return queueTime && from && to
    ? iso(Date.parse(queueTime) + to - from)
    : null;
}

/** Another first day or time zone moves a line-up's starts. These edits move its queue times with them. */
export function queueEdits(
  before: Competition,
  after: Competition,
  matches: readonly MatchRecord[],
): RecordEdit[] {
  const [was = [], is = []] = [before, after].map((competition) => {
    const days = matchDays(competition, matches);
    return matches.map((match, index) =>
      printedStart(competition, match, days[index] ?? ""),
    );
  });
  return matches.flatMap((match, index) =>
    match.queueTime && was[index] !== is[index]
      ? matchEdit(match, {
          queueTime: movedQueue(match, was[index], is[index]),
        })
      : [],
  );
}
