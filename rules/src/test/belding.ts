import { existsSync, readFileSync } from "node:fs";

const file = new URL(
  "../../../../shared/data/lineup-belding.csv",
  import.meta.url,
);

/** A real event's line-up. It is kept outside the project, so tests that need it skip without it. */
export const beldingCsv = existsSync(file)
  ? readFileSync(file, "utf8")
  : undefined;
