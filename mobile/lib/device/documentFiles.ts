import { File, Paths } from "expo-file-system";
import { authHeaders, serverUrl } from "../api/client";
import type { DocumentFiles } from "./documentFiles.types";

// Only the name is stored anywhere, since the iOS container moves between launches.
const fileOf = (name: string, ending: "pdf" | "json"): File =>
  new File(Paths.document, `document-${name}.${ending}`);

export const documentFiles: DocumentFiles = {
  async save(name, pages, { path, sizeBytes, signal, onBytes }) {
    const partial = await File.downloadFileAsync(
      serverUrl() + path,
      new File(Paths.cache, `${name}.part`),
      {
        headers: authHeaders(),
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
      },
    );
    if (partial.size !== sizeBytes) throw new Error("The file is incomplete.");
    fileOf(name, "json").write(JSON.stringify(pages));
    await partial.move(fileOf(name, "pdf"), { overwrite: true });
  },
  pages: async (name) =>
    JSON.parse(await fileOf(name, "json").text()) as string[],
  open: async (name) => ({ uri: fileOf(name, "pdf").uri, release() {} }),
  async remove(name) {
    for (const file of [fileOf(name, "pdf"), fileOf(name, "json")])
      if (file.exists) file.delete();
  },
};
