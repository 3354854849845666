import { describe, expect, test } from "vitest";
import { parseLineup } from ".";
import { beldingCsv } from "../test/belding";
import { join, ownCsv, type Table } from "./test/tables";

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

const totals = (red, blue) => ({ red: { total: red }, blue: { total: blue } });
const results = {
  "a web table with a day, and names under the numbers": totals(112, 85),
  "two lines a match, an alliance a column": totals(140, 85),
  "one cell a line with names and scores": totals(120, 85),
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
        expect(matches).toEqual(
          parseLineup(csv!).matches.map((match) => ({
            ...match,
            result: results[variant],
          })),
        );
      });
    },
  );
