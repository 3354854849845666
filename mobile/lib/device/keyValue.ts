import AsyncStorage from "@react-native-async-storage/async-storage";
import { pageSize, type KeyValue } from "./keyValue.types";

const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const keyValue: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    const found = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return found.map(([, text]) => text ?? null);
  },
  keys: keysUnder,
  async scan(prefix, visit) {
    const keys = await keysUnder(prefix);
    for (let from = 0; from < keys.length; from += pageSize) {
      const page = await AsyncStorage.multiGet(
        keys.slice(from, from + pageSize),
      );
      for (const [, text] of page) if (text !== null) visit(text);
    }
  },
  // AsyncStorage throws on an empty list.
  set: async (entries) =>
    entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined,
  remove: async (keys) =>
    keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined,
};
