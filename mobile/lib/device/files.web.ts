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

/** False if the user closed the sheet. Nothing if it didn't open, as when too long has passed since the tap. */
async function openShareSheet(file: File): Promise<boolean | undefined> {
  const files = [file];
  if (!navigator.canShare?.({ files })) return undefined;
  return navigator.share({ files }).then(
    () => true,
    ({ name }: Error) => (name === "AbortError" ? false : undefined),
  );
}

export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<boolean> {
  const file = new File([content], safeFileName(name), { type: mimeType });
  // An iPhone's sheet can save as well as send. Android's can only send.
  const shared = onIphone ? await openShareSheet(file) : undefined;
  if (shared !== undefined) return shared;
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return true;
}
