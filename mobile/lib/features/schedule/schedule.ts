import { competitionsOf, currentCompetition } from "@toolbox/rules/competition";
import type {
  HeldRecords,
  MatchScout,
  ScheduledMatch,
  ScoreSheet,
} from "@toolbox/rules/records";
import {
  ourMatches,
  type OurMatch,
  type Timetable,
} from "@toolbox/rules/schedule";
import { weakMapMemoize } from "reselect";
import { findSeason } from "../../storage/seasons";
import { sharedContents } from "../../workspace/competition";
import { useSyncState, useWorkspace } from "../../workspace/hooks";
import type { Session } from "../../workspace/session";
import { sharedTimetable } from "../competition";

const notDeleted = weakMapMemoize(
  <Held extends { deleted: boolean }>(records: ReadonlyMap<string, Held>) =>
    [...records.values()].filter(({ deleted }) => !deleted),
);
const sharedSchedule = weakMapMemoize(
  (
    added: ScheduledMatch[],
    entries: MatchScout[],
    sheets: ScoreSheet[],
    teamNumber: number,
    competitions: HeldRecords["competitions"],
    currentId: string | undefined,
    ...timetables: Timetable[]
  ) =>
    ourMatches({
      added,
      entries,
      sheets,
      teamNumber,
      competitions,
      currentId,
      timetables,
    }),
);

/** Our matches at the season's competitions, with those added by hand. The same list until one of them may have changed. */
export function scheduleOf(
  session: Session,
  added?: ScheduledMatch[],
): OurMatch[] {
  const { records } = session.engine.store.getState();
  const { seasonId, teamNumber } = session.workspace;
  const season = findSeason(seasonId);
  const timetables = competitionsOf(records.competitions, seasonId).flatMap(
    ({ id }) =>
      (season &&
        sharedTimetable(season, sharedContents(session, records, id))) ??
      [],
  );
  return sharedSchedule(
    added ?? notDeleted(records["scheduled-matches"]),
    notDeleted(records["match-scouts"]),
    notDeleted(records["score-sheets"]),
    teamNumber,
    records.competitions,
    currentCompetition(records.competitions, seasonId)?.id,
    ...timetables,
  );
}

/** `added` takes the place of the stored matches that were added by hand. */
export function useSchedule(added?: ScheduledMatch[]): OurMatch[] {
  const session = useWorkspace();
  return useSyncState(() => scheduleOf(session, added));
}
