import { readFileSync } from "node:fs";
import { join } from "node:path";

/** A library's Kotlin or Swift. Tests check in it the facts that their stand-ins copy, so that an upgrade can't outdate them unseen. */
export const nativeSource = (path) =>
  readFileSync(join(__dirname, "../../node_modules", path), "utf8");
