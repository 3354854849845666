import { Directory, File, Paths } from "expo-file-system";
import { getPendingResultAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { throwStorageError } from "./storageError";

// Android may close the app to make room for the camera. A note on disk says which form was waiting.

type Note = { formKey: string; olderFiles: string[] };

const noteFile = (): File => new File(Paths.cache, "awaited-photo.json");

/** Where expo-image-picker has the camera write. A file is empty until its picture is taken. */
function pickerFiles(): File[] {
  const folder = new Directory(Paths.cache, "ImagePicker");
  return folder.exists
    ? folder.list().filter((entry) => entry instanceof File)
    : [];
}

/** Notes that a form waits for the picker, until the returned function is called. */
export function notePick(formKey: string): () => void {
  if (Platform.OS !== "android") return () => undefined;
  const file = noteFile();
  const olderFiles = pickerFiles().map(({ name }) => name);
  try {
    file.write(JSON.stringify({ formKey, olderFiles } satisfies Note));
  } catch (cause) {
    throwStorageError(cause);
  }
  return () => {
    if (file.exists) file.delete();
  };
}

/** The address of the photo that this form was waiting for when the app was closed. It is given once. */
export async function takeInterruptedPick(
  formKey: string,
): Promise<string | undefined> {
  const file = noteFile();
  if (!file.exists || file.size === 0) return undefined;
  const note: Note = JSON.parse(file.textSync());
  if (note.formKey !== formKey) return undefined;
  file.delete();
  const pending = await getPendingResultAsync().catch(() => null);
  if (pending && "assets" in pending && pending.assets?.[0])
    return pending.assets[0].uri;
  // The picker remembers its call only if Android destroyed the app's window in good order. When
  // memory is short Android ends the whole process instead, and only the camera's file is left.
  return pickerFiles().find(
    ({ name, size }) => size > 0 && !note.olderFiles.includes(name),
  )?.uri;
}
