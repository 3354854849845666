import { useEffect, useState } from "react";
import { useAccount } from "../storage/account";
import { queuedWorkspaceIds } from "../storage/ownedData";

/** The workspace of each change that the user had not sent when the screen opened. Only the open one sends. */
export function useUnsent(): string[] {
  const userId = useAccount((state) => state.user?.id);
  const [ids, setIds] = useState<string[]>([]);
  useEffect(() => {
    if (userId) queuedWorkspaceIds(userId).then(setIds, console.warn);
  }, [userId]);
  return ids;
}
