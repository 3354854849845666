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

type Names = Record<string, string>;

/** Names by user id. They are kept on the phone once fetched, also of those who have left. */
function useStoredNames(needsMore: (names: Names) => boolean): Names {
  const session = useWorkspace();
  const workspaceId = session.workspace.id;
  const store = localStore(session, "member-names", { names: {} as Names });
  const { names, loaded } = useStore(store);
  const ended = useSyncState((state) => state.ended);
  const reachable = useSyncState((state) => state.reachable);
  const wanted = loaded && reachable && !ended && needsMore(names);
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
  return ended ? {} : names;
}

/** "You", or a teammate's name. */
export function useMemberName(userId: string | undefined): string {
  const session = useWorkspace();
  const isOwn = usePhone(
    ({ profile }) =>
      userId === session.user.id || userId === (profile?.id ?? ""),
  );
  const names = useStoredNames(
    (known) => userId !== undefined && !isOwn && !(userId in known),
  );
  const name = isOwn ? "You" : names[userId ?? ""];
  const scoutName = useSyncState(
    ({ records }) => name ?? nameOnEntries(records["match-scouts"], userId),
  );
  return scoutName ?? "A teammate";
}

/** Every member's name, brought up to date where there is a signal. */
export function useMemberNames(): string[] {
  return Object.values(useStoredNames(() => true));
}
