import { alliances, type Match, type MatchResult, type Side } from "../records";
import { seasonDetails, type Season, type Tiebreak } from "../season";

/** Ranking points, then each of the season's tiebreaks. One that isn't known is absent. */
export type Figures = readonly (number | undefined)[];

/** Told what a match gives one team. `lead` is above 0 for a win, and below 0 for a loss. */
export type Credit = (team: number, figures: Figures, lead: number) => void;

/** For a season that names no ranking points. */
const plainRanking = { win: 2, tie: 1 };

/** The points that an alliance's own robots scored. Where foul points aren't known, it is the total. */
export function scoreWithoutFouls({ total, foulPoints = 0 }: Side): number {
  return Math.max(0, total - foulPoints);
}

export function tiebreakFigure(
  { key, measure }: Tiebreak,
  side: Side,
): number | undefined {
  if (measure === "score") return scoreWithoutFouls(side);
  return measure === "auto" ? side.auto : side.tiebreaks?.[key];
}

export function zeroFigures(season: Season): Figures {
  return [0, ...seasonDetails(season).tiebreaks.map(() => 0)];
}

/** Gives a function that credits each ranked team of a match with its figures. */
export function resultCrediter(
  season: Season,
): (match: Match, result: MatchResult, credit: Credit) => void {
  const { win, tie } = season.ranking ?? plainRanking;
  const { tiebreaks } = seasonDetails(season);
  const zeros = zeroFigures(season);
  return (match, result, credit) => {
    for (const alliance of alliances) {
      const side = result[alliance];
      const lead =
        side.total - result[alliance === "red" ? "blue" : "red"].total;
      const forResult = lead > 0 ? win : lead === 0 ? tie : 0;
      const figures: (number | undefined)[] = [
        forResult + (side.bonuses?.length ?? 0),
      ];
      for (const tiebreak of tiebreaks)
        figures.push(tiebreakFigure(tiebreak, side));
      for (const team of match[alliance]) {
        if (match.surrogates?.includes(team)) continue;
        if (result.disqualified?.includes(team)) credit(team, zeros, -1);
        else credit(team, figures, lead);
      }
    }
  };
}

/** Below 0 when `a` ranks higher. A figure that isn't known ranks below 0. */
export function compareFigureLists(a: Figures, b: Figures): number {
  for (let index = 0; index < a.length; index++) {
    const behind = (b[index] ?? -1) - (a[index] ?? -1);
    if (behind !== 0) return behind;
  }
  return 0;
}
