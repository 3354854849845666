import type { Season } from "../season";
import type { Entry } from "./counted";
import { entryStats } from "./entryStats";
import { contributionMeasure, scoreMeasure, type Measure } from "./measures";
import type { PlayedMatch } from "./playedMatches";

export type Summary = {
  /** How many matches the figures come from. */
  matches: number;
  mean: number;
  least: number;
  most: number;
  /** The sample's standard deviation. Absent with one match. */
  spread?: number;
};

function readings(
  season: Season,
  match: PlayedMatch<Entry>,
  measure: Measure,
): number[] {
  return match.reports
    .map((entry) => measure.read(() => entryStats(season, entry), entry))
    .filter((value) => value !== undefined);
}

/** The average of a match's reports, and how much the match counts among the others. */
function averageReport(
  season: Season,
  { reports }: PlayedMatch<Entry>,
  measure: Measure,
): { value: number; weight: number } | undefined {
  let total = 0;
  let weights = 0;
  for (const entry of reports) {
    const stats = () => entryStats(season, entry);
    const value = measure.read(stats, entry);
    if (value === undefined) continue;
    const weight = measure.weight?.(stats()) ?? 1;
    total += value * weight;
    weights += weight;
  }
  if (weights === 0) return undefined;
  return {
    value: total / weights,
    weight: measure.weight ? weights / reports.length : 1,
  };
}

/** A match's reports averaged, so a match that two scouts watched still counts once. */
export function matchValue(
  season: Season,
  match: PlayedMatch<Entry>,
  measure: Measure,
): number | undefined {
  return averageReport(season, match, measure)?.value;
}

/** The first headline figure on which a match's reports differ. */
export function disagreement(
  season: Season,
  match: PlayedMatch<Entry>,
): { measure: Measure; values: number[] } | undefined {
  return [scoreMeasure, contributionMeasure]
    .map((measure) => ({ measure, values: readings(season, match, measure) }))
    .find(({ values }) => new Set(values).size > 1);
}

/** Absent when no match says anything about the measure. */
export function summarise(
  season: Season,
  matches: readonly PlayedMatch<Entry>[],
  measure: Measure,
): Summary | undefined {
  const values: number[] = [];
  let total = 0;
  let weights = 0;
  let least = Infinity;
  let most = -Infinity;
  for (const match of matches) {
    const report = averageReport(season, match, measure);
    if (!report) continue;
    const { value, weight } = report;
    values.push(value);
    total += value * weight;
    weights += weight;
    least = Math.min(least, value);
    most = Math.max(most, value);
  }
  if (values.length === 0) return undefined;
  const average = total / weights;
  const squares = values.reduce(
    (sum, value) => sum + (value - average) ** 2,
    0,
  );
  return {
    matches: values.length,
    mean: average,
    least,
    most,
    spread:
      values.length > 1 ? Math.sqrt(squares / (values.length - 1)) : undefined,
  };
}
