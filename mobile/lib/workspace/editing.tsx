import type { CollectionName, Records } from "@toolbox/rules/records";
import { useEffect, useState, type ReactNode } from "react";
import { v4 } from "uuid";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";
import { NotFound } from "../components/Screen";
import { useLeaveGuard } from "../components/useLeaveGuard";
import type { KeptStore } from "../storage/keptStore";
import { localStore, useRecord, useWorkspace } from "./hooks";

/** The id in an editor's route, and of its draft, while the record has never been saved. */
export const NEW = "new";

/** `seen` is the record as it was when editing began, so that only what changed competes. */
type Draft<Name extends CollectionName, Value> = {
  id: string;
  seen: Records[Name] | null;
  value: Value;
};
type DraftStore<Name extends CollectionName, Value> = KeptStore<{
  draft?: Draft<Name, Value>;
}>;

/**
 * The unsaved changes on this phone to one record, or to a `NEW` one.
 * Each is stored apart, since two large plans together are more than Android can read back.
 */
export function useDraft<Name extends CollectionName, Value>(
  name: Name,
  key: string,
): DraftStore<Name, Value> {
  return localStore(useWorkspace(), `drafts/${name}/${key}`, {});
}

type Opened<Name extends CollectionName, Value> = Draft<Name, Value> & {
  store: DraftStore<Name, Value>;
  /** `value` holds changes that were never saved. */
  restored: boolean;
};

/** What an editor starts from: the draft that a reload or a closed app left, or else `first`. */
export function useOpened<Name extends CollectionName, Value>(
  name: Name,
  record: Records[Name] | undefined,
  first: () => Value,
  key = record?.id ?? NEW,
): Opened<Name, Value> {
  const store = useDraft<Name, Value>(name, key);
  const [opened] = useState(() => {
    const kept = store.getState().draft;
    return kept
      ? { ...kept, store, restored: true }
      : {
          id: record?.id ?? v4(),
          seen: record ?? null,
          value: first(),
          store,
          restored: false,
        };
  });
  return opened;
}

function put<Name extends CollectionName, Value>(
  { id, seen, store }: Opened<Name, Value>,
  value?: Value,
): void {
  if (value || store.getState().draft)
    void store.keep({ draft: value ? { id, seen, value } : undefined });
}

/** Keeps `value` on this phone until it is saved or discarded, and asks before the editor is left. */
export function useUnsaved<Name extends CollectionName, Value>(
  opened: Opened<Name, Value>,
  value: Value,
): ReturnType<typeof useLeaveGuard> & { problem: string | undefined } {
  const dirty = opened.restored || !shallow(value, opened.value);
  useEffect(
    () => put(opened, dirty ? value : undefined),
    [opened, dirty, value],
  );
  const forget = (): void => put(opened);
  const { question, leave } = useLeaveGuard(dirty, forget);
  return {
    question,
    leave() {
      forget();
      leave();
    },
    problem: useStore(opened.store, ({ writeFailed }) => writeFailed)
      ? "Changes can’t be stored, so closing the app loses them. Free some space."
      : undefined,
  };
}

/** Gives an editor its record, or none for `NEW`, once its drafts have been read. */
export function Editable<Name extends CollectionName>({
  name,
  id,
  what,
  children,
}: {
  name: Name;
  id: string;
  what: string;
  children(record: Records[Name] | undefined): ReactNode;
}): ReactNode {
  const record = useRecord(name, id);
  const loaded = useStore(useDraft(name, id), (state) => state.loaded);
  // One that is deleted while it is open stays open, so that no edit is lost.
  const [gone] = useState(record?.deleted);
  if (id !== NEW && (!record || gone)) return <NotFound what={what} />;
  return loaded && children(record);
}
