import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { createRunner } from "./link/runner";
import { queuePhotos } from "./photos";
import { Batch } from "./replica/batch";
import { editForClash } from "./replica/clashes";
import { addEdit } from "./replica/edits";
import { addReceived } from "./replica/received";
import { addRetry } from "./replica/refused";
import { Replica } from "./replica/replica";
import type { Edit, Engine, EngineDeps, Undo } from "./types";

function existing(batch: Batch, name: CollectionName, id: string): AnyRecord {
  const record = batch.view(name, id);
  if (!record) throw new Error("That record is not on this device.");
  return record;
}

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

  function commit<T>(plan: (batch: Batch) => T): Promise<T> {
    return replica.inTurn(async () => {
      await loaded;
      try {
        const batch = new Batch(replica);
        const result = await plan(batch);
        await replica.enqueue(batch.added.inOrder());
        await replica.dequeue(batch.removed.inOrder());
        return result;
      } finally {
        replica.publish();
        flush();
      }
    });
  }
  async function edit(describe: (batch: Batch) => Edit[]): Promise<Undo> {
    const reverse = await commit((batch) =>
      describe(batch)
        .map((one) => addEdit(batch, one))
        .reverse(),
    );
    return async () => void (await edit(() => reverse));
  }
  const saveOne =
    (deleted: false | undefined): Engine["save"] =>
    async (name, id, change, seen) =>
      void (await edit(() => [
        { name, id, change: { ...change, deleted }, seen } as Edit,
      ]));
  const setDeleted =
    (deleted: boolean): Engine["remove"] =>
    (name, id) =>
      edit((batch) => [
        { name, id: existing(batch, name, id).id, change: { deleted } },
      ]);

  return {
    ...runner,
    close() {
      stopFollowing?.();
      runner.close();
    },
    store: replica.store,
    saveBatch: (edits) => edit(() => edits),
    save: saveOne(false),
    patch: saveOne(undefined),
    remove: setDeleted(true),
    restore: setDeleted(false),
    addPhoto: async (photoId, id) =>
      commit(() => queuePhotos(replica, [{ id, photoId }])).then(
        () => undefined,
      ),
    receive: (bundle) => commit((batch) => addReceived(batch, bundle)),
    resolveClash: (name, id, clashId, choice) =>
      edit((batch) => [
        editForClash(name, existing(batch, name, id), clashId, choice),
      ]),
    retry: (key) =>
      commit((batch) => {
        const item = replica.queue.get(key);
        if (item?.problem !== undefined) addRetry(batch, item);
      }),
    async discard(key) {
      const item = replica.queue.get(key);
      await commit((batch) => item && batch.removed.add(item));
      // Otherwise the server would ask for it again.
      if (item?.kind === "photo") await deps.photos.remove([item.photoId]);
    },
  };
}
