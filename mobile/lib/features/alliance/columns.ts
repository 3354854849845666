import { ratingOf } from "@toolbox/rules/rating";
import type { Answers } from "@toolbox/rules/records";
import type { PitQuestion } from "@toolbox/rules/season";
import {
  compareFigures,
  formatMeasure,
  measuresOf,
  scoreMeasure,
  summarise,
  type Measure,
} from "@toolbox/rules/stats";
import { answerText } from "@toolbox/rules/text";
import { ratingText, type Figures } from "../figures";
import { isRanked } from "../playoffs";
import type { Estimates } from "./useEstimates";

/** Something that teams can be listed, sorted, filtered and compared by. */
export type Column = Pick<PitQuestion, "key" | "label" | "kind" | "options"> & {
  /** A shorter label, for the top of a narrow column. */
  heading?: string;
  /** One of the few figures that a comparison opens with. */
  isHeadline?: boolean;
  isPitAnswer?: boolean;
  lowerIsBetter?: boolean;
  /** Absent where nothing is known. */
  read(team: number): Answers[string] | undefined;
  /** A dash where nothing is known. */
  text(team: number): string;
};

export const columnKeys = {
  /** It sorts, but is no column. */
  team: "team",
  average: scoreMeasure.key,
  rating: "rating",
  rank: "rank",
  withUs: "withUs",
  scouted: "scouted",
};

const unknown = "–";

function numberColumn(
  names: Pick<Column, "key" | "label" | "heading" | "lowerIsBetter">,
  figureOf: (team: number) => number | undefined,
  format = (figure: number, _team: number) => String(Math.round(figure)),
): Column {
  const known = new Map<number, number | undefined>();
  function read(team: number): number | undefined {
    if (!known.has(team)) known.set(team, figureOf(team));
    return known.get(team);
  }
  return {
    ...names,
    kind: "number",
    read,
    text(team) {
      const figure = read(team);
      return figure === undefined ? unknown : format(figure, team);
    },
  };
}

function measureColumn(figures: Figures, measure: Measure): Column {
  const { key, label, lowerIsBetter, unit } = measure;
  return numberColumn(
    { key, label, lowerIsBetter },
    (team) =>
      summarise(figures.season, figures.playedByTeam.get(team) ?? [], measure)
        ?.mean,
    (mean) => formatMeasure(unit, mean),
  );
}

function pitColumn(question: PitQuestion, answerOf: Column["read"]): Column {
  const read: Column["read"] = (team) =>
    answerText(answerOf(team)).trim() === "" ? undefined : answerOf(team);
  return {
    ...question,
    isPitAnswer: true,
    read,
    text: (team) => answerText(read(team)) || unknown,
  };
}

function pitColumns(figures: Figures, questions: PitQuestion[]): Column[] {
  const drivetrains = figures.contents.pits.flatMap(
    ({ drivetrain }) => drivetrain.trim() || [],
  );
  const options = [
    ...new Map(drivetrains.map((name) => [name.toLowerCase(), name])).values(),
  ].sort();
  return [
    pitColumn(
      { key: "drivetrain", label: "Drivetrain", kind: "choice", options },
      (team) => figures.pitOf(team)?.drivetrain.trim(),
    ),
    ...questions.map((question) =>
      pitColumn(
        { ...question, key: `answer.${question.key}` },
        (team) =>
          figures.pitOf(team)?.answers[figures.season.id]?.[question.key],
      ),
    ),
  ];
}

/** Every column, the usual ones first. Nothing is worked out until it is read. */
export function columnsOf(
  figures: Figures,
  { ratings, isRated, partners, ourTeam }: Estimates,
  questions: PitQuestion[],
): Column[] {
  const withUs = numberColumn(
    { key: columnKeys.withUs, label: "Score with us", heading: "With us" },
    (team) => partners?.get(team)?.score,
  );
  const headlines: Column[] = [
    {
      ...measureColumn(figures, scoreMeasure),
      label: "Average match score",
      heading: "Avg",
    },
    numberColumn(
      { key: columnKeys.rating, label: "Rating" },
      (team) =>
        ratings && isRated(team) ? ratingOf(ratings, team).rating : undefined,
      (_, team) => (ratings ? ratingText(ratingOf(ratings, team)) : unknown),
    ),
    numberColumn(
      { key: columnKeys.rank, label: "Rank", lowerIsBetter: true },
      (team) =>
        isRanked(figures, team)
          ? figures.standings.find((row) => row.team === team)?.rank
          : undefined,
    ),
    ...(ourTeam ? [withUs] : []),
    numberColumn(
      { key: columnKeys.scouted, label: "Matches scouted" },
      (team) => figures.profileOf(team).score?.matches ?? 0,
    ),
  ];
  return [
    ...headlines.map((column) => ({ ...column, isHeadline: true })),
    ...measuresOf(figures.season)
      .filter((measure) => measure !== scoreMeasure)
      .map((measure) => measureColumn(figures, measure)),
    ...pitColumns(figures, questions),
  ];
}

/** In points: room for the heading's longest word, and for an answer in words. */
export function widthOf({ key, label, heading, kind }: Column): number {
  if (key === columnKeys.rating) return 68;
  const words = heading ? [heading] : label.split(" ");
  const letters = Math.min(14, Math.max(...words.map(({ length }) => length)));
  const least = kind === "number" || kind === "toggle" ? 46 : 84;
  return Math.max(least, words.length > 2 ? 72 : 0, letters * 6 + 10);
}

/** Below 0 when team `a` comes first: the better figure, yes before no, words by the alphabet, and the unknown last. */
export function compareBy(column: Column, a: number, b: number): number {
  const [first, second] = [column.read(a), column.read(b)];
  if (first === undefined || second === undefined)
    return Number(first === undefined) - Number(second === undefined);
  if (column.kind === "number" || column.kind === "toggle")
    return compareFigures(Number(first), Number(second), column.lowerIsBetter);
  return column.text(a).localeCompare(column.text(b));
}

/** The teams by the first of `keys` that tells them apart, and last by number. */
export function sortedBy(
  columns: Column[],
  keys: string[],
  teams: readonly number[],
): number[] {
  const deciding = keys.flatMap(
    (key) => columns.find((column) => column.key === key) ?? [],
  );
  return [...teams].sort(
    (a, b) =>
      deciding.reduce((order, column) => order || compareBy(column, a, b), 0) ||
      a - b,
  );
}
