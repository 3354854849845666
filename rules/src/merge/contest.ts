import {
  collections,
  limits,
  type AnyRecord,
  type CollectionName,
  type Conflict,
} from "../records";
import { isBlank, readUnit, timesOf, unitAsFields, unitsOf } from "./units";
import { sameValue, versionId, type Fields } from "./values";
import type { Write } from "./write";

/** One unit's bid: its value, when it was written and, if known, the value it was meant to replace. */
export type Bid = {
  unit: string;
  value: unknown;
  at: string;
  saw?: { value: unknown };
};

export function bidsOf(
  name: CollectionName,
  stored: AnyRecord | undefined,
  write: Write,
): Bid[] {
  const bid = (unit: string, at: string, saw?: Bid["saw"]): Bid => ({
    unit,
    value: readUnit(write, unit),
    at,
    saw,
  });
  if (write.copy)
    return [...timesOf(name, write)].map(([unit, at]) => bid(unit, at));

  const { byKey, clearedByOmission = [] } = collections[name];
  const sent = [...unitsOf(name, write).keys()];
  if (write.base) {
    const named = unitsOf(name, write.base);
    if (byKey && byKey in write.base) {
      for (const unit of sent)
        if (unit.startsWith(`${byKey}.`) && !named.has(unit))
          named.set(unit, null);
    }
    return [...named].map(([unit, value]) =>
      bid(unit, write.updatedAt, { value }),
    );
  }

  // The whole record competes, and replaces whatever it finds.
  if (stored && write.updatedAt <= stored.updatedAt) return [];
  const omitted = write.deleted ? [] : ["deleted", ...clearedByOmission];
  const dropped =
    byKey && stored && byKey in write
      ? unitsOf(name, { [byKey]: readUnit(stored, byKey) }).keys()
      : [];
  return [...new Set([...sent, ...omitted, ...dropped])]
    .filter(
      (unit) =>
        stored ||
        unit === "deleted" ||
        !isBlank(name, unit, readUnit(write, unit)),
    )
    .map((unit) =>
      bid(unit, write.updatedAt, stored && { value: readUnit(stored, unit) }),
    );
}

export type Contest = {
  fields: Fields;
  times: Map<string, string>;
  conflicts: Conflict[];
  settled: string[];
  won: boolean;
};

/** Later wins, unit by unit; on a tie the stored value stays. A loser nobody saw is kept. */
export function contest(
  name: CollectionName,
  stored: AnyRecord,
  write: Write,
  bids: Bid[],
): Contest {
  const quiet = ["deleted", ...(collections[name].quiet ?? [])];
  const fields: Fields = { ...stored };
  const times = timesOf(name, stored);
  const carried = write.copy ? write : undefined;
  const settled = new Set([
    ...(stored.settled ?? []),
    ...(carried?.settled ?? []),
    ...(write.dismiss ?? []),
  ]);
  const losers = [...(stored.conflicts ?? []), ...(carried?.conflicts ?? [])];
  let won = false;

  const lose = (
    field: string,
    value: unknown,
    at: string | undefined,
  ): void => {
    if (
      at === undefined ||
      quiet.includes(field) ||
      isBlank(name, field, value)
    )
      return;
    losers.push({ id: versionId(field, at, value), field, value, at });
  };

  for (const { unit, value, at, saw } of bids) {
    const [held, heldAt] = [readUnit(fields, unit), times.get(unit)];
    const wins = heldAt === undefined || at > heldAt;
    if (!sameValue(held, value)) {
      if (wins) lose(unit, held, heldAt);
      else lose(unit, value, at);
    }
    // The writer saw this value and chose to replace it, so it is no conflict, now or on a retry.
    for (const loser of losers) {
      if (
        saw &&
        loser.field === unit &&
        loser.at < at &&
        sameValue(loser.value, saw.value)
      )
        settled.add(loser.id);
    }
    if (!wins) continue;
    Object.assign(fields, unitAsFields(fields, unit, value));
    times.set(unit, at);
    won = true;
  }

  const open = new Map(
    losers
      .filter(({ id }) => !settled.has(id))
      .map((loser) => [loser.id, loser]),
  );
  return {
    fields,
    times,
    conflicts: [...open.values()],
    settled: [...settled].slice(-limits.conflictsPerRecord),
    won,
  };
}
