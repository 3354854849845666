import type { Alliance, Match, MatchResult } from "../records";
import { currentResult, type HeldMatch } from "../standings";

/** Each alliance's teams, lead first, from the first seed. */
export type Alliances = readonly (readonly number[])[];

/** One playing of a playoff match. Its result is in the bracket's colours. */
export type PlayoffPlay = { play: number; result?: MatchResult };

/** The seed of the one alliance that these teams are from. */
export function seedOf(
  alliances: Alliances,
  teams: readonly number[],
): number | undefined {
  const seeds = alliances.flatMap((members, index) =>
    teams.some((team) => members.includes(team)) ? [index + 1] : [],
  );
  return seeds.length === 1 ? seeds[0] : undefined;
}

/** Who won a playoff match, in which a disqualification costs the whole alliance. Absent for a tie. */
export function playoffWinner(
  sides: Record<Alliance, readonly number[]>,
  result: MatchResult,
): Alliance | undefined {
  const merit = (alliance: Alliance): number =>
    sides[alliance].some((team) => result.disqualified?.includes(team))
      ? -1
      : result[alliance].total;
  if (merit("red") === merit("blue")) return undefined;
  return merit("red") > merit("blue") ? "red" : "blue";
}

/** Whether a stored match is between these two seeds, in either colours. */
export function isBetween(
  alliances: Alliances,
  match: Pick<Match, Alliance>,
  seeds: (number | undefined)[],
): boolean {
  const own = [seedOf(alliances, match.red), seedOf(alliances, match.blue)];
  return seeds.every((seed) => seed && own.includes(seed));
}

/** A stored match's result with the first of these seeds as red. Absent if the match is between others. */
export function resultBetween(
  alliances: Alliances,
  match: HeldMatch,
  seeds: (number | undefined)[],
): MatchResult | undefined {
  const result = currentResult(match);
  if (!result || !isBetween(alliances, match, seeds)) return undefined;
  return seedOf(alliances, match.red) === seeds[0]
    ? result
    : { ...result, red: result.blue, blue: result.red };
}

/** The plays of one pairing, from the matches stored under its number: each tie, then the one that decides it. */
export function playsOf(
  alliances: Alliances,
  stored: readonly HeldMatch[],
  red: number,
  blue: number,
): { plays: PlayoffPlay[]; winner?: Alliance } {
  const results: (MatchResult | undefined)[] = [];
  for (const match of stored) {
    const result = resultBetween(alliances, match, [red, blue]);
    if (result) results[(match.play ?? 1) - 1] = result;
  }
  const sides = {
    red: alliances[red - 1] ?? [],
    blue: alliances[blue - 1] ?? [],
  };
  const plays: PlayoffPlay[] = [];
  // A play with no result, before one that has a result, was a tie that nobody entered.
  for (const result of results) {
    plays.push({ play: plays.length + 1, result });
    const winner = result && playoffWinner(sides, result);
    if (winner) return { plays, winner };
  }
  return { plays: [...plays, { play: plays.length + 1 }] };
}
