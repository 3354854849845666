import type { Level } from "../records";
import {
  headerOf,
  stationOrder,
  teamColumns,
  type Column,
  type TeamColumn,
} from "./header";
import { levelInTitle } from "./labels";
import { readByHeader, readLoosely, type Reading } from "./readings";
import type { Row } from "./rows";
import { following } from "./when";

export type Draft = Reading & { line: number; level: Level };

/** Titles and footers have numbers too: "League Meet #2", "Teams: 32, Matches: 40, Rounds: 5". */
function looksLikeMatch(
  { label, figures, certain }: Reading,
  first: boolean,
): boolean {
  const large = figures.filter(({ value }) => value >= 100).length;
  if (label) return certain || !first || large > 1 || figures.length > 2;
  return figures.length > 3 || (figures.length === 3 && large > 1);
}

export function draftsOf(rows: readonly Row[]): Draft[] {
  const drafts: Draft[] = [];
  let header: Column[] | undefined;
  let order: readonly TeamColumn[] = teamColumns;
  let level: Level = "qualification";
  let lastInBracket = 0;

  function read(cells: string[]): Reading {
    // Cells past the header's end mean that the columns have slipped, as when names sit beside numbers.
    if (
      header?.includes("match") &&
      cells.length > 4 &&
      !cells.slice(header.length).some(Boolean)
    ) {
      const strict = readByHeader(cells, header);
      if (!strict.fault || cells.length === header.length) return strict;
    }
    const numberLast =
      !!header && header.indexOf("match") > header.indexOf("red1");
    return readLoosely(cells.filter(Boolean), order, numberLast);
  }

  for (const { line, cells, fault } of rows) {
    const named = stationOrder(cells);
    if (named) {
      [header, order] = [headerOf(cells), named];
      continue;
    }
    const filled = cells.filter(Boolean);
    const titled = filled.length === 1 && levelInTitle(filled.join());
    if (titled) {
      level = titled;
      continue;
    }
    const reading = read(cells);
    if (!looksLikeMatch(reading, drafts.length === 0)) continue;
    const { label } = reading;
    const draft: Draft = {
      ...reading,
      line,
      level: label?.level ?? level,
      time: following(drafts[drafts.length - 1], reading),
      fault: fault ?? reading.fault,
    };
    // A bracket numbers its matches through, so a final after one carries on from it.
    if (label?.round === "final" && lastInBracket > 0)
      draft.label = { ...label, number: ++lastInBracket };
    else if (label && !label.round && draft.level === "playoff")
      lastInBracket = label.number;
    drafts.push(draft);
  }
  return drafts;
}
