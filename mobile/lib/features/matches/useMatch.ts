import { contentsOf, findMatch } from "@toolbox/rules/competition";
import { stationOf } from "@toolbox/rules/lineup";
import {
  labelOf,
  type Alliance,
  type MatchRecord,
} from "@toolbox/rules/records";
import type { Slot, Timetable } from "@toolbox/rules/schedule";
import { useMemo } from "react";
import { useSeason, useSyncState, useWorkspace } from "../../workspace/hooks";
import { sharedTimetable } from "../competition";
import {
  figuresOf,
  useFiguresOf,
  type Figures,
  type ShownMatch,
} from "../figures";

/** One match, with the figures of its own competition. */
export type OpenMatch = {
  figures: Figures;
  match: ShownMatch;
  /** As it is saved, without anything from a calculator sheet. Edits start from this. */
  stored: MatchRecord;
  label: string;
  timetable: Timetable;
  /** Its place in the timetable. */
  slot: Slot;
  /** Our alliance, if we play in it. */
  ours: Alliance | undefined;
};

function matchIn(
  figures: Figures,
  id: string | undefined,
  teamNumber: number,
): OpenMatch | undefined {
  const isFound = (one: MatchRecord): boolean => one.id === id;
  const match = figures.matches.find(isFound);
  const stored = figures.contents.matches.find(isFound);
  const timetable = sharedTimetable(figures.season, figures.contents);
  const slot = timetable?.slots.find((one) => one.match === stored);
  if (!match || !stored || !timetable || !slot) return undefined;
  const ours = stationOf(match, teamNumber)?.alliance;
  return {
    figures,
    match,
    stored,
    label: labelOf(match),
    timetable,
    slot,
    ours,
  };
}

export function useMatch(id: string): OpenMatch | undefined {
  const { teamNumber } = useWorkspace().workspace;
  const found = useSyncState(({ records }) => findMatch(records, id));
  return matchIn(useFiguresOf(found?.competitionId), found?.id, teamNumber);
}

/** For editors. A deleted match opens as if it were back in the line-up, so that its draft can be saved. */
export function useEditedMatch(id: string): OpenMatch | undefined {
  const { teamNumber } = useWorkspace().workspace;
  const listed = useMatch(id);
  const held = useSyncState(({ records }) =>
    !listed && records.matches.get(id)?.deleted ? records : undefined,
  );
  const stored = held?.matches.get(id);
  const season = useSeason(stored?.seasonId);
  const deleted = useMemo(() => {
    if (!held || !stored) return undefined;
    const matches = new Map(held.matches).set(stored.id, {
      ...stored,
      deleted: false,
    });
    const contents = contentsOf({ ...held, matches }, stored);
    const open = matchIn(figuresOf(season, contents), stored.id, teamNumber);
    return open && { ...open, stored };
  }, [held, stored, season, teamNumber]);
  return listed ?? deleted;
}
