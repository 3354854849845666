import { File, Paths } from "expo-file-system";
import { throwStorageError } from "./storageError";

// Only the id is stored anywhere, since the iOS container moves between launches.
const fileOf = (id: string): File =>
  new File(Paths.document, `photo-${id}.jpg`);

/** Moves a photo out of the cache, to keep. A copy could be cut short, and pass for the photo from then on. */
export async function keepPhoto(id: string, uri: string): Promise<void> {
  await new File(uri)
    .move(fileOf(id), { overwrite: true })
    .catch(throwStorageError);
}

export async function localPhotoUri(id: string): Promise<string | undefined> {
  const file = fileOf(id);
  return file.exists ? file.uri : undefined;
}

export const photoFiles = {
  list: async (): Promise<string[]> =>
    Paths.document
      .list()
      .flatMap(({ name }) => /^photo-(.+)\.jpg$/.exec(name)?.[1] ?? []),
  async read(id: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    const file = fileOf(id);
    return file.exists ? file.bytes() : undefined;
  },
  /** Stores the whole photo or none of it. */
  async write(id: string, bytes: ArrayBuffer): Promise<void> {
    const partial = new File(Paths.cache, `photo-${id}`);
    try {
      partial.write(new Uint8Array(bytes));
    } catch (cause) {
      if (partial.exists) partial.delete();
      throwStorageError(cause);
    }
    await keepPhoto(id, partial.uri);
  },
  async remove(ids: string[]): Promise<void> {
    for (const file of ids.map(fileOf)) if (file.exists) file.delete();
  },
};

/** The photo as FormData takes it. React Native reads a file part from its `uri`. */
export async function photoPart(id: string): Promise<Blob | undefined> {
  const uri = await localPhotoUri(id);
  return uri
    ? ({ uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob)
    : undefined;
}
