import { expect, test } from "vitest";
import { parseTeamList } from ".";
import { ownCsv } from "./test/tables";

const rows = [
  [724, "Équipe™ Zéro", "Saint-Exemple"],
  [11111, "Volts, Nuts & Bolts", "Port Sample"],
  [22222, "404 Found", "Elm Hollow"],
  [3333, "Gear 42", "Elm Hollow"],
];
const teams = rows.map(([teamNumber, teamName, location]) => ({
  teamNumber,
  teamName,
  location,
}));
const lines = (write) => rows.map(write).join("\n");

test.each([
  `\ufeffLakeside 2026\n\nNumber,Name,City\n${lines(([n, name, city]) => `${n},"${name}",${city}`)}\n4 teams`,
  `#;City;Team;Team Name\n${lines(([n, name, city], at) => `${at + 1};${city};${n};${name}`)}`,
  `Rank\tTeam\tLocation\n${lines(([n, name, city], at) => `${at + 1}\t${n} ${name}\t${city}`)}`,
  lines((row) => row.join("\t")),
  `Teams\n${lines((row) => row.join("\n"))}`,
  JSON.stringify({
    teams: rows.map(([teamNumber, nameShort, city]) => ({
      teamNumber,
      nameShort,
      city,
    })),
  }),
])("numbers, names and cities are read from %j", (text) => {
  expect(parseTeamList(text)).toEqual({ teams, problems: [] });
});

test.each([
  lines(([n, name]) => `${n} ${name}`),
  `2026 Lakeside Qualifier\n${lines(([n, name]) => `- Team #${n} – ${name}`)}`,
  lines(([n, name], at) => `${at + 1}. ${n}: ${name}`),
  lines(([n, name]) => `${name} (${n})`),
])("numbers and names are read from %j", (text) => {
  expect(parseTeamList(text)).toEqual({
    teams: teams.map(({ location, ...team }) => team),
    problems: [],
  });
});

test.each([" ", ", ", "\n", "\t"])(
  "numbers parted by %j are read once each",
  (mark) => {
    expect(
      parseTeamList([724, 1111, 2222, 3333, 4444, 1111].join(mark)),
    ).toEqual({
      teams: [724, 1111, 2222, 3333, 4444].map((teamNumber) => ({
        teamNumber,
      })),
      problems: [],
    });
  },
);

test("a typed list may name only some of its teams, also those with short numbers", () => {
  expect(parseTeamList("111 Ants\n555\n666 Owls").teams).toEqual([
    { teamNumber: 111, teamName: "Ants" },
    { teamNumber: 555 },
    { teamNumber: 666, teamName: "Owls" },
  ]);
});

test.each([
  ["12x4,Typo", "isn't a team number"],
  ["123456,Long", "1 to 99999"],
  ["1111,Other", "already listed as Otters"],
  ["3333,Nuts, Bolts", "more cells"],
])("the row %s is reported with its line", (row, reason) => {
  const parsed = parseTeamList(`Team,Name\n1111,Otters\n2222,Voles\n${row}`);
  expect(parsed.teams).toHaveLength(2);
  expect(parsed.problems).toEqual([
    { line: 4, reason: expect.stringContaining(reason) },
  ]);
});

test.each([
  [ownCsv, "list of matches"],
  ["Q1 1111 2222 3333 4444", "list of matches"],
  ["1111 Caf\ufffd", "UTF-8"],
  ["Hello", "No team was found"],
])("%j is refused with its cause", (text, reason) => {
  expect(parseTeamList(text)).toMatchObject({
    teams: [],
    problems: [{ reason: expect.stringContaining(reason) }],
  });
});
