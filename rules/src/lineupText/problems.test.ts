import fc from "fast-check";
import { expect, test } from "vitest";
import { lineupTextLimit, parseLineup } from ".";
import { ownCsv } from "./test/tables";

test.each([
  ["Q1\t1111\t3333\n2222\t4444", "two lines"],
  ["M1 1111 2222 3333 4444 5555 6666", "which four"],
  ["Q32 3:03 PM 5980 1 1531 19429 15397", '"1 1531" may be one team'],
  ["Q32 3:03 PM 5980 11531 19429 1539 7", '"1539 7" may be one team'],
  ["Match\tRed\tBlue\nM1\t11\t33\n22", "who is red"],
  [
    "Match,Red 1,Red 2,Blue 1,Blue 2,Red Score,Blue Score\n1,11,22,33,44,80,",
    "Blue total is empty",
  ],
  ['{"matches":[{"teams":[', "cut short"],
  ['{"schedule":[]}', "lists nothing yet"],
  ['{"rankings":[{"rank":1}]}', "isn't an event's matches"],
  ['[{"id":"x","tournamentLevel":"Quals","teams":[]}]', '"id" is missing'],
  ['{"teams":[{"teamNumber":1111}]}', "list of teams"],
  ["Number,Name\n1111,Tin Otters", "list of teams"],
  ["1111 Tin Otters\n2222 Gear 42", "list of teams"],
  ["<!DOCTYPE html><table>", "web page"],
  ["%PDF-1.7", "plain text"],
  [
    "Level,Match,Red 1,Red 2,Blue 1,Blue 2\nScrimmage,1,11,22,33,44",
    'Level is "Scrimmage"',
  ],
  ["1\n".repeat(100_000), "at most 1000 matches"],
])("doubtful text %# gives no match, and says why", (text, reason) => {
  expect(parseLineup(text)).toMatchObject({
    matches: [],
    problems: [{ reason: expect.stringContaining(reason) }],
  });
});

test.each([
  ["Seven,2:00 PM,1111,2222,3333,4444", 'Match is "Seven"'],
  ["Q7,2:00 PM,1111,,3333,4444", "Red 2 is empty"],
  ["Q7,2:00 PM,1111,22x2,3333,4444", "not a team number"],
  ["Q7,2:00 PM,1111,1111,3333,4444", "twice"],
  ["Q7,2:00 PM,1111,222222,3333,4444", "1 to 99999"],
  ["Q1,2:00 PM,1111,2222,3333,4444", "already on line 2"],
  ["Q7 1111 2222 3333", "four teams"],
  ["Q7 1111 2223 3333 4444 9999", "which four"],
])("%s is reported with its line", (row, reason) => {
  const { matches, problems } = parseLineup(`${ownCsv}\n${row}`);
  expect(matches).toHaveLength(6);
  expect(problems).toEqual([
    { line: 8, reason: expect.stringContaining(reason) },
  ]);
});

test("text past the limit is refused, and no text crashes it", () => {
  expect(
    parseLineup("1".repeat(lineupTextLimit + 1)).problems[0]?.reason,
  ).toContain("at most");
  const pieces = fc.constantFrom(
    "Q1",
    "1",
    "12345",
    "\n",
    ",",
    "\t",
    " ",
    '"',
    "Red 1",
    "9:99",
    "13/13/13",
    "*",
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 60, size: "max" }), (parts) =>
      Array.isArray(parseLineup(parts.join("")).matches),
    ),
    { seed: 6 },
  );
});
