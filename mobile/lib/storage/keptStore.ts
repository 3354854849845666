import { create, type StoreApi, type UseBoundStore } from "zustand";
import { disk } from "./disk";

type Status = {
  /** What was stored has been read. */ loaded: boolean;
  /** The last write failed: tell the user. */ writeFailed: boolean;
};

export type KeptStore<Value> = UseBoundStore<StoreApi<Value & Status>> & {
  ready: Promise<void>;
  /** Shows the change at once and stores it. Resolves to whether it was stored. */
  keep(change: Partial<Value>): Promise<boolean>;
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
  const ready = disk
    .get(storageKey)
    .then((text) =>
      show({ ...(JSON.parse(text ?? "{}") as Partial<Value>), loaded: true }),
    );

  async function keep(change: Partial<Value>): Promise<boolean> {
    if (!store.getState().loaded) await ready;
    show(change);
    const { loaded, writeFailed, ...value } = store.getState();
    const failed = await disk.set([[storageKey, JSON.stringify(value)]]).then(
      () => false,
      () => true,
    );
    if (failed !== store.getState().writeFailed) show({ writeFailed: failed });
    return !failed;
  }
  return Object.assign(store, { ready, keep });
}
