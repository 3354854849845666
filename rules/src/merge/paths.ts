import { inIdOrder, itemsIn, type Item } from "./items";
import { child, isFields, type Fields } from "./values";

// A unit is what wins or loses as one. Its name says where its value is:
//   a field          notes
//   a key of a map   roster.1234, answers.decode-2025.range
//   a list's item    strokes#0003-1k9x2ab
//   several of those red+blue+surrogates; the value is an object by member

const separator = /[.#+]/;

export function membersOf(unit: string): string[] {
  return unit.split("+");
}

/** The top-level field that a unit, or its first member, lies in. */
export function fieldOf(unit: string): string {
  return unit.split(separator, 1)[0] ?? unit;
}

/** "a.b" and then "a", for "a.b.c". */
export function parentsOf(path: string): string[] {
  const dot = path.lastIndexOf(".");
  return dot < 0 ? [] : [path.slice(0, dot), ...parentsOf(path.slice(0, dot))];
}

const itemIndexes = new WeakMap<unknown[], Map<string, Item>>();

function findItem(list: unknown, id: string): Item | undefined {
  if (!Array.isArray(list)) return undefined;
  if (!itemIndexes.has(list))
    itemIndexes.set(
      list,
      new Map(itemsIn(list).map((item) => [item.id, item])),
    );
  return itemIndexes.get(list)?.get(id);
}

export function readUnit(fields: Fields, unit: string): unknown {
  if (!separator.test(unit)) return child(fields, unit);
  if (unit.includes("+"))
    return Object.fromEntries(
      membersOf(unit)
        .map((member) => [member, readUnit(fields, member)])
        .filter(([, value]) => value != null),
    );
  const [path = "", itemId] = unit.split("#");
  const value = path.split(".").reduce<unknown>(child, fields);
  return itemId === undefined ? value : findItem(value, itemId);
}

/** A map with one key set or removed. An inner map that this empties goes too. */
function withKey(map: unknown, keys: string[], value: unknown): Fields {
  const [key = "", ...deeper] = keys;
  const inner = deeper.length > 0 && withKey(child(map, key), deeper, value);
  const next = { ...(isFields(map) ? map : {}), [key]: inner || value };
  if (inner ? Object.keys(inner).length === 0 : value == null) delete next[key];
  return next;
}

type UnitValues = Iterable<readonly [unit: string, value: unknown]>;

/** The top-level fields to lay over `fields` so that each unit holds its value. Null clears one. */
export function unitsAsFields(fields: Fields, units: UnitValues): Fields {
  const changed = new Map<string, unknown>();
  const lists = new Map<string, Map<string, Item>>();
  const current = (field: string): unknown =>
    changed.has(field) ? changed.get(field) : child(fields, field);

  function set(unit: string, value: unknown): void {
    const [path = "", id] = unit.split("#");
    const [field = "", ...keys] = path.split(".");
    if (id !== undefined) {
      const items =
        lists.get(field) ??
        new Map(itemsIn(current(field)).map((item) => [item.id, item]));
      if (isFields(value)) items.set(id, { ...value, id });
      else items.delete(id);
      lists.set(field, items);
    } else if (keys.length > 0)
      changed.set(field, withKey(current(field), keys, value));
    else changed.set(field, value ?? null);
  }

  for (const [unit, value] of units)
    for (const member of membersOf(unit))
      set(member, member === unit ? value : child(value, member));
  for (const [field, items] of lists)
    changed.set(field, inIdOrder([...items.values()]));
  return Object.fromEntries(changed);
}

/** `fields` with each unit holding its value. */
export function withUnits<Held extends Fields>(
  fields: Held,
  units: UnitValues,
): Held {
  return { ...fields, ...unitsAsFields(fields, units) };
}
