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
type Drafts<Name extends CollectionName, Value> = KeptStore<{
  drafts: Partial<Record<string, Draft<Name, Value>>>;
}>;

/** A collection's unsaved changes on this phone, by record id or `NEW`. */
export function useDrafts<Name extends CollectionName, Value>(
  name: Name,
): Drafts<Name, Value> {
  return localStore(useWorkspace(), `drafts/${name}`, { drafts: {} });
}

type Opened<Name extends CollectionName, Value> = Draft<Name, Value> & {
  name: Name;
  key: string;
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
  const store = useDrafts<Name, Value>(name);
  const [opened] = useState(() => {
    const kept = store.getState().drafts[key];
    return kept
      ? { ...kept, name, key, restored: true }
      : {
          id: record?.id ?? v4(),
          seen: record ?? null,
          value: first(),
          name,
          key,
          restored: false,
        };
  });
  return opened;
}

function put<Name extends CollectionName, Value>(
  store: Drafts<Name, Value>,
  { id, seen, key }: Opened<Name, Value>,
  value?: Value,
): void {
  const { [key]: before, ...others } = store.getState().drafts;
  if (value || before)
    void store.keep({
      drafts: value ? { ...others, [key]: { id, seen, value } } : others,
    });
}

/** Keeps `value` on this phone until it is saved or discarded, and asks before the editor is left. */
export function useUnsaved<Name extends CollectionName, Value>(
  opened: Opened<Name, Value>,
  value: Value,
): ReturnType<typeof useLeaveGuard> & { problem: string | undefined } {
  const store = useDrafts<Name, Value>(opened.name);
  const dirty = opened.restored || !shallow(value, opened.value);
  useEffect(
    () => put(store, opened, dirty ? value : undefined),
    [store, opened, dirty, value],
  );
  const forget = (): void => put(store, opened);
  const { question, leave } = useLeaveGuard(dirty, forget);
  return {
    question,
    leave() {
      forget();
      leave();
    },
    problem: useStore(store, ({ writeFailed }) => writeFailed)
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
  const loaded = useStore(useDrafts(name), (state) => state.loaded);
  // One that is deleted while it is open stays open, so that no edit is lost.
  const [gone] = useState(record?.deleted);
  if (id !== NEW && (!record || gone)) return <NotFound what={what} />;
  return loaded && children(record);
}
