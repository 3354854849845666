import { onVenueClock } from "@toolbox/rules/schedule";
import { dayAndTime } from "../../device/timeText";
import { zoneText } from "./words";

/** A time on the venue's clock, with its day unless that is the day of `now`. */
export function venueTimeText(
  time: number,
  timeZone: string | undefined,
  now = time,
): string {
  return dayAndTime(onVenueClock(time, timeZone), onVenueClock(now, timeZone));
}

/** "8 min late" or "3 min early". */
export function delayText(minutes: number): string {
  return `${Math.abs(minutes)}\u00a0min\u00a0${minutes < 0 ? "early" : "late"}`;
}

/** "11:32 Detroit time, 8 min late". The zone is named only where the phone's clock differs. */
export function expectedText(
  start: number,
  { timeZone, lateMinutes }: { timeZone?: string; lateMinutes: number },
  now: number,
): string {
  const elsewhere =
    timeZone && Math.abs(onVenueClock(start, timeZone) - start) > 60_000;
  return (
    venueTimeText(start, timeZone, now) +
    (elsewhere ? ` ${zoneText(timeZone)} time` : "") +
    (lateMinutes === 0 ? "" : `, ${delayText(lateMinutes)}`)
  );
}
