import { nextAssignment, type MatchRef } from "@toolbox/rules/lineup";
import { compareMatches, type MatchScout } from "@toolbox/rules/records";
import { whyLeftOut } from "@toolbox/rules/stats";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useCompetition, useMatches } from "../../workspace/competition";
import { useRecords } from "../../workspace/hooks";
import { formOf, type EntryForm } from "./form";
import { useScoutSettings } from "./scoutSettings";

function latestAt(
  competitionId: string,
  entries: MatchScout[],
): MatchRef | undefined {
  return entries
    .filter(
      (entry) => entry.competitionId === competitionId && !whyLeftOut(entry),
    )
    .sort(compareMatches)
    .at(-1);
}

/**
 * The match after the last one that this phone saved at this competition, with its team if the
 * line-up gives one. A scout who joins later in the day starts where the others have got to.
 */
export function useNextForm(): EntryForm {
  const store = useScoutSettings();
  const previous = useStore(store, (state) => state.previous);
  const station = useStore(store, (state) => state.station);
  const competition = useCompetition();
  const matches = useMatches(competition?.id);
  const entries = useRecords("match-scouts");
  return useMemo(() => {
    const last =
      previous && previous.competitionId === competition?.id
        ? previous
        : competition && latestAt(competition.id, entries);
    return formOf({
      competitionId: competition?.id,
      level: last?.level ?? "qualification",
      matchNumber: (last?.matchNumber ?? 0) + 1,
      alliance: station?.alliance ?? "red",
      ...(station && nextAssignment(matches, station, last)),
    });
  }, [previous, station, competition, matches, entries]);
}
