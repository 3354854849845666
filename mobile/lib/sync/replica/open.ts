import { collectionNames, type CollectionName } from "@toolbox/rules/records";
import { storageKeys } from "../../storage/keys";
import type { ReplicaDeps } from "../types";
import { parseItem, parsePosition, parseRecord, readAll } from "./reading";
import { Replica } from "./replica";

/** What Home needs. The app waits for these and no others. */
const readFirst: CollectionName[] = [
  "scheduled-matches",
  "competitions",
  "matches",
];

export type OpenReplica = {
  replica: Replica;
  /** Resolves once every record has been read. After a failure it reads again. */
  load(): Promise<void>;
  close(): void;
};

function takeItem(replica: Replica, text: string | null): boolean {
  const item = parseItem(text);
  if (!item) return false;
  replica.queue.add(item);
  replica.noteItem(item);
  return true;
}

function takeRecord(
  replica: Replica,
  name: CollectionName,
  text: string | null,
): boolean {
  const record = parseRecord(text);
  if (!record) return false;
  replica.copies.addStored({ name, record });
  replica.noteRecord(name, record.id);
  return true;
}

/** The collection and id in a record's storage key. */
function recordAt(replica: Replica, key: string): [CollectionName, string] {
  const [name, id = ""] = key
    .slice(storageKeys.records(replica.owner).length)
    .split("/");
  return [name as CollectionName, id];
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
): Promise<void> {
  const prefix = storageKeys.records(replica.owner);
  // All must have ended before a failure is reported, or a second try would overlap this one.
  const reads = await Promise.allSettled(
    names.map(async (name) => {
      const damaged = await readAll(
        replica.deps.storage,
        `${prefix}${name}/`,
        (text) => takeRecord(replica, name, text),
      );
      replica.damaged.records += damaged;
      replica.unread.delete(name);
    }),
  );
  for (const read of reads) if (read.status === "rejected") throw read.reason;
}

async function readTheRest(replica: Replica): Promise<void> {
  await readCollections(replica, [...replica.unread]);
  const keys = await replica.deps.storage.keys(
    storageKeys.records(replica.owner),
  );
  const stored = new Set(keys.map((key) => recordAt(replica, key)[0]));
  for (const known of collectionNames) stored.delete(known);
  await readCollections(replica, [...stored]);
}

function takeFromOtherTab(
  replica: Replica,
  key: string,
  text: string | null,
): void {
  const queuePrefix = storageKeys.queue(replica.owner);
  if (key === storageKeys.position(replica.owner))
    replica.moveTo(parsePosition(text));
  else if (key.startsWith(queuePrefix)) {
    const held = replica.queue.get(key.slice(queuePrefix.length));
    if (takeItem(replica, text) || !held) return;
    replica.queue.delete(held);
    replica.noteItem(held);
  } else if (key.startsWith(storageKeys.records(replica.owner))) {
    const [name, id] = recordAt(replica, key);
    if (!takeRecord(replica, name, text)) replica.copies.delete(name, id);
    replica.noteRecord(name, id);
  }
}

/** Reads what Home needs, goes on with the rest in the background, and follows other browser tabs. */
export async function openReplica(deps: ReplicaDeps): Promise<OpenReplica> {
  const { storage } = deps;
  const replica = new Replica(deps);
  const first = Promise.all([
    readQueue(replica),
    readCollections(replica, readFirst),
  ]).then(() => replica.publish());

  let loading: Promise<void> | undefined;
  const load = (): Promise<void> =>
    (loading ??= first
      .then(() => readTheRest(replica))
      .then(() => replica.publish({ loaded: true, readFailure: undefined }))
      .catch((readFailure: unknown) => {
        loading = undefined;
        replica.show({ readFailure });
        throw readFailure;
      }));

  const stopWatching = storage.watch?.(
    storageKeys.replica(replica.owner),
    (keys) => {
      replica
        .inTurn(async () => {
          await load();
          const texts = await Promise.all(keys.map((key) => storage.get(key)));
          for (const [index, key] of keys.entries())
            takeFromOtherTab(replica, key, texts[index] ?? null);
          replica.publish();
        })
        // What can't be read now is still stored, and is read at the next launch.
        .catch(() => undefined);
    },
  );
  const close = (): void => stopWatching?.();
  await first.catch((error: unknown) => {
    close();
    throw error;
  });
  // A failure shows as `readFailure`.
  load().catch(() => undefined);
  return { replica, load, close };
}
