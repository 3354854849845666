import { contentsOfSeason, type Contents } from "@toolbox/rules/competition";
import type {
  CompetitionData,
  ExportData,
  SeasonData,
} from "@toolbox/rules/export";
import { pitQuestionsOf } from "@toolbox/rules/pits";
import type { HeldRecords } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { figuresOf, leagueMeetsOf } from "../figures";
import { isRanked, markOf } from "../playoffs";

function competitionData(
  held: HeldRecords,
  season: Season,
  contents: Contents,
  earlier: Contents[],
): CompetitionData {
  const { competition } = contents;
  const counted = competition && leagueMeetsOf(held.competitions, competition);
  const meets = earlier.filter(({ competitionId }) =>
    counted?.some(({ id }) => id === competitionId),
  );
  const figures = figuresOf(season, contents, earlier, meets);
  return {
    contents,
    matches: () => figures.matches,
    standings: () =>
      figures.standings.filter(({ team }) => isRanked(figures, team)),
    ratings: () =>
      figures.ratings.teams.filter(({ team }) => figures.isKnown(team)),
    markOf: (team) => markOf(figures, team),
    nameOf: figures.nameOf,
  };
}

/** What the tables are written from: one competition or, with none, the whole season. */
export function exportData(
  held: HeldRecords,
  season: Season,
  competitionId?: string,
): ExportData & SeasonData {
  const parts = contentsOfSeason(held, season.id)
    .map((contents, index, all) =>
      competitionData(
        held,
        season,
        contents,
        contents.competition ? all.slice(0, index) : [],
      ),
    )
    .filter(
      ({ contents }) =>
        !competitionId || contents.competitionId === competitionId,
    );
  const all = parts.map(({ contents }) => contents);
  return {
    season,
    parts,
    questions: pitQuestionsOf(season, held["pit-questions"].values(), {
      withRemoved: true,
    }),
    competitions: all.flatMap(({ competition }) => competition ?? []),
    entries: all.flatMap(({ entries }) => entries),
    matches: all.flatMap(({ matches }) => matches),
    sheets: all.flatMap(({ sheets }) => sheets),
    pits: [...new Set(all.flatMap(({ pits }) => pits))],
  };
}
