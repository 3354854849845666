import type { MatchScout, TeamScout } from "@toolbox/rules/records";
import {
  matchesByTeam,
  measuresOf,
  rankTeams,
  scoreMeasure,
  type Measure,
  type RankedTeam,
  type Summary,
} from "@toolbox/rules/stats";
import { useMemo } from "react";
import { create } from "zustand";
import { counted } from "../../components/counted";
import { useCompetition } from "../../workspace/competition";
import { useRecords, useSeason, useSyncState } from "../../workspace/hooks";

/** Shared by the list, the detail and alliance selection, so that their figures agree. */
export const useTeamView = create(() => ({
  wholeSeason: false,
  measureKey: scoreMeasure.key,
}));

/** This competition's entries, or the season's by the switch or while no competition is chosen. */
export function useEntriesInView(): MatchScout[] {
  const entries = useRecords("match-scouts");
  const { id: seasonId } = useSeason();
  const chosen = useCompetition()?.id;
  const only = useTeamView((view) => (view.wholeSeason ? undefined : chosen));
  return useMemo(
    () =>
      entries.filter(
        (entry) =>
          entry.seasonId === seasonId &&
          (!only || entry.competitionId === only),
      ),
    [entries, seasonId, only],
  );
}

export function useMeasures(): { measures: Measure[]; measure: Measure } {
  const season = useSeason();
  const measures = useMemo(() => measuresOf(season), [season]);
  const key = useTeamView((view) => view.measureKey);
  return {
    measures,
    measure: measures.find((known) => known.key === key) ?? scoreMeasure,
  };
}

export function useRankedTeams(): RankedTeam[] {
  const season = useSeason();
  const pits = useRecords("team-scouts");
  const entries = useEntriesInView();
  const { measure } = useMeasures();
  const matches = useMemo(() => matchesByTeam(entries), [entries]);
  return useMemo(
    () => rankTeams(season, pits, matches, measure),
    [season, pits, matches, measure],
  );
}

/** Pit records by team number, deleted ones included: those still hold a team's pick status. */
export function usePitRecords(): Map<number, TeamScout> {
  const records = useSyncState((state) => state.records["team-scouts"]);
  return useMemo(
    () => new Map([...records.values()].map((pit) => [pit.teamNumber, pit])),
    [records],
  );
}

export function teamTitle({ teamNumber, pit }: RankedTeam): string {
  return `${teamNumber} ${pit?.teamName ?? ""}`.trim();
}

export function restsOn(summary: Summary | undefined): string {
  return summary
    ? counted(summary.matches, "match", "matches")
    : "No matches yet";
}
