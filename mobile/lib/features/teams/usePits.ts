import type { Contents } from "@toolbox/rules/competition";
import { isVisited } from "@toolbox/rules/pits";
import type {
  Competition,
  RosterTeam,
  TeamScout,
} from "@toolbox/rules/records";
import { useMemo } from "react";
import { useCompetitions } from "../../workspace/competition";
import { useSyncState } from "../../workspace/hooks";

/** Pit records by team number, deleted ones included. */
export function usePitRecords(): Map<number, TeamScout> {
  const records = useSyncState((state) => state.records["team-scouts"]);
  return useMemo(
    () => new Map([...records.values()].map((pit) => [pit.teamNumber, pit])),
    [records],
  );
}

/** A team's name and city, from this competition's roster or else the latest other that names it. */
export function useRosterEntries(
  competition: Competition | undefined,
): (team: number) => RosterTeam | undefined {
  const latestFirst = [...useCompetitions(), competition].reverse();
  return (team) =>
    latestFirst.map((one) => one?.roster[team]).find((entry) => entry?.name);
}

/** What the pits and the rosters say of one team. */
export type KnownTeam = {
  team: number;
  name: string;
  city: string;
  pit: TeamScout | undefined;
  /** At the competition in view. */
  visited: boolean;
  wasVisitedAt(competitionId: string | undefined): boolean;
};

export function useKnownTeams(contents: Contents): (team: number) => KnownTeam {
  const pits = usePitRecords();
  const held = useSyncState(({ records }) => records.competitions);
  const entryOf = useRosterEntries(contents.competition);
  return (team) => {
    const stored = pits.get(team);
    const pit = stored?.deleted ? undefined : stored;
    const listed = entryOf(team);
    return {
      team,
      name: pit?.teamName || (listed?.name ?? ""),
      city: pit?.location || (listed?.city ?? ""),
      pit,
      visited: isVisited(held, contents, pit),
      wasVisitedAt: (competitionId) =>
        isVisited(held, { seasonId: contents.seasonId, competitionId }, pit),
    };
  };
}
