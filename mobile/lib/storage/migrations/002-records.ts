import { readRecord, type Write } from "@toolbox/rules/merge";
import {
  unconfirmed,
  type AnyRecord,
  type CollectionName,
  type ScheduledMatch,
} from "@toolbox/rules/records";
import {
  foldedMatchId,
  scopeOfMarks,
  upgradeRecords,
  upgradeWrite,
  withQueuedChoice,
  type NamedRecord,
  type UpgradeContext,
} from "@toolbox/rules/upgrade";
import { pageSize, type KeyValue } from "../../device/keyValue.types";
import { storageKeys, type Owner } from "../keys";
import { parseStored } from "../parseStored";
import {
  holdsRelease1Data,
  ownersOf,
  readAll,
  upgradeContextOf,
} from "./release1";

// Matches and picks become records of their own, in the copies from the server and in the queue.

type Entry = [key: string, text: string];
type Changes = { set: Entry[]; remove: string[] };
type OldItem = { key: string; name: CollectionName; id: string; write?: Write };

const entry = (key: string, value: unknown): Entry => [
  key,
  JSON.stringify(value),
];

async function readCopies(
  storage: KeyValue,
  owner: Owner,
  names: CollectionName[],
): Promise<NamedRecord[]> {
  const copies: NamedRecord[] = [];
  for (const name of names)
    for (const record of await readAll<AnyRecord>(
      storage,
      `${storageKeys.records(owner)}${name}/`,
    ))
      if (readRecord(name, record)) copies.push({ name, record });
  return copies;
}

/** The server upgrades its own records, and the old app may have trimmed those, so each copy waits to be replaced. */
function upgradeCopies(
  owner: Owner,
  copies: NamedRecord[],
  context: UpgradeContext,
): Changes {
  const keyOf = ({ name, record }: NamedRecord): string =>
    `${storageKeys.records(owner)}${name}/${record.id}`;
  const upgraded = upgradeRecords(copies, context);
  const kept = new Set(upgraded.map(keyOf));
  return {
    set: upgraded.map((copy) =>
      entry(keyOf(copy), { ...copy.record, syncedAt: unconfirmed }),
    ),
    remove: copies.map(keyOf).filter((key) => !kept.has(key)),
  };
}

/** Also returns the context as the queue leaves it: its writes may add or choose a competition. */
function upgradeQueue(
  owner: Owner,
  items: OldItem[],
  context: UpgradeContext,
): Changes & { context: UpgradeContext } {
  const changes: Changes = { set: [], remove: [] };
  for (const { write, ...item } of items) {
    if (!write) continue;
    const old = { name: item.name, id: item.id, write };
    if (!write.recordFormat) {
      const writes = upgradeWrite(old, context);
      if (writes.length === 0)
        changes.remove.push(storageKeys.queue(owner) + item.key);
      for (const [index, made] of writes.entries()) {
        // The first takes the old item's key, so that one store replaces it. The rest sort next.
        const key =
          item.key + (index > 0 ? `-${String(index).padStart(4, "0")}` : "");
        changes.set.push(
          entry(storageKeys.queue(owner) + key, { ...item, ...made, key }),
        );
      }
    }
    context = withQueuedChoice(context, old);
  }
  return { ...changes, context };
}

/** A match of the line-up reminds unless it is in `off`. Each copy's switch passes to its match. */
async function upgradeReminders(
  storage: KeyValue,
  owner: Owner,
  scheduled: ScheduledMatch[],
  context: UpgradeContext,
): Promise<Entry[]> {
  const key = `${storageKeys.local(owner)}reminders`;
  const stored = parseStored<{ on?: string[]; off?: string[] }>(
    await storage.get(key),
  );
  const [on, off] = [new Set(stored?.on), new Set(stored?.off)];
  for (const copy of scheduled) {
    const id = foldedMatchId(copy, context);
    if (id) (on.delete(copy.id) || on.has(id) ? on : off).add(id);
  }
  return on.size + off.size > 0
    ? [entry(key, { ...stored, on: [...on], off: [...off] })]
    : [];
}

/** What was typed of a line-up now belongs to its competition. */
async function upgradeLineupDraft(
  storage: KeyValue,
  owner: Owner,
  context: UpgradeContext,
): Promise<Changes> {
  const key = `${storageKeys.local(owner)}lineup-draft`;
  const text = await storage.get(key);
  const { competitionId } = scopeOfMarks(context);
  return text && competitionId
    ? { set: [[`${key}/${competitionId}`, text]], remove: [key] }
    : { set: [], remove: [] };
}

async function upgradeReplica(storage: KeyValue, owner: Owner): Promise<void> {
  const context = await upgradeContextOf(storage, owner);
  // The old app passed over collections that it didn't know, so everything is pulled again.
  const { cursor, ...position } =
    parseStored(await storage.get(storageKeys.position(owner))) ??
    parseStored(await storage.get(storageKeys.release1Position(owner))) ??
    {};
  await storage.set([
    entry(storageKeys.position(owner), { offset: 0, ...position }),
  ]);

  for (const name of ["match-scouts", "score-sheets", "plans"] as const) {
    const { set } = upgradeCopies(
      owner,
      await readCopies(storage, owner, [name]),
      context,
    );
    for (let from = 0; from < set.length; from += pageSize)
      await storage.set(set.slice(from, from + pageSize));
  }

  // These turn into one another, so they are stored together or not at all.
  const copies = await readCopies(storage, owner, [
    "competitions",
    "matches",
    "scheduled-matches",
    "team-scouts",
    "picks",
  ]);
  const items = (
    await readAll<OldItem>(storage, storageKeys.queue(owner))
  ).sort((a, b) => (a.key < b.key ? -1 : 1));
  const queue = upgradeQueue(owner, items, context);
  const scheduled = [
    ...copies,
    ...items.map(({ name, id, write }) => ({ name, record: { ...write, id } })),
  ].flatMap(({ name, record }) =>
    name === "scheduled-matches" ? (record as ScheduledMatch) : [],
  );
  const all = [
    upgradeCopies(owner, copies, context),
    queue,
    await upgradeLineupDraft(storage, owner, queue.context),
  ];
  await storage.set([
    ...all.flatMap(({ set }) => set),
    ...(await upgradeReminders(storage, owner, scheduled, queue.context)),
  ]);
  await storage.remove([
    ...all.flatMap(({ remove }) => remove),
    storageKeys.release1Position(owner),
  ]);
}

export async function upgradeReplicas(storage: KeyValue): Promise<void> {
  for (const owner of await ownersOf(storage))
    if (await holdsRelease1Data(storage, owner))
      await upgradeReplica(storage, owner);
}
