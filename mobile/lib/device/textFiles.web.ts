import type { DocumentPickerAsset } from "expo-document-picker";

export async function readPicked({
  file,
}: DocumentPickerAsset): Promise<string> {
  if (!file) throw new Error("That file couldn't be read.");
  return file.text();
}

/** Offers the text as a download. */
export async function shareText(
  name: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
