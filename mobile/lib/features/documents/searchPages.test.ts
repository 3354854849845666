import { expect, test } from "vitest";
import { searchPages } from "./searchPages";

const pages = ["The ROBOT’s size (18 in.)", "", "A robot in tele- op"];

test.each([
  [" robot ", [1, 3]],
  ["robot's  size", [1]],
  ["(18 in.)", [1]],
  ["tele-op", [3]],
  [".*", []],
  [" ", []],
])("searching for '%s' finds pages %j", (query, found) => {
  expect(searchPages(pages, query).map(({ page }) => page)).toEqual(found);
});

test("a match comes with the words around it", () => {
  expect(searchPages(pages, "SIZE")).toEqual([
    { page: 1, before: "The ROBOT’s ", found: "size", after: " (18 in.)" },
  ]);
});
