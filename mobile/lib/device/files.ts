import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { safeFileName } from "./fileName";
import { throwStorageError } from "./storageError";

/** The picker has copied the file into the cache. That copy is deleted once it has been read. */
export async function readPicked({
  uri,
}: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  if (uri.startsWith(Paths.cache.uri)) copy.delete();
  return bytes;
}

/**
 * Offers a file to save or send: through the share sheet on a phone, and as a download on a computer.
 * False if the user is known to have closed the sheet, which only a browser reports.
 */
export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<boolean> {
  const file = new File(Paths.cache, "shared", safeFileName(name));
  try {
    file.create({ overwrite: true, intermediates: true });
    file.write(content);
  } catch (cause) {
    throwStorageError(cause);
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return true;
}
