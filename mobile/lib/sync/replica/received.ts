import { isTooFarAhead, writeForCopy } from "@toolbox/rules/merge";
import { collectionNames, type CollectionName } from "@toolbox/rules/records";
import type { Received, RecordLists } from "../types";
import type { Batch } from "./batch";

/** A newer app's collections pass through too. A name goes into a storage key and an address, so it must be a plain one. */
function collectionsIn(bundle: RecordLists): CollectionName[] {
  const names = [...new Set([...collectionNames, ...Object.keys(bundle)])];
  if (!names.every((name) => /^[a-z][a-z0-9-]*$/.test(name)))
    throw new Error("Some of these records are of no kind that the app has.");
  return names as CollectionName[];
}

/** Adds each record of a hand-over or a backup that has something new for this phone. */
export function addReceived(batch: Batch, bundle: RecordLists): Received {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for (const name of collectionsIn(bundle))
    for (const offered of bundle[name] ?? []) {
      const { id } = offered;
      const current = batch.view(name, id);
      const write = writeForCopy(offered);
      const { record, changed } = batch.check(name, id, current, write);
      if (changed && isTooFarAhead(record, batch.replica.serverNow()))
        throw new Error(
          "A record is dated many years ahead. Check the date on both devices.",
        );
      counts[!changed ? "unchanged" : current ? "updated" : "added"] += 1;
      if (changed) batch.addWrite(name, id, write);
    }
  return counts;
}
