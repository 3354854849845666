import { collectionOf, type AnyRecord, type CollectionName } from "../records";
import type { Season } from "../season";
import { fieldOf, parentsOf, readUnit, withUnits } from "./paths";
import { stampOf, stampsOf, type Stamp } from "./stamps";
import {
  differ,
  groupPaths,
  isBlank,
  isDeclared,
  isMap,
  isPath,
  pathsOf,
} from "./units";
import { sameValue, type Fields } from "./values";
import type { Write } from "./writeSchema";

/** A write that has been checked, with all that its merge needs. */
export type Offer = {
  name: CollectionName;
  write: Write;
  /** The write's fields over the stored ones, as the schema reads them, so that equal values compare equal. */
  offered: AnyRecord;
  season: Season | undefined;
};

/** One unit's new value and, if known, the value that it was meant to replace. */
export type Bid = Stamp & {
  unit: string;
  value: unknown;
  saw?: { value: unknown };
};

function bidsFor(offer: Offer, paths: string[], seen?: Fields): Bid[] {
  const { name, offered, season } = offer;
  return groupPaths(name, paths, season).map((unit) => ({
    unit,
    value: readUnit(offered, unit),
    at: offered.updatedAt,
    by: offered.updatedBy,
    saw: seen && { value: readUnit(seen, unit) },
  }));
}

/** Each unit of a copy competes at its own time. */
function copyBids(
  { name, offered, season }: Offer,
  stored: AnyRecord | undefined,
): Bid[] {
  const stamps = stampsOf(name, offered);
  const stamped = [...stamps, ...(stored ? stampsOf(name, stored) : [])].map(
    ([path]) => path,
  );
  const maps = new Set(stamped.flatMap(parentsOf));
  const paths = [
    ...stamped.filter((path) => !maps.has(path) && !isMap(name, path)),
    ...pathsOf(name, offered, maps),
    ...pathsOf(name, stored ?? {}, maps),
  ];
  return groupPaths(name, paths, season).flatMap((unit) => {
    const stamp = stampOf(stamps, unit);
    return stamp ? { ...stamp, unit, value: readUnit(offered, unit) } : [];
  });
}

/** Only what `base` names competes. Of a whole map that it names, only the keys that differ do. */
function changeBids(offer: Offer, base: Fields): Bid[] {
  const { name, write, offered } = offer;
  const named = Object.entries(base).filter(
    ([path]) =>
      isPath(name, path) &&
      (isDeclared(name, fieldOf(path)) || fieldOf(path) in write),
  );
  const seen = withUnits(offered, named);
  const keys = [...pathsOf(name, seen), ...pathsOf(name, offered)];
  const changedKeysOf = (map: string): string[] =>
    keys.filter(
      (key) =>
        key.startsWith(`${map}.`) &&
        differ(name, key, readUnit(seen, key), readUnit(offered, key)),
    );
  return bidsFor(
    offer,
    named.flatMap(([path]) => (isMap(name, path) ? changedKeysOf(path) : path)),
    seen,
  );
}

/** The whole record competes, and replaces whatever it finds. */
function wholeRecordBids(offer: Offer, stored: AnyRecord | undefined): Bid[] {
  const { name, write, offered } = offer;
  if (stored && write.updatedAt <= stored.updatedAt) return [];
  const { clearedByOmission = [], dated = [] } = collectionOf(name);
  const repeated = dated.filter(
    (field) =>
      stored &&
      readUnit(stored, field) &&
      sameValue(readUnit(stored, field), readUnit(offered, field)),
  );
  const sent = [
    ...pathsOf(name, offered),
    ...pathsOf(name, stored ?? {}),
  ].filter(
    (path) => write[fieldOf(path)] !== undefined && !repeated.includes(path),
  );
  const omitted = (
    write.deleted ? [] : ["deleted", ...clearedByOmission]
  ).filter((field) => write[field] === undefined);
  return [
    ...bidsFor(offer, sent, stored),
    ...bidsFor(offer, omitted, stored).map((bid) => ({ ...bid, value: null })),
  ].filter(
    ({ unit, value }) =>
      stored || unit === "deleted" || !isBlank(name, unit, value),
  );
}

export function bidsOf(offer: Offer, stored: AnyRecord | undefined): Bid[] {
  const { copy, base } = offer.write;
  if (copy) return copyBids(offer, stored);
  return base ? changeBids(offer, base) : wholeRecordBids(offer, stored);
}
