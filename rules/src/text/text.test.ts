import { expect, test } from "vitest";
import { counted, search } from ".";

const rows = [
  ["Q1", 23410, "Équipe Zéro", undefined],
  ["Q10", 16464, "Golden Gears", "Bob’s (spare)"],
  ["M1", 6464, "R2-D2", "机器人"],
];

test.each([
  ["#23410", ["Q1"]],
  ["gears 16464", ["Q10"]],
  ["16464, golden", ["Q10"]],
  ["Q1", ["Q1"]],
  ["q-10", ["Q10"]],
  ["164", ["Q10"]],
  ["6464", ["M1"]],
  ["２３４１０", ["Q1"]],
  ["EQUIPE", ["Q1"]],
  ["bob's (sp", ["Q10"]],
  ["r2", ["M1"]],
  ["器", ["M1"]],
  ["gears 23410", []],
  ["undefined", []],
  [" ", ["Q1", "Q10", "M1"]],
])("searching for %j finds %j", (query, found) => {
  expect(search(rows, query, (row) => row).map(([name]) => name)).toEqual(
    found,
  );
});

test("only one of a thing is singular", () => {
  expect([0, 1, 1.5].map((count) => counted(count, "point"))).toEqual([
    "0 points",
    "1 point",
    "1.5 points",
  ]);
  expect(counted(2, "match", "matches")).toBe("2 matches");
});
