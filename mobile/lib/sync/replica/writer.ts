import type { ReplicaDeps } from "../types";

/** Text by storage key. Null removes the key. */
export type Step = Map<string, string | null>;

/** Writes a replica to storage, and holds back in order what a full phone can't take yet. */
export class Writer {
  private readonly storage: ReplicaDeps["storage"];
  private readonly report: (failure: unknown) => void;
  private readonly backlog: Step[] = [];

  /** `report` hears of each write that failed, and gets undefined for each that worked. */
  constructor(storage: ReplicaDeps["storage"], report: Writer["report"]) {
    this.storage = storage;
    this.report = report;
  }

  /** For the user's own work, which nothing else holds. It goes ahead of the backlog, and rejects if it fails. */
  async now(step: Step): Promise<void> {
    await this.write(step);
    this.dropFromBacklog([...step.keys()]);
    await this.catchUp();
  }

  /** For what the server also has. Until it is written, storage holds an earlier state that sync can go on from. */
  async whenPossible(step: Step): Promise<void> {
    this.dropFromBacklog(removedBy(step));
    this.backlog.push(step);
    await this.catchUp();
  }

  async catchUp(): Promise<void> {
    try {
      for (let step; (step = this.backlog[0]); this.backlog.shift())
        await this.write(step);
    } catch {
      // It was reported, and stays in the backlog.
    }
  }

  private dropFromBacklog(keys: string[]): void {
    for (const step of this.backlog) for (const key of keys) step.delete(key);
  }

  /** Removes last, so that a crash in between leaves something twice and loses nothing. */
  private async write(step: Step): Promise<void> {
    const entries = [...step]
      .filter((entry): entry is [string, string] => entry[1] !== null)
      // A database takes many keys more quickly in their order.
      .sort((a, b) => (a[0] < b[0] ? -1 : 1));
    const removed = removedBy(step);
    try {
      if (entries.length > 0) await this.storage.set(entries);
      if (removed.length > 0) await this.storage.remove(removed);
    } catch (error) {
      this.report(error);
      throw error;
    }
    // A full phone can still remove, so that proves nothing.
    if (entries.length > 0) this.report(undefined);
  }
}

function removedBy(step: Step): string[] {
  return [...step.keys()].filter((key) => step.get(key) === null);
}
