import { contentsOf, currentCompetition } from "@toolbox/rules/competition";
import { readRecord } from "@toolbox/rules/merge";
import { photoIdOf, photosOf } from "@toolbox/rules/records";
import type { ServedChanges } from "../../api/served";
import { unmentioned } from "../photoFiles";
import type { Replica } from "../replica/replica";
import type { LinkDeps, PhotoItem, QueueItem } from "../types";

export type Upload = Pick<PhotoItem, "id" | "photoId">;

const photoIdsIn = (items: QueueItem[]): string[] =>
  items.flatMap((item) => (item.kind === "photo" ? item.photoId : []));

/** A queue item for each photo that isn't waiting already. */
export function uploadItems(replica: Replica, uploads: Upload[]): PhotoItem[] {
  if (uploads.length === 0) return [];
  const fresh = new Map(uploads.map((upload) => [upload.photoId, upload]));
  for (const id of photoIdsIn(replica.queue.inOrder())) fresh.delete(id);
  return [...fresh.values()].map((upload) => ({
    kind: "photo",
    key: replica.newKey(),
    name: "team-scouts",
    ...upload,
  }));
}

/**
 * The photos that the server asks for in a page and this device holds. A record can name any id, so
 * one that another workspace on this device refers to is never given away.
 */
export async function photosToUpload(
  replica: Replica,
  { photos }: LinkDeps,
  { missingPhotos, items }: ServedChanges,
  queuedBefore: QueueItem[],
): Promise<Upload[]> {
  if (!missingPhotos) return [];
  const held = new Set(await photos.list());
  // The usual case: the photo follows its record, and may have arrived while the page was on its way.
  for (const id of photoIdsIn(queuedBefore)) held.delete(id);
  const asked = missingPhotos.filter((id) => held.has(id));
  const { storage, workspaceId } = replica.deps;
  const ours = new Set(await unmentioned(storage, asked, workspaceId));
  if (ours.size === 0) return [];
  const name = "team-scouts";
  return (items[name] ?? []).flatMap((served) => {
    const { id } = served;
    // With the queue laid over it, so that a photo which the user has discarded stays out.
    const team = replica.overlay(
      readRecord(name, served),
      replica.queue.writesOf(name, id),
    );
    return photosOf(team ?? {})
      .filter((photoId) => ours.has(photoId))
      .map((photoId) => ({ id, photoId }));
  });
}

function competitionPhotoIds({ store, deps }: Replica): string[] {
  const { records } = store.getState();
  const seasonId = deps.seasonId();
  const competitionId = currentCompetition(records.competitions, seasonId)?.id;
  return contentsOf(records, { seasonId, competitionId }).pits.flatMap(
    ({ photoUrl }) => photoIdOf(photoUrl) ?? [],
  );
}

/** Fetches the photos of the teams at the current competition, for use with no signal. False if any is still missing. */
export async function fetchCompetitionPhotos(
  replica: Replica,
  { api, photos }: LinkDeps,
): Promise<boolean> {
  const wanted = competitionPhotoIds(replica);
  if (wanted.length === 0) return true;
  const held = new Set(await photos.list());
  let complete = true;
  for (const id of wanted) {
    const { reachable, receiving, ended } = replica.store.getState();
    // Records come first. The next pull that ends starts this again.
    if (!reachable || receiving || ended) break;
    // A record can arrive before its photo, which must not keep the others waiting.
    if (!held.has(id))
      await api.downloadPhoto(id).catch(() => (complete = false));
  }
  return complete;
}
