import type { Contents } from "@toolbox/rules/competition";
import {
  allSlices,
  carryOver,
  type CarriedOver,
  type Sliced,
} from "@toolbox/rules/rating";
import type { MatchScout } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { weakMapMemoize } from "reselect";
import { matchesOf, type ShownMatch } from "./results";

const carriedOverAfter = weakMapMemoize(
  (
    season: Season,
    carriedOver: CarriedOver,
    matches: ShownMatch[],
    entries: MatchScout[],
  ) => carryOver({ season, carriedOver, earlier: [{ matches, entries }] }),
);

const noPast: CarriedOver = [];

/** Rates a season's competitions from the oldest on, one in each slice. */
export function* carryingOver(
  season: Season,
  earlier: Iterable<Contents>,
): Sliced<CarriedOver> {
  let carried = noPast;
  for (const past of earlier) {
    const matches = matchesOf(season, past);
    carried = carriedOverAfter(season, carried, matches, past.entries);
    yield 0;
  }
  return carried;
}

export const carriedOverFrom = weakMapMemoize(
  (season: Season, earlier: Contents[]) =>
    allSlices(carryingOver(season, earlier)),
);
