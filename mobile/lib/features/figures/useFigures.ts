import { useStore } from "zustand";
import {
  useContentsOf,
  useEarlierContents,
  useViewedCompetition,
} from "../../workspace/competition";
import { useSeason, useWorkspace } from "../../workspace/hooks";
import { launchNotes } from "../../workspace/launchNotes";
import { figuresOf, type Figures } from "./figures";
import { leagueMeetsOf } from "./leagueMeets";

export function useFiguresOf(competitionId: string | undefined): Figures {
  const contents = useContentsOf(competitionId);
  const carriedOver = useStore(launchNotes(useWorkspace().owner), (notes) =>
    notes.competitionId === contents.competitionId
      ? notes.carriedOver
      : undefined,
  );
  return figuresOf(
    useSeason(contents.seasonId),
    contents,
    useEarlierContents(carriedOver ? undefined : contents.competition),
    useEarlierContents(contents.competition, leagueMeetsOf),
    carriedOver,
  );
}

/** The figures of the competition that this phone looks at. */
export function useFigures(): Figures {
  return useFiguresOf(useViewedCompetition()?.id);
}
