/** How a browser, SQLite on Android, and the file systems of Android and iOS each say "full". */
const fullSigns =
  /QuotaExceeded|disk is full|full disk|No space left|Code=640|out of space/i;

/** The device's storage failed. The message is for the user. */
export class StorageError extends Error {
  /** There is no room left. Any other failure may pass by itself. */
  readonly full: boolean;

  constructor(cause: unknown) {
    const full = fullSigns.test(String(cause));
    super(
      full
        ? "This phone's storage is full. Free some space, and keep the app open."
        : "This phone's storage isn't answering. Keep the app open and try again.",
      { cause },
    );
    this.name = "StorageError";
    this.full = full;
  }
}

export function throwStorageError(cause: unknown): never {
  throw cause instanceof StorageError ? cause : new StorageError(cause);
}
