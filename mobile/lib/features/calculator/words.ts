import {
  isEmptySheet,
  outcomeOf,
  outcomeText,
  scoreMatch,
  type Columns,
} from "@toolbox/rules/scoring";
import type { Season } from "@toolbox/rules/season";
import type { Sheet } from "./sheetDraft";

/** "32–93", red first. */
export function totalsText(season: Season, columns: Columns): string {
  const { red, blue } = scoreMatch(season, columns);
  return `${red.total}–${blue.total}`;
}

/** "Red by 12". A blank sheet is no tie. */
export function resultOf({ columns, score }: Sheet): string {
  return isEmptySheet(columns) ? "No score" : outcomeText(outcomeOf(score));
}
