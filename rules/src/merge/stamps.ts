import type { CollectionName } from "../records";
import { membersOf, parentsOf, readUnit } from "./paths";
import { isBlank, isPath, pathsOf } from "./units";
import type { Fields } from "./values";

/** When a value was written and, if that is known, by whom. */
export type Stamp = { at: string; by?: string };
/** By path. A map's own stamp stands for each of its keys that has none, present or not. */
export type Stamps = Map<string, Stamp>;

export type Stamped = Fields & {
  createdAt: string;
  createdBy: string;
  updatedAt: string;
  updatedBy: string;
  fieldTimes?: Record<string, string>;
  fieldAuthors?: Record<string, string>;
};

/** Older than any real edit: the time of a value whose own time is unknown. */
export const longAgo = new Date(0).toISOString();

/** The author of a record's first or last write. */
export function authorAt(record: Stamped, at: string): string | undefined {
  if (at === record.updatedAt) return record.updatedBy;
  return at === record.createdAt ? record.createdBy : undefined;
}

function filledPaths(name: CollectionName, record: Stamped): string[] {
  return pathsOf(name, record).filter(
    (path) => !isBlank(name, path, readUnit(record, path)),
  );
}

/** A field that nobody filled in has no stamp. */
export function stampsOf(name: CollectionName, record: Stamped): Stamps {
  const { fieldTimes, fieldAuthors, updatedAt } = record;
  const paths = fieldTimes
    ? Object.keys(fieldTimes).filter((path) => isPath(name, path))
    : filledPaths(name, record);
  return new Map(
    paths.map((path) => {
      const at = fieldTimes?.[path] ?? updatedAt;
      return [path, { at, by: fieldAuthors?.[path] ?? authorAt(record, at) }];
    }),
  );
}

/** The latest stamp among a unit's members. */
export function stampOf(stamps: Stamps, unit: string): Stamp | undefined {
  let latest: Stamp | undefined;
  for (const member of membersOf(unit)) {
    const path = [member, ...parentsOf(member)].find((at) => stamps.has(at));
    const stamp = stamps.get(path ?? member);
    if (stamp && (!latest || stamp.at > latest.at)) latest = stamp;
  }
  return latest;
}

/** When, and by whom, the value that a unit now holds was written. */
export function lastWrite(
  name: CollectionName,
  record: Stamped,
  unit: string,
): Stamp | undefined {
  return stampOf(stampsOf(name, record), unit);
}

/** The record with its stamps written in. What follows from its envelope is left out, so most records carry none. */
export function withStamps<Held extends Stamped>(
  name: CollectionName,
  record: Held,
  stamps: Stamps,
): Held {
  const { fieldTimes: _times, fieldAuthors: _authors, ...rest } = record;
  const fieldTimes = Object.fromEntries(
    [...stamps].map(([path, { at }]) => [path, at]),
  );
  const filled = filledPaths(name, record);
  const implied =
    filled.length === stamps.size &&
    filled.every((path) => fieldTimes[path] === record.updatedAt);
  const authors = [...stamps]
    .filter(([, { at, by }]) => by && by !== authorAt(record, at))
    .map(([path, { by }]) => [path, by]);
  return {
    ...rest,
    ...(!implied && { fieldTimes }),
    ...(authors.length > 0 && { fieldAuthors: Object.fromEntries(authors) }),
  } as Held;
}
