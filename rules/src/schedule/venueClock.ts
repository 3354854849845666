import { tzOffset } from "@date-fns/tz/tzOffset";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const offsetsAtMidnight = new Map<string, number>();

/** Asking for a zone's offset is slow, so each time of day is asked about only on a day when its clocks change. */
function zoneMinutes(timeZone: string, time: number): number {
  const [before = NaN, after] = [0, 1].map((days) => {
    const midnight = (Math.floor(time / DAY) + days) * DAY;
    const key = timeZone + midnight;
    if (!offsetsAtMidnight.has(key))
      offsetsAtMidnight.set(key, tzOffset(timeZone, new Date(midnight)));
    return offsetsAtMidnight.get(key);
  });
  return Object.is(before, after) ? before : tzOffset(timeZone, new Date(time));
}

/** Without a zone, or with one that this device doesn't know, it is the device's own. */
function offsetAt(time: number, timeZone: string | undefined): number {
  const minutes = timeZone ? zoneMinutes(timeZone, time) : NaN;
  return (
    (Number.isNaN(minutes) ? -new Date(time).getTimezoneOffset() : minutes) *
    MINUTE
  );
}

/** What a clock in the zone shows at `time`, such as 2026-11-07T11:00. */
export function wallClock(time: number, timeZone?: string): string {
  return new Date(time + offsetAt(time, timeZone)).toISOString().slice(0, 16);
}

/** The day in the zone at `time`, such as 2026-11-07. */
export function venueDay(time: number | string, timeZone?: string): string {
  return wallClock(new Date(time).getTime(), timeZone).slice(0, 10);
}

/** The time at which a clock in the zone shows `wall`. */
export function whenClockShows(wall: string, timeZone?: string): number {
  const asUtc = Date.parse(`${wall}:00Z`);
  // The first guess can fall on the wrong side of a change to summer time.
  const guess = asUtc - offsetAt(asUtc, timeZone);
  return asUtc - offsetAt(guess, timeZone);
}

/** The time at which this device's clock shows what the venue's does at `time`. Pickers and formats know only the device's. */
export function onVenueClock(time: number, timeZone?: string): number {
  return timeZone ? whenClockShows(wallClock(time, timeZone)) : time;
}

/** Takes back `onVenueClock`, for a time that was picked. */
export function fromVenueClock(time: number, timeZone?: string): number {
  return whenClockShows(wallClock(time), timeZone);
}

export function daysAfter(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
}

/** When a day begins in the zone, and when the next one does. */
export function spanOfDay(day: string, timeZone?: string): [number, number] {
  const startOf = (date: string): number =>
    whenClockShows(`${date}T00:00`, timeZone);
  return [startOf(day), startOf(daysAfter(day, 1))];
}
