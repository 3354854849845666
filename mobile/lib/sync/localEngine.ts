import { createActions, type Commit } from "./replica/actions";
import { Batch } from "./replica/batch";
import { openReplica } from "./replica/open";
import type { Engine, ReplicaDeps } from "./types";

/** A stored replica with no link. Nothing waits to be sent, so each save goes straight into its record. */
export async function openLocalEngine(
  deps: ReplicaDeps,
  onChange?: () => void,
): Promise<Engine> {
  const { replica, load, close } = await openReplica(deps);
  const commit: Commit = (plan) =>
    replica.inTurn(async () => {
      await load();
      const batch = new Batch(replica);
      const result = await plan(batch);
      // While the team's records are hidden, only the queue tells the user's own work from them.
      await (replica.position.ended ? batch.store() : batch.storeAsRecords());
      if (batch.added.lastOrder > 0) onChange?.();
      return result;
    });
  // A workspace that has just lost its link still has a queue. If this fails, the next save takes it in.
  if (replica.queue.inOrder().length > 0)
    commit(() => undefined).catch(() => undefined);

  return {
    ...createActions(commit),
    store: replica.store,
    load,
    sync: async () => undefined,
    setActive: () => undefined,
    close,
  };
}
