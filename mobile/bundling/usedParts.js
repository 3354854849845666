const { buildSync } = require("esbuild");
const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const { z } = require("zod");

const distinct = (names) => [...new Set(names)].sort();

/** For each library, a module that exports only what `ourCode` uses of it. */
const libraries = {
  zod(ourCode) {
    const members = distinct(ourCode.match(/(?<=\bz\s*\.)\w+/g))
      // We use only types from z.core, which would bring in all the rest.
      .filter((name) => name in z && name !== "core")
      .map((name) => `${name}: zod.${name}`);
    return `import * as zod from "zod"; export const z = { ${members} };`;
  },
  uuid(ourCode) {
    const names = [
      ...ourCode.matchAll(/import \{([^}]+)\} from "uuid"/g),
    ].flatMap(([, list]) =>
      list.match(/(?<!(?:as|type) )\b(?!as\b|type\b)\w+/g),
    );
    return `export { ${distinct(names)} } from "uuid";`;
  },
};

/**
 * Metro bundles all of a library: of zod that is three times what we use. This writes the parts that
 * the code in `folders` uses into `outdir`, and returns each library's name with its file.
 */
function writeUsedParts(folders, outdir) {
  const ourCode = folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
        .map((name) => readFileSync(join(folder, name), "utf8")),
    )
    .join("\n");
  return Object.entries(libraries).map(([name, usedPart]) => {
    const outfile = join(outdir, `${name}.js`);
    buildSync({
      stdin: { contents: usedPart(ourCode), resolveDir: __dirname },
      outfile,
      bundle: true,
      format: "esm",
    });
    return [name, outfile];
  });
}

module.exports = { writeUsedParts };
