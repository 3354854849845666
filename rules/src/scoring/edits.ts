import { alliances, type Alliance } from "../records";
import type { Season } from "../season";
import { maxOf, type Columns, type Counts } from "./score";

export const emptyColumns: Columns = { red: {}, blue: {} };
export const allianceNames: Record<Alliance, string> = {
  red: "Red",
  blue: "Blue",
};
export const allianceOptions = alliances.map((value) => ({
  value,
  label: allianceNames[value],
}));

function opponentOf(alliance: Alliance): Alliance {
  return alliance === "red" ? "blue" : "red";
}

function withValue(counts: Counts, key: string, value: number): Counts {
  if ((counts[key] ?? 0) === value) return counts;
  const next = { ...counts, [key]: value };
  if (value === 0) delete next[key];
  return next;
}

/**
 * Sets values in one column, each kept between 0 and its maximum. Taking an exclusive element takes
 * it from the opponent. Returns the same object when nothing changes.
 */
export function setCounts(
  season: Season,
  columns: Columns,
  alliance: Alliance,
  values: Counts,
): Columns {
  const opponent = opponentOf(alliance);
  let [own, other] = [columns[alliance], columns[opponent]];
  for (const element of season.elements) {
    const wanted = values[element.key];
    if (wanted === undefined) continue;
    const value = Math.max(
      0,
      Math.min(Math.trunc(wanted) || 0, maxOf(element)),
    );
    own = withValue(own, element.key, value);
    if (element.exclusive && value > 0)
      other = withValue(other, element.key, 0);
  }
  if (own === columns[alliance] && other === columns[opponent]) return columns;
  return alliance === "red"
    ? { red: own, blue: other }
    : { red: other, blue: own };
}

/** A sheet that today's record of its season accepts, for one saved before a correction. */
export function fitToSeason(season: Season, { red, blue }: Columns): Columns {
  return setCounts(
    season,
    setCounts(season, emptyColumns, "blue", blue),
    "red",
    red,
  );
}

export function isEmptySheet({ red, blue }: Columns): boolean {
  return [...Object.values(red), ...Object.values(blue)].every(
    (value) => value === 0,
  );
}
