import { v4 } from "uuid";
import { documentFiles } from "../../device/documentFiles";
import type { PickedFile } from "../../device/pickFile";
import { persistedStore } from "../../storage/persistedStore";

/** A PDF chosen from this phone's files. It needs no server, and stays on this phone. */
export type AddedDocument = {
  /** Also the name of its stored file. */
  id: string;
  title: string;
  addedAt: string;
  sizeBytes: number;
};

export const useAddedDocuments = persistedStore<{ added: AddedDocument[] }>(
  "added-documents",
  { added: [] },
);

async function changeList(
  change: (added: AddedDocument[]) => AddedDocument[],
): Promise<void> {
  const { added } = useAddedDocuments.getState();
  await useAddedDocuments.updateOrRevert({ added: change(added) });
}

/** A file left behind costs only space. */
const deleteFile = (id: string): Promise<void> =>
  documentFiles.remove(id).catch(() => undefined);

/** Stores the file with its text, and gives its id. A file that is added again is listed once. */
export async function addDocument(
  { name, bytes }: PickedFile,
  pages: string[],
): Promise<string> {
  await useAddedDocuments.ready;
  const id = v4();
  const title = name.replace(/\.pdf$/i, "").trim() || "Untitled";
  const sizeBytes = bytes.length;
  const same = useAddedDocuments
    .getState()
    .added.find((old) => old.title === title && old.sizeBytes === sizeBytes);
  try {
    await documentFiles.write(id, pages, bytes);
    await changeList((added) => [
      ...added.filter((old) => old !== same),
      { id, title, sizeBytes, addedAt: new Date().toISOString() },
    ]);
  } catch (error) {
    await deleteFile(id);
    throw error;
  }
  if (same) await deleteFile(same.id);
  return id;
}

export async function removeAddedDocument(id: string): Promise<void> {
  await changeList((added) => added.filter((old) => old.id !== id));
  await deleteFile(id);
}
