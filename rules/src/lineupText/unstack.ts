import { teamOf } from "./cells";
import { headerOf, layoutOf, type Column } from "./header";
import { readLabel } from "./labels";
import type { Row } from "./rows";

const isTeam = (cell = ""): boolean => (teamOf(cell)?.value ?? 0) > 0;

const unclear = (row: Row): Row => ({
  ...row,
  fault:
    "This match takes two lines or more, and it isn't clear who is red. Copy the table with its headings.",
});

/** Adds a line of teams to the alliances' cells in the row above. */
function stackOn(above: Row, cells: string[], header: Column[]): Row {
  const columns = [header.indexOf("red"), header.indexOf("blue")].sort(
    (a, b) => a - b,
  );
  const filled = cells.filter(Boolean);
  const aligned =
    cells.length === header.length ? columns.map((at) => cells[at]) : [];
  // A lone team is placed only by the empty cells around it.
  const lower = [filled, cells, aligned].find(({ length }) => length === 2);
  if (!lower) return unclear(above);
  return {
    ...above,
    cells: above.cells.map((cell, at) =>
      [cell, lower[columns.indexOf(at)]].filter(Boolean).join("\n"),
    ),
  };
}

/** A results table can put an alliance's teams one under another. This gives each match one row. */
export function unstack(rows: readonly Row[]): Row[] {
  const joined: Row[] = [];
  let header: Column[] | undefined;
  /** How many more lines the last row can take, for alliances of three. */
  let room = 0;
  for (const row of rows) {
    const filled = row.cells.filter(Boolean);
    const continues = room > 0 && filled.length <= 2 && filled.every(isTeam);
    const above = continues && joined.pop();
    if (above) {
      joined.push(header ? stackOn(above, row.cells, header) : unclear(above));
      room--;
      continue;
    }
    if (layoutOf(row.cells)) header = headerOf(row.cells);
    const opensStack = header
      ? !header.includes("red1") &&
        isTeam(row.cells[header.indexOf("red")]) &&
        isTeam(row.cells[header.indexOf("blue")])
      : filled.filter(isTeam).length === 2 && filled.some(readLabel);
    room = opensStack ? 2 : 0;
    joined.push(row);
  }
  return joined;
}
