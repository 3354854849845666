import type { MatchResult } from "../records";
import type { HeldMatch } from "../standings";
import { bracket, storedPlayoffs, type PlayoffMatch } from "./bracket";
import { isBetween, resultBetween, seedOf, type Alliances } from "./plays";

type BracketChanges<Held> = {
  /** Pairings that no stored match holds yet. */
  add: PlayoffMatch[];
  /** Stored matches with the wrong teams. `result` is absent unless only a partner was wrong. */
  replace: { stored: Held; pairing: PlayoffMatch; result?: MatchResult }[];
  /** Stored matches that the bracket doesn't reach. One may only be waiting for an earlier result. */
  unreached: Held[];
};

/** How the stored playoff matches differ from the bracket, after a result or a pick is entered or corrected. */
export function bracketChanges<Held extends HeldMatch>(
  alliances: Alliances,
  matches: readonly Held[],
): BracketChanges<Held> {
  const keyOf = ({ number, play = 1 }: PlayoffMatch) => `${number}.${play}`;
  const teamsOf = ({ red, blue }: PlayoffMatch) => [...red, ...blue];
  const left = new Map(
    storedPlayoffs(matches).map((match) => [keyOf(match), match]),
  );
  const add: PlayoffMatch[] = [];
  const replace: BracketChanges<Held>["replace"] = [];
  for (const pairing of bracket(alliances, matches)) {
    const stored = left.get(keyOf(pairing));
    left.delete(keyOf(pairing));
    const seeds = [pairing.red, pairing.blue].map((side) =>
      seedOf(alliances, side),
    );
    if (!stored) add.push(pairing);
    else if (
      !isBetween(alliances, stored, seeds) ||
      teamsOf(stored).some((team) => !teamsOf(pairing).includes(team))
    )
      replace.push({
        stored,
        pairing,
        result: resultBetween(alliances, stored, seeds),
      });
  }
  return { add, replace, unreached: [...left.values()] };
}
