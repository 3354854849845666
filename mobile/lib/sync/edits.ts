import {
  isTooFarAhead,
  readUnit,
  sameValue,
  unitAsFields,
  unitsOf,
  writeForChange,
  writeForCopy,
  type Write,
} from "@toolbox/rules/merge";
import {
  byteLength,
  collectionNames,
  limits,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import type { Replica } from "./replica";
import type { Received, RecordLists, WriteItem } from "./types";

export type Edit = {
  name: CollectionName;
  id: string;
  change: Record<string, unknown>;
  seen?: AnyRecord | null;
  dismiss?: string[];
};

/** The record after `write`, or an error with the reason that the server would give. */
function checked(
  replica: Replica,
  name: CollectionName,
  id: string,
  onto: AnyRecord | undefined,
  write: Write,
): { record: AnyRecord; changed: boolean } {
  const result = replica.apply(name, id, onto, write);
  if (result.outcome === "refused") throw new Error(result.message);
  if (result.outcome === "wrongId")
    throw new Error("That team number or name belongs to another record.");
  // A write also carries the values that it replaces, so it can be larger than its record.
  if (byteLength(JSON.stringify(write)) > limits.bodyBytes)
    throw new Error(
      `This change is over the ${limits.bodyBytes / 1e6} MB that can be sent at once. Save it as a new record.`,
    );
  return result;
}

export function existing(
  replica: Replica,
  name: CollectionName,
  id: string,
): AnyRecord {
  const record = replica.view(name, id);
  if (!record) throw new Error("That record is not on this device.");
  return record;
}

/**
 * One write that makes every change of `writes`, in order. A value that a later one overwrote
 * without seeing it goes in `unseen` at its own time, so that the server keeps it as another version.
 */
function folded(
  name: CollectionName,
  writes: Write[],
  last: Write,
): { mended: Write; unseen: Write[] } {
  let mended: Write = { ...last, base: {} };
  const authors = new Map<string, Write>();
  const overwritten: [string, Write][] = [];
  for (const write of [...writes, last]) {
    const { base = {} } = write;
    for (const [unit, saw] of unitsOf(name, base)) {
      const author = authors.get(unit);
      if (
        author &&
        unit !== "deleted" &&
        !sameValue(readUnit(author, unit), saw)
      )
        overwritten.push([unit, author]);
      authors.set(unit, write);
      mended = {
        ...mended,
        ...unitAsFields(mended, unit, readUnit(write, unit)),
      };
    }
    mended.base = { ...base, ...mended.base };
    if (write.dismiss)
      mended.dismiss = [
        ...new Set([...(mended.dismiss ?? []), ...write.dismiss]),
      ];
  }
  const unseen = overwritten.map(([unit, author]) => ({
    ...mended,
    ...unitAsFields(mended, unit, readUnit(author, unit)),
    base: Object.fromEntries(
      unit.split("+").map((field) => [field, author.base?.[field] ?? null]),
    ),
    updatedAt: author.updatedAt,
  }));
  return { mended, unseen };
}

export async function queueEdit(
  replica: Replica,
  seasonId: string,
  { name, id, change, seen, dismiss }: Edit,
): Promise<void> {
  const current = replica.view(name, id);
  const updatedAt = new Date(
    Math.max(
      replica.serverNow(),
      current ? Date.parse(current.updatedAt) + 1 : 0,
    ),
  ).toISOString();
  const write: Write = {
    seasonId,
    ...writeForChange(
      name,
      seen === null ? undefined : (seen ?? current),
      change,
      updatedAt,
    ),
    ...(dismiss && { dismiss }),
  };
  checked(replica, name, id, current, write);
  if (!dismiss && Object.keys(write.base ?? {}).length === 0) return;

  // A copy carries other people's times and versions, which folding would lose.
  const queued = replica.queue
    .writesOf(name, id)
    .filter((item) => !item.write.copy);
  const refused = queued.find((item) => item.problem !== undefined);
  if (!refused)
    return replica.enqueue([
      { kind: "write", key: replica.newKey(), name, id, write },
    ]);

  // The edit mends a refused write, so it takes the place of that one and of those held up behind it.
  const held = queued.slice(queued.indexOf(refused));
  const { mended, unseen } = folded(
    name,
    held.map((item) => item.write),
    write,
  );
  await replica.enqueue(
    [mended, ...unseen].map((next) => ({
      kind: "write",
      // A key of its own, which sorts next: another tab may be about to send and remove the refused item.
      key:
        next === mended
          ? `${refused.key}-${replica.newKey()}`
          : replica.newKey(),
      name,
      id,
      write: next,
    })),
  );
  await replica.dequeue(held);
}

export async function queueRetry(replica: Replica, key: string): Promise<void> {
  const item = replica.queue.get(key);
  if (item?.problem === undefined) return;
  const next = { ...item, problem: undefined };
  // A time that the server can never accept was never stored there, so it is safe to replace.
  if (
    next.kind === "write" &&
    !next.write.copy &&
    isTooFarAhead(next.write, replica.serverNow())
  )
    next.write = {
      ...next.write,
      createdAt: undefined,
      updatedAt: new Date(replica.serverNow()).toISOString(),
    };
  await replica.enqueue([next]);
}

export async function queueReceived(
  replica: Replica,
  bundle: RecordLists,
): Promise<Received> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const items: WriteItem[] = [];
  for (const name of collectionNames) {
    const taken = new Map<string, AnyRecord>();
    for (const offered of bundle[name] ?? []) {
      const { id } = offered;
      const current = taken.get(id) ?? replica.view(name, id);
      const write = writeForCopy(offered);
      const { record, changed } = checked(replica, name, id, current, write);
      if (changed && isTooFarAhead(record, replica.serverNow()))
        throw new Error(
          "A record is dated many years ahead. Check the date on both devices.",
        );
      counts[!changed ? "unchanged" : current ? "updated" : "added"] += 1;
      if (!changed) continue;
      taken.set(id, record);
      items.push({ kind: "write", key: replica.newKey(), name, id, write });
    }
  }
  await replica.enqueue(items);
  return counts;
}
