import type { Level } from "../records";
import {
  figureOf,
  labelInText,
  labelOf,
  levelInTitle,
  levelOf,
  namedTeamOf,
  type Figure,
  type Label,
} from "./cells";
import {
  headerOf,
  stationOrder,
  teamColumns,
  type Column,
  type TeamColumn,
} from "./header";
import type { Row } from "./rows";
import { takeWhen, type When } from "./when";

/** What a row seems to say, before it is checked. `figures` may hold scores and field numbers too. */
export type Draft = When & {
  line: number;
  label?: Label;
  level: Level;
  figures: Figure[];
  order: readonly TeamColumn[];
  /** Set when a header says that the figures are the four teams. */
  certain?: boolean;
  fault?: string;
};
type Reading = Omit<Draft, "line" | "level">;

function readByHeader(cells: string[], header: Column[]): Reading {
  const under = (column: Column): string[] =>
    cells.filter((_, at) => header[at] === column);
  const { date, time } = takeWhen(under("when").join(" "));
  const name =
    under("match").find((cell) => labelOf(cell) ?? figureOf(cell)) ?? "";
  const number = labelOf(name)?.number ?? figureOf(name)?.value;
  const level = labelOf(name)?.level ?? levelOf(under("level")[0] ?? "");
  const figures: Figure[] = [];
  let fault: string | undefined;
  for (const column of teamColumns) {
    const [cell = ""] = under(column);
    const team = figureOf(cell) ?? namedTeamOf(cell);
    if (team) figures.push(team);
    else
      fault ??= `${column.replace(/^./, (c) => c.toUpperCase()).replace(/\d/, " $&")} is ${cell ? `"${cell.slice(0, 40)}", not a team number` : "empty"}.`;
  }
  return {
    date,
    time,
    label: number === undefined ? undefined : { level, number },
    figures,
    order: teamColumns,
    certain: true,
    fault,
  };
}

function readLoosely(
  cells: string[],
  order: Reading["order"],
  numberLast: boolean,
): Reading {
  const reading: Reading = { figures: [], order };
  const rests = cells.map((cell) => {
    const { date, time, rest } = takeWhen(cell);
    reading.date ??= date;
    reading.time ??= time;
    return rest
      .replace(/\b(field|table) ?#?\d\b/gi, "")
      .replace(/(^| )\d{1,3} ?[-–] ?\d{1,3}( [RBT])?(?= |$)/g, "")
      .trim();
  });
  let parts = rests.filter(Boolean);
  if (cells.length < 5) {
    const text = parts.join(" ");
    reading.label = labelOf(labelInText.exec(text)?.[0].trim() ?? "");
    parts = text.replace(labelInText, " ").split(/[ ,;/&|:()-]+/);
  } else {
    reading.label = parts.map(labelOf).find(Boolean);
    parts = parts.flatMap((part) =>
      /^\d{3,}\*?[ ,/&]+\d{3,}\*?$/.test(part) ? part.split(/[ ,/&]+/) : [part],
    );
  }
  const bare = parts.flatMap((part) => figureOf(part) ?? []);
  const named = parts.flatMap((part) => namedTeamOf(part) ?? []);
  // Beside four plain numbers, "3 Amigos" is a name. Without them it is a team and its name.
  reading.figures =
    named.length >= 4 || bare.length < (reading.label ? 4 : 5)
      ? parts.flatMap((part) => figureOf(part) ?? namedTeamOf(part) ?? [])
      : bare;
  if (!reading.label && reading.figures.length > 4) {
    const number = numberLast ? reading.figures.pop() : reading.figures.shift();
    const level = parts
      .filter((part) => part.length > 1)
      .map(levelOf)
      .find(Boolean);
    reading.label = number && { level, number: number.value };
  }
  return reading;
}

export function draftsOf(rows: readonly Row[]): Draft[] {
  const drafts: Draft[] = [];
  let header: Column[] | undefined;
  let order: readonly TeamColumn[] = teamColumns;
  let level: Level = "qualification";
  for (const { line, cells } of rows) {
    const named = stationOrder(cells);
    if (named) {
      [header, order] = [headerOf(cells), named];
      continue;
    }
    const filled = cells.filter(Boolean);
    level = (filled.length === 1 && levelInTitle(filled.join())) || level;
    const numberLast =
      !!header && header.indexOf("match") > header.indexOf("red1");
    const loose = readLoosely(filled, order, numberLast);
    // Cells past the header's end mean that the columns have slipped, as when names sit beside numbers.
    const aligned =
      header?.includes("match") &&
      cells.length > 4 &&
      !cells.slice(header.length).some(Boolean);
    const strict = header && aligned ? readByHeader(cells, header) : undefined;
    const reading =
      strict && (!strict.fault || cells.length === header?.length)
        ? strict
        : loose;
    if (reading.label || reading.figures.length > 2)
      drafts.push({ ...reading, line, level: reading.label?.level ?? level });
  }
  return drafts;
}
