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

/** A launch shows some records before it has checked them, and a damaged one must not stop the app. */
function summarise(session: Session, records: HeldRecords): void {
  try {
    storeHomeSummary(summaryOf(session, records));
  } catch {
    storeHomeSummary({
      team: workspaceTitle(session.workspace),
      matchDays: [],
    });
  }
}

/** Keeps Home's summary in step with the open workspace, and erases it when there is none. */
export function useSummaryKeeper(): void {
  const { started, open } = useSession();
  useLayoutEffect(() => {
    if (!started) return;
    if (!open) return storeHomeSummary(undefined);
    const { store } = open.engine;
    summarise(open, store.getState().records);
    return store.subscribe(({ records }, before) => {
      if (summarised.some((name) => records[name] !== before.records[name]))
        summarise(open, records);
    });
  }, [started, open]);
}
