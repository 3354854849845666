import { readRecord } from "@toolbox/rules/merge";
import {
  collectionNames,
  unconfirmed,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { sampleOf, type RawRecord } from "./reading";

export type Copy = { name: CollectionName; record: RawRecord };

/** The server's copies in memory, whole: a newer server's collections and unreadable records included. */
export class Copies {
  private readonly byName = new Map<CollectionName, Map<string, RawRecord>>(
    collectionNames.map((name) => [name, new Map()]),
  );
  private readonly unreadable = new Set<RawRecord | undefined>();

  private readonly awaited = new Map<RawRecord | undefined, Copy>();

  get unreadableCount(): number {
    return this.unreadable.size;
  }

  raw(name: CollectionName, id: string): RawRecord | undefined {
    return this.byName.get(name)?.get(id);
  }

  /** Nothing if there is no copy, or this app can't read it. */
  get(name: CollectionName, id: string): AnyRecord | undefined {
    const record = this.raw(name, id);
    return this.unreadable.has(record) ? undefined : (record as AnyRecord);
  }

  all(): Copy[] {
    return [...this.byName].flatMap(([name, byId]) =>
      [...byId.values()].map((record) => ({ name, record })),
    );
  }

  /** Those that a migration made, and no copy from the server has replaced. */
  unconfirmed(): Copy[] {
    return [...this.awaited.values()];
  }

  /** Takes a record from the server, and returns it as it is to be stored. */
  addServed({ name, record }: Copy): RawRecord {
    const read = readRecord(name, record);
    return this.add(name, read ?? record, read !== undefined);
  }

  /** A stored record was checked whole when it arrived. Doing that at each launch would take seconds. */
  addStored({ name, record }: Copy): void {
    this.add(name, record, readRecord(name, sampleOf(record)) !== undefined);
  }

  addChecked({ name, record }: Copy): void {
    this.add(name, record, true);
  }

  delete(name: CollectionName, id: string): void {
    const record = this.raw(name, id);
    this.unreadable.delete(record);
    this.awaited.delete(record);
    this.byName.get(name)?.delete(id);
  }

  private add(
    name: CollectionName,
    record: RawRecord,
    readable: boolean,
  ): RawRecord {
    this.delete(name, record.id);
    const byId = this.byName.get(name) ?? new Map<string, RawRecord>();
    this.byName.set(name, byId.set(record.id, record));
    if (!readable) this.unreadable.add(record);
    if (record.syncedAt === unconfirmed)
      this.awaited.set(record, { name, record });
    return record;
  }
}
