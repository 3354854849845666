const { buildSync } = require("esbuild");
const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const { z } = require("zod");

function namesInUse(folders) {
  const names = folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
        .map((name) => readFileSync(join(folder, name), "utf8")),
    )
    .flatMap((text) => text.match(/(?<=\bz\s*\.)\w+/g) ?? []);
  // We use only types from z.core, which would bring in all the rest.
  return [...new Set(names)].filter((name) => name in z && name !== "core");
}

/**
 * Writes a zod whose `z` has only what the code in `folders` calls on it. Metro would keep all of
 * it, with its messages in fifty languages, which is over three times the size.
 */
function writeSmallZod(outfile, folders) {
  const members = namesInUse(folders)
    .sort()
    .map((name) => `${name}: zod.${name}`);
  buildSync({
    stdin: {
      contents: `import * as zod from "zod"; export const z = { ${members} };`,
      resolveDir: __dirname,
    },
    outfile,
    bundle: true,
    format: "esm",
  });
}

module.exports = { writeSmallZod };
