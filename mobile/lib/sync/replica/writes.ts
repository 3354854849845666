import { unitAsFields, unitsOf, type Write } from "@toolbox/rules/merge";
import type { CollectionName } from "@toolbox/rules/records";

type Fields = Record<string, unknown>;

/** `fields` with each of the units set to its value. */
export function withUnits<Given extends Fields>(
  fields: Given,
  units: Iterable<[unit: string, value: unknown]>,
): Given {
  const next = { ...fields };
  for (const [unit, value] of units)
    Object.assign(next, unitAsFields(next, unit, value));
  return next;
}

/** The units that a write changes, each with the value that its user saw. */
export function replacedBy(
  name: CollectionName,
  write: Write,
): Map<string, unknown> {
  return unitsOf(name, write.base ?? {});
}

/** The write, changing exactly the units of `replaced`. */
export function replacing(write: Write, replaced: Map<string, unknown>): Write {
  const base: Fields = {};
  for (const [unit, value] of replaced)
    Object.assign(
      base,
      unit.includes("+")
        ? unitAsFields({}, unit, value)
        : { [unit]: value ?? null },
    );
  return { ...write, base };
}
