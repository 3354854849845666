import { applyWrite, type WriteResult } from "@toolbox/rules/merge";
import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { createStore } from "zustand/vanilla";
import type {
  Ended,
  EngineDeps,
  EngineState,
  QueueItem,
  WriteItem,
} from "./types";

export type Copy = { name: CollectionName; record: AnyRecord };
export type Position = {
  cursor?: string;
  epoch?: string;
  /** Server time less device time, in milliseconds. */
  offset: number;
  ended?: Ended;
};

function perCollection<T>(make: () => T): Record<CollectionName, T> {
  return Object.fromEntries(
    collectionNames.map((name) => [name, make()]),
  ) as Record<CollectionName, T>;
}

const byKey = (a: QueueItem, b: QueueItem): number => (a.key < b.key ? -1 : 1);
const orderDigits = 15;

/** One user's data for one workspace on this device. Every change is stored before it is shown. */
export class Replica {
  readonly store = createStore<EngineState>(() => ({
    loaded: false,
    records: perCollection(() => new Map<string, never>()),
    queue: [],
    unsent: new Set(),
    reachable: true,
  }));
  readonly copies = perCollection(() => new Map<string, AnyRecord>());
  readonly items = new Map<string, QueueItem>();
  position: Position = { offset: 0 };

  private readonly deps: EngineDeps;
  private readonly prefix: string;
  private readonly writes = perCollection(() => new Map<string, WriteItem[]>());
  private readonly stale = perCollection(() => new Set<string>());
  private readonly read = new Set<CollectionName>();
  private queueChanged = false;
  private lastOrder = 0;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(deps: EngineDeps) {
    this.deps = deps;
    this.prefix = `v1/${deps.userId}/${deps.workspaceId}/`;
  }

  async loadQueue(): Promise<void> {
    const [position] = await Promise.all([
      this.deps.storage.get(`${this.prefix}position`),
      this.deps.storage.scan(`${this.prefix}queue/`, (text) =>
        this.index(JSON.parse(text)),
      ),
    ]);
    if (position) this.position = JSON.parse(position);
  }

  async loadCollection(name: CollectionName): Promise<void> {
    await this.deps.storage.scan(this.recordKey(name, ""), (text) =>
      this.hold({ name, record: JSON.parse(text) }),
    );
    this.read.add(name);
  }

  /** Runs jobs one at a time, so that each reads what the one before it stored. */
  inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = this.turn.then(job);
    this.turn = result.catch(() => undefined);
    return result;
  }

  serverNow(): number {
    return this.deps.now() + this.position.offset;
  }

  /** The random part keeps two tabs on one storage from taking the same key. */
  newKey(place: "first" | "last" = "last"): string {
    const order =
      place === "first"
        ? 0
        : (this.lastOrder = Math.max(
            this.lastOrder + 1,
            Math.floor(this.deps.now()),
          ));
    return `${String(order).padStart(orderDigits, "0")}-${this.deps.newId()}`;
  }

  apply(
    name: CollectionName,
    id: string,
    onto: AnyRecord | undefined,
    write: unknown,
  ): WriteResult<AnyRecord> {
    const { workspaceId, userId, findSeason, seasonId } = this.deps;
    return applyWrite(name, onto, write, {
      id,
      workspaceId,
      userId,
      seasonId: seasonId(),
      findSeason,
    });
  }

  /** A record's queued writes, in order. */
  writesOf(name: CollectionName, id: string): WriteItem[] {
    return this.writes[name].get(id) ?? [];
  }

  /** The server's copy with the queue laid over it. */
  view(name: CollectionName, id: string): AnyRecord | undefined {
    let record = this.copies[name].get(id);
    for (const { write } of this.writesOf(name, id)) {
      const result = this.apply(name, id, record, write);
      if ("changed" in result && result.changed) record = result.record;
    }
    return record;
  }

  async enqueue(items: QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    const texts = items.map((item): [string, string] => [
      this.itemKey(item),
      JSON.stringify(item),
    ]);
    await this.deps.storage.set(texts);
    // Parsed back, so that a caller who reuses its objects can't alter a queued item.
    for (const [, text] of texts) this.index(JSON.parse(text));
  }

  async dequeue(items: QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.deps.storage.remove(items.map((item) => this.itemKey(item)));
    for (const item of items) this.unindex(item);
  }

  async storeCopies(copies: Copy[]): Promise<void> {
    if (copies.length === 0) return;
    // Another tab may have stored newer copies and a later cursor. Ours goes back with our copies.
    await this.deps.storage.set([
      [`${this.prefix}position`, JSON.stringify(this.position)],
      ...copies.map(({ name, record }): [string, string] => [
        this.recordKey(name, record.id),
        JSON.stringify(record),
      ]),
    ]);
    for (const copy of copies) this.hold(copy);
  }

  async storePosition(position: Position): Promise<void> {
    await this.deps.storage.set([
      [`${this.prefix}position`, JSON.stringify(position)],
    ]);
    this.position = position;
  }

  async dropCopies(): Promise<void> {
    await this.deps.storage.remove(
      collectionNames.flatMap((name) =>
        [...this.copies[name].keys()].map((id) => this.recordKey(name, id)),
      ),
    );
    for (const name of collectionNames) {
      for (const id of this.copies[name].keys()) this.stale[name].add(id);
      this.copies[name].clear();
    }
  }

  /** Shows what has changed since the last call. Everything else keeps its identity. */
  publish(): void {
    const state = this.store.getState();
    const next: Partial<EngineState> = {};
    for (const name of this.read) {
      if (this.stale[name].size === 0) continue;
      const shown = new Map<string, AnyRecord>(state.records[name]);
      for (const id of this.stale[name]) {
        const record = this.view(name, id);
        if (record) shown.set(id, record);
        else shown.delete(id);
      }
      this.stale[name].clear();
      next.records = { ...(next.records ?? state.records), [name]: shown };
    }
    if (this.queueChanged) {
      next.queue = this.queue();
      next.unsent = new Set(next.queue.map(({ id }) => id));
      this.queueChanged = false;
    }
    if (!state.loaded && this.read.size === collectionNames.length)
      next.loaded = true;
    if (state.ended !== this.position.ended) next.ended = this.position.ended;
    if (Object.keys(next).length > 0) this.store.setState(next);
  }

  queue(): QueueItem[] {
    return [...this.items.values()].sort(byKey);
  }

  private recordKey(name: CollectionName, id: string): string {
    return `${this.prefix}records/${name}/${id}`;
  }

  private itemKey({ key }: QueueItem): string {
    return `${this.prefix}queue/${key}`;
  }

  private hold({ name, record }: Copy): void {
    this.copies[name].set(record.id, record);
    this.stale[name].add(record.id);
  }

  private index(item: QueueItem): void {
    this.unindex(item);
    this.items.set(item.key, item);
    this.lastOrder = Math.max(
      this.lastOrder,
      Number(item.key.slice(0, orderDigits)),
    );
    if (item.kind === "write")
      this.writes[item.name].set(
        item.id,
        [...this.writesOf(item.name, item.id), item].sort(byKey),
      );
  }

  private unindex({ key, kind, name, id }: QueueItem): void {
    this.items.delete(key);
    this.queueChanged = true;
    if (kind !== "write") return;
    const others = this.writesOf(name, id).filter((item) => item.key !== key);
    if (others.length > 0) this.writes[name].set(id, others);
    else this.writes[name].delete(id);
    this.stale[name].add(id);
  }
}
