import { expect, test } from "vitest";
import { shippedSeasons } from "../season";
import { currentResult, readPostedOrder, resultOfSheet, withResults } from ".";

const known = [20245, 10104, 5292, 724];

test.each([
  "20245 10104 724",
  "#20245, 10104; 724 ",
  "20245\r\n10104\r\n\r\nTeam 724",
  "1. 20245\n2. 10104\n3. 724",
  "Rank\tTeam\tTBP1\n1\t20245 Gears\t3.80\t101.2\n2\t10104\t3.20\t5292\n3\t724\t3\t88",
  "20245 Gears 3.80\n10104 Bolts 3.20\n724 Nuts 3",
  "２０２４５ 10104 724",
])("the posted order is read from %j", (text) => {
  for (const teams of [known, []])
    expect(readPostedOrder(text, teams)).toEqual({
      teams: [20245, 10104, 724],
    });
});

test.each([
  ["20245 10140 724", "10140 is not at this competition."],
  ["20245 724 20245", "20245 is listed twice."],
  ["20245 1o104 724", "“1o104” is not a team number."],
  ["724 ".repeat(3000), "Use at most 10000 characters."],
])("a posted order with a mistake is refused (%#)", (text, problem) => {
  expect(readPostedOrder(text, known).problem).toBe(problem);
});

const match = { level: "qualification", number: 1, red: [1, 2], blue: [3, 4] };

test("a sheet that agrees with the posted totals supplies their details, and stands in no longer", () => {
  const [season] = shippedSeasons().filter(({ id }) => id === "biobuzz-2026");
  const sheet = { matchNumber: 1, red: { autoTips: 4 }, blue: {} };
  const scored = resultOfSheet(season, sheet);
  const shown = (total) =>
    withResults(
      season,
      [{ ...match, result: { red: { total }, blue: { total: 0 } } }],
      [sheet],
    )[0];
  expect(shown(scored.red.total)).toEqual({ ...match, result: scored });
  expect(shown(7).result.red).toEqual({ total: 7 });
});

test("a result entered after a replay was marked counts, even if the marking phone's clock ran fast", () => {
  const at = (time) => `2026-11-07T${time}:00.000Z`;
  const result = { red: { total: 1 }, blue: { total: 2 } };
  const written = (time) =>
    currentResult({
      ...match,
      result,
      replayedAt: at("17:00"),
      fieldTimes: { replayedAt: at("16:00"), result: at(time) },
    });
  expect([written("15:55"), written("16:10")]).toEqual([undefined, result]);
});
