import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { toCsv } from "./csv";

const csvOf = (text) =>
  toCsv(
    [text],
    [
      ["First", (cell) => cell],
      ["Margin", () => -5],
      ["Last", (cell) => cell],
    ],
  );

test.each([
  [";=1+1", ";'=1+1"],
  ["fast\t=1+1", "fast\t'=1+1"],
  ['slow; "@SUM(A1)', "slow;' \"@SUM(A1)"],
  ["a = b; c - d", "a = b; c - d"],
])("%j is written as %j, and a negative number stays one", (text, written) => {
  expect(Papa.parse(csvOf(text), { delimiter: "," }).data[1]).toEqual([
    written,
    "-5",
    written,
  ]);
});

test("no cell starts a formula where a spreadsheet splits on semicolons or tabs", () => {
  const unit = fc.constantFrom(...';\t\r\n ,"=+-@a1');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      for (const cell of csvOf(text).split(/[;\t\r\n]/))
        expect(cell).not.toMatch(/^[\s"]*[=+\-@]/);
    }),
    { seed: 14, numRuns: 1000 },
  );
});
