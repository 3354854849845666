import { createStore, delMany, get, keys, set } from "idb-keyval";

const photos = createStore("toolbox-photos-v1", "photos");
const addresses = new Map<string, string>();

/** A picked photo's blob: address dies on reload, so its bytes are kept. */
export async function keepPhoto(id: string, uri: string): Promise<void> {
  await set(id, await (await fetch(uri)).blob(), photos);
}

export function photoPart(id: string): Promise<Blob | undefined> {
  return get<Blob>(id, photos);
}

export async function localPhotoUri(id: string): Promise<string | undefined> {
  const blob = addresses.has(id) ? undefined : await photoPart(id);
  if (blob) addresses.set(id, URL.createObjectURL(blob));
  return addresses.get(id);
}

export const photoFiles = {
  list: (): Promise<string[]> => keys<string>(photos),
  async remove(ids: string[]): Promise<void> {
    await delMany(ids, photos);
    for (const id of ids) {
      URL.revokeObjectURL(addresses.get(id) ?? "");
      addresses.delete(id);
    }
  },
};
