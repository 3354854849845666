import { formatClock } from "@toolbox/rules/clock";
import { matchLabel, type ScheduledMatch } from "@toolbox/rules/records";
import { expectedQueue, expectedStart } from "@toolbox/rules/schedule";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";

export const allianceNames = { red: "Red", blue: "Blue" } as const;

export function timeOfDay(time: number): string {
  return lightFormat(time, "h:mm a");
}

/** The time, with its day unless that is today. */
export function dayAndTime(time: number, now: number): string {
  if (differenceInCalendarDays(time, now) === 0) return timeOfDay(time);
  const day = new Date(time).toLocaleDateString("en-US", {
    weekday: "short",
    month: "short",
    day: "numeric",
  });
  return `${day}, ${timeOfDay(time)}`;
}

export function countdown(milliseconds: number): string {
  const hours = Math.floor(milliseconds / 3_600_000);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  if (hours >= 1)
    return `${hours} h ${Math.floor(milliseconds / 60_000) % 60} min`;
  return formatClock(milliseconds / 1000);
}

export function joined(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function timesOf(match: ScheduledMatch, now: number): string {
  const queue = expectedQueue(match);
  return joined([
    `Starts ${dayAndTime(expectedStart(match), now)}`,
    queue !== undefined && `Queue ${timeOfDay(queue)}`,
    match.lateMinutes > 0 && `${match.lateMinutes} min late`,
  ]);
}

export function teamsOf({ partners, opponents }: ScheduledMatch): string[] {
  return [
    partners.length > 0 && `With ${partners.join(", ")}`,
    opponents.length > 0 && `Against ${opponents.join(", ")}`,
  ].filter((line) => line !== false);
}

export function reminderWords(
  match: ScheduledMatch,
  at: number,
): { title: string; body: string } {
  return {
    title: `Time to queue for ${matchLabel(match)}`,
    body: joined([
      `${allianceNames[match.alliance]} alliance`,
      timesOf(match, at),
      ...teamsOf(match),
    ]),
  };
}
