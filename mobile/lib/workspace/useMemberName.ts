import type { MatchScout } from "@toolbox/rules/records";
import { useEffect } from "react";
import { useStore } from "zustand";
import { listMembers } from "../api/workspaces";
import { usePhone } from "../storage/phone";
import { localStore, useSyncState, useWorkspace } from "./hooks";

const fetching = new Set<string>();

type Entries = ReadonlyMap<string, MatchScout>;
const scoutNames = new WeakMap<Entries, Map<string | undefined, string>>();

/** Someone with no account is in no list of members, but their entries name them. */
function nameOnEntries(
  entries: Entries,
  userId: string | undefined,
): string | undefined {
  const names =
    scoutNames.get(entries) ??
    new Map<string | undefined, string>(
      [...entries.values()]
        .filter(({ scoutName }) => scoutName)
        .map(({ createdBy, scoutName }) => [createdBy, scoutName]),
    );
  scoutNames.set(entries, names);
  return names.get(userId);
}

/** "You", or a teammate's name. Names are kept on the phone once fetched, also of those who have left. */
export function useMemberName(userId: string | undefined): string {
  const session = useWorkspace();
  const workspaceId = session.workspace.id;
  const store = localStore(session, "member-names", {
    names: {} as Record<string, string>,
  });
  const stored = useStore(store, ({ names }) => names[userId ?? ""]);
  const isOwn = usePhone(
    ({ profile }) =>
      userId === session.user.id || userId === (profile?.id ?? ""),
  );
  const ended = useSyncState((state) => state.ended);
  const name = isOwn ? "You" : ended ? undefined : stored;
  const scoutName = useSyncState(
    ({ records }) => name ?? nameOnEntries(records["match-scouts"], userId),
  );
  const loaded = useStore(store, (state) => state.loaded);
  const reachable = useSyncState((state) => state.reachable);
  const wanted =
    loaded && reachable && !ended && userId !== undefined && name === undefined;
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
  return scoutName ?? "A teammate";
}
