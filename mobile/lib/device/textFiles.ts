import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export async function readPicked({
  uri,
}: DocumentPickerAsset): Promise<string> {
  // On iOS `text()` refuses a whole file for one byte that isn't UTF-8, as in a CSV from Excel.
  return new TextDecoder().decode(await new File(uri).bytes());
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
