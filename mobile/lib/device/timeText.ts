import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { lightFormat } from "date-fns/lightFormat";
import { weakMapMemoize } from "reselect";
import { uses24HourClock } from "./clockStyle";

/** "14:05" or "2:05 PM", as the device is set. */
export function timeOfDay(time: number): string {
  return lightFormat(time, uses24HourClock() ? "HH:mm" : "h:mm\u00a0a");
}

/** Making a format takes far longer than using it. In UTC it stays right when the device changes zone. */
const dayFormat = weakMapMemoize(
  (withYear: boolean) =>
    new Intl.DateTimeFormat(undefined, {
      weekday: "short",
      month: "short",
      day: "numeric",
      year: withYear ? "numeric" : undefined,
      timeZone: "UTC",
    }),
);

/** "Sat, Nov 7", with its year unless that is the year of `now`. */
export function shortDate(time: number | Date, now: number): string {
  return dayFormat(!isSameYear(time, now)).format(
    Date.parse(lightFormat(time, "yyyy-MM-dd")),
  );
}

/** The time, with as much of its date as differs from that of `now`. */
export function dayAndTime(time: number, now: number): string {
  if (isSameDay(time, now)) return timeOfDay(time);
  return `${shortDate(time, now)}, ${timeOfDay(time)}`;
}
