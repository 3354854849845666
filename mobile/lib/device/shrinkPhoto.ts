import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { throwStorageError } from "./storageError";

/** The temporary address of a JPEG of at most `longEdge` pixels, or nothing if the picture can't be read. */
export async function shrinkPhoto(
  uri: string,
  longEdge: number,
): Promise<string | undefined> {
  // One context decodes the photo once: a 50-megapixel one takes 200 MB.
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded image is measured, since the picker's figures can ignore its rotation.
    const whole = await context.renderAsync().catch(() => undefined);
    if (!whole) return undefined;
    const size =
      whole.width >= whole.height ? { width: longEdge } : { height: longEdge };
    const image =
      Math.max(whole.width, whole.height) <= longEdge
        ? whole
        : await context.resize(size).renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
      .catch(throwStorageError);
    return saved.uri;
  } finally {
    // Android cancels the work if the context is collected before this.
    context.release();
  }
}
