import type { Alliance, ScoreSheet } from "../records";
import type { Season, Tier } from "../season";
import { allianceNames } from "./edits";
import {
  comboPoints,
  maxOf,
  pointsFor,
  scoreMatch,
  tally,
  type Columns,
  type Counts,
} from "./score";

type Bonus = NonNullable<Season["ranking"]>["bonuses"][number];

export type BonusProgress = {
  key: string;
  label: string;
  reached: number;
  /** Absent while the tier's threshold is unannounced. */
  threshold: number | undefined;
  earned: boolean;
  /** "1 more tip for Bonus", "Bonus earned" or "Bonus: threshold not announced". */
  text: string;
};
export type RankingPoints = {
  total: number;
  forResult: number;
  bonuses: BonusProgress[];
};
export type Outcome = { winner: Alliance | undefined; margin: number };

/** A sheet's counts, with what shows that it is a timed run. */
export type PlayedColumns = Columns &
  Partial<Pick<ScoreSheet, "mode" | "timerMode">>;

/** A timed run has one alliance on the field, unless someone has since scored the other. */
function isUnopposed(season: Season, sheet: PlayedColumns): boolean {
  if (sheet.mode !== "practice" || !sheet.timerMode) return false;
  return [sheet.red, sheet.blue].some((side) => !tally(season, side).own);
}

function outcomeOf(score: Record<Alliance, { total: number }>): Outcome {
  const lead = score.red.total - score.blue.total;
  return {
    winner: lead === 0 ? undefined : lead > 0 ? "red" : "blue",
    margin: Math.abs(lead),
  };
}

function outcomeText({ winner, margin }: Outcome): string {
  return winner ? `${allianceNames[winner]} by ${margin}` : "Tie";
}

/** "Red by 12", "Tie" or "No opponent". */
export function sheetOutcomeText(season: Season, sheet: PlayedColumns): string {
  return isUnopposed(season, sheet)
    ? "No opponent"
    : outcomeText(outcomeOf(scoreMatch(season, sheet)));
}

export function measured(
  season: Season,
  { of, measure }: Pick<Bonus, "of" | "measure">,
  counts: Counts,
): number {
  let sum = 0;
  for (const element of season.elements) {
    if (!of.includes(element.key)) continue;
    const value = Math.min(counts[element.key] ?? 0, maxOf(element));
    if (measure === "points") sum += pointsFor(element, value);
    // A choice stores an index, which counts as one thing done.
    else sum += element.kind === "choice" ? Math.sign(value) : value;
  }
  for (const combo of season.combos) {
    if (!of.includes(combo.key)) continue;
    const points = comboPoints(combo, counts);
    sum += measure === "points" ? points : Math.sign(points);
  }
  return sum;
}

function progress(
  season: Season,
  bonus: Bonus,
  counts: Counts,
  tier: Tier,
): BonusProgress {
  const { key, label, unit } = bonus;
  const [reached, threshold] = [
    measured(season, bonus, counts),
    bonus.thresholds[tier],
  ];
  const facts = { key, label, reached, threshold };
  if (threshold === undefined)
    return {
      ...facts,
      earned: false,
      text: `${label}: threshold not announced`,
    };
  const missing = threshold - reached;
  if (missing <= 0) return { ...facts, earned: true, text: `${label} earned` };
  return {
    ...facts,
    earned: false,
    text: `${missing} more ${missing === 1 ? unit.one : unit.many} for ${label}`,
  };
}

/** What a qualification match with this sheet earns: with no opponent, only bonuses. Absent for a season with no ranking points. */
export function rankingPoints(
  season: Season,
  columns: PlayedColumns,
  tier: Tier = "regular",
): Record<Alliance, RankingPoints> | undefined {
  const { ranking } = season;
  if (!ranking) return undefined;
  const { winner } = outcomeOf(scoreMatch(season, columns));
  const { win, tie } = isUnopposed(season, columns)
    ? { win: 0, tie: 0 }
    : ranking;
  const earnedBy = (alliance: Alliance): RankingPoints => {
    const bonuses = ranking.bonuses.map((bonus) =>
      progress(season, bonus, columns[alliance], tier),
    );
    const forResult = !winner ? tie : winner === alliance ? win : 0;
    return {
      total: forResult + bonuses.filter(({ earned }) => earned).length,
      forResult,
      bonuses,
    };
  };
  return { red: earnedBy("red"), blue: earnedBy("blue") };
}

/** The bonus not yet earned that is closest to its threshold. */
export function nearestBonus({
  bonuses,
}: RankingPoints): BonusProgress | undefined {
  const share = ({ reached, threshold }: BonusProgress): number =>
    threshold ? reached / threshold : -1;
  return bonuses
    .filter(({ earned }) => !earned)
    .sort((a, b) => share(b) - share(a))[0];
}
