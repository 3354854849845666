import { del, get, set } from "idb-keyval";
import { checkDownload, type DocumentFiles } from "./documentFiles.types";
import { download } from "./download.web";
import { asBlob, openTable } from "./indexedDb.web";

type Stored = { pdf: ArrayBuffer | Blob; pages: string[] };
const store = openTable("toolbox-documents-v1", "documents");

async function sha256Of(bytes: ArrayBuffer): Promise<string | undefined> {
  if (!crypto.subtle) return undefined;
  const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes));
  return [...digest].map((byte) => byte.toString(16).padStart(2, "0")).join("");
}

async function read(name: string): Promise<Stored> {
  const stored = await get<Stored>(name, store);
  if (!stored) throw new Error("The file is missing.");
  return stored;
}

export const documentFiles: DocumentFiles = {
  async download(name, pages, transfer, promised) {
    const pdf = await (await download(transfer)).arrayBuffer();
    checkDownload(promised, pdf.byteLength, await sha256Of(pdf));
    await set(name, { pdf, pages } satisfies Stored, store);
  },
  write: (name, pages, bytes) =>
    set(name, { pdf: bytes.slice().buffer, pages } satisfies Stored, store),
  pages: async (name) => (await read(name)).pages,
  async open(name) {
    const uri = URL.createObjectURL(
      asBlob((await read(name)).pdf, "application/pdf"),
    );
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: (name) => del(name, store),
};
