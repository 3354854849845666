import type { Transfer } from "./download.types";

/** What the server says of a file. Its version is the first 12 digits of the file's SHA-256. */
type Promised = { sizeBytes: number; version: string };

/** Stored PDFs and their text, by name. Full storage rejects with a StorageError. */
export interface DocumentFiles {
  /** Rejects unless the file arrived as promised and was stored. */
  download(
    name: string,
    pages: string[],
    transfer: Transfer,
    promised: Promised,
  ): Promise<void>;
  write(
    name: string,
    pages: string[],
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<void>;
  pages(name: string): Promise<string[]>;
  /** An address for the PDF, good while it is on screen. */
  open(name: string): Promise<{ uri: string; release(): void }>;
  remove(name: string): Promise<void>;
}

/** Without a digest, as on a page served over plain HTTP, only the size is checked. */
export function checkDownload(
  { sizeBytes, version }: Promised,
  size: number,
  sha256?: string,
): void {
  const differs =
    /^[\da-f]{12}$/.test(version) && sha256?.startsWith(version) === false;
  if (size !== sizeBytes || differs)
    throw new Error("The file arrived damaged.");
}
