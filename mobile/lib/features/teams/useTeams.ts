import { contentsOfSeason, type Contents } from "@toolbox/rules/competition";
import type { TeamScout } from "@toolbox/rules/records";
import {
  matchesByTeam,
  measuresOf,
  rankTeams,
  scoreMeasure,
  type Measure,
  type RankedTeam,
  type Summary,
} from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import { useMemo } from "react";
import { create } from "zustand";
import { useContents } from "../../workspace/competition";
import { useRecords, useSeason, useSyncState } from "../../workspace/hooks";

/** Shared by the list, the detail and alliance selection, so that their figures agree. */
export const useTeamView = create(() => ({
  wholeSeason: false,
  measureKey: scoreMeasure.key,
}));

/** This competition's work, or the season's by the switch or while no competition is chosen. */
export function useWorkInView(): Pick<
  Contents,
  "entries" | "matches" | "teams"
> {
  const contents = useContents();
  const wholeSeason =
    useTeamView((view) => view.wholeSeason) || !contents.competition;
  const held = useSyncState(({ records }) =>
    wholeSeason ? records : undefined,
  );
  return useMemo(() => {
    const parts = held ? contentsOfSeason(held, contents.seasonId) : [contents];
    return {
      entries: parts.flatMap(({ entries }) => entries),
      matches: parts.flatMap(({ matches }) => matches),
      teams: parts.flatMap(({ teams, pits }) => [
        ...teams,
        ...pits.map(({ teamNumber }) => teamNumber),
      ]),
    };
  }, [contents, held]);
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
  const { entries, matches, teams } = useWorkInView();
  const { measure } = useMeasures();
  const played = useMemo(
    () => matchesByTeam(entries, matches),
    [entries, matches],
  );
  return useMemo(
    () => rankTeams(season, pits, played, measure, teams),
    [season, pits, played, measure, teams],
  );
}

/** Pit records by team number, deleted ones included. */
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

export function matchCountText(summary: Summary | undefined): string {
  return summary
    ? counted(summary.matches, "match", "matches")
    : "No matches yet";
}
