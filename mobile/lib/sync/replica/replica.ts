import { applyWrite, type WriteResult } from "@toolbox/rules/merge";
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

  constructor(deps: ReplicaDeps) {
    this.deps = deps;
    this.owner = deps.owner ?? ownerOf(deps.userId, deps.workspaceId);
    this.writer = new Writer(deps.storage, (writeFailure) =>
      this.show({ writeFailure }),
    );
  }

  serverNow(): number {
    return this.deps.now() + this.position.offset;
  }

  /** The random part keeps two tabs on one storage from taking the same key. */
  newKey(place: "first" | "last" = "last"): string {
    const now = place === "last" ? this.deps.now() : undefined;
    return `${this.queue.nextOrder(now)}-${this.deps.newId()}`;
  }

  apply(
    name: CollectionName,
    id: string,
    onto: AnyRecord | undefined,
    write: unknown,
    queued = false,
  ): WriteResult<AnyRecord> {
    const { workspaceId, userId, findSeason, seasonId } = this.deps;
    return applyWrite(name, onto, write, {
      id,
      workspaceId,
      userId,
      seasonId: seasonId(),
      findSeason,
      queued,
      keepUnknown: true,
    });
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
      if (checked && !record) {
        const { copy, recordFormat, ...whole } = write;
        return whole as AnyRecord;
      }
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
    this.changeQueue(change, step);
    for (const copy of records) {
      this.copies.addChecked(copy);
      this.noteRecord(copy.name, copy.record.id);
    }
  }

  /** Takes effect at once, and is stored when there is room. So a full phone goes on syncing. */
  storeSynced(change: ServerChange): Promise<void> {
    const { copies = [], dropCopies = [], position } = change;
    const step = this.stepFor(change);
    this.changeQueue(change, step);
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
      const shown = new Map<string, AnyRecord>(records[name]);
      for (const id of ids) {
        const record = this.view(name, id);
        if (record) shown.set(id, record);
        else shown.delete(id);
      }
      this.changed.delete(name);
      records = { ...records, [name]: shown };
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
    const shown = new Map<string, AnyRecord>();
    for (const id of ids) {
      const record = this.view(name, id);
      if (record) shown.set(id, record);
      this.changed.get(name)?.delete(id);
    }
    this.show({ records: { ...this.store.getState().records, [name]: shown } });
  }

  /** Tells the screens, if anything differs. */
  show(change: Partial<EngineState>): void {
    const state = this.store.getState();
    const fields = Object.keys(change) as (keyof EngineState)[];
    if (fields.some((field) => change[field] !== state[field]))
      this.store.setState(change);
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

  private changeQueue(
    { enqueue = [], dequeue = [] }: QueueChange,
    step: Step,
  ): void {
    for (const item of [...enqueue, ...dequeue]) {
      const text = step.get(this.itemKey(item));
      // Parsed back, so that a caller who reuses its objects can't alter a queued item. Nothing alters a received record.
      const isOwnCopy = item.kind === "write" && item.checked;
      if (text) this.queue.add(isOwnCopy ? item : JSON.parse(text));
      else this.queue.delete(item);
      this.noteItem(item);
    }
  }
}
