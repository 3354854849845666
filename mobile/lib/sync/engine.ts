import { createLink, type Link } from "./link/link";
import { createActions } from "./replica/actions";
import { Batch } from "./replica/batch";
import { openReplica } from "./replica/open";
import { isTeamCopy } from "./replica/queue";
import type { Engine, EngineDeps } from "./types";

/**
 * Holds in memory a batch that the phone could not store. The returned step sends it, and rejects unless
 * the server got all of it, so that the user's form stays open. A batch that the server got none of is
 * taken back. Otherwise the rest stays queued, since half a batch can be worse than none.
 */
async function holdUntilSent(
  { replica, added, removed }: Batch,
  link: Link,
  storageError: unknown,
): Promise<() => Promise<void>> {
  const [enqueue, dequeue] = [added.inOrder(), removed.inOrder()];
  const { queue } = replica;
  const writes = enqueue.filter(({ kind }) => kind === "write");
  if (writes.length === 0 || writes.some(isTeamCopy)) throw storageError;
  const before = new Map(enqueue.map(({ key }) => [key, queue.get(key)]));
  await replica.storeSynced({ enqueue, dequeue });

  return async () => {
    await link.sendRecords();
    await replica.inTurn(async () => {
      const left = enqueue.flatMap(({ key }) => queue.get(key) ?? []);
      const unsent = left.filter(
        (item) => item.kind === "write" && !link.hasDelivered(item),
      );
      const [first] = unsent;
      if (!first) return;
      if (unsent.length === writes.length)
        await replica.storeSynced({
          enqueue: [
            ...dequeue,
            ...left.flatMap(({ key }) => before.get(key) ?? []),
          ],
          dequeue: left.filter(({ key }) => !before.get(key)),
        });
      replica.publish();
      throw first.problem ? new Error(first.problem) : storageError;
    });
  };
}

/** A stored replica, joined to a server by a link. */
export async function openEngine(deps: EngineDeps): Promise<Engine> {
  const { replica, load, close } = await openReplica(deps);
  const link = createLink(replica, deps, load);

  async function commit<Result>(
    plan: (batch: Batch) => Result | Promise<Result>,
  ): Promise<Result> {
    const { result, sendInstead } = await replica.inTurn(async () => {
      await load();
      const batch = new Batch(replica);
      return {
        result: await plan(batch),
        sendInstead: await batch.store().then(
          () => undefined,
          (error: unknown) => holdUntilSent(batch, link, error),
        ),
      };
    });
    await sendInstead?.();
    link.sendSoon();
    return result;
  }

  return {
    ...createActions(commit),
    store: replica.store,
    load,
    sync: link.sync,
    setActive: link.setActive,
    close() {
      close();
      link.close();
    },
  };
}
