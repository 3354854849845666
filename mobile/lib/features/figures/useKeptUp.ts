import type { Sliced } from "@toolbox/rules/rating";
import { useMemo } from "react";
import { useSeasons, useSyncState, useWorkspace } from "../../workspace/hooks";
import type { FigureSources } from "./useFigures";
import { useInIdleTime } from "./useInIdleTime";

export type AllRead = Omit<FigureSources, "noted">;

/**
 * An answer that is worked out between taps whenever the records change, once all have been read.
 * It is `none` without the season's rules, and after an error: that would stop the whole app, a live
 * match included, and this way it shows only on screens with figures.
 */
export function useKeptUp<Answer>(
  workOut: (from: AllRead) => Sliced<Answer>,
  none: Answer,
): Answer | undefined {
  const session = useWorkspace();
  const { seasonId } = session.workspace;
  const season = useSeasons().find(({ id }) => id === seasonId);
  const records = useSyncState((state) =>
    state.loaded ? state.records : undefined,
  );
  return useInIdleTime(
    useMemo(
      () =>
        records &&
        function* (): Sliced<Answer> {
          try {
            return season ? yield* workOut({ session, season, records }) : none;
          } catch {
            return none;
          }
        },
      [session, season, records, workOut, none],
    ),
  );
}
