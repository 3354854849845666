import { expect, test } from "vitest";
import { parseLineup } from "../lineupText";
import { lineupChanges } from ".";

const { matches, problems } = parseLineup(
  "Match,Red 1,Red 2,Blue 1,Blue 2,Red Score,Blue Score\nQ1,,2222,3333,4444,10,20",
);

test("a played row with a blank team is read, and reported", () => {
  expect(matches).toMatchObject([{ red: [2222], blue: [3333, 4444] }]);
  expect(problems).toEqual([
    { line: 2, reason: expect.stringContaining("2222 has no partner") },
  ]);
});

test("results that drop a robot leave its team in the stored match", () => {
  const stored = { ...matches[0], red: [1111, 2222], result: undefined };
  expect(lineupChanges([stored], matches)).toMatchObject([
    { match: { red: [1111, 2222] }, teams: false, result: "new" },
  ]);
});
