type Listed = { shortlistRank?: number };

/** Ranks are this far apart, so that a team fits between two others. */
export const shortlistGap = 1000;

/**
 * The ranks that put `team` at index `to` among `others`. While there is room only its own changes:
 * ranks merge team by team, so shifting the rest would scramble them with another phone's move.
 */
export function ranksAfterMove<Team extends Listed>(
  others: readonly Team[],
  team: Team,
  to: number,
): [Team, number][] {
  const above = others[to - 1]?.shortlistRank ?? 0;
  const below = others[to]?.shortlistRank ?? above + 2 * shortlistGap;
  if (below - above > 1) return [[team, Math.floor((above + below) / 2)]];
  return [...others.slice(0, to), team, ...others.slice(to)].map(
    (listed, index) => [listed, (index + 1) * shortlistGap],
  );
}
