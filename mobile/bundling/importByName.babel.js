const { existsSync } = require("node:fs");
const { dirname, join } = require("node:path");

const isIndex = (source, importer) =>
  source.startsWith("@toolbox/rules") ||
  (source.startsWith(".") &&
    existsSync(join(dirname(importer), source, "index.ts")));

/** Nothing for a default or `*` import. */
function nameTaken({ type, imported, local }) {
  if (type === "ImportSpecifier") return imported.name;
  if (type === "ExportSpecifier") return local.name;
}

/**
 * Metro bundles everything that an `index.ts` lists with whoever imports one name from it.
 * This splits `import { a, b } from "x"` into imports from "x?name=a" and "x?name=b", and
 * resolveByName.js finds the file of each. The files can't be looked up here, because Metro
 * keeps this step's result when only the index has changed.
 */
module.exports = ({ types }) => ({
  visitor: {
    "ImportDeclaration|ExportNamedDeclaration"(path, { filename }) {
      const { source, specifiers } = path.node;
      const names = specifiers.map(nameTaken);
      if (
        !source ||
        source.value.includes("?") ||
        names.length === 0 ||
        names.includes(undefined) ||
        !isIndex(source.value, filename)
      )
        return;
      path.replaceWithMultiple(
        names.map((name, index) => ({
          ...path.node,
          specifiers: [specifiers[index]],
          source: types.stringLiteral(`${source.value}?name=${name}`),
        })),
      );
    },
  },
});
