import type { KeyValue } from "../device/keyValue.types";
import { throwStorageError } from "../device/storageError";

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

/**
 * Tries a failed read again, and gives a failed write a message for the user.
 * A write is not repeated, since it could then land after a newer one.
 */
export function guarded(storage: KeyValue): KeyValue {
  return {
    ...storage,
    get: (key) => retried(() => storage.get(key)),
    getMany: (keys) => retried(() => storage.getMany(keys)),
    keys: (prefix) => retried(() => storage.keys(prefix)),
    scan: (prefix, visit) => retried(() => storage.scan(prefix, visit)),
    set: (entries) => storage.set(entries).catch(throwStorageError),
    remove: (keys) => storage.remove(keys).catch(throwStorageError),
  };
}
