import { File, Paths } from "expo-file-system";
import blobUtil from "react-native-blob-util";
import { checkDownload, type DocumentFiles } from "./documentFiles.types";
import { download } from "./download";
import { throwStorageError } from "./storageError";

// Only the name is stored anywhere, since the iOS container moves between launches.
const fileOf = (name: string, ending: "pdf" | "json"): File =>
  new File(Paths.document, `document-${name}.${ending}`);

async function store(
  name: string,
  pages: string[],
  place: (pdf: File) => unknown,
): Promise<void> {
  try {
    fileOf(name, "json").write(JSON.stringify(pages));
    await place(fileOf(name, "pdf"));
  } catch (cause) {
    throwStorageError(cause);
  }
}

export const documentFiles: DocumentFiles = {
  async download(name, pages, transfer, promised) {
    const arrived = await download(transfer);
    try {
      const path = decodeURI(arrived.uri.replace("file://", ""));
      checkDownload(
        promised,
        arrived.size,
        await blobUtil.fs.hash(path, "sha256"),
      );
      await store(name, pages, (pdf) => arrived.move(pdf, { overwrite: true }));
    } catch (error) {
      if (arrived.exists) arrived.delete();
      throw error;
    }
  },
  write: (name, pages, bytes) => store(name, pages, (pdf) => pdf.write(bytes)),
  pages: async (name) =>
    JSON.parse(await fileOf(name, "json").text()) as string[],
  open: async (name) => ({ uri: fileOf(name, "pdf").uri, release() {} }),
  async remove(name) {
    for (const file of [fileOf(name, "pdf"), fileOf(name, "json")])
      if (file.exists) file.delete();
  },
};
