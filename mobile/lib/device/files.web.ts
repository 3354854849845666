import type { DocumentPickerAsset } from "expo-document-picker";
import { safeFileName } from "./fileName";
import { onIphone } from "./iphone.web";

export async function readPicked({
  file,
  uri,
}: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error("That file couldn't be read.");
  return new Uint8Array(await file.arrayBuffer());
}

/** False if the sheet didn't open, as when too long has passed since the tap. */
async function openShareSheet(file: File): Promise<boolean> {
  const files = [file];
  if (!navigator.canShare?.({ files })) return false;
  return navigator.share({ files }).then(
    () => true,
    // The user closed the sheet.
    ({ name }: Error) => name === "AbortError",
  );
}

export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File([content], safeFileName(name), { type: mimeType });
  // An iPhone's sheet can save as well as send. Android's can only send.
  if (onIphone && (await openShareSheet(file))) return;
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
