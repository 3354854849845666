import {
  inPlayingOrder,
  lineupTeams,
  matchRefOf,
  playedCount,
  sawRealMatch,
  stationOf,
  type MatchRef,
} from "../lineup";
import { scoutKey } from "../rating/evidence";
import { compareMatches, type Match } from "../records";
import { jobOf } from "../rota";
import { fewestRounds } from "../standings";
import type { Entry } from "../stats";
import { keyOf, type Scout } from "./scout";

/** The match that follows one after which the line-up lists none. */
function matchAfter(lineup: readonly Match[], last: MatchRef): MatchRef {
  const drawn = lineup.filter(({ level }) => level === "qualification");
  const endsQualifications =
    last.level === "qualification" &&
    last.matchNumber === drawn.at(-1)?.number &&
    lineupTeams(drawn).every(
      (team) =>
        drawn.filter((match) => stationOf(match, team)).length >= fewestRounds,
    );
  return endsQualifications
    ? { level: "playoff", matchNumber: 1 }
    : { level: last.level, matchNumber: last.matchNumber + 1 };
}

/**
 * The match that a scout watches next: their next on the rota, with its words in `job`, or else the one
 * that is on now. It is worked out from one competition's records, so a correction to them corrects it.
 */
export function nextToScout(
  {
    matches,
    entries,
  }: { matches: readonly Match[]; entries: readonly Entry[] },
  scout: Scout,
): { match: MatchRef; job?: string } {
  const lineup = inPlayingOrder(
    matches.filter(({ red, blue }) => red.length + blue.length > 0),
  );
  // A teammate reports a no-show before the match starts, so for the others it is still to come.
  const watched = entries.filter(
    (entry) =>
      sawRealMatch(entry) &&
      (!entry.noShow || scoutKey(entry) === keyOf(scout)),
  );
  const played = playedCount(lineup, watched);
  const job = jobOf(lineup, played, scout.name);
  const listed = job?.next?.match ?? lineup[played];
  const last = watched
    .map(({ level = "qualification", matchNumber, play }): MatchRef => ({
      level,
      matchNumber,
      play,
    }))
    .concat(lineup.slice(0, played).map(matchRefOf))
    .sort(compareMatches)
    .at(-1);

  // A mistyped number must not end the line-up, but a playoff entry does end the qualifications.
  if (listed && (listed.level === "playoff" || last?.level !== "playoff"))
    return { match: matchRefOf(listed), job: job?.next && job.text };
  return {
    match: last
      ? matchAfter(lineup, last)
      : { level: "qualification", matchNumber: 1 },
  };
}
