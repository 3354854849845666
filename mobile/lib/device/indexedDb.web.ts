import { promisifyRequest } from "idb-keyval";
import { StorageError } from "./storageError";

/** The pause before each new connection, while failures follow one another. */
const pausesMs = [0, 100, 500, 2000];
/** A lost connection can also just fall silent. Each further try waits longer, in case storage is only slow. */
const patienceMs = 5000;
/** A whole backup takes longer than that on a slow phone, and must not be stored again for it. */
const patiencePerKeyMs = 2;

type Connection = { database: Promise<IDBDatabase>; close(): void };

type Job = {
  mode: IDBTransactionMode;
  work(table: IDBObjectStore): unknown;
  keyCount: number;
  resolve(result: unknown): void;
  reject(error: StorageError): void;
};

type Table = <Result>(
  mode: IDBTransactionMode,
  work: (table: IDBObjectStore) => Result | PromiseLike<Result>,
  keyCount?: number,
) => Promise<Result>;

/**
 * When Safari's network process ends, as it can while the app is in the background, the page's own
 * `indexedDB` never works again. That of a new blank frame does.
 */
function connect(name: string, table: string, inFrame: boolean): Connection {
  const frame = inFrame ? document.createElement("iframe") : undefined;
  async function open(): Promise<IDBDatabase> {
    if (frame) document.head.append(frame);
    const request = (frame?.contentWindow ?? window).indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(table);
    return promisifyRequest(request);
  }
  const database = open();
  return {
    database,
    close() {
      database.then((opened) => opened.close()).catch(() => undefined);
      frame?.remove();
    },
  };
}

function transact(
  database: IDBDatabase,
  table: string,
  { mode, work }: Job,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(table, mode);
    // Safari reports full storage on the request, before the transaction has an error of its own.
    transaction.addEventListener("error", ({ target }) =>
      reject((target as IDBRequest).error),
    );
    Promise.resolve(work(transaction.objectStore(table))).then(resolve, reject);
    // Left open, it would be lost with a page that is killed right after a tap. And Safari keeps a
    // page that was left for its Back button, where an open transaction blocks every later page.
    transaction.commit();
  });
}

/**
 * A store for idb-keyval that outlasts its connection. After a failure it connects anew and repeats
 * every unfinished job in order, so an older write never lands after a newer one. A job must
 * therefore be safe to run twice, and must make all its requests at once. One that can't be done
 * rejects with a StorageError.
 *
 * Store bytes as an ArrayBuffer: a private tab in Safari refuses Blobs.
 */
export function openTable(name: string, table: string): Table {
  const unfinished = new Set<Job>();
  let connection: Connection | undefined;
  let pausing = false;
  let everFailed = false;
  let failuresInARow = 0;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function watchOldestJob(): void {
    clearTimeout(silence);
    const [oldest] = unfinished;
    if (oldest)
      silence = setTimeout(
        () => recover(oldest, new Error("IndexedDB gave no answer.")),
        (patienceMs + patiencePerKeyMs * oldest.keyCount) *
          (1 + failuresInARow),
      );
  }

  function finish(job: Job): void {
    unfinished.delete(job);
    watchOldestJob();
  }

  async function start(job: Job): Promise<void> {
    const used = (connection ??= connect(name, table, everFailed));
    try {
      const database = await used.database;
      if (used !== connection) return;
      const result = await transact(database, table, job);
      if (used !== connection) return;
      failuresInARow = 0;
      finish(job);
      job.resolve(result);
    } catch (cause) {
      if (used === connection) recover(job, cause);
    }
  }

  function recover(failed: Job, cause: unknown): void {
    const error = new StorageError(cause);
    const pauseMs = pausesMs[failuresInARow];
    if (error.full || pauseMs === undefined) {
      finish(failed);
      failed.reject(error);
      if (error.full) return;
    } else failuresInARow += 1;

    clearTimeout(silence);
    connection?.close();
    connection = undefined;
    everFailed = pausing = true;
    setTimeout(() => {
      pausing = false;
      for (const job of unfinished) void start(job);
      watchOldestJob();
    }, pauseMs);
  }

  return (mode, work, keyCount = 0) =>
    new Promise((resolve, reject) => {
      const job: Job = { mode, work, keyCount, resolve, reject };
      unfinished.add(job);
      if (pausing) return;
      if (unfinished.size === 1) watchOldestJob();
      void start(job);
    });
}

/** Stored bytes as a file. Release 1 stored Blobs. */
export function asBlob(stored: ArrayBuffer | Blob, type: string): Blob {
  return new Blob([stored], { type });
}
