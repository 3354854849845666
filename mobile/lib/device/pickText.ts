import { getDocumentAsync } from "expo-document-picker";
import { readPicked } from "./textFiles";

/** The text of a file that the user chooses, or nothing if they cancel. */
export async function pickText(maxBytes: number): Promise<string | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > maxBytes)
    throw new Error(
      `That file is too large. The most is ${maxBytes / 1e6} MB.`,
    );
  return readPicked(asset);
}
