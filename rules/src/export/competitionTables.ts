import { isMarked, type Contents } from "../competition";
import { inShortlistOrder, seedOf } from "../playoffs";
import type { TeamRating } from "../rating";
import {
  alliances,
  type Alliance,
  type PickStatus,
  type TeamPick,
  type TeamScout,
} from "../records";
import { allianceNames } from "../scoring";
import {
  gameTiebreaks,
  seasonDetails,
  type PitQuestion,
  type Season,
} from "../season";
import type { HeldMatch, Standing } from "../standings";
import { answerText } from "../text";
import { rounded, toCsv, type CsvColumn } from "./csv";

/** One competition, and what the app works out from it. A table asks only for what it shows. */
export type CompetitionData = {
  contents: Contents;
  /** With the results that count. */
  matches(): readonly HeldMatch[];
  standings(): readonly Standing[];
  ratings(): readonly TeamRating[];
  markOf(team: number): PickStatus;
  nameOf(team: number): string;
};

export type SeasonData = {
  season: Season;
  /** The season's pit questions, and the team's own. */
  questions: readonly PitQuestion[];
  parts: readonly CompetitionData[];
};

type Placed<Row> = Row & { part: CompetitionData };

/** Each competition's rows in turn, under its name. */
function byCompetition<Row>(
  { parts }: SeasonData,
  rowsOf: (part: CompetitionData) => readonly Row[],
  columns: CsvColumn<Placed<Row>>[],
): string {
  return toCsv(
    parts.flatMap((part) => rowsOf(part).map((row) => ({ ...row, part }))),
    [
      ["Competition", ({ part }) => part.contents.competition?.name],
      ...columns,
    ],
  );
}

const teamColumns: CsvColumn<Placed<{ team: number }>>[] = [
  ["Team", ({ team }) => team],
  ["Name", ({ team, part }) => part.nameOf(team)],
];

export function pitsCsv(data: SeasonData): string {
  const placed = new Set(
    data.parts.flatMap(({ contents }) =>
      contents.competition ? contents.pits : [],
    ),
  );
  return byCompetition<TeamScout & { team: number }>(
    data,
    ({ contents }) =>
      contents.pits
        .filter((pit) => contents.competition ?? !placed.has(pit))
        .map((pit) => ({ ...pit, team: pit.teamNumber }))
        .sort((a, b) => a.team - b.team),
    [
      ...teamColumns,
      ["School or city", ({ location }) => location],
      ["Drivetrain", ({ drivetrain }) => drivetrain],
      ["Size (inches)", ({ sizeInches }) => sizeInches],
      ["Autonomous abilities", ({ autoNotes }) => autoNotes],
      ["Notes", ({ notes }) => notes],
      ...data.questions.map(({ key, label }): CsvColumn<TeamScout> => [
        label,
        ({ answers }) => {
          const answer = answers[data.season.id]?.[key];
          return typeof answer === "number" ? answer : answerText(answer);
        },
      ]),
    ],
  );
}

export function picksCsv(data: SeasonData): string {
  return byCompetition<{ team: number; place?: number; pick?: TeamPick }>(
    data,
    ({ contents: { competition, picks, teams } }) => {
      const listed = inShortlistOrder(
        picks.map((pick) => ({ ...pick, team: pick.teamNumber })),
      ).map(({ team }) => team);
      const others = competition
        ? teams
        : picks.filter(isMarked).map(({ teamNumber }) => teamNumber);
      return [...new Set([...listed, ...others])].map((team) => ({
        team,
        place: listed.indexOf(team) + 1 || undefined,
        pick: picks.find(({ teamNumber }) => teamNumber === team),
      }));
    },
    [
      ...teamColumns,
      ["Shortlist", ({ place }) => place],
      ["Mark", ({ team, part }) => part.markOf(team).replace("none", "")],
      [
        "Alliance",
        ({ team, part }) =>
          seedOf(part.contents.competition?.alliances ?? [], [team]),
      ],
      ["Do not pick", ({ pick }) => pick?.doNotPick !== undefined],
      ["Why not", ({ pick }) => pick?.doNotPick],
      ["Note", ({ pick }) => pick?.note],
    ],
  );
}

function sideColumns(season: Season, side: Alliance): CsvColumn<HeldMatch>[] {
  const name = allianceNames[side];
  return [
    [`${name} score`, ({ result }) => result?.[side].total],
    [`${name} auto`, ({ result }) => result?.[side].auto],
    [`${name} fouls received`, ({ result }) => result?.[side].foulPoints],
    ...gameTiebreaks(season).map(({ key, label }): CsvColumn<HeldMatch> => [
      `${label} (${side})`,
      ({ result }) => result?.[side].tiebreaks?.[key],
    ]),
    ...(season.ranking?.bonuses ?? []).map(
      ({ key, label }): CsvColumn<HeldMatch> => [
        `${label} bonus (${side})`,
        ({ result }) => result?.[side].bonuses?.includes(key),
      ],
    ),
  ];
}

export function resultsCsv(data: SeasonData): string {
  const sizes = data.parts.flatMap(({ contents }) =>
    contents.matches.map(({ red, blue }) => Math.max(red.length, blue.length)),
  );
  const places = Array.from({ length: Math.max(2, ...new Set(sizes)) });
  return byCompetition<HeldMatch>(data, (part) => part.matches(), [
    ["Level", ({ level }) => level],
    ["Match", ({ number }) => number],
    ["Play", ({ play = 1 }) => play],
    ["Date", ({ date }) => date],
    ["Time", ({ time }) => time],
    ...alliances.flatMap((side) =>
      places.map((_, place): CsvColumn<HeldMatch> => [
        `${allianceNames[side]} ${place + 1}`,
        (match) => match[side][place],
      ]),
    ),
    ...alliances.flatMap((side) => sideColumns(data.season, side)),
    ["Surrogates", ({ surrogates }) => surrogates?.join(" ")],
    ["DQ", ({ result }) => result?.disqualified?.join(" ")],
    ["From a sheet", ({ result, standIn = false }) => result && standIn],
  ]);
}

export function standingsCsv(data: SeasonData): string {
  return byCompetition<Standing>(data, (part) => part.standings(), [
    ["Rank", ({ rank }) => rank],
    ...teamColumns,
    ["Ranking points", ({ rankingPoints }) => rounded(rankingPoints)],
    ...seasonDetails(data.season).tiebreaks.map(
      ({ key, label }): CsvColumn<Standing> => [
        label,
        ({ tiebreaks }) => rounded(tiebreaks[key]),
      ],
    ),
    ["Wins", ({ wins }) => wins],
    ["Losses", ({ losses }) => losses],
    ["Ties", ({ ties }) => ties],
  ]);
}

export function ratingsCsv(data: SeasonData): string {
  return byCompetition<TeamRating>(data, (part) => part.ratings(), [
    ...teamColumns,
    ["Rating", ({ rating }) => rounded(rating)],
    ["Give or take", ({ spread }) => rounded(spread)],
    ["Results", ({ results }) => results],
    ["Matches scouted", ({ watched }) => watched],
  ]);
}
