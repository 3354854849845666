import Papa from "papaparse";
import { expect, test } from "vitest";
import { averagesCsv, entriesCsv, eventsCsv, sheetsCsv } from ".";
import { recordSchemas } from "../records";
import { shippedSeasons } from "../season";
import { scoutedEntries } from "../test/scoutedEntries";

const comments = ["=SUM(A1)\nsecond line", 'Très "vite", 🤖'];
const entries = scoutedEntries(2).map((entry, at) => ({
  ...entry,
  teamNumber: 7,
  comments: comments[at]!,
}));
const season = shippedSeasons()[0]!;
const key = season.elements[0]!.key;
const sheet = recordSchemas["score-sheets"].parse({
  ...entries[0],
  red: { [key]: 1 },
  redTotal: 3,
  note: "@home",
});
const data = { season, entries, competitions: [], pits: [], sheets: [sheet] };
const read = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  }).data;

test("comments stay text, with their accents, quotes and line breaks", () => {
  expect(entriesCsv(data)).toMatch(/^\uFEFFCompetition,/);
  expect(read(entriesCsv(data)).map((row) => row.Comments)).toEqual([
    `'${comments[0]}`,
    comments[1],
  ]);
});

test("every event has a row", () => {
  expect(read(eventsCsv(data)).map((row) => Number(row.Seconds))).toEqual(
    entries.flatMap(({ events }) => events.map(({ t }) => t)),
  );
});

test("a team's average is over its matches", () => {
  const mean = (entries[0]!.estimatedScore + entries[1]!.estimatedScore) / 2;
  expect(read(averagesCsv(data))).toMatchObject([
    { Team: "7", Matches: "2", "Match score": String(mean) },
  ]);
});

test("a sheet has a column for each element", () => {
  expect(read(sheetsCsv(data))).toMatchObject([
    {
      [`red ${key}`]: "1",
      [`blue ${key}`]: "0",
      "red total": "3",
      Note: "'@home",
    },
  ]);
});

test("an entry from before a replay is marked, and left out of the average", () => {
  const early = {
    ...entries[0],
    matchNumber: 90,
    startedAt: "2027-01-09T10:00:00.000Z",
  };
  const { competitionId, level } = early;
  const matches = [
    {
      competitionId,
      level,
      number: 90,
      replayedAt: "2027-01-09T11:00:00.000Z",
    },
  ];
  const replayed = { ...data, entries: [early, entries[1]], matches };
  expect(read(entriesCsv(replayed)).map((row) => row["Left out"])).toEqual([
    "",
    "Replayed",
  ]);
  expect(read(averagesCsv(replayed))).toMatchObject([{ Matches: "1" }]);
});
