import { use, useState } from "react";
import { useStore } from "zustand";
import { InFront } from "../../components/screenContext";
import {
  useContentsOf,
  useEarlierContents,
  useViewedCompetition,
} from "../../workspace/competition";
import { useSeason, useWorkspace } from "../../workspace/hooks";
import { launchNotes } from "../../workspace/launchNotes";
import { figuresOf, type Figures } from "./figures";
import { leagueMeetsOf } from "./leagueMeets";

/**
 * One competition's figures. A screen that another covers keeps those that it last showed, so a
 * teammate's entry never starts a rating behind a live match.
 */
export function useFiguresOf(competitionId: string | undefined): Figures {
  const contents = useContentsOf(competitionId);
  const carriedOver = useStore(launchNotes(useWorkspace().owner), (notes) =>
    notes.competitionId === contents.competitionId
      ? notes.carriedOver
      : undefined,
  );
  const latest = figuresOf(
    useSeason(contents.seasonId),
    contents,
    useEarlierContents(carriedOver ? undefined : contents.competition),
    useEarlierContents(contents.competition, leagueMeetsOf),
    carriedOver,
  );
  const inFront = use(InFront);
  const [shown, setShown] = useState(latest);
  if (inFront && shown !== latest) setShown(latest);
  return inFront ? latest : shown;
}

/** The figures of the competition that this phone looks at. */
export function useFigures(): Figures {
  return useFiguresOf(useViewedCompetition()?.id);
}
