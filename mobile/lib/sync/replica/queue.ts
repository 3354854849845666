import type { CollectionName } from "@toolbox/rules/records";
import type { QueueItem, WriteItem } from "../types";

export const byKey = (a: QueueItem, b: QueueItem): number =>
  a.key < b.key ? -1 : 1;
const orderDigits = 15;
const orderOf = ({ key }: QueueItem): number =>
  Number(key.slice(0, orderDigits)) || 0;

/** A record from elsewhere that this phone only passes on. It is the team's, not this user's own work. */
export function isTeamCopy(item: QueueItem): boolean {
  return item.kind === "write" && item.write.copy === true;
}

/** A team copy from a hand-over or a file. The others go first, to a server that is known to have lost them. */
export function isReceived(item: QueueItem): boolean {
  return isTeamCopy(item) && orderOf(item) > 0;
}

/** The queue in memory, in order and by record. */
export class Queue {
  private readonly items = new Map<string, QueueItem>();
  private readonly writesById = new Map<string, WriteItem[]>();
  /** Grows whenever something new is queued. */
  lastOrder = 0;

  get(key: string): QueueItem | undefined {
    return this.items.get(key);
  }

  inOrder(): QueueItem[] {
    return [...this.items.values()].sort(byKey);
  }

  /** A record's queued writes, in order. */
  writesOf(name: CollectionName, id: string): WriteItem[] {
    return this.writesById.get(id)?.filter((item) => item.name === name) ?? [];
  }

  /** The start of a key that sorts after every item's or, with no time, before them. */
  nextOrder(now?: number): string {
    const order =
      now === undefined
        ? 0
        : (this.lastOrder = Math.max(this.lastOrder + 1, Math.floor(now)));
    return String(order).padStart(orderDigits, "0");
  }

  add(item: QueueItem): void {
    const { key, id } = item;
    this.delete(item);
    this.items.set(key, item);
    this.lastOrder = Math.max(this.lastOrder, orderOf(item));
    if (item.kind !== "write") return;
    const others = this.writesById.get(id) ?? [];
    this.writesById.set(id, [...others, item].sort(byKey));
  }

  delete({ key, id }: QueueItem): void {
    if (!this.items.delete(key)) return;
    const others = this.writesById.get(id)?.filter((item) => item.key !== key);
    if (others?.length) this.writesById.set(id, others);
    else this.writesById.delete(id);
  }
}
