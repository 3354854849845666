import { removeAddedDocument, useAddedDocuments } from "./addedDocuments";
import {
  fileNameOf,
  hasUpdate,
  removeCopy,
  useLibrary,
  withId,
} from "./library";

/** A document on this phone, whether it was downloaded or added. */
export type StoredDocument = {
  id: string;
  title: string;
  fileName: string;
  /** The index lists another version. */
  outdated: boolean;
  remove(): Promise<void>;
};

export function useStoredDocument(id: string): {
  loaded: boolean;
  document?: StoredDocument;
} {
  const library = useLibrary();
  const own = useAddedDocuments();
  const loaded = library.loaded && own.loaded;
  const copy = withId(library.copies, id);
  const listed = withId(library.index, id);
  const { title } = copy ?? own.added.find((added) => added.id === id) ?? {};
  if (title === undefined) return { loaded };
  return {
    loaded,
    document: {
      id,
      title,
      fileName: copy ? fileNameOf(copy) : id,
      outdated: !!listed && hasUpdate(listed, copy),
      remove: () => (copy ? removeCopy(id) : removeAddedDocument(id)),
    },
  };
}
