import {
  alliances,
  type Alliance,
  type Level,
  type Match,
  type MatchResult,
  type ScoreSheet,
  type Side,
} from "../records";
import { fullerResult, isVoidResult, sameTotals } from "../records/results";
import {
  measured,
  rankingPoints,
  scoreMatch,
  type Columns,
  type Counts,
} from "../scoring";
import {
  gameTiebreaks,
  type Season,
  type Tiebreak,
  type Tier,
} from "../season";
import { isBeforeReplay, isOfMatch } from "../stats";

/** A plain match or a stored one. */
export type HeldMatch = Match & {
  competitionId?: string;
  deleted?: boolean;
  fieldTimes?: Readonly<Record<string, string>>;
  /** Its result comes from a calculator sheet, until one is posted. */
  standIn?: boolean;
};

/** A score sheet, with or without its envelope. */
export type PlainSheet = Columns &
  Partial<Omit<ScoreSheet, Alliance>> & { play?: number };

/** A match's result, unless it was written before a replay. */
export function currentResult(match: HeldMatch): MatchResult | undefined {
  const isVoid = !match.standIn && isVoidResult(match, match.fieldTimes ?? {});
  return isVoid ? undefined : match.result;
}

function tiebreakOf(
  season: Season,
  { of = [], measure, atLeast = 1 }: Tiebreak,
  counts: Counts,
): number {
  const enough = Object.entries(counts).filter(([, count]) => count >= atLeast);
  return measured(
    season,
    { of, measure: measure === "count" ? "count" : "points" },
    Object.fromEntries(enough),
  );
}

/** The result that would be posted for a sheet. Its bonuses are unknown where a threshold is unannounced. */
export function resultOfSheet(
  season: Season,
  sheet: Columns & { level?: Level },
  tier?: Tier,
): MatchResult {
  const score = scoreMatch(season, sheet);
  const ranking =
    sheet.level === "playoff" ? undefined : rankingPoints(season, sheet, tier);
  const side = (alliance: Alliance): Side => {
    const { total, received, auto } = score[alliance];
    const bonuses = ranking?.[alliance].bonuses;
    return {
      total,
      foulPoints: received,
      auto,
      ...(bonuses?.every(({ threshold }) => threshold !== undefined) && {
        bonuses: bonuses.filter(({ earned }) => earned).map(({ key }) => key),
      }),
      tiebreaks: Object.fromEntries(
        gameTiebreaks(season).map((tiebreak) => [
          tiebreak.key,
          tiebreakOf(season, tiebreak, sheet[alliance]),
        ]),
      ),
    };
  };
  return { red: side("red"), blue: side("blue") };
}

function isMatchSheet(season: Season, sheet: PlainSheet): boolean {
  return (
    !sheet.deleted &&
    sheet.mode !== "practice" &&
    (sheet.seasonId ?? season.id) === season.id &&
    alliances.some((alliance) => Object.values(sheet[alliance]).some(Boolean))
  );
}

function canStandIn(sheet: PlainSheet, match: HeldMatch): boolean {
  return (
    isOfMatch(sheet, match) &&
    !isBeforeReplay(match, sheet.createdAt) &&
    alliances.every((alliance) =>
      (sheet[`${alliance}Teams`] ?? []).every((team) =>
        match[alliance].includes(team),
      ),
    )
  );
}

/**
 * The matches with the results that count now. One from before a replay is taken out, and where none
 * is posted, the latest calculator sheet saved as that match stands in. A sheet that agrees with the
 * posted totals supplies the details that nobody entered.
 */
export function withResults<Held extends HeldMatch>(
  season: Season,
  matches: readonly Held[],
  sheets: readonly PlainSheet[],
  tier?: Tier,
): (Held & { standIn?: boolean; sheetId?: string })[] {
  const age = ({ updatedAt = "", id = "" }: PlainSheet) => updatedAt + id;
  const latestFirst = sheets
    .filter((sheet) => isMatchSheet(season, sheet))
    .sort((a, b) => (age(a) < age(b) ? 1 : -1));
  return matches.map((match) => {
    const posted = currentResult(match);
    const sheet = latestFirst.find((saved) => canStandIn(saved, match));
    if (!sheet)
      return posted === match.result ? match : { ...match, result: undefined };
    const result = resultOfSheet(season, sheet, tier);
    if (posted)
      return sameTotals(posted, result)
        ? { ...match, result: fullerResult(posted, result) }
        : match;
    return { ...match, result, standIn: true, sheetId: sheet.id };
  });
}
