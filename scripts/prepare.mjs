// npm runs this before it packs, and when it installs from a git address.
import { existsSync } from "node:fs";
import { join } from "node:path";
import { install, root } from "./shell.mjs";

if (!process.env.SKIP_PREPARE) {
  // `npm pack` in a fresh clone has installed nothing to build with.
  if (!existsSync(join(root, "node_modules/esbuild"))) await install();
  await import("./build.mjs");
}
