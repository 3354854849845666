import { parseDecimal } from "@toolbox/rules/typed";
import type { Column } from "./columns";

/** What was typed for a figure or a text answer, or the answers that were ticked. */
export type Filter = string | string[];
/** By column key. */
export type Filters = Record<string, Filter | undefined>;

/** The number typed as a limit. NaN if it is none. */
export function limitOf(typed: string): number {
  return parseDecimal(typed.trim().replace(/[%％]$/, ""));
}

export const limitWords = ({ lowerIsBetter }: Column): string =>
  lowerIsBetter ? "at most" : "at least";

/** The columns that have a filter which can be applied. */
export function filteredColumns(columns: Column[], filters: Filters): Column[] {
  return columns.filter(({ key, kind }) => {
    const typed = String(filters[key] ?? "").trim();
    return kind === "number" ? !Number.isNaN(limitOf(typed)) : typed !== "";
  });
}

/** A team of which the column knows nothing doesn't pass. */
export function passes(column: Column, filter: Filter, team: number): boolean {
  const value = column.read(team);
  if (value === undefined) return false;
  const shown = column.text(team);
  if (column.kind === "number") {
    // The figure counts as it shows, so a team at "40" is never left out by "at least 40".
    const above = parseFloat(shown) - limitOf(String(filter));
    return column.lowerIsBetter ? above <= 0 : above >= 0;
  }
  const plain = (text: string): string => text.trim().toLowerCase();
  if (typeof filter === "string") return plain(shown).includes(plain(filter));
  const given = (Array.isArray(value) ? value : [shown]).map(plain);
  const isGiven = (wanted: string): boolean => given.includes(plain(wanted));
  return column.kind === "multi" ? filter.every(isGiven) : filter.some(isGiven);
}

/** "Rating at least 40", "Drivetrain: Mecanum or Tank". */
export function filterText(column: Column, filter: Filter): string {
  if (column.kind === "number")
    return `${column.label} ${limitWords(column)} ${String(filter).trim()}`;
  const wanted = [filter]
    .flat()
    .join(column.kind === "multi" ? " and " : " or ");
  return `${column.label}: ${wanted}`;
}
