import { create, type StoreApi, type UseBoundStore } from "zustand";
import { disk } from "./disk";
import { noteStore } from "./failedStores";
import { storageKeys, type StoreName } from "./keys";
import { parseStored } from "./parseStored";

type Status = {
  /** What was stored has been read. */
  loaded: boolean;
  /** Why the last write failed, in words for the user. */
  writeError?: string;
};

export type PersistedStore<Value> = UseBoundStore<StoreApi<Value & Status>> & {
  /** After a read that failed, asking for this reads again. */
  readonly ready: Promise<void>;
  /** Shows the change at once and stores it. Resolves to whether it was stored. */
  update(change: Partial<Value>): Promise<boolean>;
  /** The same, but a change that can't be stored is taken back, and it rejects with the reason. */
  updateOrRevert(change: Partial<Value>): Promise<void>;
  /** Called after another browser tab's change has been taken in. */
  onOtherTab?(before: Value): void;
};

/** A zustand store that is kept under one storage key. */
export function persistedStore<Value extends object>(
  name: StoreName,
  initial: Value,
): PersistedStore<Value> {
  const key = storageKeys.store(name);
  const store = create<Value & Status>(() => ({
    ...initial,
    loaded: false,
  }));
  const show = (change: Partial<Value> | Partial<Status>): void =>
    store.setState(change as Partial<Value & Status>);

  let reading: Promise<void> | undefined;
  function read(): Promise<void> {
    if (reading) return reading;
    reading = disk.get(key).then((text) => {
      noteStore(key);
      show({ ...parseStored<Partial<Value>>(text), loaded: true });
    });
    reading.catch(() => {
      reading = undefined;
      noteStore(key, { retry: read });
    });
    return reading;
  }

  let changes = 0;
  async function update(change: Partial<Value>): Promise<boolean> {
    if (!store.getState().loaded) await read();
    changes += 1;
    show(change);
    const { loaded, writeError, ...value } = store.getState();
    const error = await disk.set([[key, JSON.stringify(value)]]).then(
      () => undefined,
      (thrown: Error) => thrown,
    );
    if (error?.message !== store.getState().writeError)
      show({ writeError: error?.message });
    noteStore(key, error && { writeError: error, retry: () => update({}) });
    return !error;
  }

  async function updateOrRevert(change: Partial<Value>): Promise<void> {
    const before = Object.entries(store.getState()).filter(
      ([field]) => field in change,
    );
    if (await update(change)) return;
    const { writeError } = store.getState();
    await update(Object.fromEntries(before) as Partial<Value>);
    throw new Error(writeError);
  }

  const persisted: PersistedStore<Value> = Object.assign(store, {
    ready: read(),
    update,
    updateOrRevert,
  });
  Object.defineProperty(persisted, "ready", { get: read });

  // A tab that went on from its own older value would overwrite, say, a match in progress.
  disk.watch?.(key, async (keys) => {
    if (!keys.includes(key)) return;
    const seen = changes;
    const text = await disk.get(key);
    if (changes !== seen) return;
    const before = store.getState();
    noteStore(key);
    store.setState(
      {
        ...initial,
        ...parseStored<Partial<Value>>(text),
        loaded: true,
      },
      true,
    );
    persisted.onOtherTab?.(before);
  });
  return persisted;
}
