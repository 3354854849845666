import { describe, expect, test } from "vitest";
import { parseLineup } from ".";
import { join } from "./test/tables";

test("keeps the level, surrogates, date and time", () => {
  expect(
    parseLineup("Practice schedule\n3,2026-11-07 1:05 PM,11,22*,33,44").matches,
  ).toEqual([
    {
      level: "practice",
      number: 3,
      red: [11, 22],
      blue: [33, 44],
      surrogates: [22],
      date: "2026-11-07",
      time: "13:05",
    },
  ]);
});

describe.each([",", " ", "\n"])("playoffs parted by %j", (mark) => {
  test.each([
    [
      [
        "Semifinal 1 Match 1",
        "Semifinal 2 Match 1",
        "Semifinal 1 Match 2",
        "Finals Match 1",
        "Final 2",
      ],
      [1, 2, 3, 7, 8],
    ],
    [
      ["SF1-1", "SF-2-2", "F-1"],
      [1, 4, 7],
    ],
    [
      [
        "Upper Bracket  Round 1 Match 1",
        "Lower Bracket  Round 2 Match 3",
        "Final Bracket  Round 6 Match 10",
        "Finals 2",
      ],
      [1, 3, 10, 11],
    ],
  ])("%j", (names, numbers) => {
    const { matches, problems } = parseLineup(
      join(
        names.map((name) => [name, "1111", "2222", "3333", "4444"]),
        mark,
      ),
    );
    expect(problems).toEqual([]);
    expect(matches).toEqual(
      numbers.map((number) => ({
        level: "playoff",
        number,
        red: [1111, 2222],
        blue: [3333, 4444],
      })),
    );
  });
});

test("an evening without PM stays in the evening", () => {
  const text = ["6:55", "7:02", "7:09", "9:00"].map(
    (time, at) => `Q${at + 1} ${time} 1111 2222 3333 4444`,
  );
  expect(parseLineup(text.join("\n")).matches.map(({ time }) => time)).toEqual([
    "18:55",
    "19:02",
    "19:09",
    "09:00",
  ]);
});

describe.each([",", " ", "\n"])("times parted by %j", (mark) => {
  test.each([
    [
      ["7:30 PM", "8:00 AM", "8:07 AM"],
      ["19:30", "08:00", "08:07"],
    ],
    [
      ["19:45", "08:30", "8:37"],
      ["19:45", "08:30", "08:37"],
    ],
    [
      ["2026-11-20 6:55", "2026-11-21 7:45"],
      ["18:55", "07:45"],
    ],
    [
      ["6:55 PM", "7:02"],
      ["18:55", "19:02"],
    ],
    [
      ["11:55 AM", "12:02 AM", "12:58", "01:05"],
      ["11:55", "12:02", "12:58", "13:05"],
    ],
  ])("%j are %j", (written, times) => {
    const rows = written.map((when, at) => [
      `Q${at + 1}`,
      when,
      "1111",
      "2222",
      "3333",
      "4444",
    ]);
    const header = ["Match", "Start", "Red 1", "Red 2", "Blue 1", "Blue 2"];
    for (const table of [rows, [header, ...rows]])
      expect(
        parseLineup(join(table, mark)).matches.map(({ time }) => time),
      ).toEqual(times);
  });
});

test("full-width digits are read below a title of piled-up accents", () => {
  const title = "\u0301\u0316".repeat(240_000);
  expect(
    parseLineup(`${title}\nＱ１ １１１１ 2222 3333 4444`).matches,
  ).toMatchObject([{ number: 1, red: [1111, 2222] }]);
});

test("a spreadsheet's serial date and time are read", () => {
  const { matches } = parseLineup(
    "Match,Date,Time,Red 1,Red 2,Blue 1,Blue 2\n1,46347,0.4583333,11,22,33,44",
  );
  expect(matches).toMatchObject([{ date: "2026-11-21", time: "11:00" }]);
});

const matchUnder = (headings, cells) =>
  parseLineup(`${headings},Red 1,Red 2,Blue 1,Blue 2\n${cells},11,22,33,44`)
    .matches[0];

test.each([
  "21-Nov-26 1:05 PM",
  "21/Nov/2026 13:05",
  "Nov-21-2026 1:05",
  "2026-Nov-21 13:05",
  "21.11.2026 13h05",
  "2026-11-21T13:05:00-05:00",
  "2026-11-21 13:05 UTC-5",
])("%s is five past one on 21 November", (start) => {
  expect(matchUnder("Match,Start", `1,${start}`)).toMatchObject({
    date: "2026-11-21",
    time: "13:05",
  });
});

test.each([
  "2026-11-22T01:05:00Z",
  "2026-11-22 01:05 UTC",
  "2026-11-22T01:05:00+00:00",
])("%s gives neither the venue's time nor its day", (start) => {
  expect(matchUnder("Match,Start", `1,${start}`)).toEqual({
    level: "qualification",
    number: 1,
    red: [11, 22],
    blue: [33, 44],
  });
});

test.each([
  ["PLAYOFF", "playoff", 2],
  ["Practice Match", "practice", 2],
  ["Semifinal", "playoff", 2],
  ["Finals", "playoff", 2],
  ["", "qualification", 2],
])("match 2 with the level %j is %s %i", (cell, level, number) => {
  expect(matchUnder("Level,Match", `${cell},2`)).toMatchObject({
    level,
    number,
  });
});

test("stations may be lettered", () => {
  expect(
    parseLineup("Match,Red A,Blue A,Red B,Blue B\n1,11,33,22,44").matches,
  ).toMatchObject([{ red: [11, 22], blue: [33, 44] }]);
});

test.each([
  "7:05 p.m.",
  "7:05:00 p. m.",
  "下午 07:05:00",
  "午後7:05",
  "오후 7:05",
])("%s is in the evening", (start) => {
  expect(matchUnder("Match,Start", `1,${start}`).time).toBe("19:05");
});
