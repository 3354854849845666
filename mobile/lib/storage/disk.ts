import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValue } from "./types";

export const disk: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(prefix),
    );
    const found = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return found.flatMap(([key, value]): [string, string][] =>
      value === null ? [] : [[key, value]],
    );
  },
  // AsyncStorage throws on an empty list.
  set: async (entries) =>
    entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined,
  remove: async (keys) =>
    keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined,
};
