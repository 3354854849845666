import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { lightFormat } from "date-fns/lightFormat";
import { uses24HourClock } from "./clockStyle";

/** "14:05" or "2:05 PM", as the device is set. */
export function timeOfDay(time: number): string {
  return lightFormat(time, uses24HourClock() ? "HH:mm" : "h:mm\u00a0a");
}

/** The time, with as much of its date as differs from that of `now`. */
export function dayAndTime(time: number, now: number): string {
  if (isSameDay(time, now)) return timeOfDay(time);
  const day = new Date(time).toLocaleDateString(undefined, {
    weekday: "short",
    month: "short",
    day: "numeric",
    year: isSameYear(time, now) ? undefined : "numeric",
  });
  return `${day}, ${timeOfDay(time)}`;
}
