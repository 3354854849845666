const { writeFileSync } = require("node:fs");
const { join } = require("node:path");
const tsx = require("tsx/cjs/api");

const source = join(__dirname, "../../rules/src/season/shipped.ts");

/**
 * Checking the shipped seasons would cost each launch as much as its figures do. This writes a module
 * that has them checked already into `outdir`, and returns the file that it stands for with its own.
 */
function writeParsedSeasons(outdir) {
  const { defaultSeasonId, shippedSeasons } = tsx.require(source, __filename);
  const file = join(outdir, "seasons.js");
  writeFileSync(
    file,
    `const seasons = ${JSON.stringify(shippedSeasons())};
    export const shippedSeasons = () => seasons;
    export const defaultSeasonId = ${JSON.stringify(defaultSeasonId)};`,
  );
  return [source, file];
}

module.exports = { writeParsedSeasons };
