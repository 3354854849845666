/** A team that nobody has watched yet. Matches are counted from the one about to start, as 0. */
export type Unseen = {
  team: number;
  /** The coming matches that it plays in. */
  matches: number[];
  /** The first of those that we play in too. */
  meetsUs?: number;
  /** How much seeing it at all is worth. */
  worth: number;
};

/** Seeing a team before we meet it is worth this many teams seen at any time. */
const inTime = 3;

/**
 * How much of these teams one scout can still see, watching one robot a match. It gives each team a
 * match of its own (a bipartite matching), those that we meet first.
 */
export function worthInReach(unseen: readonly Unseen[]): number {
  const takenBy = new Map<number, number[]>();
  function place(choices: number[], tried = new Set<number>()): boolean {
    const match =
      choices.find((choice) => !takenBy.has(choice)) ??
      choices.find(
        (choice) =>
          !tried.has(choice) &&
          place(takenBy.get(choice) ?? [], tried.add(choice)),
      );
    if (match !== undefined) takenBy.set(match, choices);
    return match !== undefined;
  }

  let total = 0;
  const anyTime: Unseen[] = [];
  for (const team of unseen) {
    const { matches, meetsUs = 0 } = team;
    if (place(matches.filter((match) => match < meetsUs))) total += inTime;
    else anyTime.push(team);
  }
  anyTime.sort((a, b) => b.worth - a.worth);
  for (const { matches, worth } of anyTime) if (place(matches)) total += worth;
  return total;
}
