import type { Figure } from "./cells";
import type { Draft } from "./drafts";

/** Scores, fields and ranks stay below this, and most team numbers are above it. */
const teamSized = 1000;

/**
 * Tells each row's four teams from its scores and field number, by looking down the columns of all
 * the rows of the same width. A row that this leaves in doubt gets none.
 */
export function teamsOf(drafts: readonly Draft[]): Map<Draft, Figure[]> {
  const byWidth = new Map<number, Draft[]>();
  const teams = new Map<Draft, Figure[]>();
  for (const draft of drafts) {
    const width = draft.figures.length;
    if (draft.certain) teams.set(draft, draft.figures);
    else if (!byWidth.get(width)?.push(draft)) byWidth.set(width, [draft]);
  }
  const onlyTeams = [...byWidth.keys()].every((width) => width <= 4);
  for (const [width, rows] of byWidth) {
    if (width === 4 && onlyTeams)
      for (const row of rows) teams.set(row, row.figures);
    else if (rows.length > 2 || byWidth.size === 1) {
      const holdsTeams = Array.from(
        { length: width },
        (_, at) =>
          rows.filter(({ figures }) => (figures[at]?.value ?? 0) >= teamSized)
            .length *
            3 >=
          rows.length * 2,
      );
      for (const row of rows) {
        const others = row.figures.filter((_, at) => !holdsTeams[at]);
        if (
          width - others.length === 4 &&
          others.every(({ value }) => value < teamSized)
        )
          teams.set(
            row,
            row.figures.filter((_, at) => holdsTeams[at]),
          );
      }
    }
  }
  // An odd row, such as one with a number in a team's name, is settled by the teams of the others.
  const known = new Set([...teams.values()].flat().map(({ value }) => value));
  for (const draft of drafts) {
    if (teams.has(draft)) continue;
    const listed = draft.figures.filter(({ value }) => known.has(value));
    const likely =
      listed.length === 4
        ? listed
        : draft.figures.filter(
            ({ value }) => known.has(value) || value >= teamSized,
          );
    if (likely.length === 4) teams.set(draft, likely);
  }
  return teams;
}
