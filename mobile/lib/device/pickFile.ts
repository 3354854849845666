import { getDocumentAsync } from "expo-document-picker";
import { readPicked } from "./files";

export type PickedFile = { name: string; bytes: Uint8Array<ArrayBuffer> };

/** A file that the user chooses, or nothing if they cancel. One that is too large is refused unread. */
export async function pickFile(
  maxBytes: number,
  mimeType = "*/*",
): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeType, base64: false });
  const asset = assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > maxBytes)
    throw new Error(
      `That file is too large. The most is ${maxBytes / 1e6} MB.`,
    );
  return { name: asset.name, bytes: await readPicked(asset) };
}
