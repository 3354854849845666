import type { Migration } from "kysely";
import * as firstRelease from "./003-first-release";
import * as accessHistory from "./004-access-history";
import * as matchRecords from "./005-match-records";

/** They run in the order of their names. Add to the end, and never edit or rename a released one. */
export const steps: Record<string, Migration> = {
  "003-first-release": firstRelease,
  "004-access-history": accessHistory,
  "005-match-records": matchRecords,
};
