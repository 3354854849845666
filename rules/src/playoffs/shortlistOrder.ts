/** Those that have a rank, in its order. Two phones can give two teams the same one. */
export function inShortlistOrder<
  Listed extends { team: number; shortlistRank?: number },
>(teams: Iterable<Listed>): Listed[] {
  return [...teams]
    .filter(({ shortlistRank }) => shortlistRank !== undefined)
    .sort(
      (a, b) =>
        (a.shortlistRank ?? 0) - (b.shortlistRank ?? 0) || a.team - b.team,
    );
}
