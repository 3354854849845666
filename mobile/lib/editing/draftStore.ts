import { limits } from "@toolbox/rules/records";
import { createStore, type StoreApi } from "zustand/vanilla";
import { disk } from "../storage/disk";
import { noteStore } from "../storage/failedStores";
import { storageKeys } from "../storage/keys";
import { parseStored } from "../storage/parseStored";
import type { StoredDraft } from "../storage/storedDraft";
import type { Engine } from "../sync/types";
import type { Session } from "../workspace/session";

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

/** Redo lasts until the app closes. So does Undo when it would outgrow what Android reads back. */
function textOf({ redo, ...draft }: StoredDraft): string {
  const text = JSON.stringify(draft);
  return text.length < limits.recordBytes
    ? text
    : JSON.stringify({ ...draft, undo: undefined });
}

function openDraftStore(prefix: string): DraftStore {
  const store = createStore<State>(() => ({
    loaded: false,
    drafts: {},
    writeErrors: {},
  }));
  const show = (key: string, draft: StoredDraft | undefined): void =>
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));

  async function read(storageKey: string): Promise<void> {
    const key = storageKey.slice(prefix.length);
    const before = store.getState().drafts[key];
    const text = await disk.get(storageKey);
    // A change made meanwhile is newer than what was read.
    if (store.getState().drafts[key] === before)
      show(key, parseStored<StoredDraft>(text));
  }

  async function write(key: string): Promise<void> {
    const draft = store.getState().drafts[key];
    const writing = draft
      ? disk.set([[prefix + key, textOf(draft)]])
      : disk.remove([prefix + key]);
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

  return {
    ...store,
    async load() {
      await Promise.all((await disk.keys(prefix)).map(read));
      store.setState({ loaded: true });
    },
    put(key, draft) {
      show(key, draft);
      return write(key);
    },
  };
}

const stores = new WeakMap<Engine, DraftStore>();

export function draftStoreOf({ engine, owner }: Session): DraftStore {
  const store = stores.get(engine) ?? openDraftStore(storageKeys.drafts(owner));
  stores.set(engine, store);
  return store;
}
