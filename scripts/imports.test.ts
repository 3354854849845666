import { readdirSync, readFileSync } from "node:fs";
import { posix } from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";

// ESLint holds the direction of imports. Its rule against circles sees only those between files, and is slow.

function importsOf(file) {
  return ts
    .preProcessFile(readFileSync(file, "utf8"), true, true)
    .importedFiles.filter(({ fileName }) =>
      /^(\.|@toolbox\/rules\/)/.test(fileName),
    )
    .map(({ fileName }) =>
      fileName.startsWith(".")
        ? posix.join(file, "..", fileName)
        : fileName.replace("@toolbox/rules", "rules/src"),
    );
}

/** For each folder, the others that its source imports, each with a file that does so. */
function linksBetween(folders) {
  const linksFrom = (folder) =>
    readdirSync(folder, { recursive: true })
      .map((name) => `${folder}/${name.replaceAll("\\", "/")}`)
      .filter(
        (file) => /\.(tsx?|mjs)$/.test(file) && !/[./]test[./]/.test(file),
      )
      .flatMap((file) =>
        importsOf(file).flatMap((path) =>
          folders
            .filter(
              (other) => other !== folder && `${path}/`.startsWith(`${other}/`),
            )
            .map((other) => [other, file]),
        ),
      );
  return new Map(folders.map((folder) => [folder, new Map(linksFrom(folder))]));
}

/** Each circle as the files whose imports close it. */
function circlesIn(links) {
  const circles = [];
  const visited = new Set();
  function visit(folder, trail) {
    const start = trail.findIndex((step) => step.folder === folder);
    if (start >= 0) circles.push(trail.slice(start).map(({ file }) => file));
    if (visited.has(folder)) return;
    visited.add(folder);
    for (const [next, file] of links.get(folder))
      visit(next, [...trail, { folder, file }]);
  }
  for (const folder of links.keys()) visit(folder, []);
  return circles;
}

const foldersIn = (parent) =>
  readdirSync(parent, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parent}/${name}`);

test.each([
  ["the features", foldersIn("mobile/lib/features")],
  ["the folders of the app", foldersIn("mobile/lib")],
  ["the folders of rules", foldersIn("rules/src")],
  ["e2e, bench and scripts", ["e2e", "bench", "scripts"]],
])("%s import each other in no circle", (_, folders) => {
  const links = linksBetween(folders);
  expect([...links.values()].some(({ size }) => size > 0)).toBe(true);
  expect(circlesIn(links)).toEqual([]);
});

test("a circle through three folders is named by its files", () => {
  const links = new Map([
    ["a", new Map([["b", "a/1.ts"]])],
    ["b", new Map([["c", "b/2.ts"]])],
    ["c", new Map([["a", "c/3.ts"]])],
  ]);
  expect(circlesIn(links)).toEqual([["a/1.ts", "b/2.ts", "c/3.ts"]]);
});
