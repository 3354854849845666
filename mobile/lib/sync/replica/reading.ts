import { parseStored } from "../../storage/parseStored";
import type { Position, QueueItem, ReplicaDeps } from "../types";

/** A record as it is stored or served. This app may not be able to read the rest of it. */
export type RawRecord = { id: string; syncedAt?: string; updatedAt?: unknown };

/**
 * Hands `take` each text under `prefix`, and resolves to how many it turned down or could not be read.
 * One value that Android can't read fails its whole page, so after a failure each key is read alone.
 */
export async function readAll(
  storage: ReplicaDeps["storage"],
  prefix: string,
  take: (text: string) => boolean,
): Promise<number> {
  const damaged = new Set<string>();
  const visit = (text: string | null): void => {
    if (text !== null && !take(text)) damaged.add(text);
  };
  try {
    await storage.scan(prefix, visit);
    return damaged.size;
  } catch (error) {
    const reads = await Promise.allSettled(
      (await storage.keys(prefix)).map((key) => storage.get(key).then(visit)),
    );
    const failed = reads.filter(({ status }) => status === "rejected").length;
    // Then it is storage that fails, and empty lists would be a lie.
    if (failed > 1 && failed === reads.length) throw error;
    return damaged.size + failed;
  }
}

export function parseRecord(text: string | null): RawRecord | undefined {
  const record = parseStored<RawRecord>(text);
  return typeof record?.id === "string" ? record : undefined;
}

export function parseItem(text: string | null): QueueItem | undefined {
  const item = parseStored<QueueItem>(text);
  if (!item) return undefined;
  const content = item.kind === "photo" ? item.photoId : item.write?.updatedAt;
  const parts = [item.kind, item.key, item.name, item.id, content];
  return parts.every((part) => typeof part === "string") ? item : undefined;
}

export function parsePosition(text: string | null): Position {
  const position = { offset: 0, ...parseStored<Partial<Position>>(text) };
  // The name under which the first release stored it.
  return (position.ended as string) === "forgotten"
    ? { ...position, ended: "membership_lost", reclaimable: true }
    : position;
}

/** The record with each list of objects cut to its first, which is enough to check its shape quickly. */
export function sampleOf(record: RawRecord): unknown {
  const sample: Record<string, unknown> = { ...record };
  for (const field in sample) {
    const value = sample[field];
    if (Array.isArray(value) && typeof value[0] === "object")
      sample[field] = value.slice(0, 1);
  }
  return sample;
}
