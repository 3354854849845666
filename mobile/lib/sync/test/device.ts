import { randomUUID } from "node:crypto";
import { StorageError } from "../../device/storageError";
import { openEngine } from "../engine";
import { findSeason } from "./fakeApi";

/** `beforeWrite` may throw, which stands for a crash. While `full`, it can only remove. */
export function memoryStorage(data = new Map(), watchers = new Set()) {
  function announce(keys) {
    for (const { tab, prefix, onChange } of watchers)
      if (tab !== storage)
        onChange(keys.filter((key) => key.startsWith(prefix)));
  }
  const storage = {
    data,
    full: false,
    beforeWrite: () => {},
    get: async (key) => data.get(key) ?? null,
    getMany: (keys) => Promise.all(keys.map((key) => storage.get(key))),
    keys: async (prefix) =>
      [...data.keys()].filter((key) => key.startsWith(prefix)),
    async scan(prefix, visit) {
      for (const [key, text] of data) if (key.startsWith(prefix)) visit(text);
    },
    async set(entries) {
      storage.beforeWrite();
      if (storage.full) throw new StorageError("QuotaExceededError");
      for (const [key, text] of entries) data.set(key, text);
      announce(entries.map(([key]) => key));
    },
    async remove(keys) {
      storage.beforeWrite();
      for (const key of keys) data.delete(key);
      announce(keys);
    },
    watch(prefix, onChange) {
      const watcher = { tab: storage, prefix, onChange };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    /** The same data as another tab has it. */
    newTab: () => memoryStorage(data, watchers),
  };
  return storage;
}

/** A member's phone with the real engine on it. */
export async function phoneOn(server, overrides = {}) {
  const files = overrides.files ?? new Set();
  const deps = {
    ...(await server.join()),
    workspaceId: server.workspace.id,
    storage: memoryStorage(),
    photos: {
      list: async () => [...files],
      remove: async (ids) => ids.forEach((id) => files.delete(id)),
    },
    now: () => Date.now(),
    newId: randomUUID,
    seasonId: () => server.workspace.seasonId,
    findSeason,
    onSignedOut() {},
    onChanges() {},
    ...overrides,
  };
  const phone = {
    ...deps,
    files,
    engine: undefined,
    newTab: () =>
      phoneOn(
        { workspace: server.workspace, join: () => ({}) },
        { ...deps, files, storage: deps.storage.newTab() },
      ),
    state: () => phone.engine.store.getState(),
    get: (name, id) => phone.state().records[name]?.get(id),
    async restart() {
      phone.engine?.close();
      phone.engine = await openEngine(deps);
      await phone.engine.load();
    },
  };
  await phone.restart();
  return phone;
}

/** What the pit form does with a new photo. */
export async function takePhoto({ engine, files }, id, teamNumber, photoId) {
  files.add(photoId);
  await engine.saveBatch([
    {
      name: "team-scouts",
      id,
      change: { teamNumber, photoUrl: `/media/${photoId}`, deleted: false },
      photoIds: [photoId],
    },
  ]);
}
