import { readUnit, sameValue } from "@toolbox/rules/merge";
import { storageKeys } from "../../storage/keys";
import type { Ended, QueueItem, WriteItem } from "../types";
import { isTeamCopy } from "./queue";
import type { Replica } from "./replica";
import { onlyItsChanges, replacedBy, replacing } from "./writes";

/**
 * A write also holds each value that it replaced. A teammate's is swapped for its version id, so
 * that it still makes no clash if the user is let back in.
 */
function withoutTeamValues(replica: Replica, item: WriteItem): WriteItem {
  const { name, id } = item;
  const earlier = replica.queue
    .writesOf(name, id)
    .filter(({ key }) => key < item.key);
  const wroteItself = (path: string, value: unknown): boolean =>
    earlier.some(
      ({ write }) =>
        replacedBy(name, write).has(path) &&
        sameValue(readUnit(write, path), value),
    );
  const replaced = replacedBy(name, item.write);
  for (const [path, value] of replaced)
    if (path !== "deleted" && !wroteItself(path, value))
      replaced.set(path, null);
  const write = replacing(
    name,
    { ...onlyItsChanges(item, replica.deps), reopen: undefined },
    replaced,
  );

  const before = replica.view(name, id, earlier)?.settled ?? [];
  const after = replica.view(name, id, [...earlier, item])?.settled ?? [];
  const versions = after.filter((version) => !before.includes(version));
  if (versions.length > 0)
    write.dismiss = [...new Set([...(write.dismiss ?? []), ...versions])];
  return { ...item, write };
}

/** Leaves the user only their own unsent changes. After a restore the rest is hidden, and otherwise erased. */
export async function endAccess(replica: Replica, ended: Ended): Promise<void> {
  const { position, owner, deps } = replica;
  if (ended === "membership_lost") {
    // The old epoch stays, since it is what starts a recovery once the user is let in again.
    await replica.storeSynced({ position: { ...position, ended } });
    return replica.publish();
  }
  const items = replica.queue.inOrder();
  await replica.storeSynced({
    position: { offset: position.offset, ended },
    enqueue: items
      .filter((item) => !isTeamCopy(item))
      .map((item): QueueItem =>
        item.kind === "photo"
          ? { ...item, replaces: undefined }
          : withoutTeamValues(replica, item),
      ),
    dequeue: items.filter(isTeamCopy),
    dropCopies: replica.copies.all(),
  });
  replica.publish();
  if (replica.damaged.records === 0) return;
  await deps.storage.remove(
    await deps.storage.keys(storageKeys.records(owner)),
  );
  replica.damaged.records = 0;
}
