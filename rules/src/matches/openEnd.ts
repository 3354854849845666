import type { Match } from "../records";
import { qualifications, type HeldMatch } from "../standings";

type OpenEnd = {
  /** They play once more than the rest, and nothing marks them as surrogates. */
  teams: number[];
  /** A match with no teams yet. Saved with the paste, it says that the line-up goes on. */
  next: Match;
};

function inferredIn(lineup: readonly HeldMatch[]): number[] {
  const marked = lineup.flatMap(({ surrogates = [] }) => surrogates);
  return qualifications(lineup)
    .flatMap(({ surrogates }) => surrogates)
    .filter((team) => !marked.includes(team));
}

/**
 * A line-up that is cut off where a round ends can't be told from a whole one with fewer rounds: in
 * both, teams that have had all their matches fill the last. So a paste that would make them
 * surrogates has to ask.
 */
export function openEnd(
  lineup: readonly HeldMatch[],
  pasted: readonly Match[],
): OpenEnd | undefined {
  const after = [...lineup, ...pasted];
  const before = inferredIn(lineup);
  const teams = inferredIn(after).filter((team) => !before.includes(team));
  const last = qualifications(after).at(-1);
  if (!last || teams.length === 0) return undefined;
  const next = {
    level: last.level,
    number: last.number + 1,
    red: [],
    blue: [],
  };
  return { teams, next };
}
