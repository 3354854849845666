import type { Alliance, ScoreSheet } from "../records";
import { alliances } from "../records/names";
import type { Season } from "../season";
import { tally, type Columns } from "./score";

type Sided = Columns &
  Pick<ScoreSheet, "redTeams" | "blueTeams" | "ourAlliance">;

const robotsAnAlliance = 2;

/**
 * The columns of a practice sheet that can be ours: one when the sheet shows which, both when someone
 * has to say, and none when other teams played it. A team that has given no number passes 0.
 */
export function ourPossibleSides(
  season: Season,
  sheet: Sided,
  teamNumber: number,
): Alliance[] {
  const known =
    alliances.find((side) => sheet[`${side}Teams`].includes(teamNumber)) ??
    sheet.ourAlliance;
  if (known) return [known];
  const scoring = alliances.filter((side) => tally(season, sheet[side]).own);
  // With no points on either side, one column is as good as the other.
  const played: Alliance[] = scoring.length > 0 ? scoring : ["red"];
  return played.filter(
    (side) => !teamNumber || sheet[`${side}Teams`].length < robotsAnAlliance,
  );
}
