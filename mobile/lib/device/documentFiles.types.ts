export interface Transfer {
  /** On our server. */
  path: string;
  sizeBytes: number;
  signal: AbortSignal;
  onBytes(received: number): void;
}

/** Downloaded PDFs and their text, by name. */
export interface DocumentFiles {
  /** Rejects unless the whole file arrived and was stored. */
  save(name: string, pages: string[], transfer: Transfer): Promise<void>;
  pages(name: string): Promise<string[]>;
  /** An address for the PDF, good while it is on screen. */
  open(name: string): Promise<{ uri: string; release(): void }>;
  remove(name: string): Promise<void>;
}
