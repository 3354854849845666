import { mayMentionPhotos, storageKeys } from "../storage/keys";
import type { KeyValue } from "../storage/disk";
import type { PhotoFiles } from "./types";

/** Those of `ids` that nothing stored on this device refers to. */
export async function unmentioned(
  storage: KeyValue,
  ids: string[],
  ignoredWorkspace?: string,
): Promise<string[]> {
  if (ids.length === 0) return [];
  const left = new Set(ids);
  const prefixes = new Set(
    (await storage.keys(storageKeys.all)).flatMap(
      (key) => mayMentionPhotos.exec(key)?.[0] ?? [],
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
