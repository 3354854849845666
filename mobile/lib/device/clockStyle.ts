import { getCalendars } from "expo-localization";

/** The phone's own switch, which Hermes's Intl doesn't follow. */
export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock === true;
}
