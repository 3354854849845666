import type { Alliance, Match } from "../records";
import type { HeldMatch } from "../standings";
import {
  pairingsFor,
  sourceLabel,
  type Pairing,
  type SlotSource,
} from "./formats";
import { playOut } from "./playOut";
import { playsOf, type Alliances, type PlayoffPlay } from "./plays";

export type BracketSlot = {
  source: SlotSource;
  /** "Alliance 4", or "Winner of M3" while undecided. */
  label: string;
  seed?: number;
  /** Empty while undecided. */
  teams: number[];
};

export type BracketMatch = Omit<Pairing, Alliance> &
  Record<Alliance, BracketSlot> & {
    /** Empty until the match is sure to be played between known sides. */
    plays: PlayoffPlay[];
    winner?: Alliance;
  };

export type WholeBracket = {
  matches: BracketMatch[];
  /** The seeds that have lost twice, first out first. */
  out: number[];
  /** The seed that won the playoffs. */
  winner?: number;
};

export type PlayoffMatch = Pick<Match, "number" | "play" | "red" | "blue">;

export function storedPlayoffs<Held extends HeldMatch>(
  matches: readonly Held[],
): Held[] {
  return matches.filter(
    ({ level, deleted }) => level === "playoff" && !deleted,
  );
}

/** The bracket for drawing, with its undecided matches. It is empty unless there are 2, 4, 6 or 8 alliances. */
export function wholeBracket(
  alliances: Alliances,
  matches: readonly HeldMatch[],
): WholeBracket {
  const pairings = alliances.every((teams) => teams.length > 0)
    ? pairingsFor(alliances.length)
    : [];
  const stored = storedPlayoffs(matches);
  const reached = new Map<number, ReturnType<typeof playsOf>>();
  const { meetings, out, winner } = playOut(pairings, (red, blue, number) => {
    const numbered = stored.filter((match) => match.number === number);
    const played = playsOf(alliances, numbered, red, blue);
    reached.set(number, played);
    return played.winner && played.winner === "red";
  });
  const slot = (source: SlotSource, seed?: number): BracketSlot => ({
    source,
    label: sourceLabel(seed ? { seed } : source),
    seed,
    teams: seed ? [...(alliances[seed - 1] ?? [])] : [],
  });
  return {
    matches: pairings.slice(0, meetings.length).map((pairing, index) => ({
      ...pairing,
      red: slot(pairing.red, meetings[index]?.red),
      blue: slot(pairing.blue, meetings[index]?.blue),
      ifNeeded: pairing.ifNeeded && !reached.has(pairing.number),
      plays: [],
      ...reached.get(pairing.number),
    })),
    out,
    winner,
  };
}

/**
 * The playoff matches whose sides are known so far, in order. A side lists its whole alliance. A tie
 * is followed by the same number with `play: 2`, and a final by the next once it has a winner.
 * A match with no level counts as a playoff match, so these can be given back with their results.
 */
export function bracket(
  alliances: Alliances,
  matches: readonly (PlayoffMatch & Partial<HeldMatch>)[],
): PlayoffMatch[] {
  const held = matches.map((match) => ({
    ...match,
    level: match.level ?? "playoff",
  }));
  return wholeBracket(alliances, held).matches.flatMap(
    ({ number, red, blue, plays }) =>
      plays.map(({ play }) => ({
        number,
        ...(play > 1 && { play }),
        red: red.teams,
        blue: blue.teams,
      })),
  );
}

/**
 * For trying many endings of the playoffs. The function that it gives asks `redWins` about each
 * undecided match, by seeds, and returns the winning seed. That is absent where there is no bracket.
 */
export function playoffSimulator(
  alliances: Alliances,
  matches: readonly HeldMatch[],
): (redWins: (red: number, blue: number) => boolean) => number | undefined {
  const soFar = wholeBracket(alliances, matches).matches;
  const pairings = pairingsFor(alliances.length);
  return (redWins) =>
    playOut(pairings, (red, blue, number) => {
      const decided = soFar[number - 1]?.winner;
      return decided ? decided === "red" : redWins(red, blue);
    }).winner;
}
