import { sameValue, withoutSyncedAt } from "@toolbox/rules/merge";
import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { createStore } from "zustand/vanilla";
import { ownerOf, storageKeys, type Owner } from "../../storage/keys";
import { oneAtATime } from "../oneAtATime";
import type {
  EngineState,
  Position,
  QueueItem,
  ReplicaDeps,
  WriteItem,
} from "../types";
import { createApply, recordIn, type Apply } from "./apply";
import { Copies, type Copy } from "./copies";
import { isTeamCopy, Queue } from "./queue";
import { Writer, type Step } from "./writer";
import { onlyItsChanges } from "./writes";

type QueueChange = { enqueue?: QueueItem[]; dequeue?: QueueItem[] };
/** What sync has learnt from the server. */
type ServerChange = QueueChange & {
  copies?: Copy[];
  dropCopies?: Copy[];
  position?: Position;
};

const idsOf = (items: QueueItem[]): Set<string> =>
  new Set(items.map(({ id }) => id));

/** One user's data for one workspace on this device: the server's copies and the queue. It calls no server. */
export class Replica {
  readonly deps: ReplicaDeps;
  readonly owner: Owner;
  readonly store = createStore<EngineState>(() => ({
    loaded: false,
    clockOffset: 0,
    records: Object.fromEntries(
      collectionNames.map((name) => [name, new Map()]),
    ) as Record<CollectionName, Map<string, never>>,
    unreadable: 0,
    queue: [],
    unsent: new Set(),
    ownUnsent: new Set(),
  }));
  readonly writer: Writer;
  readonly apply: Apply;
  /** Each job reads what the one before it stored. */
  readonly inTurn = oneAtATime();
  // Only loading changes these directly. Everything else goes through `storeOwn` and `storeSynced`.
  readonly copies = new Copies();
  readonly queue = new Queue();
  position: Position = { offset: 0 };
  /** How many stored values hold no record, or no queue item, at all. */
  readonly damaged = { records: 0, items: 0 };
  /** The collections that have yet to be read from storage, and so are not shown. */
  readonly unread = new Set<CollectionName>(collectionNames);

  private readonly changed = new Map<CollectionName, Set<string>>();
  private queueChanged = false;
  private tabId: string | undefined;

  constructor(deps: ReplicaDeps) {
    this.deps = deps;
    this.owner = deps.owner ?? ownerOf(deps.userId, deps.workspaceId);
    this.apply = createApply(deps);
    this.writer = new Writer(deps.storage, (writeFailure) =>
      this.show({ writeFailure }),
    );
  }

  serverNow(): number {
    return this.deps.now() + this.position.offset;
  }

  /** The random part keeps two tabs on one storage from taking the same key. */
  newKey(place: "first" | "last" = "last"): string {
    const { now, newId } = this.deps;
    return place === "last"
      ? `${this.queue.nextOrder(now())}-${(this.tabId ??= newId())}`
      : `${this.queue.nextOrder()}-${newId()}`;
  }

  /** The server's copy with the queue laid over it. Someone whose access has ended sees only their own changes. */
  view(
    name: CollectionName,
    id: string,
    writes = this.queue.writesOf(name, id),
  ): AnyRecord | undefined {
    if (!this.position.ended)
      return this.overlay(this.copies.get(name, id), writes);
    const own = writes
      .filter((item) => !isTeamCopy(item))
      .map((item) => ({ ...item, write: onlyItsChanges(item, this.deps) }));
    return this.overlay(undefined, own);
  }

  overlay(
    copy: AnyRecord | undefined,
    writes: WriteItem[],
  ): AnyRecord | undefined {
    return writes.reduce((record, { name, id, write, checked }) => {
      // Checking a large backup again at each launch would take seconds.
      if (checked && !record) return recordIn(write);
      const result = this.apply(name, id, record, write, true);
      return "changed" in result && result.changed ? result.record : record;
    }, copy);
  }

  /** Stores the user's own change before it takes effect, and rejects if it can't. */
  async storeOwn(change: QueueChange, records: Copy[] = []): Promise<void> {
    const step = this.stepFor(change);
    for (const copy of records)
      step.set(this.recordKey(copy), JSON.stringify(copy.record));
    await this.writer.now(step);
    this.changeQueue(change);
    for (const copy of records) {
      this.copies.addChecked(copy);
      this.noteRecord(copy.name, copy.record.id);
    }
  }

