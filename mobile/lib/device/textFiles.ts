import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export function readPicked({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).text();
}

/** Offers the text as a file, through the share sheet. */
export async function shareText(
  name: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
