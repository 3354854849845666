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

test.each([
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
