import { delMany, get, getMany, promisifyRequest } from "idb-keyval";
import { openTable } from "./indexedDb.web";
import { pageSize, type KeyValue } from "./keyValue.types";

// AsyncStorage is localStorage in a browser, which is full at 5 MB.
const store = openTable("toolbox", "entries");
const otherTabs = new BroadcastChannel("toolbox");

function under(prefix: string, after?: IDBValidKey): IDBKeyRange {
  return IDBKeyRange.bound(
    after ?? prefix,
    `${prefix}\uffff`,
    after !== undefined,
  );
}

export const keyValue: KeyValue = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  getMany: async (keys) =>
    (await getMany<string | undefined>(keys, store)).map(
      (text) => text ?? null,
    ),
  keys: (prefix) =>
    store("readonly", async (table) =>
      (await promisifyRequest(table.getAllKeys(under(prefix)))).map(String),
    ),
  async scan(prefix, visit) {
    let after: IDBValidKey | undefined;
    do {
      const range = under(prefix, after);
      const [keys, texts] = await store("readonly", (table) =>
        Promise.all([
          promisifyRequest(table.getAllKeys(range, pageSize)),
          promisifyRequest<string[]>(table.getAll(range, pageSize)),
        ]),
      );
      for (const text of texts) visit(text);
      after = keys[pageSize - 1];
    } while (after !== undefined);
  },
  async set(entries) {
    await store(
      "readwrite",
      (table) => {
        for (const [key, value] of entries) table.put(value, key);
        return promisifyRequest(table.transaction);
      },
      entries.length,
    );
    otherTabs.postMessage(entries.map(([key]) => key));
  },
  async remove(keys) {
    await delMany(keys, (mode, work) => store(mode, work, keys.length));
    otherTabs.postMessage(keys);
  },
  watch(prefix, onChange) {
    function hear({ data }: MessageEvent<string[]>): void {
      const keys = data.filter((key) => key.startsWith(prefix));
      if (keys.length > 0) onChange(keys);
    }
    otherTabs.addEventListener("message", hear);
    return () => otherTabs.removeEventListener("message", hear);
  },
};
