import { applyWrite, type WriteResult } from "@toolbox/rules/merge";
import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { createStore } from "zustand/vanilla";
import { Queue } from "./queue";
import type { Ended, EngineDeps, EngineState, QueueItem } from "../types";

export type Copy = { name: CollectionName; record: AnyRecord };
export type Position = {
  cursor?: string;
  epoch?: string;
  /** Server time less device time, in milliseconds. */
  offset: number;
  ended?: Ended;
};

export const positionKey = (userId: string, workspaceId: string): string =>
  `v1/${userId}/${workspaceId}/position`;

function perCollection<T>(make: () => T): Record<CollectionName, T> {
  return Object.fromEntries(
    collectionNames.map((name) => [name, make()]),
  ) as Record<CollectionName, T>;
}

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
  /** Changed only through `enqueue` and `dequeue`. */
  readonly queue = new Queue();
  position: Position = { offset: 0 };

  private readonly deps: EngineDeps;
  private readonly prefix: string;
  private readonly positionKey: string;
  private readonly stale = perCollection(() => new Set<string>());
  private readonly read = new Set<CollectionName>();
  private queueChanged = false;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(deps: EngineDeps) {
    this.deps = deps;
    this.prefix = `v1/${deps.userId}/${deps.workspaceId}/`;
    this.positionKey = positionKey(deps.userId, deps.workspaceId);
  }

  async loadQueue(): Promise<void> {
    const [position] = await Promise.all([
      this.deps.storage.get(this.positionKey),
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

  seasonId(): string {
    return this.deps.seasonId();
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
    });
  }

  /** The server's copy with the queue laid over it. Someone whose access has ended sees only the queue. */
  view(
    name: CollectionName,
    id: string,
    writes = this.queue.writesOf(name, id),
  ): AnyRecord | undefined {
    let record = this.position.ended ? undefined : this.copies[name].get(id);
    for (const { write } of writes) {
      const result = this.apply(name, id, record, write, true);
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
      [this.positionKey, JSON.stringify(this.position)],
      ...copies.map(({ name, record }): [string, string] => [
        this.recordKey(name, record.id),
        JSON.stringify(record),
      ]),
    ]);
    for (const copy of copies) this.hold(copy);
  }

  async storePosition(position: Position): Promise<void> {
    await this.deps.storage.set([[this.positionKey, JSON.stringify(position)]]);
    this.moveTo(position);
  }

  async dropCopies(): Promise<void> {
    await this.deps.storage.remove(
      collectionNames.flatMap((name) =>
        [...this.copies[name].keys()].map((id) => this.recordKey(name, id)),
      ),
    );
    for (const name of collectionNames) this.copies[name].clear();
  }

  /** Takes in what another tab stores, once `loaded`, until the returned function is called. */
  follow(loaded: Promise<void>): (() => void) | undefined {
    const { storage } = this.deps;
    return storage.watch?.(this.prefix, (keys) => {
      this.inTurn(async () => {
        await loaded;
        const texts = await Promise.all(keys.map((key) => storage.get(key)));
        for (const [index, key] of keys.entries())
          this.adopt(key, JSON.parse(texts[index] ?? "null"));
        this.publish();
        // What can't be read now is still stored, and is read at the next launch.
      }).catch(() => undefined);
    });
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
      next.queue = this.queue.inOrder();
      next.unsent = new Set(next.queue.map(({ id }) => id));
      this.queueChanged = false;
    }
    if (!state.loaded && this.read.size === collectionNames.length)
      next.loaded = true;
    if (state.ended !== this.position.ended) next.ended = this.position.ended;
    if (Object.keys(next).length > 0) this.store.setState(next);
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

  private moveTo(position: Position): void {
    if (position.ended !== this.position.ended)
      for (const name of collectionNames)
        for (const id of this.copies[name].keys()) this.stale[name].add(id);
    this.position = position;
  }

  private adopt(key: string, value: unknown): void {
    const [area, part = "", id = ""] = key.slice(this.prefix.length).split("/");
    if (area === "position") this.moveTo((value as Position) ?? { offset: 0 });
    else if (area === "queue") {
      const held = this.queue.get(part);
      if (value) this.index(value as QueueItem);
      else if (held) this.unindex(held);
    } else {
      const name = part as CollectionName;
      if (value) this.copies[name].set(id, value as AnyRecord);
      else this.copies[name].delete(id);
      this.stale[name].add(id);
    }
  }

  private index(item: QueueItem): void {
    this.queue.add(item);
    this.noteChange(item);
  }

  private unindex(item: QueueItem): void {
    this.queue.delete(item);
    this.noteChange(item);
  }

  private noteChange({ kind, name, id }: QueueItem): void {
    this.queueChanged = true;
    if (kind === "write") this.stale[name].add(id);
  }
}
