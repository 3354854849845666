import type { KeyValue } from "./types";

const pausesMs = [100, 1000];

/** A busy database or a dropped connection fails a read that works a moment later. */
export async function retried<T>(read: () => Promise<T>): Promise<T> {
  for (const pauseMs of pausesMs) {
    try {
      return await read();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
    }
  }
  return read();
}

function notStored(cause: unknown): never {
  throw new Error(
    "This phone couldn't store that. Free some space and try again.",
    { cause },
  );
}

/**
 * Tries a failed read again, and gives a failed write a message for the user.
 * A write is not repeated, since it could then land after a newer one.
 */
export function guarded(storage: KeyValue): KeyValue {
  return {
    ...storage,
    get: (key) => retried(() => storage.get(key)),
    keys: (prefix) => retried(() => storage.keys(prefix)),
    scan: (prefix, visit) => retried(() => storage.scan(prefix, visit)),
    set: (entries) => storage.set(entries).catch(notStored),
    remove: (keys) => storage.remove(keys).catch(notStored),
  };
}
