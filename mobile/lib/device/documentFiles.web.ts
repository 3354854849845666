import { createStore, del, get, set } from "idb-keyval";
import { z } from "zod";
import { call } from "../api/client";
import type { DocumentFiles } from "./documentFiles.types";

type Stored = { pdf: Blob; pages: string[] };
const store = createStore("toolbox-documents-v1", "documents");

async function read(name: string): Promise<Stored> {
  const stored = await get<Stored>(name, store);
  if (!stored) throw new Error("The file is missing.");
  return stored;
}

export const documentFiles: DocumentFiles = {
  async save(name, pages, { path, sizeBytes, signal, onBytes }) {
    const pdf = await call(
      z.instanceof(Blob).refine(({ size }) => size === sizeBytes),
      {
        url: path,
        responseType: "blob",
        timeout: 0,
        signal,
        onDownloadProgress: ({ loaded }) => onBytes(loaded),
      },
    );
    await set(name, { pdf, pages } satisfies Stored, store);
  },
  pages: async (name) => (await read(name)).pages,
  async open(name) {
    const uri = URL.createObjectURL((await read(name)).pdf);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: (name) => del(name, store),
};
