import type { Contents } from "@toolbox/rules/competition";
import type { MatchRecord } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { withResults, type StandingsOptions } from "@toolbox/rules/standings";
import { weakMapMemoize } from "reselect";

/** A match with the result that counts now, which may be a calculator sheet's. Never save it. */
export type ShownMatch = MatchRecord & { standIn?: boolean; sheetId?: string };

/** The same list for the same items. */
export const listOf = weakMapMemoize(<Item>(...items: Item[]) => items);

const resultsOf = weakMapMemoize(withResults<MatchRecord>);

export function matchesOf(
  season: Season,
  { matches, sheets, competition }: Contents,
): ShownMatch[] {
  return resultsOf(season, matches, sheets, competition?.tier);
}

const optionsOf = weakMapMemoize(
  (
    leagueMeets: ShownMatch[][],
    postedOrder?: number[],
    teams?: number[],
  ): StandingsOptions => ({
    leagueMeets,
    postedOrder,
    teams,
  }),
);

export const standingsOptionsOf = weakMapMemoize(
  (season: Season, contents: Contents, meets: Contents[]) => {
    const { teams: posted, after = Infinity } =
      contents.competition?.postedOrder ?? {};
    const isOutdated = matchesOf(season, contents).some(
      ({ level, number, result }) =>
        level === "qualification" && number > after && result,
    );
    // Once there is a line-up, a team that isn't in it has no rank and makes no extra alliance.
    const isDrawn = contents.matches.some(
      ({ level, red }) => level === "qualification" && red.length > 0,
    );
    return optionsOf(
      listOf(...meets.map((meet) => matchesOf(season, meet))),
      isOutdated ? undefined : posted,
      isDrawn ? undefined : contents.teams,
    );
  },
);
