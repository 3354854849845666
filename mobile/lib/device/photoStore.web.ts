import { delMany, get, keys, set } from "idb-keyval";
import { asBlob, openTable } from "./indexedDb.web";

const photos = openTable("toolbox-photos-v1", "photos");
const addresses = new Map<string, string>();

/** A picked photo's blob: address dies on reload, so its bytes are kept. */
export async function keepPhoto(id: string, uri: string): Promise<void> {
  await photoFiles.write(id, await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
}

export async function photoPart(id: string): Promise<Blob | undefined> {
  const stored = await get<ArrayBuffer | Blob>(id, photos);
  return stored && asBlob(stored, "image/jpeg");
}

/** Safari forgets every blob: address when its network process ends. */
async function stillWorks(address: string): Promise<boolean> {
  const reply = await fetch(address).catch(() => undefined);
  void reply?.body?.cancel();
  return reply?.ok === true;
}

export async function localPhotoUri(id: string): Promise<string | undefined> {
  const known = addresses.get(id);
  if (known && (await stillWorks(known))) return known;
  const blob = await photoPart(id);
  if (!blob) return undefined;
  addresses.set(id, URL.createObjectURL(blob));
  return addresses.get(id);
}

export const photoFiles = {
  list: (): Promise<string[]> => keys<string>(photos),
  async read(id: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    const blob = await photoPart(id);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  write: (id: string, bytes: ArrayBuffer): Promise<void> =>
    set(id, bytes, photos),
  async remove(ids: string[]): Promise<void> {
    await delMany(ids, photos);
    for (const id of ids) {
      URL.revokeObjectURL(addresses.get(id) ?? "");
      addresses.delete(id);
    }
  },
};
