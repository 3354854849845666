import { periodStarts } from "../clock";
import { matchLabel } from "../records";
import type { Season } from "../season";
import { counted } from "../text";
import type { Entry } from "./counted";
import { entryStats, mean } from "./entryStats";
import type { PlayedMatch } from "./playedMatches";

export type Reliability<Played = PlayedMatch> = {
  /** How many matches it was judged on. */
  matches: number;
  stops: { match: Played; seconds: number }[];
  noShows: Played[];
  /** The share of those matches' time that the robot was on the field and moving, from 0 to 1. */
  running: number;
};

/** One team's stops and no-shows. Absent when none of its matches counts. */
export function reliabilityOf<Played extends PlayedMatch<Entry>>(
  season: Season,
  played: readonly Played[],
): Reliability<Played> | undefined {
  const secondsStopped = (entry: Entry) =>
    entryStats(season, entry).secondsStopped;
  const { end } = periodStarts(season);
  const stops: Reliability<Played>["stops"] = [];
  const noShows: Played[] = [];
  const shares: number[] = [];
  for (const match of played) {
    // Scouts often end an entry because the robot broke down. Its score is left out, but the stop was seen.
    const reports =
      match.reports.length > 0
        ? match.reports
        : match.leftOut.filter(
            (entry) =>
              match.reasons.get(entry) === "Ended early" &&
              secondsStopped(entry) > 0,
          );
    if (reports.length === 0) continue;
    const seconds = mean(
      reports.filter(({ noShow }) => !noShow).map(secondsStopped),
    );
    if (seconds === undefined) noShows.push(match);
    else if (seconds > 0) stops.push({ match, seconds });
    shares.push(1 - (seconds ?? end) / end);
  }
  const running = mean(shares);
  return running === undefined
    ? undefined
    : { matches: shares.length, stops, noShows, running };
}

/** "Stopped in Q3, Q9 · No-show in Q12", or "No stops in 4 matches". */
export function reliabilityText({
  matches,
  stops,
  noShows,
}: Reliability<PlayedMatch<Entry>>): string {
  const listed = (what: string, where: PlayedMatch<Entry>[]) =>
    where.length > 0
      ? [`${what} in ${where.map((match) => matchLabel(match)).join(", ")}`]
      : [];
  const stopped = stops.map(({ match }) => match);
  return (
    [...listed("Stopped", stopped), ...listed("No-show", noShows)].join(
      " · ",
    ) || `No stops in ${counted(matches, "match", "matches")}`
  );
}
