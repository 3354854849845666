import {
  onlyFields,
  readUnit,
  unitsAsFields,
  unitsOf,
  writeForChange,
  type Write,
} from "@toolbox/rules/merge";
import { collectionOf, type CollectionName } from "@toolbox/rules/records";
import type { ReplicaDeps, WriteItem } from "../types";

/** The fields and map keys that a write changes, each with the value that its user saw. A list's items replace nothing. */
export function replacedBy(
  name: CollectionName,
  { base = {} }: Write,
): Map<string, unknown> {
  const { lists = [] } = collectionOf(name);
  return new Map(
    Object.entries(base).filter(([path]) => !lists.includes(path)),
  );
}

/** The write, changing its lists as before and otherwise exactly what `replaced` names. */
export function replacing(
  name: CollectionName,
  write: Write,
  replaced: Map<string, unknown>,
): Write {
  const lists = onlyFields(write.base ?? {}, collectionOf(name).lists ?? []);
  return { ...write, base: { ...lists, ...Object.fromEntries(replaced) } };
}

/** An item's write with what identifies its record and what it changes, and none of the values that only went along. */
export function onlyItsChanges(
  { name, write }: WriteItem,
  { findSeason }: ReplicaDeps,
): Write {
  const { base = {}, seasonId = "", updatedAt } = write;
  const { lists = [] } = collectionOf(name);
  const changed = Object.fromEntries(replacedBy(name, write));
  // What merges as one goes whole, also where only a part of it changed.
  const units = [
    ...Object.keys(changed),
    ...unitsOf(name, changed, findSeason(seasonId)).keys(),
  ];
  return {
    ...writeForChange(name, write, {}, updatedAt),
    ...unitsAsFields(
      {},
      units.map((unit) => [unit, readUnit(write, unit)]),
    ),
    ...onlyFields(write, [
      "base",
      "dismiss",
      "reopen",
      ...lists.filter((list) => list in base),
    ]),
  };
}
