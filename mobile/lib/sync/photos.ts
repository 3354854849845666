import type { Changes } from "@toolbox/rules/api";
import { photosOf } from "@toolbox/rules/records";
import type { KeyValue } from "../storage/types";
import type { Replica } from "./replica";
import type { PhotoFiles, PhotoItem } from "./types";

type Upload = Pick<PhotoItem, "id" | "photoId">;

/** Queues each photo that isn't waiting already. */
export function queuePhotos(
  replica: Replica,
  uploads: Upload[],
): Promise<void> {
  if (uploads.length === 0) return Promise.resolve();
  const fresh = new Map(uploads.map((upload) => [upload.photoId, upload]));
  for (const item of replica.queue.inOrder())
    if (item.kind === "photo") fresh.delete(item.photoId);
  return replica.enqueue(
    [...fresh.values()].map((upload) => ({
      kind: "photo",
      key: replica.newKey(),
      name: "team-scouts",
      ...upload,
    })),
  );
}

/** The photos that the server asks for in a page and this device holds. */
export async function wantedPhotos(
  files: PhotoFiles,
  { missingPhotos, items }: Changes,
): Promise<Upload[]> {
  if (!missingPhotos) return [];
  const held = new Set(await files.list());
  const wanted = new Set(missingPhotos.filter((id) => held.has(id)));
  return (items["team-scouts"] ?? []).flatMap((team) =>
    photosOf(team)
      .filter((photoId) => wanted.has(photoId))
      .map((photoId) => ({ id: team.id, photoId })),
  );
}

/** Where a photo's id can be stored: anyone's drafts, queue or pit records. */
const mentionsPhotos = /^v1\/local\/|^.*\/(queue|records\/team-scouts)\//;

async function unmentioned(
  storage: KeyValue,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const left = new Set(ids);
  const prefixes = new Set(
    (await storage.keys("v1/")).flatMap(
      (key) => mentionsPhotos.exec(key)?.[0] ?? [],
    ),
  );
  for (const prefix of prefixes)
    await storage.scan(prefix, (text) => {
      for (const id of text.match(/[0-9a-f-]{36}/g) ?? []) left.delete(id);
    });
  return [...left];
}

/**
 * Deletes the photo files that nothing stored on this device refers to. It looks twice, since a form
 * keeps its photo a moment before its record, and a mention moves between the queue and a record.
 */
export async function prunePhotos(
  storage: KeyValue,
  files: PhotoFiles,
  pauseMs: number,
): Promise<void> {
  const unused = await unmentioned(storage, await files.list());
  if (unused.length === 0) return;
  await new Promise((resolve) => setTimeout(resolve, pauseMs));
  await files.remove(await unmentioned(storage, unused));
}
