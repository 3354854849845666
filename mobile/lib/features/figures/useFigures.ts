import { findCompetition } from "@toolbox/rules/competition";
import { use, useState } from "react";
import { InFront } from "../../components/screenContext";
import {
  useContentsOf,
  useEarlierContents,
  useViewedCompetition,
} from "../../workspace/competition";
import { useSeason, useSyncState } from "../../workspace/hooks";
import { figuresOf, type Figures } from "./figures";

/**
 * One competition's figures. A screen that another covers keeps those that it last showed, so a
 * teammate's entry never starts a rating behind a live match.
 */
export function useFiguresOf(competitionId: string | undefined): Figures {
  const contents = useContentsOf(competitionId);
  const earlier = useEarlierContents(contents.competition);
  const competitions = useSyncState(({ records }) => records.competitions);
  const meetIds = contents.competition?.leagueMeets?.map(
    (id) => findCompetition(competitions, id)?.id,
  );
  const latest = figuresOf(
    useSeason(contents.seasonId),
    contents,
    earlier,
    earlier.filter((one) => meetIds?.includes(one.competitionId)),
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
