import { createStore, delMany, get, promisifyRequest } from "idb-keyval";
import type { KeyValue } from "./types";

// AsyncStorage is localStorage in a browser, which is full at 5 MB.
const store = createStore("toolbox", "entries");

export const disk: KeyValue = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  entries: (prefix) =>
    store("readonly", async (table) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(table.getAllKeys(range)),
        promisifyRequest(table.getAll(range)),
      ]);
      return keys.map((key, index): [string, string] => [
        String(key),
        String(values[index]),
      ]);
    }),
  set: (entries) =>
    store("readwrite", (table) => {
      for (const [key, value] of entries) table.put(value, key);
      // Commit now, so that a page killed right after a tap has already handed it over.
      table.transaction.commit();
      return promisifyRequest(table.transaction);
    }),
  remove: (keys) => delMany(keys, store),
};
