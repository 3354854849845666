const { relative } = require("node:path");

/** Each library that `entry` reaches with no `import()` on the way, with the shortest chain of files to it. */
function startLibraries(entry, graph, root) {
  const libraries = {};
  const chains = new Map([[entry, []]]);
  for (const [file, chain] of chains) {
    const path = relative(root, file).replaceAll("\\", "/");
    const [, library] =
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path) ??
      // usedParts.js writes its libraries here.
      /\.expo\/(\w+)\.js$/.exec(path) ??
      [];
    if (library) libraries[library] ??= chain;
    const imports = graph.dependencies.get(file)?.dependencies.values() ?? [];
    for (const { absolutePath, data } of imports)
      if (absolutePath && !data.data.asyncType && !chains.has(absolutePath))
        chains.set(absolutePath, [...chain, path]);
  }
  return libraries;
}

module.exports = { startLibraries };
