const { parse } = require("@babel/parser");
const { readFileSync } = require("node:fs");

const exportsByText = new Map();

/** A file's exports, as `{ name, from?, nameThere? }`. An `export *` has only `from`. */
function exportsOf(file) {
  const text = readFileSync(file, "utf8");
  if (!exportsByText.has(text)) {
    const plugins = ["typescript", ...(file.endsWith("x") ? ["jsx"] : [])];
    const { body } = parse(text, { sourceType: "module", plugins }).program;
    exportsByText.set(text, body.flatMap(exportsIn));
  }
  return exportsByText.get(text);
}

function exportsIn({ type, exportKind, source, specifiers, declaration }) {
  if (exportKind === "type") return [];
  if (type === "ExportAllDeclaration") return [{ from: source.value }];
  if (type !== "ExportNamedDeclaration") return [];
  if (declaration)
    return (declaration.declarations ?? [declaration]).map(({ id }) => ({
      name: id.name,
    }));
  return specifiers.map(({ exported, local }) => ({
    name: exported.name,
    // `export * as name` has no local name, and stays with this file.
    from: local && source?.value,
    nameThere: local?.name,
  }));
}

/** The file that defines what `file` exports as `name`. `resolve(importer, source)` gives an import's file. */
function fileDefining(name, file, resolve) {
  const all = exportsOf(file);
  const named = all.find((each) => each.name === name);
  if (named && !named.from) return file;
  const leads = named ? [named] : all.filter((each) => each.from && !each.name);
  for (const { from, nameThere = name } of leads) {
    // The importer would look for the wrong name there.
    if (nameThere !== name) return file;
    const found = fileDefining(name, resolve(file, from), resolve);
    if (found) return found;
  }
}

/** Metro's resolution of the "x?name=a" that importByName.babel.js writes. */
function resolveByName(context, request, platform) {
  const [source, name] = request.split("?name=");
  const resolve = (originModulePath, from) =>
    context.resolveRequest({ ...context, originModulePath }, from, platform)
      .filePath;
  const index = resolve(context.originModulePath, source);
  return {
    type: "sourceFile",
    filePath: fileDefining(name, index, resolve) ?? index,
  };
}

module.exports = { resolveByName };
