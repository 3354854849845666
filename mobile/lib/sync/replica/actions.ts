import type { AnyRecord, CollectionName } from "@toolbox/rules/records";
import type { Actions, Edit, Undo } from "../types";
import type { Batch } from "./batch";
import { editForClash } from "./clashes";
import { addDiscard } from "./discard";
import { addEdit } from "./edits";
import { addReceived } from "./received";
import { addRetry } from "./refused";

/** Has `plan` fill a batch, and resolves with its result once the batch is safe. */
export type Commit = <Result>(
  plan: (batch: Batch) => Result | Promise<Result>,
) => Promise<Result>;

function existing(batch: Batch, name: CollectionName, id: string): AnyRecord {
  const record = batch.view(name, id);
  if (!record) throw new Error("That record is not on this device.");
  return record;
}

/** All that a user can do to the records. Each action is one batch. */
export function createActions(commit: Commit): Actions {
  async function edit(describe: (batch: Batch) => Edit[]): Promise<Undo> {
    const reverse = await commit((batch) =>
      describe(batch)
        .map((one) => addEdit(batch, one))
        .reverse(),
    );
    return async () => void (await edit(() => reverse.map((one) => one())));
  }
  const saveOne =
    (deleted?: false): Actions["save"] =>
    async (name, id, change, seen) => {
      await edit(() => [
        { name, id, change: { ...change, deleted }, seen } as Edit,
      ]);
    };
  const setDeleted =
    (deleted: boolean): Actions["remove"] =>
    (name, id) =>
      edit((batch) => [
        { name, id: existing(batch, name, id).id, change: { deleted } },
      ]);

  return {
    saveBatch: (edits) => edit(() => edits),
    save: saveOne(false),
    patch: saveOne(),
    remove: setDeleted(true),
    restore: setDeleted(false),
    receive: (bundle, options) =>
      commit((batch) => addReceived(batch, bundle, options)),
    resolveClash: (name, id, clashId, choice) =>
      edit((batch) => [
        editForClash(name, existing(batch, name, id), clashId, choice),
      ]),
    retry: (key) =>
      commit((batch) => {
        for (const item of batch.replica.queue.inOrder())
          if (item.problem !== undefined && (key ?? item.key) === item.key)
            addRetry(batch, item);
      }),
    async discard(key) {
      const putBack = await commit((batch) => addDiscard(batch, key));
      return () => commit(putBack);
    },
  };
}
