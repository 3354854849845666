import type { Season } from "../season";
import type { Entry } from "./counted";
import type { Measure } from "./measures";
import { placeAmong, type Place } from "./place";
import type { PlayedMatch } from "./playedMatches";
import { summarise, type Summary } from "./teamStats";

export type TeamFigure = {
  summary?: Summary;
  /** Absent while it would say nothing: no other team has this figure, or all have the same. */
  place?: Place;
};

/** One team's average of a measure, and its place among all the teams' averages. */
export function teamFigure(
  season: Season,
  byTeam: ReadonlyMap<number, readonly PlayedMatch<Entry>[]>,
  team: number,
  measure: Measure,
): TeamFigure {
  const summary = summarise(season, byTeam.get(team) ?? [], measure);
  if (!summary) return {};
  const means = [...byTeam.values()].flatMap(
    (played) => summarise(season, played, measure)?.mean ?? [],
  );
  return means.some((mean) => mean !== summary.mean)
    ? { summary, place: placeAmong(summary.mean, means, measure.lowerIsBetter) }
    : { summary };
}
