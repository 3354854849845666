import { readUnit, sameValue } from "@toolbox/rules/merge";
import { photoIdOf, photosOf } from "@toolbox/rules/records";
import type { Edit, PhotoItem, QueueItem, WriteItem } from "../types";
import type { Batch } from "./batch";
import { addEdit } from "./edits";
import { onlyItsChanges, replacedBy, replacing } from "./writes";

function photosQueuedFor({ replica }: Batch, { id }: QueueItem): PhotoItem[] {
  return replica.queue
    .inOrder()
    .filter(
      (item): item is PhotoItem => item.kind === "photo" && item.id === id,
    );
}

/** A later photo that replaced this one now replaces what this one did. */
function removeUpload(batch: Batch, photo: PhotoItem): void {
  batch.removed.add(photo);
  for (const later of photosQueuedFor(batch, photo))
    if (photoIdOf(later.replaces) === photo.photoId)
      batch.added.add({ ...later, replaces: photo.replaces });
}

/** The record already names the photo, so it is changed back to the one before. */
function discardPhoto(batch: Batch, photo: PhotoItem): (() => Edit)[] {
  const { name, id, photoId, replaces } = photo;
  removeUpload(batch, photo);
  const record = batch.view(name, id);
  if (!record) return [];
  const isThis = (address: unknown): boolean => photoIdOf(address) === photoId;
  const reverse = addEdit(batch, {
    name,
    id,
    units: isThis(readUnit(record, "photoUrl")) ? { photoUrl: replaces } : {},
    dismiss: record.conflicts
      ?.filter(({ value }) => isThis(value))
      .map((clash) => clash.id),
  });
  return [reverse];
}

/** The record's later writes go on as if this one had never been made. */
function discardWrite(batch: Batch, item: WriteItem): void {
  const { name, id, key, write } = item;
  const before = batch.view(name, id);
  batch.removed.add(item);
  const discarded = replacedBy(name, write);
  for (const later of batch.writesOf(name, id)) {
    if (later.key < key || later.write.copy) continue;
    const replaced = replacedBy(name, later.write);
    for (const [path, seen] of replaced)
      if (discarded.has(path) && sameValue(seen, readUnit(write, path)))
        replaced.set(path, discarded.get(path));
    batch.added.add({
      ...later,
      write: replacing(
        name,
        onlyItsChanges(later, batch.replica.deps),
        replaced,
      ),
    });
  }
  const had = photosOf(before ?? {});
  const has = photosOf(batch.view(name, id) ?? {});
  for (const photo of photosQueuedFor(batch, item))
    if (had.includes(photo.photoId) && !has.includes(photo.photoId))
      removeUpload(batch, photo);
}

/** Takes an item out of the queue, and returns the step that puts it back. */
export function addDiscard(batch: Batch, key: string): (later: Batch) => void {
  const { queue } = batch.replica;
  const item = queue.get(key);
  if (item?.kind === "write") discardWrite(batch, item);
  const reverse = item?.kind === "photo" ? discardPhoto(batch, item) : [];
  const removed = batch.removed.inOrder();
  const rewritten = batch.added
    .inOrder()
    .flatMap((next) => queue.get(next.key) ?? []);
  return (later) => {
    for (const edit of reverse) addEdit(later, edit());
    for (const old of rewritten) if (queue.get(old.key)) later.added.add(old);
    for (const old of removed) later.added.add(old);
  };
}
