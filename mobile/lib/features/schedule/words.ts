import { matchLabel } from "@toolbox/rules/records";
import type { OurMatch } from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import { expectedText, venueTimeText } from "../competition";
import { dotted } from "../matches";

export function timesOf(match: OurMatch, now: number): string[] {
  const { start, queue, timeZone } = match;
  if (start === undefined) return ["No time in the line-up"];
  return [
    `Starts ${expectedText(start, match, now)}`,
    queue !== undefined && `Queue ${venueTimeText(queue, timeZone, start)}`,
  ].filter((line) => line !== false);
}

export function teamsOf({ partners, opponents }: OurMatch): string[] {
  return [
    partners.length > 0 && `With ${partners.join(", ")}`,
    opponents.length > 0 && `Against ${opponents.join(", ")}`,
  ].filter((line) => line !== false);
}

export function reminderWords(
  match: OurMatch,
  at: number,
): { title: string; body: string } {
  return {
    title: `Time to queue for ${matchLabel(match)}`,
    body: dotted(
      `${allianceNames[match.alliance]} alliance`,
      ...timesOf(match, at),
      ...teamsOf(match),
    ),
  };
}
