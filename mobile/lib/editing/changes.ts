import {
  changedUnits,
  isBlank,
  readUnit,
  sameValue,
  withUnits,
  type Fields,
} from "@toolbox/rules/merge";
import type { CollectionName } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import type { Changes, Step } from "../storage/storedDraft";

/** What a draft's changes lie over. */
type Ground = {
  name: CollectionName;
  season: Season | undefined;
  record: Fields | undefined;
  /** The record as its editor shows it, or what a new one starts with. */
  values: Fields;
};

/** `values` with the changes made. A cleared field is undefined, as it is in a record. */
export function withChanges(values: Fields, changes: Changes = {}): Fields {
  const entries = Object.entries(changes).map(
    ([unit, { value }]): [string, unknown] => [unit, value],
  );
  if (entries.length === 0) return values;
  return Object.fromEntries(
    Object.entries(withUnits(values, entries)).map(([field, value]) => [
      field,
      value ?? undefined,
    ]),
  );
}

/** The step that gives some of the `shown` fields new values. */
export function stepFor(
  { name, season, record, values }: Ground,
  changes: Changes,
  shown: Fields,
  edited: Fields,
): Step {
  const units = changedUnits(name, shown, { ...shown, ...edited }, season);
  const step: Step = {};
  for (const [unit, value] of units) {
    const { replaced } = changes[unit] ?? {
      replaced: readUnit(record ?? {}, unit) ?? null,
    };
    const under = readUnit(values, unit);
    const isBack =
      sameValue(value, under) ||
      (isBlank(name, unit, value) && isBlank(name, unit, under));
    step[unit] = isBack ? null : { value, replaced };
  }
  return step;
}

/** The changes after a step, and the step that takes it back. */
export function afterStep(
  changes: Changes,
  step: Step,
): { next: Changes; back: Step } {
  const next = { ...changes };
  const back: Step = {};
  for (const [unit, change] of Object.entries(step)) {
    back[unit] = changes[unit] ?? null;
    if (change) next[unit] = change;
    else delete next[unit];
  }
  return { next, back };
}

/** The changes that were made after `saved`, laid over the record that it became. */
export function changesSince(
  saved: Changes | undefined,
  now: Changes | undefined,
  record: Fields,
): Changes | undefined {
  const later = Object.entries(now ?? {})
    .filter(([unit, change]) => !sameValue(change, saved?.[unit]))
    .map(([unit, { value }]) => [
      unit,
      { value, replaced: readUnit(record, unit) ?? null },
    ]);
  return later.length > 0 ? Object.fromEntries(later) : undefined;
}

/** Whether a change covers a different value that someone else has saved since it was made. */
export function coversNewerValue(
  values: Fields,
  changes: Changes = {},
): boolean {
  return Object.entries(changes).some(([unit, { value, replaced }]) => {
    const now = readUnit(values, unit) ?? null;
    return !sameValue(now, replaced) && !sameValue(now, value);
  });
}

/**
 * What saving `fields` changes in a record, and what the user saw there. A key that is merely missing
 * from a map stays, since the form may not have shown it.
 */
export function unitsToSave(
  { name, season, record = {} }: Omit<Ground, "values">,
  changes: Changes,
  fields: Fields,
): { units: Fields; replaced: Fields } {
  const cleared = Object.keys(changes).filter(
    (unit) => unit in record && changes[unit]?.value === null,
  );
  const after = {
    ...record,
    ...Object.fromEntries(cleared.map((field) => [field, null])),
  };
  for (const [field, value] of Object.entries(fields))
    after[field] = value ?? null;
  const [units, replaced]: [Fields, Fields] = [{}, {}];
  for (const [unit, value] of changedUnits(name, record, after, season)) {
    const change = changes[unit];
    if (value !== null || change || unit in after) units[unit] = value;
    if (change) replaced[unit] = change.replaced;
  }
  return { units, replaced };
}
