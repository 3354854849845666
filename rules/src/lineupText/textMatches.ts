import type { Level } from "../records";
import { readFtcScoutPage } from "./ftcScoutPage";
import {
  headerOf,
  layoutOf,
  stations,
  type Column,
  type Layout,
} from "./header";
import { levelInTitle } from "./labels";
import {
  looksLikeMatch,
  readLooseRow,
  splitLooseRow,
  type LooseRow,
} from "./looseRow";
import { teamFinder } from "./looseTeams";
import type { Fault, FoundMatch, LineupOptions, Reading } from "./reading";
import { regroup } from "./regroup";
import { delimiterOf, rowsOf, tidied, type Row } from "./rows";
import { readTableRow } from "./tableRow";
import { unstack } from "./unstack";
import { withVenueTimes, timeAfter } from "./when";

/** What the headings and titles above a row have said. */
type Context = { header?: Column[]; layout: Layout; level?: Level };
type Content = FoundMatch | Fault | LooseRow;

function contentOf(
  cells: string[],
  { header, layout }: Context,
  isFirst: boolean,
): Content | undefined {
  const filled = cells.filter(Boolean);
  // Cells past the header's end mean that the columns have slipped, as when names sit beside numbers.
  if (header?.includes("match") && !cells.slice(header.length).some(Boolean)) {
    const read = readTableRow(cells, header);
    const linesUp = cells.length === header.length && header.includes("red1");
    if (linesUp || (read && !("fault" in read))) return read;
  }
  const loose = splitLooseRow(filled, layout);
  return looksLikeMatch(loose, isFirst) ? loose : undefined;
}

function readRows(rows: readonly Row[]): Reading[] {
  const found: { line: number; level?: Level; content: Content }[] = [];
  const context: Context = { layout: { order: stations } };
  for (const { line, cells, fault, detached } of rows) {
    const filled = cells.filter(Boolean);
    const layout = layoutOf(cells);
    const level = filled.length === 1 && levelInTitle(filled.join());
    if (layout) {
      context.layout = detached ? { ...layout, numberLast: false } : layout;
      context.header = detached ? undefined : headerOf(cells);
    } else if (level) context.level = level;
    else {
      const content = fault
        ? { fault }
        : contentOf(cells, context, found.length === 0);
      if (content) found.push({ line, level: context.level, content });
    }
  }

  const contents = found.map(({ content }) => content);
  const teamsOf = teamFinder(
    contents.flatMap((row) => ("figures" in row ? [row.figures] : [])),
    contents.flatMap((row) => ("red" in row ? [...row.red, ...row.blue] : [])),
  );
  let previous: FoundMatch | undefined;
  return found.map(({ line, level, content }) => {
    const match =
      "figures" in content
        ? readLooseRow(content, teamsOf(content.figures))
        : content;
    if ("fault" in match) return { line, ...match };
    previous = {
      ...match,
      label: { ...match.label, level: match.label.level ?? level },
      time: timeAfter(previous, match),
    };
    return { line, ...previous };
  });
}

/** Reads the matches in anything but JSON. */
export function readMatchText(
  written: string,
  { timeZone }: LineupOptions = {},
): Reading[] {
  const text = withVenueTimes(tidied(written), timeZone);
  const delimiter =
    delimiterOf(text, (cells) => cells.length > 4) ??
    delimiterOf(text, (cells) => cells.length > 2 && !!headerOf(cells));
  const rows = rowsOf(text, delimiter);
  return readFtcScoutPage(rows) ?? readRows(regroup(unstack(rows)));
}
