import { collectionNames, type CollectionName } from "@toolbox/rules/records";
import { storageKeys } from "../../storage/keys";
import type { ReadFirst } from "../types";
import { parseItem, parsePosition, parseRecord, readAll } from "./reading";
import type { Replica } from "./replica";

export function takeItem(replica: Replica, text: string | null): boolean {
  const item = parseItem(text);
  if (!item) return false;
  replica.queue.add(item);
  replica.noteItem(item);
  return true;
}

/** The collection and id in a record's storage key. */
export function recordAt(
  replica: Replica,
  key: string,
): [CollectionName, string] {
  const [name, id = ""] = key
    .slice(storageKeys.records(replica.owner).length)
    .split("/");
  return [name as CollectionName, id];
}

/** A record that was read before keeps its identity, and so does each figure made from it. */
function loadRecord(
  replica: Replica,
  name: CollectionName,
  text: string | null,
  checkLater?: ReadonlySet<string>,
): boolean {
  const record = parseRecord(text);
  if (!record) return false;
  const { copies } = replica;
  if (copies.raw(name, record.id)) return true;
  if (checkLater?.has(record.id)) copies.addChecked({ name, record });
  else copies.addStored({ name, record });
  replica.noteRecord(name, record.id);
  return true;
}

async function readQueue(replica: Replica): Promise<void> {
  const { owner, deps } = replica;
  const [position, damaged] = await Promise.all([
    deps.storage.get(storageKeys.position(owner)),
    readAll(deps.storage, storageKeys.queue(owner), (text) =>
      takeItem(replica, text),
    ),
  ]);
  replica.moveTo(parsePosition(position));
  replica.damaged.items = damaged;
}

async function readCollections(
  replica: Replica,
  names: CollectionName[],
  checkLater?: ReadonlySet<string>,
): Promise<void> {
  const prefix = storageKeys.records(replica.owner);
  // All must have ended before a failure is reported, or a second try would overlap this one.
  const reads = await Promise.allSettled(
    names.map(async (name) => {
      const damaged = await readAll(
        replica.deps.storage,
        `${prefix}${name}/`,
        (text) => loadRecord(replica, name, text, checkLater),
      );
      replica.damaged.records += damaged;
      replica.unread.delete(name);
    }),
  );
  for (const read of reads) if (read.status === "rejected") throw read.reason;
}

/** New work is filed by these, so none of their records may be missing. */
const readWhole: CollectionName[] = ["competitions", "scheduled-matches"];

function listsIn(first: ReadFirst | undefined): [CollectionName, string[]][] {
  return Object.entries(first?.ids ?? {}) as [CollectionName, string[]][];
}

/** Reads what a match needs: the queue, the competitions, and one competition's records or else every match. */
export async function readTheFirst(replica: Replica): Promise<void> {
  const first = await replica.deps.readFirst;
  // They were readable when they were listed, and building the schemas takes as long as the figures do.
  const checkLater = new Set(listsIn(first).flatMap(([, ids]) => ids));
  const lists = listsIn(first).filter(([name]) => !readWhole.includes(name));
  const readingLists = lists.map(async ([name, ids]) => {
    const prefix = `${storageKeys.records(replica.owner)}${name}/`;
    const keys = ids.map((id) => prefix + id);
    for (const text of await replica.deps.storage.getMany(keys))
      loadRecord(replica, name, text, checkLater);
  });
  const [reads] = await Promise.all([
    Promise.allSettled(readingLists),
    readQueue(replica),
    readCollections(replica, readWhole, checkLater),
  ]);
  if (first && reads.every(({ status }) => status === "fulfilled")) {
    for (const list of lists) replica.publishEarly(...list);
    replica.show({ readFirst: first.competitionId });
  } else await readCollections(replica, ["matches"]);
  replica.publish();
}

async function checkTheFirst(replica: Replica): Promise<void> {
  const first = await replica.deps.readFirst;
  for (const [name, ids] of listsIn(first))
    for (const id of ids) {
      const record = replica.copies.raw(name, id);
      if (!record) continue;
      replica.copies.addStored({ name, record });
      if (replica.copies.get(name, id)) continue;
      replica.noteRecord(name, id);
      first?.onUnreadable();
    }
}

export async function readTheRest(replica: Replica): Promise<void> {
  await readCollections(replica, [...replica.unread]);
  const keys = await replica.deps.storage.keys(
    storageKeys.records(replica.owner),
  );
  const stored = new Set(keys.map((key) => recordAt(replica, key)[0]));
  for (const known of collectionNames) stored.delete(known);
  await readCollections(replica, [...stored]);
  await checkTheFirst(replica);
}
