import { File, Paths } from "expo-file-system";
import { v4 } from "uuid";
import type { Transfer } from "./download.types";
import { StorageError } from "./storageError";

/** Fetches into a new file in the cache, which the caller moves or deletes. Any status but 2xx rejects. */
export async function download({
  url,
  headers,
  signal,
  onBytes,
}: Transfer): Promise<File> {
  const file = new File(Paths.cache, `${v4()}.part`);
  try {
    return await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onBytes?.(bytesWritten),
    });
  } catch (cause) {
    // Android leaves the part that arrived.
    if (file.exists) file.delete();
    const stored = new StorageError(cause);
    throw stored.full ? stored : cause;
  }
}
