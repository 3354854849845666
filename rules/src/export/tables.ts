import {
  alliances,
  compareMatches,
  type Competition,
  type MatchRecord,
  type MatchScout,
  type ScoreSheet,
  type TeamScout,
} from "../records";
import { eventLabel } from "../scouting";
import type { Season } from "../season";
import {
  entryStats,
  leftOutReasons,
  matchesByTeam,
  measuresOf,
  rankTeams,
  scoreMeasure,
  summarise,
  type Measure,
} from "../stats";
import { toCsv, type CsvColumn } from "./csv";

/** One season's records, without the deleted ones. */
export type ExportData = {
  season: Season;
  competitions: readonly Competition[];
  entries: readonly MatchScout[];
  /** They say which entries are from before a replay. */
  matches?: readonly MatchRecord[];
  pits: readonly TeamScout[];
  sheets: readonly ScoreSheet[];
};

const rounded = (value: number | undefined): number | undefined =>
  value && Math.round(value * 1000) / 1000;

const measureHeading = ({ label, unit }: Measure): string =>
  label + { number: "", share: " (0 to 1)", seconds: " (s)" }[unit];

function matchColumns({
  competitions,
}: ExportData): CsvColumn<MatchScout | ScoreSheet>[] {
  const names = new Map(competitions.map(({ id, name }) => [id, name]));
  return [
    ["Competition", ({ competitionId }) => names.get(competitionId ?? "")],
    ["Level", ({ level, matchNumber }) => matchNumber && level],
    [
      "Match",
      ({ matchNumber, play = 1 }) =>
        play > 1 ? `${matchNumber}.${play}` : matchNumber,
    ],
  ];
}

function entryColumns(data: ExportData): CsvColumn<MatchScout>[] {
  const reasons = leftOutReasons(data.entries, data.matches);
  return [
    ...matchColumns(data),
    ["Team", ({ teamNumber }) => teamNumber],
    ["Alliance", ({ alliance }) => alliance],
    ["Scout", ({ scoutName }) => scoutName],
    ["Left out", (entry) => reasons.get(entry)],
    ["Entry id", ({ id }) => id],
  ];
}

function inOrder({ entries }: ExportData): MatchScout[] {
  return [...entries].sort(
    (a, b) => compareMatches(a, b) || a.teamNumber - b.teamNumber,
  );
}

export function entriesCsv(data: ExportData): string {
  return toCsv(inOrder(data), [
    ...entryColumns(data),
    ["No-show", ({ noShow }) => noShow],
    ...measuresOf(data.season).map((measure): CsvColumn<MatchScout> => [
      measureHeading(measure),
      (entry) =>
        rounded(measure.read(() => entryStats(data.season, entry), entry)),
    ]),
    ["Comments", ({ comments }) => comments],
    ["Saved (UTC)", ({ createdAt }) => createdAt],
  ]);
}

export function eventsCsv(data: ExportData): string {
  const rows = inOrder(data).flatMap((entry) =>
    entry.events.map((event) => ({ entry, event })),
  );
  type Row = (typeof rows)[number];
  return toCsv(rows, [
    ...entryColumns(data).map(([heading, read]): CsvColumn<Row> => [
      heading,
      ({ entry }) => read(entry),
    ]),
    ["Seconds", ({ event }) => event.t],
    ["Period", ({ event }) => event.period],
    ["Key", ({ event }) => event.key],
    ["Event", ({ event }) => eventLabel(data.season, event)],
    ["Count", ({ event }) => event.count],
  ]);
}

export function averagesCsv(data: ExportData): string {
  const { season, pits } = data;
  const matches = matchesByTeam(data.entries, data.matches);
  const teams = rankTeams(season, pits, matches, scoreMeasure);
  return toCsv(teams, [
    ["Team", ({ teamNumber }) => teamNumber],
    ["Name", ({ pit }) => pit?.teamName],
    ["Matches", ({ summary }) => summary?.matches ?? 0],
    ...measuresOf(season).map((measure): CsvColumn<(typeof teams)[number]> => [
      measureHeading(measure),
      ({ teamNumber }) =>
        rounded(
          summarise(season, matches.get(teamNumber) ?? [], measure)?.mean,
        ),
    ]),
  ]);
}

export function sheetsCsv(data: ExportData): string {
  const sheets = [...data.sheets].sort((a, b) =>
    a.createdAt < b.createdAt ? -1 : 1,
  );
  return toCsv(sheets, [
    ...matchColumns(data),
    ["Mode", ({ mode }) => mode],
    ...alliances.flatMap((side): CsvColumn<ScoreSheet>[] => [
      [`${side} teams`, (sheet) => sheet[`${side}Teams`].join(" ")],
      [`${side} total`, (sheet) => sheet[`${side}Total`]],
      ...data.season.elements.map(({ key }): CsvColumn<ScoreSheet> => [
        `${side} ${key}`,
        (sheet) => sheet[side][key] ?? 0,
      ]),
    ]),
    ["Note", ({ note }) => note],
    ["Saved (UTC)", ({ createdAt }) => createdAt],
  ]);
}
