import {
  projectRanks,
  type RankProjection,
  type RatingInput,
  type Ratings,
} from "@toolbox/rules/rating";
import type { StandingsOptions } from "@toolbox/rules/standings";
import { useState } from "react";
import { weakMapMemoize } from "reselect";
import type { Figures } from "./figures";
import { useInIdleTime } from "./useInIdleTime";

const jobOf = weakMapMemoize(
  (
    input: RatingInput,
    ratings: Ratings,
    options: StandingsOptions,
    allianceCount?: number,
  ) =>
    () =>
      projectRanks(input, ratings, { ...options, allianceCount }),
);

/**
 * Each team's likely final rank: undefined at first, and empty without data. While a change is being
 * worked in, the competition's last answer stays, so that a list doesn't blink with every entry.
 */
export function useProjectedRanks(
  figures: Figures,
): RankProjection[] | undefined {
  const { competitionId, competition } = figures.contents;
  const ranks = useInIdleTime(
    jobOf(
      figures.input,
      figures.ratings,
      figures.standingsOptions,
      competition?.allianceCount,
    ),
  );
  const [last, setLast] = useState({ competitionId, ranks });
  if (ranks && ranks !== last.ranks) setLast({ competitionId, ranks });
  return (
    ranks ?? (last.competitionId === competitionId ? last.ranks : undefined)
  );
}
