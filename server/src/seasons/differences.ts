import { sameValue } from "@toolbox/rules/merge";
import type { Season } from "@toolbox/rules/season";

type Element = Season["elements"][number];

const elementsOf = ({ elements }: Season): Map<string, Element> =>
  new Map(elements.map((element) => [element.key, element]));

function changedFields<Value extends object>(
  before: Value,
  after: Value,
): (keyof Value & string)[] {
  return (
    Object.keys({ ...before, ...after }) as (keyof Value & string)[]
  ).filter((field) => !sameValue(before[field], after[field]));
}

function elementChanges(stored: Season, season: Season): string[] {
  const [before, after] = [elementsOf(stored), elementsOf(season)];
  const text = (value: unknown): string => JSON.stringify(value) ?? "none";
  return [...new Map([...before, ...after])].flatMap(([key, { label }]) => {
    const [was, now] = [before.get(key), after.get(key)];
    const changes =
      was && now
        ? changedFields(was, now).map(
            (field) => `${field} ${text(was[field])} → ${text(now[field])}`,
          )
        : [was ? "removed, so it scores nothing" : "added"];
    return changes.map((change) => `${label} (${key}): ${change}`);
  });
}

/** What a correction changes, a line each. */
export function describeChanges(stored: Season, season: Season): string[] {
  return changedFields(stored, season).flatMap((field) =>
    field === "elements" ? elementChanges(stored, season) : `${field}: changed`,
  );
}

/** Why a file looks like another game under a stored season's id, if it does. */
export function signOfAnotherGame(
  stored: Season,
  season: Season,
): string | undefined {
  const elements = elementsOf(season);
  const dropped = stored.elements.filter(
    ({ key }) => !elements.has(key),
  ).length;
  if (dropped > stored.elements.length / 2)
    return `it lacks ${dropped} of the ${stored.elements.length} scoring elements`;
  if (!sameName(stored, season) && elementChanges(stored, season).length > 0)
    return "both its name and its scoring differ";
  return undefined;
}

/** Whether people would take the two names for one. */
export function sameName(one: Season, other: Season): boolean {
  return (
    one.name.localeCompare(other.name, "en", {
      sensitivity: "base",
      ignorePunctuation: true,
    }) === 0
  );
}
