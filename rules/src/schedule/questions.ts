import { compareMatches, matchLabel, type ScheduledMatch } from "../records";
import { sameEvent, type OurMatch } from "./ourMatches";
import { venueDay } from "./venueClock";

type Typed = Pick<
  ScheduledMatch,
  "id" | "eventName" | "level" | "matchNumber" | "opponents" | "startTime"
>;

/** What looks wrong in a match that is about to be saved, in sentences. The user may still save it. */
export function scheduleQuestions(
  typed: Typed,
  schedule: readonly OurMatch[],
  teamNumber: number,
): string[] {
  // A match that the line-up has without a time is not entered twice: this gives it one.
  const isTwice = schedule.some(
    (other) =>
      other.id !== typed.id &&
      other.start !== undefined &&
      compareMatches(other, typed) === 0 &&
      sameEvent(other.eventName, typed.eventName) &&
      other.day === venueDay(typed.startTime, other.competition?.timeZone),
  );
  return [
    isTwice && `${matchLabel(typed)} is already in the schedule for that day.`,
    typed.opponents.includes(teamNumber) &&
      `${teamNumber} is our own team, but is listed as an opponent.`,
  ].filter((question) => question !== false);
}
