import { z } from "zod";
import { collectionOf, envelopeShape, type CollectionName } from "../records";
import type { Season } from "../season";
import { itemsIn } from "./items";
import { membersOf, readUnit } from "./paths";
import { isFields, sameValue, type Fields } from "./values";

/** What a write holds besides a record's fields. */
const instructions = ["base", "dismiss", "reopen", "copy", "recordFormat"];

/** Whether people write this field. One that only a newer release declares is taken to be such. */
export function isWritten(name: CollectionName, field: string): boolean {
  const { derived = {}, deviceFields, retired = {} } = collectionOf(name);
  return (
    field === "deleted" ||
    !(
      field in envelopeShape ||
      field in derived ||
      field in retired ||
      instructions.includes(field) ||
      deviceFields?.includes(field)
    )
  );
}

export function isDeclared(name: CollectionName, field: string): boolean {
  return field === "deleted" || Object.hasOwn(collectionOf(name).fields, field);
}

/** A write can name anything in `base` or `fieldTimes`, but only the fields and keys that people write compete. */
export function isPath(name: CollectionName, path: string): boolean {
  const { maps, lists } = collectionOf(name);
  const [field = "", ...keys] = path.split(".");
  return (
    /^\w{1,32}(\.[\w-]{1,60}){0,2}$/.test(path) &&
    isWritten(name, field) &&
    !lists?.includes(field) &&
    (!isDeclared(name, field) || keys.length <= (maps?.[field] ?? 0))
  );
}

/** Whether a path ends at a declared map, and not at one of its values. */
export function isMap(name: CollectionName, path: string): boolean {
  const [field = "", ...keys] = path.split(".");
  return keys.length < (collectionOf(name).maps?.[field] ?? 0);
}

/** The fields and map keys that `fields` mentions. `otherMaps` are maps that this release doesn't declare. */
export function pathsOf(
  name: CollectionName,
  fields: Fields,
  otherMaps?: ReadonlySet<string>,
): string[] {
  const { declared, maps } = outlineOf(name);
  const paths: string[] = [];
  function add(prefix: string, map: unknown): void {
    if (!isFields(map)) return;
    for (const key of Object.keys(map)) {
      const path = prefix + key;
      if (map[key] === undefined || !(declared.get(path) ?? isPath(name, path)))
        continue;
      const opens = declared.has(path) ? maps.has(path) : isMap(name, path);
      if (opens || otherMaps?.has(path)) add(`${path}.`, map[key]);
      else paths.push(path);
    }
  }
  add("", fields);
  return paths;
}

/** The units that these paths belong to, each once. */
export function groupPaths(
  name: CollectionName,
  paths: Iterable<string>,
  season: Season | undefined,
): string[] {
  const groups = collectionOf(name).together?.(season) ?? [];
  const unitOf = (path: string): string =>
    groups.find((group) => group.includes(path))?.join("+") ?? path;
  return [...new Set([...paths].map(unitOf))];
}

/** The units that `fields`, or a write's `base`, mentions. A sheet's shared rows need its season. */
export function unitsOf(
  name: CollectionName,
  fields: Fields,
  season?: Season,
): Map<string, unknown> {
  const units = new Map(
    groupPaths(name, pathsOf(name, fields), season).map((unit) => [
      unit,
      Object.hasOwn(fields, unit) ? fields[unit] : readUnit(fields, unit),
    ]),
  );
  for (const field of collectionOf(name).lists ?? [])
    for (const item of itemsIn(fields[field]))
      units.set(`${field}#${item.id}`, item);
  return units;
}

/** The units in which `after` differs from `before`, each with its new value or null. */
export function changedUnits(
  name: CollectionName,
  before: Fields,
  after: Fields,
  season?: Season,
): Map<string, unknown> {
  const was = unitsOf(name, before, season);
  const now = unitsOf(name, after, season);
  return new Map(
    [...new Set([...was.keys(), ...now.keys()])]
      .filter((unit) => differ(name, unit, was.get(unit), now.get(unit)))
      .map((unit) => [unit, now.get(unit) ?? null]),
  );
}

export function differ(
  name: CollectionName,
  unit: string,
  a: unknown,
  b: unknown,
): boolean {
  return (
    !sameValue(a, b) && !(isBlank(name, unit, a) && isBlank(name, unit, b))
  );
}

type Outline = {
  /** What each field holds until someone fills it in. */
  defaults: Fields;
  required: string[];
  /** For each field of the schema, whether it competes. */
  declared: Map<string, boolean>;
  maps: Set<string>;
};
const outlines = new Map<object, Outline>();

/** What every merge asks of a collection, worked out once. */
export function outlineOf(name: CollectionName): Outline {
  const collection = collectionOf(name);
  let outline = outlines.get(collection);
  if (outline) return outline;
  const { fields, derived, maps = {} } = collection;
  const all = Object.keys({ ...envelopeShape, ...fields, ...derived });
  outline = {
    defaults: {},
    required: [],
    declared: new Map(all.map((field) => [field, isPath(name, field)])),
    maps: new Set(Object.keys(maps)),
  };
  for (const [field, schema] of Object.entries(fields)) {
    const { success, data } = z.safeParse(schema, undefined);
    if (success) outline.defaults[field] = data;
    else outline.required.push(field);
  }
  outlines.set(collection, outline);
  return outline;
}

export function isBlank(
  name: CollectionName,
  unit: string,
  value: unknown,
): boolean {
  if (unit.includes("+") && isFields(value))
    return membersOf(unit).every((path) => isBlank(name, path, value[path]));
  return (
    value == null || sameValue(value, readUnit(outlineOf(name).defaults, unit))
  );
}
