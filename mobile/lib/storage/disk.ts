import AsyncStorage from "@react-native-async-storage/async-storage";
import { pageSize, type KeyValue } from "./types";

export const disk: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  keys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async scan(prefix, visit) {
    const keys = await disk.keys(prefix);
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
