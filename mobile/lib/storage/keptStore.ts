import { create, type StoreApi, type UseBoundStore } from "zustand";
import { disk } from "./disk";

type Status = {
  /** What was stored has been read. */ loaded: boolean;
  /** The last write failed: tell the user. */ writeFailed: boolean;
};

export type KeptStore<Value> = UseBoundStore<StoreApi<Value & Status>> & {
  /** After a read that failed, asking for this reads again. */
  readonly ready: Promise<void>;
  /** Shows the change at once and stores it. Resolves to whether it was stored. */
  keep(change: Partial<Value>): Promise<boolean>;
  /** Called after another browser tab's change has been taken in. */
  onOtherTab?(before: Value): void;
};

/** A zustand store kept under one storage key. */
export function keptStore<Value extends object>(
  key: string,
  initial: Value,
): KeptStore<Value> {
  const storageKey = `v1/${key}`;
  const store = create<Value & Status>(() => ({
    ...initial,
    loaded: false,
    writeFailed: false,
  }));
  const show = (change: Partial<Value> | Partial<Status>): void =>
    store.setState(change as Partial<Value & Status>);
  let reading: Promise<void> | undefined;
  function read(): Promise<void> {
    if (reading) return reading;
    reading = disk
      .get(storageKey)
      .then((text) =>
        show({ ...(JSON.parse(text ?? "{}") as Partial<Value>), loaded: true }),
      );
    reading.catch(() => (reading = undefined));
    return reading;
  }

  let changes = 0;
  async function keep(change: Partial<Value>): Promise<boolean> {
    if (!store.getState().loaded) await read();
    changes += 1;
    show(change);
    const { loaded, writeFailed, ...value } = store.getState();
    const failed = await disk.set([[storageKey, JSON.stringify(value)]]).then(
      () => false,
      () => true,
    );
    if (failed !== store.getState().writeFailed) show({ writeFailed: failed });
    return !failed;
  }
  const kept: KeptStore<Value> = Object.assign(store, { ready: read(), keep });
  Object.defineProperty(kept, "ready", { get: read });

  // A tab that went on from its own older value would overwrite, say, a match in progress.
  disk.watch?.(storageKey, async (keys) => {
    if (!keys.includes(storageKey)) return;
    const seen = changes;
    const text = await disk.get(storageKey);
    if (changes !== seen) return;
    const before = store.getState();
    store.setState(
      {
        ...initial,
        ...JSON.parse(text ?? "{}"),
        loaded: true,
        writeFailed: false,
      },
      true,
    );
    kept.onOtherTab?.(before);
  });
  return kept;
}
