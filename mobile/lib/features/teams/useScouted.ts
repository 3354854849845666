import { contentsOfSeason, type Contents } from "@toolbox/rules/competition";
import { matchesByTeam, type PlayedMatch } from "@toolbox/rules/stats";
import { useMemo } from "react";
import { useSyncState } from "../../workspace/hooks";
import type { Figures } from "../figures";

export type Scouted = {
  teams: number[];
  byTeam: Map<number, PlayedMatch[]>;
};

/** A competition's teams, and any other whose pit record was written there. */
function teamsOf({ teams, pits, competition }: Contents): number[] {
  return pits
    .map(({ teamNumber }) => teamNumber)
    .filter((team) => !competition?.roster[team]?.removed)
    .concat(teams);
}

/** Each team's scouted matches at this competition. With `wholeSeason`, or no competition, they are the season's. */
export function useScouted(figures: Figures, wholeSeason: boolean): Scouted {
  const held = useSyncState(({ records }) =>
    wholeSeason || !figures.contents.competition ? records : undefined,
  );
  return useMemo(() => {
    const { contents } = figures;
    const parts = held ? contentsOfSeason(held, contents.seasonId) : [contents];
    return {
      teams: [...new Set(parts.flatMap(teamsOf))],
      byTeam: held
        ? matchesByTeam(
            parts.flatMap(({ entries }) => entries),
            parts.flatMap(({ matches }) => matches),
          )
        : figures.playedByTeam,
    };
  }, [figures, held]);
}
