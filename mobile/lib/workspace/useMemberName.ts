import { useEffect } from "react";
import { useStore } from "zustand";
import { listMembers } from "../api/workspaces";
import { localStore, useSyncState, useWorkspace } from "./hooks";

const fetching = new Set<string>();

/** "You", or a teammate's name. Names are kept on the phone once fetched, also of those who have left. */
export function useMemberName(userId: string | undefined): string {
  const session = useWorkspace();
  const workspaceId = session.workspace.id;
  const store = localStore(session, "member-names", {
    names: {} as Record<string, string>,
  });
  const stored = useStore(store, ({ names }) => names[userId ?? ""]);
  const name = userId === session.user.id ? "You" : stored;
  const loaded = useStore(store, (state) => state.loaded);
  const reachable = useSyncState((state) => state.reachable);
  const wanted =
    loaded && reachable && userId !== undefined && name === undefined;
  useEffect(() => {
    if (!wanted || fetching.has(workspaceId)) return;
    fetching.add(workspaceId);
    listMembers(workspaceId)
      .then((members) => {
        const fetched = members.map((member) => [
          member.userId,
          member.displayName,
        ]);
        return store.update({
          names: { ...store.getState().names, ...Object.fromEntries(fetched) },
        });
      })
      // Without a signal the name can wait.
      .catch(() => undefined)
      .finally(() => fetching.delete(workspaceId));
  }, [wanted, workspaceId, store]);
  return name ?? "A teammate";
}
