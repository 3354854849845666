import type { Member } from "@toolbox/rules/api";
import { use, useEffect, useState } from "react";
import { AppState } from "react-native";
import { listMembers, removeMember } from "../../api/workspaces";
import { InFront } from "../../components/screenContext";
import { messageOf } from "../../components/useAction";
import { useAccount } from "../../storage/account";
import { useWorkspace } from "../../workspace/hooks";
import { rememberUser } from "../../workspace/account";

const pollMs = 5000;

type Members = {
  /** In the order in which they joined. The last list stays when the signal goes. */
  members?: Member[];
  error?: string;
  remove(userId: string): Promise<void>;
};

/** The workspace's members, kept up to date while the screen is in front. */
export function useMembers(): Members {
  const { engine, workspace } = useWorkspace();
  const user = useAccount((state) => state.user);
  const inFront = use(InFront);
  const [members, setMembers] = useState<Member[]>();
  const [error, setError] = useState<string>();
  const [removals, setRemovals] = useState(0);

  useEffect(() => {
    let watching = inFront;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function show(fetched: Member[]): void {
      if (!watching) return;
      setMembers(fetched);
      // The user may have changed their name on another phone.
      const displayName = fetched.find(
        ({ userId }) => userId === user?.id,
      )?.displayName;
      if (user && displayName && displayName !== user.displayName)
        void rememberUser({ ...user, displayName });
    }
    async function poll(): Promise<void> {
      if (AppState.currentState !== "background")
        await listMembers(workspace.id).then(show, (failure) =>
          setError(messageOf(failure)),
        );
      if (watching) timer = setTimeout(poll, pollMs);
    }
    if (watching) void poll();
    return () => {
      watching = false;
      clearTimeout(timer);
    };
    // A removal starts afresh, so that a reply from before it can't bring the member back.
  }, [inFront, workspace.id, user, removals]);

  async function remove(userId: string): Promise<void> {
    await removeMember(workspace.id, userId);
    setMembers((all) => all?.filter((member) => member.userId !== userId));
    setRemovals((count) => count + 1);
    // Brings the new join code.
    void engine.sync();
  }
  return { members, error, remove };
}
