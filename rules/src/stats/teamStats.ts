import { compareMatches, type Level, type MatchScout } from "../records";
import type { Season } from "../season";
import { entryStats, mean } from "./entryStats";
import { contributionMeasure, scoreMeasure, type Measure } from "./measures";

/** One robot in one match, with every scout's report of it. */
export type PlayedMatch = {
  key: string;
  competitionId?: string;
  level: Level;
  matchNumber: number;
  /** The reports that count. */
  reports: MatchScout[];
  leftOut: MatchScout[];
};

export type Summary = {
  /** How many matches the figures rest on. */
  matches: number;
  mean: number;
  least: number;
  most: number;
  /** The sample's standard deviation. Absent with one match. */
  spread?: number;
};

/** Why an entry counts in no average, if it doesn't. */
export function whyLeftOut(
  entry: Pick<MatchScout, "voided" | "training" | "unfinished">,
): "Void" | "Training" | "Unfinished" | undefined {
  if (entry.voided) return "Void";
  if (entry.training) return "Training";
  return entry.unfinished ? "Unfinished" : undefined;
}

/** One team's entries as matches: competitions in the order first scouted, each in playing order. */
export function playedMatches(entries: readonly MatchScout[]): PlayedMatch[] {
  const matches = new Map<string, PlayedMatch>();
  const firstSeen = new Map<string | undefined, string>();
  for (const entry of entries) {
    if (entry.deleted) continue;
    const { competitionId, level, matchNumber, createdAt } = entry;
    const key = `${competitionId ?? ""}/${level}/${matchNumber}`;
    let match = matches.get(key);
    if (!match) {
      match = {
        key,
        competitionId,
        level,
        matchNumber,
        reports: [],
        leftOut: [],
      };
      matches.set(key, match);
    }
    (whyLeftOut(entry) ? match.leftOut : match.reports).push(entry);
    const seen = firstSeen.get(competitionId);
    if (!seen || createdAt < seen) firstSeen.set(competitionId, createdAt);
  }
  const began = ({ competitionId }: PlayedMatch) =>
    `${firstSeen.get(competitionId)}${competitionId}`;
  return [...matches.values()].sort((a, b) => {
    if (a.competitionId === b.competitionId) return compareMatches(a, b);
    return began(a) < began(b) ? -1 : 1;
  });
}

export function matchesByTeam(
  entries: readonly MatchScout[],
): Map<number, PlayedMatch[]> {
  const teams = new Map<number, MatchScout[]>();
  for (const entry of entries) {
    if (entry.deleted) continue;
    const held = teams.get(entry.teamNumber);
    if (held) held.push(entry);
    else teams.set(entry.teamNumber, [entry]);
  }
  return new Map([...teams].map(([team, own]) => [team, playedMatches(own)]));
}

function readings(
  season: Season,
  match: PlayedMatch,
  measure: Measure,
): number[] {
  return match.reports
    .map((entry) => measure.read(() => entryStats(season, entry), entry))
    .filter((value) => value !== undefined);
}

/** A match's reports averaged, so a match that two scouts watched still counts once. */
export function matchValue(
  season: Season,
  match: PlayedMatch,
  measure: Measure,
): number | undefined {
  return mean(readings(season, match, measure));
}

/** The first headline figure on which a match's reports differ. */
export function disagreement(
  season: Season,
  match: PlayedMatch,
): { measure: Measure; values: number[] } | undefined {
  return [scoreMeasure, contributionMeasure]
    .map((measure) => ({ measure, values: readings(season, match, measure) }))
    .find(({ values }) => new Set(values).size > 1);
}

/** Absent when no match says anything about the measure. */
export function summarise(
  season: Season,
  matches: readonly PlayedMatch[],
  measure: Measure,
): Summary | undefined {
  const values: number[] = [];
  let total = 0;
  let weights = 0;
  let least = Infinity;
  let most = -Infinity;
  for (const match of matches) {
    const value = matchValue(season, match, measure);
    if (value === undefined) continue;
    const weight =
      mean(
        match.reports.map(
          (entry) => measure.weight?.(entryStats(season, entry)) ?? 1,
        ),
      ) ?? 1;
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
