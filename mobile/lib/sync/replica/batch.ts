import type { Write } from "@toolbox/rules/merge";
import {
  byteLength,
  limits,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import type { PhotoItem, WriteItem } from "../types";
import { byKey, Queue } from "./queue";
import type { Replica } from "./replica";

/** Changes to the queue that are worked out first, and then stored together. */
export class Batch {
  readonly replica: Replica;
  /** New items, and new versions of queued ones. */
  readonly added = new Queue();
  readonly removed = new Queue();

  constructor(replica: Replica) {
    this.replica = replica;
  }

  /** A record's writes as they will be queued. */
  writesOf(name: CollectionName, id: string): WriteItem[] {
    return this.replica.queue
      .writesOf(name, id)
      .filter(({ key }) => !this.added.get(key) && !this.removed.get(key))
      .concat(this.added.writesOf(name, id))
      .sort(byKey);
  }

  /** A record as it will show. */
  view(name: CollectionName, id: string): AnyRecord | undefined {
    return this.replica.view(name, id, this.writesOf(name, id));
  }

  addWrite(
    name: CollectionName,
    id: string,
    write: Write,
    checked?: true,
  ): void {
    const key = this.replica.newKey();
    this.added.add({ kind: "write", key, name, id, write, checked });
  }

  addUpload(photo: Omit<PhotoItem, "kind" | "key">): void {
    this.added.add({ kind: "photo", key: this.replica.newKey(), ...photo });
  }

  /** Stores the whole batch and shows it, or rejects and changes nothing. */
  async store(): Promise<void> {
    await this.replica.storeOwn({
      enqueue: this.added.inOrder(),
      dequeue: this.removed.inOrder(),
    });
    this.replica.publish();
  }

  /** For a replica with no link: stores the records as the batch and the queue leave them, and queues nothing. */
  async storeAsRecords(): Promise<void> {
    const dequeue = this.replica.queue
      .inOrder()
      .filter(({ name, id }) => this.view(name, id));
    const touched = new Map(
      [...dequeue, ...this.added.inOrder()].map((item) => [
        `${item.name}/${item.id}`,
        item,
      ]),
    );
    const copies = [...touched.values()].flatMap(({ name, id }) => {
      const record = this.view(name, id);
      return record ? { name, record } : [];
    });
    await this.replica.storeOwn({ dequeue }, copies);
    this.replica.publish();
  }

  /** The record after `write`, or an error with the reason that the server would give. */
  check(
    name: CollectionName,
    id: string,
    onto: AnyRecord | undefined,
    write: Write,
    asSaved = false,
  ): { record: AnyRecord; changed: boolean } {
    const result = this.replica.apply(name, id, onto, write, asSaved);
    if (result.outcome === "refused") throw new Error(result.message);
    if (result.outcome === "wrongId")
      throw new Error("That number or name belongs to another record.");
    // A write also carries the values that it replaces, so it can be larger than its record.
    if (byteLength(JSON.stringify(write)) > limits.bodyBytes)
      throw new Error(
        `This change is over the ${limits.bodyBytes / 1e6} MB that can be sent at once. Save it as a new record.`,
      );
    return result;
  }
}
