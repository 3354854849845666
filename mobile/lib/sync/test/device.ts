import { randomUUID } from "node:crypto";
import { openEngine } from "../engine";
import { findSeason } from "./fakeApi";

/** `beforeWrite` may throw, which stands for a full disk or a crash. */
export function memoryStorage() {
  const data = new Map();
  const storage = {
    data,
    beforeWrite: () => {},
    get: async (key) => data.get(key) ?? null,
    keys: async (prefix) =>
      [...data.keys()].filter((key) => key.startsWith(prefix)),
    async scan(prefix, visit) {
      for (const [key, text] of data) if (key.startsWith(prefix)) visit(text);
    },
    async set(entries) {
      storage.beforeWrite();
      for (const [key, text] of entries) data.set(key, text);
    },
    async remove(keys) {
      storage.beforeWrite();
      for (const key of keys) data.delete(key);
    },
  };
  return storage;
}

/** A member's phone with the real engine on it. */
export async function phoneOn(server, overrides = {}) {
  const deps = {
    ...(await server.join()),
    workspaceId: server.workspace.id,
    storage: memoryStorage(),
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
    engine: undefined,
    state: () => phone.engine.store.getState(),
    get: (name, id) => phone.state().records[name].get(id),
    async restart() {
      phone.engine?.close();
      phone.engine = await openEngine(deps);
      const { store } = phone.engine;
      if (!store.getState().loaded)
        await new Promise((resolve) =>
          store.subscribe(({ loaded }) => loaded && resolve()),
        );
    },
  };
  await phone.restart();
  return phone;
}
