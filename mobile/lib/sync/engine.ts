import { unitAsFields } from "@toolbox/rules/merge";
import { collectionNames, type CollectionName } from "@toolbox/rules/records";
import {
  existing,
  queueEdit,
  queueReceived,
  queueRetry,
  type Edit,
} from "./edits";
import { queuePhotos } from "./photos";
import { Replica } from "./replica";
import { createRunner } from "./runner";
import type { Engine, EngineDeps } from "./types";

/** What Home needs. The app waits for these and no others. */
const readFirst: CollectionName[] = ["scheduled-matches", "competitions"];

export async function openEngine(deps: EngineDeps): Promise<Engine> {
  const replica = new Replica(deps);
  const load = (names: CollectionName[]): Promise<unknown> =>
    Promise.all(names.map((name) => replica.loadCollection(name)));
  const publish = (): void => replica.publish();
  const first = Promise.all([replica.loadQueue(), load(readFirst)]).then(
    publish,
  );
  const loaded = first
    .then(() =>
      load(collectionNames.filter((name) => !readFirst.includes(name))),
    )
    .then(publish);
  // A failed read is reported by each edit that waits for it.
  loaded.catch(() => undefined);
  const stopFollowing = replica.follow(loaded);
  await first;
  const { flush, ...runner } = createRunner(replica, deps, loaded);

  function commit<T>(job: () => Promise<T>): Promise<T> {
    return replica.inTurn(async () => {
      await loaded;
      try {
        return await job();
      } finally {
        replica.publish();
        flush();
      }
    });
  }
  const edit = (describe: () => Edit): Promise<void> =>
    commit(() => queueEdit(replica, deps.seasonId(), describe()));
  const setDeleted = (
    name: CollectionName,
    id: string,
    deleted: boolean,
  ): Promise<void> =>
    edit(() => ({
      name,
      id,
      change: { deleted },
      seen: existing(replica, name, id),
    }));

  return {
    ...runner,
    close() {
      stopFollowing?.();
      runner.close();
    },
    store: replica.store,
    save: (name, id, change, seen) =>
      edit(() => ({ name, id, change: { ...change, deleted: false }, seen })),
    patch: (name, id, change, seen) =>
      edit(() => ({
        name,
        id,
        change: { ...change, deleted: undefined },
        seen,
      })),
    remove: (name, id) => setDeleted(name, id, true),
    restore: (name, id) => setDeleted(name, id, false),
    addPhoto: (photoId, id) =>
      commit(() => queuePhotos(replica, [{ id, photoId }])),
    receive: (bundle) => commit(() => queueReceived(replica, bundle)),
    resolveConflict: (name, id, conflictId, choice) =>
      edit(() => {
        const record = existing(replica, name, id);
        const conflict = record.conflicts?.find(
          (other) => other.id === conflictId,
        );
        if (!conflict)
          throw new Error("That version was already restored or dismissed.");
        const change =
          choice === "restore"
            ? unitAsFields(record, conflict.field, conflict.value)
            : {};
        return { name, id, change, dismiss: [conflictId] };
      }),
    retry: (key) => commit(() => queueRetry(replica, key)),
    discard: (key) =>
      commit(async () => {
        const item = replica.queue.get(key);
        if (item) await replica.dequeue([item]);
        // Otherwise the server would ask for it again.
        if (item?.kind === "photo") await deps.photos.remove([item.photoId]);
      }),
  };
}
