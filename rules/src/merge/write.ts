import { collectionOf, type AnyRecord, type CollectionName } from "../records";
import { itemsIn, itemsMissingFrom, putBack } from "./items";
import { readUnit, unitsAsFields } from "./paths";
import { outlineOf, differ, pathsOf } from "./units";
import { definedFields, onlyFields, type Fields } from "./values";
import { recordFormat, type Write } from "./writeSchema";

/** What every write carries, so that a server that has lost the record can still take it. */
function identityOf(name: CollectionName, record: Fields): Fields {
  return onlyFields(record, [
    "seasonId",
    "createdAt",
    "createdBy",
    ...outlineOf(name).required,
    ...(collectionOf(name).naturalKey?.fields ?? []),
  ]);
}

/**
 * The write for a user's change. It holds what differs from the record that they saw, and `deleted`
 * whenever that is given. Of a list it holds the new items, and its `base` the ids of the erased ones.
 */
export function writeForChange(
  name: CollectionName,
  seen: (Fields & Pick<AnyRecord, "erased">) | undefined,
  change: Fields,
  updatedAt: string,
): Write {
  const { lists = [], sentTogether = [] } = collectionOf(name);
  const before: Fields = seen ?? {};
  const after = { ...before, ...definedFields(change) };
  const paths = [
    ...new Set([...pathsOf(name, before), ...pathsOf(name, after)]),
  ].filter((path) =>
    path === "deleted"
      ? change.deleted !== undefined
      : differ(name, path, readUnit(before, path), readUnit(after, path)),
  );
  const base: Fields = Object.fromEntries(
    paths.map((path) => [path, readUnit(before, path) ?? null]),
  );
  const sent = unitsAsFields(
    {},
    paths.map((path) => [path, readUnit(after, path)]),
  );
  if (sentTogether.some((field) => field in sent))
    for (const field of sentTogether) sent[field] = after[field] ?? null;

  const erased = new Set(seen?.erased);
  for (const field of lists) {
    const was = itemsIn(before[field]);
    const now = itemsIn(after[field], was).map((item) => putBack(item, erased));
    const added = itemsMissingFrom(was, now);
    const removed = itemsMissingFrom(now, was);
    if (added.length + removed.length === 0) continue;
    sent[field] = added;
    base[field] = removed.map(({ id }) => ({ id }));
  }
  return { ...identityOf(name, after), ...sent, updatedAt, base, recordFormat };
}

/** The record without its server's stamp, which means nothing anywhere else. */
export function withoutSyncedAt(record: AnyRecord): AnyRecord {
  if (!("syncedAt" in record)) return record;
  const { syncedAt, ...fields } = record;
  return fields;
}

/** The write that offers a record from elsewhere (a hand-over, a backup) with its own times. */
export function writeForCopy(record: AnyRecord): Write {
  return { ...withoutSyncedAt(record), copy: true, recordFormat };
}