  /** Takes effect at once, and is stored when there is room. So a full phone goes on syncing. */
  storeSynced(change: ServerChange): Promise<void> {
    const { copies = [], dropCopies = [], position } = change;
    const step = this.stepFor(change);
    this.changeQueue(change);
    if (position) this.moveTo(position);
    // Another tab may have stored newer copies and a later cursor. Ours goes back with our copies.
    if (position || copies.length > 0)
      step.set(storageKeys.position(this.owner), JSON.stringify(this.position));
    for (const copy of copies)
      step.set(
        this.recordKey(copy),
        JSON.stringify(this.copies.addServed(copy)),
      );
    for (const copy of dropCopies) {
      step.set(this.recordKey(copy), null);
      this.copies.delete(copy.name, copy.record.id);
    }
    for (const { name, record } of [...copies, ...dropCopies])
      this.noteRecord(name, record.id);
    return this.writer.whenPossible(step);
  }

  moveTo(position: Position): void {
    if (position.ended !== this.position.ended) {
      for (const { name, record } of this.copies.all())
        this.noteRecord(name, record.id);
      for (const item of this.queue.inOrder()) this.noteItem(item);
    }
    this.position = position;
  }

  /** Marks a record for the next `publish`. */
  noteRecord(name: CollectionName, id: string): void {
    this.changed.set(
      name,
      (this.changed.get(name) ?? new Set<string>()).add(id),
    );
  }

  /** Marks an item that came or went for the next `publish`. */
  noteItem({ kind, name, id }: QueueItem): void {
    this.queueChanged = true;
    if (kind === "write") this.noteRecord(name, id);
  }

  /** Shows what has changed since the last call, along with `status`. Everything else keeps its identity. */
  publish(status?: Partial<EngineState>): void {
    const { ended } = this.position;
    let { records, queue, unsent, ownUnsent } = this.store.getState();
    for (const [name, ids] of this.changed) {
      if (this.unread.has(name)) continue;
      const shown = this.withViews(name, records[name], ids);
      if (shown) records = { ...records, [name]: shown };
      this.changed.delete(name);
    }
    if (this.queueChanged) {
      const all = this.queue.inOrder();
      const own = all.filter((item) => !isTeamCopy(item));
      queue = ended ? own : all;
      [unsent, ownUnsent] = [idsOf(queue), idsOf(own)];
      this.queueChanged = false;
    }
    const unreadable =
      this.copies.unreadableCount + this.damaged.records + this.damaged.items;
    this.show({
      records,
      unreadable,
      queue,
      unsent,
      ownUnsent,
      ended,
      clockOffset: this.position.offset,
      ...status,
    });
  }

  /** Shows some records that have been read before the rest of their collection. */
  publishEarly(name: CollectionName, ids: string[]): void {
    const shown = this.withViews(name, undefined, ids) ?? new Map();
    for (const id of ids) this.changed.get(name)?.delete(id);
    this.show({ records: { ...this.store.getState().records, [name]: shown } });
  }

  /** Tells the screens, if anything differs. */
  show(change: Partial<EngineState>): void {
    const state = this.store.getState();
    const fields = Object.keys(change) as (keyof EngineState)[];
    if (fields.some((field) => change[field] !== state[field]))
      this.store.setState(change);
  }

  /** A copy of `shown` with these records as they are now. Nothing if none differs, as when the server only confirms a save. */
  private withViews(
    name: CollectionName,
    shown: ReadonlyMap<string, AnyRecord> | undefined,
    ids: Iterable<string>,
  ): Map<string, AnyRecord> | undefined {
    let next: Map<string, AnyRecord> | undefined;
    for (const id of ids) {
      const view = this.view(name, id);
      const record = view && withoutSyncedAt(view);
      if (sameValue(shown?.get(id), record)) continue;
      next ??= new Map(shown);
      if (record) next.set(id, record);
      else next.delete(id);
    }
    return next;
  }

  private recordKey({ name, record }: Copy): string {
    return `${storageKeys.records(this.owner)}${name}/${record.id}`;
  }

  private itemKey({ key }: QueueItem): string {
    return storageKeys.queue(this.owner) + key;
  }

  private stepFor({ enqueue = [], dequeue = [] }: QueueChange): Step {
    const step: Step = new Map();
    for (const item of enqueue)
      step.set(this.itemKey(item), JSON.stringify(item));
    for (const item of dequeue) step.set(this.itemKey(item), null);
    return step;
  }

  private changeQueue({ enqueue = [], dequeue = [] }: QueueChange): void {
    // The sender knows an item by its identity, and one that is queued again has to start afresh.
    for (const item of enqueue) this.queue.add({ ...item });
    for (const item of dequeue) this.queue.delete(item);
    for (const item of [...enqueue, ...dequeue]) this.noteItem(item);
  }
}
