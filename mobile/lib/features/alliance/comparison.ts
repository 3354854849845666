import { tellApart } from "@toolbox/rules/rating";
import { reliabilityText } from "@toolbox/rules/stats";
import { remarksOn, type Candidate } from "./candidates";
import { columnKeys, compareBy, type Column } from "./columns";
import type { PickListState } from "./usePickList";

/** Says whether the ratings can put the teams in order. */
export function verdictOn(
  { ratings, isRated }: PickListState,
  teams: number[],
): string {
  if (!ratings) return "";
  const known = teams.filter(isRated);
  const unknown = teams.filter((team) => !known.includes(team));
  return [
    tellApart(ratings, known).text,
    unknown.length > 0 && `There is no rating for ${unknown.join(", ")} yet.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** One row of a comparison. `best` is the index of a team that is ahead of all the others. */
type Line = { label: string; texts: string[]; best?: number };

function lineOf(column: Column, teams: number[], hasBest: boolean): Line {
  const best = teams.findIndex((team) =>
    teams.every(
      (other) =>
        other === team ||
        (column.read(other) !== undefined &&
          column.text(other) !== column.text(team) &&
          compareBy(column, team, other) < 0),
    ),
  );
  return {
    label: column.label,
    texts: teams.map((team) =>
      column.read(team) === undefined ? "" : column.text(team),
    ),
    ...(hasBest && { best }),
  };
}

/** The headline figures, then what people saw and were told, then every other figure. */
export function linesOf(
  { figures, columns, ratings }: PickListState,
  chosen: Candidate[],
): Line[] {
  const teams = chosen.map(({ team }) => team);
  const inWords = (
    label: string,
    read: (team: number) => string | undefined,
  ): Line => ({ label, texts: teams.map((team) => read(team) ?? "") });
  const { scouted, rating, withUs } = columnKeys;
  // A lead that is within the ratings' doubt is no lead.
  const isClear = ratings && tellApart(ratings, teams).clear;
  const withoutBest = isClear ? [scouted] : [scouted, rating, withUs];
  const from = (isWanted: (column: Column) => unknown): Line[] =>
    columns
      .filter(isWanted)
      .map((column) =>
        lineOf(
          column,
          teams,
          !column.isPitAnswer && !withoutBest.includes(column.key),
        ),
      );
  return [
    ...from(({ isHeadline }) => isHeadline),
    inWords("Reliability", (team) => {
      const { reliability } = figures.profileOf(team);
      return reliability && reliabilityText(reliability);
    }),
    inWords("Auto starts", (team) => figures.profileOf(team).start?.side),
    { label: "Pick list", texts: chosen.map(remarksOn) },
    ...from(({ isPitAnswer }) => isPitAnswer),
    ...from(({ isHeadline, isPitAnswer }) => !isHeadline && !isPitAnswer),
    inWords("Autonomous abilities", (team) => figures.pitOf(team)?.autoNotes),
    inWords("Pit notes", (team) => figures.pitOf(team)?.notes),
  ].filter(({ texts }) => texts.some(Boolean));
}
