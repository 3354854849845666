import { formatClock } from "@toolbox/rules/clock";
import { matchLabel, type ScheduledMatch } from "@toolbox/rules/records";
import { expectedQueue, expectedStart } from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import { dayAndTime } from "../../device/timeText";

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

export function timesOf(match: ScheduledMatch, now: number): string[] {
  const start = expectedStart(match);
  const queue = expectedQueue(match);
  const late =
    match.lateMinutes > 0 ? `, ${match.lateMinutes}\u00a0min\u00a0late` : "";
  return [
    `Starts ${dayAndTime(start, now)}${late}`,
    queue !== undefined && `Queue ${dayAndTime(queue, start)}`,
  ].filter((line) => line !== false);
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
      ...timesOf(match, at),
      ...teamsOf(match),
    ]),
  };
}
