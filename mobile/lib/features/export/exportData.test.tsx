import { demoRecords } from "@toolbox/rules/demo";
import * as tables from "@toolbox/rules/export";
import { parseLineup } from "@toolbox/rules/lineupText";
import { collectionNames } from "@toolbox/rules/records";
import { shippedSeasons } from "@toolbox/rules/season";
import Papa from "papaparse";
import { v4 } from "uuid";
import { exportData } from "./exportData";

const [season] = shippedSeasons();
const workspaceId = v4();
// The later one is stored first.
const [second, first] = ["2027-02-06", "2027-01-09"].map((day, index) => {
  const now = Date.parse(`${day}T18:00Z`);
  const records = demoRecords({
    season,
    workspaceId,
    userId: "scout",
    now,
    timeZone: "UTC",
    teamNumber: 4321,
  });
  records.competitions[0].name = ["Second", "First"][index];
  for (const entry of records["match-scouts"]) entry.id = v4();
  return records;
});
const [starred] = first.picks;
Object.assign(starred, { note: "=1+1", doNotPick: "" });
first.competitions[0].alliances = [
  [4321, starred.teamNumber],
  [1, 2],
];
const held = Object.fromEntries(
  collectionNames.map((name) => [
    name,
    new Map(
      [second, first]
        .flatMap((one) => one[name] ?? [])
        .map((record) => [record.id, record]),
    ),
  ]),
);
const write = (table, competitionId?) =>
  tables[table](exportData(held, season, competitionId));
const rowsOf = (...table) =>
  Papa.parse(write(...table), { header: true, skipEmptyLines: true }).data;
const firstId = first.competitions[0].id;

test.each([
  ...[
    "entriesCsv",
    "pitsCsv",
    "picksCsv",
    "resultsCsv",
    "standingsCsv",
    "ratingsCsv",
  ].map((table) => [table, []]),
  ["averagesCsv", ["Whole season"]],
])(
  "a season's %s is grouped by competition, and a competition's holds only its own",
  (table, last) => {
    const runs = (rows) =>
      rows
        .map((row) => row.Competition)
        .filter((name, at, all) => name !== all[at - 1]);
    expect(runs(rowsOf(table))).toEqual(["First", "Second", ...last]);
    expect(runs(rowsOf(table, firstId))).toEqual(["First"]);
  },
);

test("the results file reads back as the line-up with its scores", () => {
  const { matches, problems } = parseLineup(write("resultsCsv", firstId));
  const plain = ({ number, red, blue, result }) => [
    number,
    red,
    blue,
    result?.red.total,
    result?.blue.auto,
  ];
  expect([matches.map(plain), problems]).toEqual([
    first.matches.map(plain),
    [],
  ]);
});

test("picks have the board's marks, and standings and ratings run best first", () => {
  expect(rowsOf("picksCsv", firstId)[0]).toMatchObject({
    Team: String(starred.teamNumber),
    Shortlist: "1",
    Mark: "picked",
    Alliance: "1",
    "Do not pick": "true",
    Note: "'=1+1",
  });
  for (const [table, column] of [
    ["standingsCsv", "Ranking points"],
    ["ratingsCsv", "Rating"],
  ]) {
    const figures = rowsOf(table, firstId).map((row) => Number(row[column]));
    expect(figures).toHaveLength(28);
    expect(figures).toEqual([...figures].sort((a, b) => b - a));
  }
});
