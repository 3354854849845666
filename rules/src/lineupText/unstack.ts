import { teamOf } from "./cells";
import { labelOf } from "./labels";
import type { Row } from "./rows";

const isTeam = (cell: string): boolean => (teamOf(cell)?.value ?? 0) > 0;
const heads = (cells: string[], colour: RegExp): boolean =>
  cells.filter((cell) => colour.test(cell)).length === 1;

/**
 * A results table can give each match two lines, with an alliance's second team under its first.
 * This joins them, when a heading row shows that the two columns are the two alliances.
 */
export function unstack(rows: readonly Row[]): Row[] {
  const joined: Row[] = [];
  let [headed, sideBySide] = [false, false];
  for (const row of rows) {
    const text = row.cells.join(" ");
    if (
      !/\d\d/.test(text) &&
      row.cells.some((cell) =>
        /^(red|blue)( alliance| teams?| ?[12])?$/i.test(cell),
      )
    ) {
      headed = true;
      sideBySide =
        heads(row.cells, /^red( alliance| teams?)?$/i) &&
        heads(row.cells, /^blue( alliance| teams?)?$/i);
    }
    const above = joined[joined.length - 1];
    const lower = row.cells.filter(Boolean);
    const upper =
      lower.length === 2 && lower.every(isTeam) && above?.cells.some(labelOf)
        ? above.cells.filter(isTeam)
        : [];
    if (!above || upper.length !== 2 || (headed && !sideBySide)) {
      joined.push(row);
      continue;
    }
    joined[joined.length - 1] = {
      line: above.line,
      cells: [
        ...above.cells.filter((cell) => cell && !isTeam(cell)),
        ...upper.flatMap((team, at) => [team, lower[at] ?? ""]),
      ],
      fault: headed
        ? undefined
        : "This match takes two lines, so it isn't clear who is red. Copy the table with its headings.",
    };
  }
  return joined;
}
