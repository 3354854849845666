import { findMatch } from "@toolbox/rules/competition";
import { stationOf } from "@toolbox/rules/lineup";
import {
  labelOf,
  type Alliance,
  type MatchRecord,
} from "@toolbox/rules/records";
import type { Slot, Timetable } from "@toolbox/rules/schedule";
import { useSyncState, useWorkspace } from "../../workspace/hooks";
import { sharedTimetable } from "../competition";
import { useFiguresOf, type Figures, type ShownMatch } from "../figures";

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

export function useMatch(id: string): OpenMatch | undefined {
  const { teamNumber } = useWorkspace().workspace;
  const found = useSyncState(({ records }) => findMatch(records, id));
  const figures = useFiguresOf(found?.competitionId);
  const isFound = (one: MatchRecord): boolean => one.id === found?.id;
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
