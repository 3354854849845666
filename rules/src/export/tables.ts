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
import { rounded, toCsv, type CsvColumn } from "./csv";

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

type Placed = { competitionId?: string };

/** Sorts records as their competitions are listed, and those of none last. */
function competitionOrder({
  competitions,
}: ExportData): (a: Placed, b: Placed) => number {
  const places = new Map(competitions.map(({ id }, index) => [id, index]));
  const placeOf = ({ competitionId = "" }: Placed): number =>
    places.get(competitionId) ?? places.size;
  return (a, b) => placeOf(a) - placeOf(b);
}

function inOrder(data: ExportData): MatchScout[] {
  const byCompetition = competitionOrder(data);
  return [...data.entries].sort(
    (a, b) =>
      byCompetition(a, b) ||
      compareMatches(a, b) ||
      a.teamNumber - b.teamNumber,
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

/** Several competitions get their own rows in turn, and then the whole season does. */
export function averagesCsv(data: ExportData): string {
  const { season, pits, competitions } = data;
  const isSeveral =
    competitions.length > 1 ||
    data.entries.some(
      ({ competitionId }) => competitionId !== competitions[0]?.id,
    );
  const groups = [
    ...(isSeveral ? competitions : []).map(({ id, name }) => ({
      name,
      entries: data.entries.filter(({ competitionId }) => competitionId === id),
    })),
    {
      name: isSeveral ? "Whole season" : competitions[0]?.name,
      entries: data.entries,
    },
  ];
  const rows = groups.flatMap(({ name, entries }) => {
    const matches = matchesByTeam(entries, data.matches);
    // Only the last group lists the teams that have nothing but a pit record.
    const teams = entries === data.entries ? undefined : [...matches.keys()];
    return rankTeams(season, pits, matches, scoreMeasure, teams).map(
      (team) => ({
        ...team,
        name,
        played: matches.get(team.teamNumber) ?? [],
      }),
    );
  });
  return toCsv(rows, [
    ["Team", ({ teamNumber }) => teamNumber],
    ["Name", ({ pit }) => pit?.teamName],
    ["Matches", ({ summary }) => summary?.matches ?? 0],
    ...measuresOf(season).map((measure): CsvColumn<(typeof rows)[number]> => [
      measureHeading(measure),
      ({ played }) => rounded(summarise(season, played, measure)?.mean),
    ]),
    ["Competition", ({ name }) => name],
  ]);
}

export function sheetsCsv(data: ExportData): string {
  const byCompetition = competitionOrder(data);
  const sheets = [...data.sheets].sort(
    (a, b) => byCompetition(a, b) || (a.createdAt < b.createdAt ? -1 : 1),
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
