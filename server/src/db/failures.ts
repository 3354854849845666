import { HttpError } from "../http/errors";

const codeOf = (error: unknown): string =>
  String((error as { code?: unknown } | undefined)?.code);

export const busy = (): HttpError =>
  new HttpError(
    503,
    "busy",
    "The server is busy with another change. Try again in a moment.",
    {
      headers: { "retry-after": "1" },
    },
  );

export const diskFull = (): HttpError =>
  new HttpError(
    507,
    "disk_full",
    "The server's disk is full. Ask whoever runs it to free some space.",
  );

// SQLite gives a used-up quota and a broken disk the same code.
const diskUnwritable = (): HttpError =>
  new HttpError(
    507,
    "disk_unwritable",
    "The server can't write to its disk, which may be full or failing. Tell whoever runs it.",
  );

const databaseDown = (): HttpError =>
  new HttpError(
    503,
    "database_down",
    "The server can't reach its database. If this lasts, tell whoever runs it.",
  );

/** The codes are Node's, SQLite's and, where they start with a digit, PostgreSQL's. */
const causes: [codes: RegExp, refusal: () => HttpError][] = [
  [/^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/, diskFull],
  [/^(EROFS|EFBIG|SQLITE_IOERR|SQLITE_READONLY|58030)/, diskUnwritable],
  [/^(SQLITE_BUSY|25P03)/, busy],
  [/^(ECONNREFUSED|57P0[123])$/, databaseDown],
];

/** The reply that names why storage failed, if that is what the error is about. */
export function storageFailure(error: unknown): HttpError | undefined {
  return causes.find(([codes]) => codes.test(codeOf(error)))?.[1]();
}

/** Whether PostgreSQL gave up on a lock, because it took too long or two transactions waited for each other. */
export const lockWasTaken = (error: unknown): boolean =>
  ["55P03", "40P01"].includes(codeOf(error));
