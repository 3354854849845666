import { chanceText, type RankProjection } from "@toolbox/rules/rating";
import { seasonDetails, type Season } from "@toolbox/rules/season";
import { recordText, type Standing } from "@toolbox/rules/standings";
import { ordinal } from "@toolbox/rules/stats";

export type Column = {
  heading: string;
  /** A figure, and a smaller one under it. */
  cell(row: Standing): [figure: string | undefined, detail?: string];
};

export const pointsColumn: Column = {
  heading: "Ranking points",
  cell: (row) => [row.rankingPoints?.toFixed(2), recordText(row)],
};

export function tiebreakColumns(season: Season): Column[] {
  return seasonDetails(season).tiebreaks.map(({ key, label }) => ({
    heading: label,
    cell: ({ tiebreaks }) => [tiebreaks[key]?.toFixed(1)],
  }));
}

export function projectionColumns(
  projections: readonly RankProjection[] = [],
): Column[] {
  const byTeam = new Map(projections.map((one) => [one.team, one]));
  return [
    {
      heading: "Likely finish",
      cell({ team }) {
        const own = byTeam.get(team);
        if (!own) return [undefined];
        return [
          ordinal(own.likely),
          own.best === own.worst ? undefined : `${own.best} to ${own.worst}`,
        ];
      },
    },
    {
      heading: "Leads an alliance",
      cell({ team }) {
        const own = byTeam.get(team);
        return [own && (own.leads < 0.01 ? "<1%" : chanceText(own.leads))];
      },
    },
  ];
}

/** "Ranking points: 2.40 (4-1-0)", for each column that has a figure. */
export function figureLines(
  row: Standing,
  columns: readonly Column[],
): string[] {
  return columns.flatMap(({ heading, cell }) => {
    const [figure, detail] = cell(row);
    return figure ? `${heading}: ${figure}${detail ? ` (${detail})` : ""}` : [];
  });
}
