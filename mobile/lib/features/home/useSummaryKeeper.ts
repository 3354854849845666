import { currentCompetition, matchesAt } from "@toolbox/rules/competition";
import type { HeldRecords } from "@toolbox/rules/records";
import { competitionDays, spanOfDay, venueDay } from "@toolbox/rules/schedule";
import { useLayoutEffect } from "react";
import { workspaceTitle } from "../../workspace/identity";
import { useSession, type Session } from "../../workspace/sessionStore";
import { storeHomeSummary, type HomeSummary } from "./summary";

const summarised = ["competitions", "matches", "scheduled-matches"] as const;

function summaryOf({ workspace }: Session, records: HeldRecords): HomeSummary {
  const { seasonId } = workspace;
  const here = currentCompetition(records.competitions, seasonId);
  const matches = matchesAt(records, { seasonId, competitionId: here?.id });
  const matchDays = [...records["scheduled-matches"].values()]
    .filter(({ deleted }) => !deleted)
    .map(({ startTime }) => venueDay(startTime));
  return {
    team: workspaceTitle(workspace),
    competition: here && {
      id: here.id,
      name: here.name,
      days: competitionDays(here, matches).map((day) =>
        spanOfDay(day, here.timeZone),
      ),
    },
    matchDays: [...new Set(matchDays)].map((day) => spanOfDay(day)),
  };
}

/** Keeps Home's summary in step with the open workspace, and erases it when there is none. */
export function useSummaryKeeper(): void {
  const { started, open } = useSession();
  useLayoutEffect(() => {
    if (!started) return;
    if (!open) return storeHomeSummary(undefined);
    const { store } = open.engine;
    storeHomeSummary(summaryOf(open, store.getState().records));
    return store.subscribe(({ records }, before) => {
      if (summarised.some((name) => records[name] !== before.records[name]))
        storeHomeSummary(summaryOf(open, records));
    });
  }, [started, open]);
}
