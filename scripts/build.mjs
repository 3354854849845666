import { readFileSync } from "node:fs";
import { join } from "node:path";
import { root, whenStale } from "./shell.mjs";

const shared = [
  "rules",
  "package.json",
  "package-lock.json",
  "scripts/build.mjs",
];

await whenStale(
  "dist/.server-built",
  ["server", ...shared],
  "Building the server…",
  async () => {
    const { build } = await import("esbuild");
    const { dependencies } = JSON.parse(
      readFileSync(join(root, "package.json"), "utf8"),
    );
    await build({
      absWorkingDir: root,
      entryPoints: ["server/src/cli.ts"],
      outdir: "dist/server",
      bundle: true,
      splitting: true,
      platform: "node",
      format: "esm",
      target: "node20",
      external: Object.keys(dependencies),
    });
  },
);

await whenStale(
  "dist/.web-built",
  ["mobile", "scripts/build", ...shared],
  "Building the web app (a minute or two)…",
  async () => (await import("./build/web.mjs")).buildWeb(),
);
