import { z } from "zod";
import { collections, type CollectionName } from "../records";
import { keySchema } from "../season";
import { isFields, sameValue, type Fields } from "./values";

// A unit is what wins or loses as one: a field ("notes"), a key of a map ("gameData.range"),
// or fields that go together ("red+blue").

/** A write can name anything in `base` or `fieldTimes`, but only what people write competes. */
function isUnit(name: CollectionName, unit: string): boolean {
  const { fields, together, byKey } = collections[name];
  if (byKey && unit.startsWith(`${byKey}.`))
    return keySchema.safeParse(unit.slice(byKey.length + 1)).success;
  if (Object.hasOwn(fields, unit))
    return unit !== byKey && !together?.includes(unit);
  return unit === "deleted" || unit === together?.join("+");
}

/** The units that `fields` mentions, with their values. */
export function unitsOf(
  name: CollectionName,
  fields: Fields,
): Map<string, unknown> {
  const { together = [], byKey } = collections[name];
  const units = new Map<string, unknown>();
  const add = (unit: string, value: unknown): void => {
    if (isUnit(name, unit)) units.set(unit, value);
  };
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (together.includes(field)) {
      const unit = together.join("+");
      add(unit, readUnit(fields, unit));
    } else if (field === byKey && isFields(value)) {
      for (const [key, answer] of Object.entries(value))
        add(`${field}.${key}`, answer);
    } else if (!field.includes("+")) add(field, value);
  }
  return units;
}

export function readUnit(fields: Fields, unit: string): unknown {
  const dot = unit.indexOf(".");
  if (dot >= 0) {
    const map = fields[unit.slice(0, dot)];
    const key = unit.slice(dot + 1);
    return isFields(map) && Object.hasOwn(map, key) ? map[key] : undefined;
  }
  if (unit.includes("+"))
    return Object.fromEntries(
      unit.split("+").map((field) => [field, fields[field]]),
    );
  return fields[unit];
}

/** The top-level fields to lay over `fields` so that `unit` holds `value`. Null clears it. */
export function unitAsFields(
  fields: Fields,
  unit: string,
  value: unknown,
): Fields {
  const dot = unit.indexOf(".");
  if (dot >= 0) {
    const [field, key] = [unit.slice(0, dot), unit.slice(dot + 1)];
    const map = fields[field];
    const others = Object.entries(isFields(map) ? map : {}).filter(
      ([other]) => other !== key,
    );
    return {
      [field]: Object.fromEntries(
        value == null ? others : [...others, [key, value]],
      ),
    };
  }
  if (!unit.includes("+")) return { [unit]: value ?? null };
  return Object.fromEntries(
    unit
      .split("+")
      .map((field) => [field, isFields(value) ? (value[field] ?? null) : null]),
  );
}

const defaults = new Map<CollectionName, Fields>();

/** What each field holds until someone fills it in. */
function defaultsOf(name: CollectionName): Fields {
  let fields = defaults.get(name);
  if (!fields) {
    const entries = Object.entries(collections[name].fields);
    fields = Object.fromEntries(
      entries.map(([field, schema]) => [
        field,
        z.safeParse(schema, undefined).data,
      ]),
    );
    defaults.set(name, fields);
  }
  return fields;
}

export function isBlank(
  name: CollectionName,
  unit: string,
  value: unknown,
): boolean {
  return value == null || sameValue(value, readUnit(defaultsOf(name), unit));
}

/** When each unit of a record was written. A unit that nobody filled in has no time. */
export function timesOf(
  name: CollectionName,
  record: Fields & { updatedAt: string; fieldTimes?: Record<string, string> },
): Map<string, string> {
  if (record.fieldTimes)
    return new Map(
      Object.entries(record.fieldTimes).filter(([unit]) => isUnit(name, unit)),
    );
  const filled = [...unitsOf(name, record)].filter(
    ([unit, value]) => !isBlank(name, unit, value),
  );
  return new Map(filled.map(([unit]) => [unit, record.updatedAt]));
}
