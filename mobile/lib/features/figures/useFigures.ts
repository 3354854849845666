import type { HeldRecords } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import {
  earlierContents,
  sharedContents,
  useContentsOf,
  useViewedCompetition,
} from "../../workspace/competition";
import { useSeason, useSyncState, useWorkspace } from "../../workspace/hooks";
import { launchNotes, type LaunchNotes } from "../../workspace/launchNotes";
import type { Session } from "../../workspace/sessionStore";
import { figuresOf, type Figures } from "./figures";
import { leagueMeetsOf } from "./leagueMeets";

type NotedRatings = Pick<LaunchNotes, "competitionId" | "carriedOver">;

export type FigureSources = {
  session: Session;
  season: Season;
  records: HeldRecords;
  noted: NotedRatings;
};

/** The ratings that the launch notes carry over to the team's competition. */
export function useNotedRatings(): NotedRatings {
  return useStore(
    launchNotes(useWorkspace().owner),
    useShallow(({ competitionId, carriedOver }) => ({
      competitionId,
      carriedOver,
    })),
  );
}

export function figuresAt(
  { session, season, records, noted }: FigureSources,
  competitionId: string | undefined,
): Figures {
  const contents = sharedContents(session, records, competitionId);
  const { competition } = contents;
  const carriedOver =
    noted.competitionId === competition?.id ? noted.carriedOver : undefined;
  return figuresOf(
    season,
    contents,
    carriedOver ? [] : earlierContents(session, records, competition),
    earlierContents(session, records, competition, leagueMeetsOf),
    carriedOver,
  );
}

export function useFiguresOf(competitionId: string | undefined): Figures {
  const session = useWorkspace();
  const season = useSeason(useContentsOf(competitionId).seasonId);
  const noted = useNotedRatings();
  return useSyncState(({ records }) =>
    figuresAt({ session, season, records, noted }, competitionId),
  );
}

/** The figures of the competition that this phone looks at. */
export function useFigures(): Figures {
  return useFiguresOf(useViewedCompetition()?.id);
}
