import { useEffect, useState } from "react";
import { useAccount } from "../storage/account";
import { disk } from "../storage/disk";
import { ownerOf, storageKeys } from "../storage/keys";
import { isTeamCopy } from "../sync/replica/queue";
import { parseItem, readAll } from "../sync/replica/reading";

async function workspaceOfEachChange(userId: string): Promise<string[]> {
  const prefix = storageKeys.replica(userId);
  const stored = (await disk.keys(prefix)).flatMap((key) =>
    key.slice(prefix.length).split("/", 1),
  );
  const byItem = new Map<string, string>();
  for (const workspaceId of new Set(stored))
    await readAll(
      disk,
      storageKeys.queue(ownerOf(userId, workspaceId)),
      (text) => {
        const item = parseItem(text);
        if (item && !isTeamCopy(item)) byItem.set(item.key, workspaceId);
        return true;
      },
    );
  return [...byItem.values()];
}

/** The workspace of each change that the user had not sent when the screen opened. Only the open one sends. */
export function useUnsent(): string[] {
  const userId = useAccount((state) => state.user?.id);
  const [ids, setIds] = useState<string[]>([]);
  useEffect(() => {
    if (userId) workspaceOfEachChange(userId).then(setIds, console.warn);
  }, [userId]);
  return ids;
}
