import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { afterAll, expect, test } from "vitest";

const { resolveByName } = createRequire(import.meta.url)("./resolveByName.js");

const folder = mkdtempSync(join(tmpdir(), "toolbox-names-"));
afterAll(() => rmSync(folder, { recursive: true }));
for (const [name, text] of Object.entries({
  index: `export { Card, Card as Tile } from "./Card";
    export * from "./limits";
    export * from "./inner";
    export const own = 1;`,
  Card: "export function Card(): void {}",
  limits: "export const most = 9, least = 1;",
  inner: 'export { deep } from "./deep";',
  deep: "export class deep {}",
}))
  writeFileSync(join(folder, `${name}.ts`), text);

const context = {
  resolveRequest: (_context, source) => ({
    filePath: join(folder, `${source}.ts`),
  }),
};

test.each([
  ["Card", "Card.ts"],
  ["least", "limits.ts"],
  ["deep", "deep.ts"],
  ["own", "index.ts"],
  ["Tile", "index.ts"],
  ["unknown", "index.ts"],
])("an import of %s from an index bundles %s", (name, file) => {
  const { filePath } = resolveByName(context, `./index?name=${name}`, "web");
  expect(basename(filePath)).toBe(file);
});
