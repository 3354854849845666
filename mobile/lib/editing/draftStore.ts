import { createStore, type StoreApi } from "zustand/vanilla";
import { disk } from "../storage/disk";
import { noteStore } from "../storage/failedStores";
import { storageKeys, type Owner } from "../storage/keys";
import type { StoredDraft } from "../storage/storedDraft";
import type { Engine } from "../sync/types";
import type { Session } from "../workspace/session";
import { draftStorage } from "./draftStorage";

type State = {
  loaded: boolean;
  /** By `collection/id`. */
  drafts: Record<string, StoredDraft | undefined>;
  /** For each draft whose last write failed, why. */
  writeErrors: Record<string, string | undefined>;
};

/** One user's drafts in one workspace. Each has its own storage key, so a tap writes little. */
export type DraftStore = StoreApi<State> & {
  load(): Promise<void>;
  /** Shows the draft at once and stores it. Undefined removes it. */
  put(key: string, draft: StoredDraft | undefined): Promise<void>;
};

function openDraftStore(owner: Owner): DraftStore {
  const prefix = storageKeys.drafts(owner);
  const storage = draftStorage(disk, owner);
  const store = createStore<State>(() => ({
    loaded: false,
    drafts: {},
    writeErrors: {},
  }));
  const show = (key: string, draft: StoredDraft | undefined): void =>
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));

  async function read(storageKey: string): Promise<void> {
    const key = storageKey.slice(prefix.length);
    const found = await storage.read(key);
    if (found) show(key, found.draft);
  }

  async function write(key: string): Promise<void> {
    const writing = storage.write(key, () => store.getState().drafts[key]);
    const error = await writing.then(
      () => undefined,
      (failure: Error) => failure,
    );
    const { writeErrors } = store.getState();
    if (error?.message !== writeErrors[key])
      store.setState({
        writeErrors: { ...writeErrors, [key]: error?.message },
      });
    noteStore(
      prefix + key,
      error ? { writeError: error, retry: () => write(key) } : undefined,
    );
  }

  // A browser tab that went on from its own older draft would overwrite another tab's taps.
  disk.watch?.(prefix, (keys) => void Promise.allSettled(keys.map(read)));

  async function readAll(): Promise<void> {
    await Promise.all((await disk.keys(prefix)).map(read));
    store.setState({ loaded: true });
  }
  // A second reading would overtake the first, which would then say "loaded" with no draft shown.
  let loading: Promise<void> | undefined;

  return {
    ...store,
    load: () => (loading ??= readAll().finally(() => (loading = undefined))),
    put(key, draft) {
      show(key, draft);
      return write(key);
    },
  };
}

const stores = new WeakMap<Engine, DraftStore>();

export function draftStoreOf({ engine, owner }: Session): DraftStore {
  const store = stores.get(engine) ?? openDraftStore(owner);
  stores.set(engine, store);
  return store;
}
