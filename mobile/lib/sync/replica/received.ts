import {
  checkWholeRecord,
  isTooFarAhead,
  sameValue,
  writeForCopy,
} from "@toolbox/rules/merge";
import {
  collectionNames,
  photosOf,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import type { Received, ReceiveOptions, RecordLists } from "../types";
import type { Batch } from "./batch";

/** A newer app's collections pass through too. A name goes into a storage key and an address, so it must be a plain one. */
function collectionsIn(bundle: RecordLists): CollectionName[] {
  const names = [...new Set([...collectionNames, ...Object.keys(bundle)])];
  if (!names.every((name) => /^[a-z][a-z0-9-]*$/.test(name)))
    throw new Error("Some of these records are of no kind that the app has.");
  return names as CollectionName[];
}

const recordsPerStep = 1000;

function addRecord(
  batch: Batch,
  name: CollectionName,
  offered: AnyRecord,
  asSaved?: boolean,
): keyof Received {
  const { id } = offered;
  const current = batch.view(name, id);
  // Most of a backup is on the phone already, and a merge is slow to find that out.
  if (current && sameValue(writeForCopy(current), writeForCopy(offered)))
    return "unchanged";
  const { workspaceId, findSeason } = batch.replica.deps;
  const whole =
    !current &&
    checkWholeRecord(name, offered, {
      workspaceId,
      findSeason,
      queued: asSaved,
    });
  const { record, changed } = whole
    ? { record: whole, changed: true }
    : batch.check(name, id, current, writeForCopy(offered), asSaved);
  if (!changed) return "unchanged";
  if (isTooFarAhead(record, batch.replica.serverNow()))
    throw new Error(
      "A record is dated many years ahead. Check the date on both devices.",
    );
  if (current) batch.addWrite(name, id, writeForCopy(offered));
  else batch.addWrite(name, id, writeForCopy(record), true);
  return current ? "updated" : "added";
}

function addUploads(
  batch: Batch,
  pits: AnyRecord[],
  photoIds: ReadonlySet<string>,
): void {
  const left = new Set(photoIds);
  for (const item of batch.replica.queue.inOrder())
    if (item.kind === "photo") left.delete(item.photoId);
  const name = "team-scouts";
  for (const { id } of pits)
    for (const photoId of photosOf(batch.view(name, id) ?? {}))
      if (left.delete(photoId)) batch.addUpload({ name, id, photoId });
}

/** Adds each record of a hand-over or a backup that has something new for this phone. */
export async function addReceived(
  batch: Batch,
  bundle: RecordLists,
  { photoIds, asSaved, onProgress }: ReceiveOptions = {},
): Promise<Received> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const all = collectionsIn(bundle).flatMap((name) =>
    (bundle[name] ?? []).map((record) => ({ name, record })),
  );
  for (const [done, { name, record }] of all.entries()) {
    if (done > 0 && done % recordsPerStep === 0)
      await onProgress?.(done / all.length);
    counts[addRecord(batch, name, record, asSaved)] += 1;
  }
  if (all.length > recordsPerStep) await onProgress?.(1);
  if (photoIds) addUploads(batch, bundle["team-scouts"] ?? [], photoIds);
  return counts;
}
