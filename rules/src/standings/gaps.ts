import type { Match, Side } from "../records";
import { seasonDetails, type Season } from "../season";
import { counted } from "../text";
import { tiebreakFigure } from "./figures";
import { qualifications } from "./qualifications";
import type { HeldMatch } from "./results";

/** One thing that the standings lack, such as "3 results" or "bonuses of 12", and where. */
export type StandingsGap = { text: string; matches: Match[] };

/**
 * What may put our order off the posted one: results, bonuses, and what the first tiebreak needs.
 * A match lacks its result once a later one has one, or its number is at most `playedUpTo`.
 * One that the line-up skips is given with no teams.
 */
export function standingsGaps(
  season: Season,
  matches: readonly HeldMatch[],
  playedUpTo = 0,
): StandingsGap[] {
  const all = qualifications(matches);
  const latest = Math.max(
    playedUpTo,
    ...all.filter(({ result }) => result).map(({ number }) => number),
  );
  const unentered = Array.from({ length: latest }, (_, index): Match => {
    const number = index + 1;
    const unlisted: Match = {
      level: "qualification",
      number,
      red: [],
      blue: [],
    };
    return all.find((match) => match.number === number) ?? unlisted;
  }).filter(({ result }) => !result);
  const gaps: StandingsGap[] = [
    { text: counted(unentered.length, "result"), matches: unentered },
  ];
  const lookFor = (name: string, read: (side: Side) => unknown): void => {
    const lacking = all.filter(
      ({ result }) =>
        result && [result.red, result.blue].map(read).includes(undefined),
    );
    gaps.push({ text: `${name} of ${lacking.length}`, matches: lacking });
  };

  if (season.ranking?.bonuses.length)
    lookFor("bonuses", (side) => side.bonuses);
  const [first] = seasonDetails(season).tiebreaks;
  if (first?.measure === "score")
    lookFor("foul points", (side) => side.foulPoints);
  else if (first)
    lookFor(first.label.toLowerCase(), (side) => tiebreakFigure(first, side));
  return gaps.filter((gap) => gap.matches.length > 0);
}

/** "3 results, bonuses of 12". Empty when nothing is missing. */
export function gapsText(gaps: readonly StandingsGap[]): string {
  return gaps.map(({ text }) => text).join(", ");
}
