import { figureOf } from "./cells";
import { headerOf, layoutOf } from "./header";
import { readLabel, levelInTitle } from "./labels";
import type { Row } from "./rows";
import { takeWhen } from "./when";

const hasWhen = (cell: string): boolean => takeWhen(cell).rest !== cell;

/** Whether each match sits on a line of its own. */
function isTable(rows: readonly Row[]): boolean {
  const counts = rows.map(({ cells }) => {
    const figures = cells.filter(figureOf).length;
    return figures > 3
      ? figures
      : (cells.join(" ").match(/(?:^|[^\d:/-])\d{3,}/g)?.length ?? 0);
  });
  return (
    counts.filter((count) => count > 2).length * 4 >=
    counts.filter((count) => count > 0).length
  );
}

/** A table copied from a web page often arrives one cell a line. This puts each match back on one row. */
export function regroup(rows: Row[]): Row[] {
  if (isTable(rows) || rows.some(({ fault }) => fault)) return rows;
  const cells = rows.flatMap(({ line, cells }) =>
    cells.filter(Boolean).map((text) => ({ line, text })),
  );
  const labelled = cells.some(({ text }) => readLabel(text));
  const starts: number[] = [];
  let [expected, figures] = [NaN, 0];
  cells.forEach(({ text }, at) => {
    const value = figureOf(text)?.value ?? NaN;
    // A bare number starts a match when it is the next in turn, and the last match has its teams.
    const next =
      starts.length === 0 ? value < 1000 : value === expected && figures >= 3;
    if (labelled ? readLabel(text) : next) {
      // A title such as "Qualifier 2" reads like a match's name, but no team follows it.
      if (starts.length === 1 && figures === 0 && labelled) starts.pop();
      starts.push(at);
      [expected, figures] = [value + 1, 0];
    } else if ((labelled ? /^\d/ : /^\d{3}/).test(text)) figures++;
  });

  const [first = 0] = starts;
  const headings = cells.slice(0, first).map(({ text }) => text);
  const header = headerOf(headings) ?? [];
  // One small number with no other in turn after it is more likely a team than a match.
  if (!labelled && starts.length === 1 && expected > 100 && !header[0])
    return rows;
  const timeColumn = header.findIndex((column) =>
    /start|time|date/.test(column),
  );
  const lastHeading = headings[first - 1] ?? "";
  // Where the time comes before the match's number, each row starts that much earlier.
  const lead = Number(
    timeColumn < 0
      ? takeWhen(lastHeading).time !== undefined
      : timeColumn < header.indexOf("match") && hasWhen(lastHeading),
  );
  const titles = (texts: string[]): Row[] =>
    texts.filter(levelInTitle).map((text) => ({ line: 1, cells: [text] }));
  const grouped = titles(headings);
  const names = headings.filter((text) => !/\d\d/.test(text));
  if (layoutOf(names)) grouped.push({ line: 1, cells: names, detached: true });
  starts.forEach((start, at) => {
    const own = cells
      .slice(start - lead, (starts[at + 1] ?? cells.length + lead) - lead)
      .map(({ text }) => text);
    grouped.push(
      { line: cells[start]?.line ?? 1, cells: own },
      ...titles(own.slice(4)),
    );
  });
  return starts.length > 0 ? grouped : rows;
}
