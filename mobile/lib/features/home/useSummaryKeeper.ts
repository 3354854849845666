import { currentCompetition, matchesAt } from "@toolbox/rules/competition";
import type { HeldRecords } from "@toolbox/rules/records";
import { competitionDays, spanOfDay, venueDay } from "@toolbox/rules/schedule";
import { useLayoutEffect } from "react";
import { workspaceTitle } from "../../workspace/identity";
import { useSession, type Session } from "../../workspace/sessionStore";
import { storeHomeSummary, useHomeSummary, type HomeSummary } from "./summary";

const summarised = ["competitions", "matches", "scheduled-matches"] as const;

type Days = Pick<HomeSummary, "competition" | "matchDays">;

function daysIn(records: HeldRecords, seasonId: string): Days {
  const here = currentCompetition(records.competitions, seasonId);
  const matches = matchesAt(records, { seasonId, competitionId: here?.id });
  const matchDays = [...records["scheduled-matches"].values()]
    .filter(({ deleted }) => !deleted)
    .map(({ startTime }) => venueDay(startTime));
  return {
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
function summarise({ owner, workspace }: Session, records: HeldRecords): void {
  const before = useHomeSummary.getState();
  const whose = {
    owner,
    team: workspaceTitle(workspace),
    ours: before?.owner === owner ? before.ours : undefined,
  };
  try {
    storeHomeSummary({ ...whose, ...daysIn(records, workspace.seasonId) });
  } catch {
    storeHomeSummary({ ...whose, matchDays: [] });
  }
}

/** Keeps Home's summary in step with the open workspace, and erases it when there is none. */
export function useSummaryKeeper(): void {
  const { started, open } = useSession();
  useLayoutEffect(() => {
    if (!started) return;
    if (!open) return storeHomeSummary(undefined);
    const { store } = open.engine;
    const first = store.getState();
    // The stored one will do while a launch has more urgent work.
    if (first.loaded || useHomeSummary.getState()?.owner !== open.owner)
      summarise(open, first.records);
    return store.subscribe(({ records, loaded }, before) => {
      if (
        loaded !== before.loaded ||
        summarised.some((name) => records[name] !== before.records[name])
      )
        summarise(open, records);
    });
  }, [started, open]);
}
