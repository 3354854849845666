import { stationKey, stations, teamAt, type Station } from "../lineup";
import { labelOf, type Match } from "../records";
import { isSameName } from "./crew";

type Job<Listed extends Match = Match> = {
  /** "You: Q12, 16464" or "Free until Q19". */
  text: string;
  /** Absent after the scout's last match. */
  next?: { match: Listed; station: Station; team: number };
  /** Whether `next` is the match that is on now. */
  isNow: boolean;
};

/** Where the rota puts a scout in a match, if a robot is there. */
export function stationOfScout(
  match: Match,
  name: string,
): Station | undefined {
  return stations.find(
    (station) =>
      teamAt(match, station) &&
      isSameName(match.scouts?.[stationKey(station)], name),
  );
}

/** A scout's next job, once `played` of the matches in playing order lie behind us. None if the rota lacks them. */
export function jobOf<Listed extends Match>(
  matches: readonly Listed[],
  played: number,
  name: string,
): Job<Listed> | undefined {
  for (const match of matches.slice(played)) {
    const station = stationOfScout(match, name);
    const team = station && teamAt(match, station);
    if (!team) continue;
    const label = labelOf(match);
    const isNow = match === matches[played];
    const text = isNow ? `You: ${label}, ${team}` : `Free until ${label}`;
    return { text, isNow, next: { match, station, team } };
  }
  return matches.some((match) => stationOfScout(match, name))
    ? { text: "No more matches to scout", isNow: false }
    : undefined;
}
