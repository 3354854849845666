import { matchLabel } from "@toolbox/rules/records";
import {
  isTimeToQueue,
  MINUTE,
  venueDay,
  type OurMatch,
} from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import { counted } from "@toolbox/rules/text";
import { dateText, expectedText, venueTimeText } from "../competition";
import { dotted } from "../matches";

function countdown(milliseconds: number): string {
  const minutes = Math.ceil(milliseconds / MINUTE);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return hours >= 1 ? `${hours} h ${minutes % 60} min` : `${minutes} min`;
}

/** For a match without a time: "in 3 matches", or its day while that is still to come. */
function turnText({ day, timeZone, ahead = 0 }: OurMatch, now: number): string {
  if (day > venueDay(now, timeZone)) return `on ${dateText(day)}`;
  return ahead > 0 ? `in ${counted(ahead, "match", "matches")}` : "up now";
}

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

/** "Red with 9476". */
export function sideText({ alliance, partners }: OurMatch): string {
  const colour = allianceNames[alliance];
  return partners.length > 0 ? `${colour} with ${partners.join(", ")}` : colour;
}

/** What Home says of our next match: a title, and a line over it. */
export function nextMatchWords(
  match: OurMatch,
  leadMinutes: number,
  now: number,
  /** The competition that the team is at, which Home names over the match. */
  hereId: string | undefined,
): { over: string; title: string; urgent: boolean } {
  const { start, competition } = match;
  const whose =
    competition && competition.id !== hereId
      ? `At ${competition.name}`
      : "Our match";
  const label = matchLabel(match);
  const urgent = isTimeToQueue(match, leadMinutes, now);
  if (start === undefined)
    return {
      over: urgent ? "Queue now" : whose,
      title: `${label}, ${turnText(match, now)}`,
      urgent,
    };
  return {
    over: urgent
      ? dotted(
          "Queue now",
          `${start > now ? "starts" : "was due"} ${venueTimeText(start, match.timeZone)}`,
        )
      : dotted(whose, expectedText(start, match, now)),
    title:
      start > now ? `${label} in ${countdown(start - now)}` : `${label} is due`,
    urgent,
  };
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
