import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { lineupTextLimit, parseLineup } from ".";
import { beldingCsv } from "../test/belding";

const ownCsv = `Match,Start,Red 1,Red 2,Blue 1,Blue 2
Qualification 1,11:50 AM,11111,2222,13333,724
Qualification 2,12:05 PM,5555,16666,7777,18888
Qualification 3,1:00 PM,724,7777,11111*,16666
Qualification 4,1:07 PM,18888,13333,2222,5555
Qualification 5,1:14 PM,7777,11111,5555,13333
Qualification 6,1:21 PM,2222,18888,16666,11111`;

type Table = string[][];
const join = (rows: Table, mark = "\t") =>
  rows.map((row) => row.join(mark)).join("\n");
const body = (rows: Table, change: (row: string[], at: number) => string[]) =>
  rows.slice(1).map(change);
const names = [
  "Gear Heads",
  "3 Amigos",
  'The "Bots',
  "Route 66",
  "Nuts, Bolts",
  "Mayhem 3",
];
const nameOf = (team: string) => names[parseInt(team) % names.length]!;
const bare = (rows: Table) =>
  rows.map(([match, ...rest]) => [
    match!.replace("Qualification ", ""),
    ...rest,
  ]);

const variants: Record<string, (rows: Table) => string> = {
  commas: (rows) => join(rows, ","),
  "semicolons, a title, blank rows and CRLF": (rows) =>
    `\uFEFFQualifier 2026;;\n\n${join(rows, ";")}\n;;;;;\n`.replace(
      /\n/g,
      "\r\n",
    ),
  spaces: (rows) => join(rows, " "),
  "spaces and bare numbers": (rows) => join(bare(rows), "  "),
  "no header": (rows) => join(bare(rows).slice(1)),
  Q12: (rows) => join(rows).replace(/Qualification /g, "Q"),
  "reversed columns in capitals": (rows) =>
    join(bare(rows).map((row) => row.reverse())).toUpperCase(),
  "reversed columns with spaces": (rows) =>
    join(
      bare(rows).map((row) => row.reverse()),
      " ",
    ),
  "no AM or PM": (rows) => join(rows).replace(/ [AP]M/g, ""),
  "a date": (rows) => join(rows).replace(/\d+:\d+/g, "Sat 11/7/2026 $&"),
  "names in the teams' cells": (rows) =>
    join([
      rows[0]!,
      ...body(rows, (row) =>
        row.map((cell, at) => (at > 1 ? `${cell} ${nameOf(cell)}` : cell)),
      ),
    ]),
  "names in their own cells": (rows) =>
    join([
      rows[0]!,
      ...body(rows, (row) =>
        row.flatMap((cell, at) => (at > 1 ? [cell, nameOf(cell)] : cell)),
      ),
    ]),
  "a field and scores, with no header": (rows) =>
    join(
      body(rows, ([match, time, ...teams], at) => [
        time!,
        match!,
        `${1 + (at % 2)}`,
        ...teams,
        ...(at < 3 ? [`${40 + at}`, "112"] : []),
      ]),
    ),
  "the scoring system's printed layout": (rows) =>
    [
      "Lakeside League Meet #2",
      "Lakeside Qualification Schedule",
      "Teams:27 Matches Per Team:5 Matches:34",
      "Start Match Field Red 1 Red 2 Blue 1 Blue 2",
      ...body(rows, ([match, time, ...teams], at) => [
        `${at === 2 ? "Lunch\n" : ""}${time} ${match} ${1 + (at % 2)} ${teams.join(" ")}`,
      ]),
      "Scheduling software © 2007-2024",
    ].join("\n"),
  "a web table with a day, and names under the numbers": (rows) =>
    join([
      ["Qualifier 2"],
      [...rows[0]!, "Red Score", "Blue Score"],
      ...body(rows, ([match, time, ...teams]) => [
        match!,
        `Sat 11/7 - ${time}`,
        ...teams.map((team) => `\n${team}\n${nameOf(team)}\n`),
        "112",
        "85",
      ]),
    ]),
  "two lines a match, an alliance a column": (rows) =>
    join([
      ["Match", "Start", "Result", "Red", "Blue"],
      ...body(rows, ([match, time, red1, red2, blue1, blue2]) => [
        match!,
        time!,
        "140-85 R",
        red1!,
        `${blue1}\n${red2}`,
        blue2!,
      ]),
    ]),
  "blue named first on each line": (rows) =>
    join(
      body(rows, ([match, time, ...teams]) => [
        `${match}:`,
        time!,
        "Blue:",
        ...teams.slice(2),
        "Red:",
        ...teams.slice(0, 2),
      ]),
      " ",
    ),
  "colours in the title": (rows) =>
    `Blue Valley Red Hawks Open\n${join(rows.slice(1))}`,
  "one cell a line": (rows) => join(rows, "\n"),
  "one cell a line, bare numbers after the time": (rows) =>
    join(
      bare(rows).map(([match, time, ...teams]) => [time!, match!, ...teams]),
      "\n",
    ),
  "one cell a line with names and scores": (rows) =>
    join(
      body(rows, ([match, time, ...teams]) => [
        match!.replace("Qualification ", "Q-"),
        time!,
        "120 - 85",
        ...teams.flatMap((team) => [team, nameOf(team)]),
      ]),
      "\n",
    ),
};

for (const [name, csv] of Object.entries({
  "our own": ownCsv,
  Belding: beldingCsv,
}))
  describe.skipIf(!csv)(
    `${name} line-up${csv ? "" : " (skipped: the file is absent)"}`,
    () => {
      const rows = (csv ?? "")
        .trim()
        .split(/\r?\n/)
        .map((line) => line.split(","));
      test.each(Object.keys(variants))("reads the same with %s", (variant) => {
        const { matches, problems } = parseLineup(variants[variant]!(rows));
        expect(problems).toEqual([]);
        expect(
          matches.map(({ number, red, blue }) => [number, ...red, ...blue]),
        ).toEqual(
          bare(rows)
            .slice(1)
            .map(([match, , ...teams]) =>
              [match!, ...teams].map((cell) => parseInt(cell)),
            ),
        );
        expect(matches).toEqual(parseLineup(csv!).matches);
      });
    },
  );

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

test("a spreadsheet's serial date and time are read", () => {
  const { matches } = parseLineup(
    "Match,Date,Time,Red 1,Red 2,Blue 1,Blue 2\n1,46347,0.4583333,11,22,33,44",
  );
  expect(matches).toMatchObject([{ date: "2026-11-21", time: "11:00" }]);
});

test.each([
  ["Q1\t1111\t3333\n2222\t4444", "two lines"],
  [
    "Match,Red 1,Red 2,Red 3,Blue 1,Blue 2,Blue 3\nM1,11,22,33,44,55,66",
    "three teams",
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
