import type { Changes } from "@toolbox/rules/api";
import { photosOf } from "@toolbox/rules/records";
import type { KeyValue } from "../storage/types";
import type { Replica } from "./replica/replica";
import type { EngineDeps, PhotoFiles, PhotoItem } from "./types";

type Upload = Pick<PhotoItem, "id" | "photoId">;

function queuedPhotos({ queue }: Replica): string[] {
  return queue
    .inOrder()
    .flatMap((item) => (item.kind === "photo" ? item.photoId : []));
}

/** Queues each photo that isn't waiting already. */
export function queuePhotos(
  replica: Replica,
  uploads: Upload[],
): Promise<void> {
  if (uploads.length === 0) return Promise.resolve();
  const fresh = new Map(uploads.map((upload) => [upload.photoId, upload]));
  for (const id of queuedPhotos(replica)) fresh.delete(id);
  return replica.enqueue(
    [...fresh.values()].map((upload) => ({
      kind: "photo",
      key: replica.newKey(),
      name: "team-scouts",
      ...upload,
    })),
  );
}

/** Where a photo's id can be stored: the drafts, queue or pit records of any user and workspace. */
const mentionsPhotos =
  /^v1\/(local\/[^/]+\/[^/]+|[^/]+\/[^/]+\/(queue|records\/team-scouts))\//;

async function unmentioned(
  storage: KeyValue,
  ids: string[],
  ignoredWorkspace?: string,
): Promise<string[]> {
  if (ids.length === 0) return [];
  const left = new Set(ids);
  const prefixes = new Set(
    (await storage.keys("v1/")).flatMap(
      (key) => mentionsPhotos.exec(key)?.[0] ?? [],
    ),
  );
  for (const prefix of prefixes) {
    if (left.size === 0) break;
    if (ignoredWorkspace && prefix.includes(`/${ignoredWorkspace}/`)) continue;
    await storage.scan(prefix, (text) => {
      for (const id of text.match(/[0-9a-f-]{36}/g) ?? []) left.delete(id);
    });
  }
  return [...left];
}

/**
 * The photos that the server asks for in a page and this device holds. A record can name any id, so
 * one that another workspace on this device refers to is never given away.
 */
export async function wantedPhotos(
  replica: Replica,
  { photos, storage, workspaceId }: EngineDeps,
  { missingPhotos, items }: Changes,
): Promise<Upload[]> {
  if (!missingPhotos) return [];
  const held = new Set(await photos.list());
  // The usual case, a photo that follows its record, needs no look through storage.
  for (const id of queuedPhotos(replica)) held.delete(id);
  const asked = missingPhotos.filter((id) => held.has(id));
  const wanted = new Set(await unmentioned(storage, asked, workspaceId));
  return (items["team-scouts"] ?? []).flatMap((team) =>
    photosOf(team)
      .filter((photoId) => wanted.has(photoId))
      .map((photoId) => ({ id: team.id, photoId })),
  );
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
