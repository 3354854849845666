import { scoreMatch, type Columns } from "@toolbox/rules/scoring";
import type { Season } from "@toolbox/rules/season";

/** "32–93", red first. */
export function totalsText(season: Season, columns: Columns): string {
  const { red, blue } = scoreMatch(season, columns);
  return `${red.total}–${blue.total}`;
}
