import {
  competitionsById,
  findCompetition,
  matchesAt,
} from "@toolbox/rules/competition";
import { findLineupMatch, matchRefOf, stationOf } from "@toolbox/rules/lineup";
import {
  matchId,
  type Alliance,
  type HeldRecords,
  type MatchRecord,
  type StrategyPlan,
} from "@toolbox/rules/records";
import type { Slot, Timetable } from "@toolbox/rules/schedule";
import { useRecord, useSyncState, useWorkspace } from "../../workspace/hooks";
import { sharedTimetable } from "../competition";
import { useFiguresOf, type Figures, type ShownMatch } from "../figures";
import { labelOf } from "./words";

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

function competitionIdOf(records: HeldRecords, id: string): string | undefined {
  const record = records.matches.get(id);
  if (record)
    return findCompetition(records.competitions, record.competitionId)?.id;
  // After a merge, a match shows under an id that no record has until someone changes it.
  return [...competitionsById(records.competitions).values()].find(
    ({ id: competitionId, seasonId }) =>
      matchesAt(records, { seasonId, competitionId }).some(
        (match) => match.id === id,
      ),
  )?.id;
}

export function useMatch(id: string): OpenMatch | undefined {
  const { teamNumber } = useWorkspace().workspace;
  const record = useRecord("matches", id);
  const figures = useFiguresOf(
    useSyncState(({ records }) => competitionIdOf(records, id)),
  );
  const find = <Held extends MatchRecord>(matches: Held[]): Held | undefined =>
    record
      ? findLineupMatch(matches, matchRefOf(record))
      : matches.find((one) => one.id === id);
  const [match, stored] = [
    find(figures.matches),
    find(figures.contents.matches),
  ];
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

/** The id under which a match shows now. It changes when its competition is merged into another. */
function shownId(records: HeldRecords, id: string): string {
  const record = records.matches.get(id);
  const competition = findCompetition(
    records.competitions,
    record?.competitionId,
  );
  return record && competition && competition.id !== record.competitionId
    ? matchId(competition.id, record)
    : id;
}

/** The match's plan that was changed last. */
export function usePlanOf({ id }: MatchRecord): StrategyPlan | undefined {
  return useSyncState(({ records }) =>
    [...records.plans.values()]
      .filter(
        (plan) =>
          !plan.deleted &&
          plan.matchId &&
          shownId(records, plan.matchId) === id,
      )
      .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))
      .at(-1),
  );
}
