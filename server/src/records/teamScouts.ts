import {
  checkSpecFields,
  currentCompetition,
  picksAt,
  specFieldsOf,
  withGameDataAsAnswers,
  type Scope,
} from "@toolbox/rules/competition";
import { sameValue, type Write } from "@toolbox/rules/merge";
import { recordedMarks } from "@toolbox/rules/playoffs";
import {
  type HeldRecords,
  type PickStatus,
  type TeamPick,
  type TeamScout,
} from "@toolbox/rules/records";
import type { Db, WorkspaceRow } from "../db/tables";
import {
  readCollection,
  recordOf,
  rowsOf,
  storeRecord,
  type RecordRow,
} from "./rows";

// A stored team scout carries the spec's `gameData`, `pickStatus` and `shortlistRank` for API clients.
// This file keeps them in step with the current season's answers and the current competition's picks.

/** Where the team is, and its picks there by team number. */
type CurrentPicks = {
  scope: Scope;
  picks: Map<number, TeamPick>;
  boardMarks: Map<number, PickStatus>;
};

export async function readCurrentPicks(
  trx: Db,
  { id, seasonId }: WorkspaceRow,
): Promise<CurrentPicks> {
  const held: Pick<HeldRecords, "competitions" | "picks"> = {
    competitions: await readCollection(trx, id, "competitions", seasonId),
    picks: await readCollection(trx, id, "picks", seasonId),
  };
  const competition = currentCompetition(held.competitions, seasonId);
  const scope = { seasonId, competitionId: competition?.id };
  const picks = picksAt(held, scope);
  return {
    scope,
    picks: new Map(picks.map((pick) => [pick.teamNumber, pick])),
    boardMarks: recordedMarks(competition ?? {}),
  };
}

export function withSpecFields(
  team: TeamScout,
  { scope, picks, boardMarks }: CurrentPicks,
): TeamScout {
  const fields = specFieldsOf(team, scope.seasonId, picks.get(team.teamNumber));
  const pickStatus = boardMarks.get(team.teamNumber) ?? fields.pickStatus;
  return { ...team, ...fields, pickStatus };
}

/**
 * Call it once the locked workspace has another season, competition or pick. Teams that change get
 * a new stamp but keep `updatedAt`. Returns the workspace's row as it now is.
 */
export async function refreshTeamScouts(
  trx: Db,
  workspace: WorkspaceRow,
  only?: RecordRow[],
): Promise<WorkspaceRow> {
  const rows =
    only ?? (await rowsOf(trx, workspace.id, "team-scouts").execute());
  if (rows.length === 0) return workspace;
  const current = await readCurrentPicks(trx, workspace);
  for (const row of rows) {
    const team = recordOf(row) as TeamScout;
    const fresh = withSpecFields(team, current);
    if (!sameValue(team, fresh))
      ({ workspace } = await storeRecord(trx, workspace, row, fresh));
  }
  return workspace;
}

const onDevice = /^(file|content|ph|assets-library|blob):/i;

/** A write in the spec's terms as one to the stored fields. */
export function teamScoutWrite(
  write: Write,
  stored: TeamScout | undefined,
  seasonId: string,
): Write {
  checkSpecFields(write);
  // A photo that is still on the sender's device is no use to others, so the stored one stays.
  const sent =
    typeof write.photoUrl === "string" && onDevice.test(write.photoUrl)
      ? { ...write, photoUrl: stored?.photoUrl }
      : write;
  return write.copy ? sent : withGameDataAsAnswers(sent, stored, seasonId);
}
