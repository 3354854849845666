import { isUnderWay } from "@toolbox/rules/schedule";
import { useMemo } from "react";
import { useNow } from "../../components/useNow";
import { useCompetition, useMatches } from "../../workspace/competition";

/** Whether today is a day of the competition that the team is at. */
export function useIsMatchDay(): boolean {
  const now = useNow(60_000);
  const competition = useCompetition();
  const matches = useMatches(competition?.id);
  return useMemo(
    () => competition !== undefined && isUnderWay(competition, matches, now),
    [competition, matches, now],
  );
}
