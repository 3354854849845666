import { coverageOf } from "@toolbox/rules/lineup";
import type { MatchRecord } from "@toolbox/rules/records";
import { jobOf, type Job } from "@toolbox/rules/rota";
import { useMemo } from "react";
import { useCompetition, useContentsOf } from "../../workspace/competition";
import { useSyncState, useWorkspace } from "../../workspace/hooks";

/** What the rota gives next to whoever is scouting on this phone. None if it lacks them. */
export function useMyJob(): Job<MatchRecord> | undefined {
  const { displayName } = useWorkspace().user;
  const { matches, entries } = useContentsOf(useCompetition()?.id);
  // Until the entries have been read, a match that is over would look as if it were next.
  const loaded = useSyncState((state) => state.loaded);
  return useMemo(
    () =>
      loaded
        ? jobOf(
            matches,
            coverageOf(matches, entries).filter(({ played }) => played).length,
            displayName,
          )
        : undefined,
    [loaded, matches, entries, displayName],
  );
}
