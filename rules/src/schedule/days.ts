import { firstDayOf, matchRefOf, withDates } from "../lineup";
import type { Competition, MatchRecord } from "../records";
import { daysAfter, venueDay, whenClockShows } from "./venueClock";

/** The World Championship is the longest competition. */
const MOST_DAYS = 4;

/** A competition from release 1.0.0 has no date, but its matches may have exact starts. */
function openingDay(
  { date, timeZone, chosenAt, createdAt }: Competition,
  matches: readonly MatchRecord[],
): string {
  if (date) return date;
  const placed = matches.flatMap((match) =>
    match.time && match.startTime
      ? { ...matchRefOf(match), day: venueDay(match.startTime, timeZone) }
      : [],
  );
  return (
    firstDayOf(matches, placed) ?? venueDay(chosenAt ?? createdAt, timeZone)
  );
}

/** The day of each match, in playing order. One without a time has that of the match before it. */
export function matchDays(
  competition: Competition,
  matches: readonly MatchRecord[],
): string[] {
  const first = openingDay(competition, matches);
  return withDates(matches, first).map(({ date = first, startTime }) =>
    startTime ? venueDay(startTime, competition.timeZone) : date,
  );
}

/** When the line-up says that a match starts, if it does. */
export function printedStart(
  { timeZone }: Competition,
  { time, startTime }: MatchRecord,
  day: string,
): number | undefined {
  if (startTime) return Date.parse(startTime);
  return time ? whenClockShows(`${day}T${time}`, timeZone) : undefined;
}

/** The days on which a competition is on, in order. */
export function competitionDays(
  competition: Competition,
  matches: readonly MatchRecord[],
  daysOfMatches = matchDays(competition, matches),
): string[] {
  const { timeZone, chosenAt } = competition;
  const first = openingDay(competition, matches);
  // Matches without times name no last day, so the team's own work shows how long it goes on.
  const open = matches.filter(
    ({ time, startTime, result }) => !time && !startTime && !result,
  );
  const lastWork = [
    chosenAt ?? competition.createdAt,
    ...(open.length > 0 ? matches.map(({ updatedAt }) => updatedAt) : []),
  ].reduce((a, b) => (a > b ? a : b));
  const workedOn = venueDay(lastWork, timeZone);
  const last = daysAfter(
    workedOn > first ? workedOn : first,
    open.some(({ level }) => level === "qualification") ? 1 : 0,
  );
  const span = Array.from({ length: MOST_DAYS }, (_, index) =>
    daysAfter(first, index),
  ).filter((day) => day <= last);
  return [...new Set([...span, ...daysOfMatches])].sort();
}
