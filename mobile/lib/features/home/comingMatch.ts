import { matchLabel } from "@toolbox/rules/records";
import {
  isTimeToQueue,
  reminderTime,
  spanOfDay,
  venueDay,
  type OurMatch,
} from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import { counted } from "@toolbox/rules/text";
import { dateText, expectedText, venueTimeText } from "../competition";
import { dotted } from "../matches";
import type { ComingMatch, Stage } from "./summary";

type Setting = {
  leadMinutes: number;
  /** The competition that the team is at, which Home names over the match. */
  hereId: string | undefined;
};

/** For a match without a time: "in 3 matches", or its day while that is still to come. */
function turnText({ day, timeZone, ahead = 0 }: OurMatch, now: number): string {
  if (day > venueDay(now, timeZone)) return `on ${dateText(day)}`;
  return ahead > 0 ? `in ${counted(ahead, "match", "matches")}` : "up now";
}

function stageAt(
  match: OurMatch,
  { leadMinutes, hereId }: Setting,
  from: number,
): Stage {
  const { start, competition, timeZone } = match;
  const whose =
    competition && competition.id !== hereId
      ? `At ${competition.name}`
      : "Our match";
  const label = matchLabel(match);
  const urgent = isTimeToQueue(match, leadMinutes, from);
  if (start === undefined)
    return {
      from,
      over: urgent ? "Queue now" : whose,
      title: `${label}, ${turnText(match, from)}`,
      urgent,
      mayBeOver: urgent || match.day <= venueDay(from, timeZone),
    };
  const isDue = start <= from;
  return {
    from,
    over: urgent
      ? dotted(
          "Queue now",
          `${isDue ? "was due" : "starts"} ${venueTimeText(start, timeZone)}`,
        )
      : dotted(whose, expectedText(start, match, from)),
    title: `${label} ${isDue ? "is due" : "in"}`,
    countsDownTo: isDue ? undefined : start,
    urgent,
    mayBeOver: urgent,
  };
}

/** All that Home will say of a match: before its day, on it, from the time to queue, and from its start. */
export function comingMatch(match: OurMatch, setting: Setting): ComingMatch {
  const { id, alliance, partners, listed, start, timeZone, lapsesAt } = match;
  const day = start === undefined ? match.day : venueDay(start, timeZone);
  const [dawn] = spanOfDay(day, timeZone);
  const colour = allianceNames[alliance];
  return {
    id,
    label: matchLabel(match),
    alliance,
    side:
      partners.length > 0 ? `${colour} with ${partners.join(", ")}` : colour,
    place: listed ? `matches/${listed.id}` : "schedule",
    lapsesAt,
    stages: [dawn - 1, dawn, reminderTime(match, setting.leadMinutes), start]
      .filter((time) => time !== undefined)
      .sort((a, b) => a - b)
      .map((time) => stageAt(match, setting, time)),
  };
}
