import { v5 } from "uuid";
import {
  matchLabel,
  type Competition,
  type LineupMatch,
  type ScheduledMatch,
} from "../records";
import { inPlayingOrder, matchRefOf, type MatchRef } from "./lookups";
import { stationOf } from "./stations";

/** The line-up with `added` in it. A match that was there keeps its time unless the new one has its own. */
export function withMatches(
  lineup: readonly LineupMatch[],
  added: readonly LineupMatch[],
): LineupMatch[] {
  const matches = new Map<string, LineupMatch>();
  for (const match of [...lineup, ...added]) {
    const key = matchLabel(matchRefOf(match));
    const { date, time } = matches.get(key) ?? {};
    matches.set(key, {
      ...(date && { date }),
      ...(time && { time }),
      ...match,
    });
  }
  return inPlayingOrder([...matches.values()]);
}

/** The id under which a competition's match goes into the Match schedule, the same on every phone. */
export function scheduleIdOf(competitionId: string, match: MatchRef): string {
  return v5(matchLabel(match), competitionId);
}

export type OwnMatch = {
  id: string;
  /** A local date and time such as 2026-11-07T11:00. Absent when the line-up gives no time. */
  startsAt?: string;
  fields: Pick<
    ScheduledMatch,
    | "eventName"
    | "level"
    | "matchNumber"
    | "alliance"
    | "partners"
    | "opponents"
  >;
};

/**
 * A team's matches for the Match schedule. Times without a date start
 * on `firstDay` and move on a day at each night.
 */
export function ownMatches(
  competition: Pick<Competition, "id" | "name" | "lineup">,
  teamNumber: number,
  firstDay: string,
): OwnMatch[] {
  let [day, lastHour] = [firstDay, 0];
  return inPlayingOrder(competition.lineup).flatMap((match) => {
    const hour = match.time ? parseInt(match.time, 10) : lastHour;
    if (hour < lastHour - 2)
      day = new Date(Date.parse(day) + 86_400_000).toISOString().slice(0, 10);
    [day, lastHour] = [match.date ?? day, hour];
    const alliance = stationOf(match, teamNumber)?.alliance;
    if (!alliance) return [];
    const ref = matchRefOf(match);
    return {
      id: scheduleIdOf(competition.id, ref),
      startsAt: match.time && `${day}T${match.time}`,
      fields: {
        ...ref,
        eventName: competition.name,
        alliance,
        partners: match[alliance].filter((team) => team !== teamNumber),
        opponents: match[alliance === "red" ? "blue" : "red"],
      },
    };
  });
}
