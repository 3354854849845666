import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Crashed } from "../components/CrashGuard";
import { useWorkspace } from "../workspace/hooks";
import { draftStoreOf } from "./draftStore";

/** Holds a route back until the drafts have been read, so that no editor starts over one of them. */
export function DraftsGate({
  quiet,
  children,
}: {
  /** For a small part of a screen, which has no room to show a failure. */
  quiet?: boolean;
  children: ReactNode;
}): ReactNode {
  const store = draftStoreOf(useWorkspace());
  const loaded = useStore(store, (state) => state.loaded);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    if (!loaded) store.load().catch(setFailure);
  }, [store, loaded]);
  if (loaded) return children;
  return quiet || failure === undefined ? null : (
    <Crashed error={failure} action="Try again" onPress={store.load} />
  );
}
