import { pickWriteOf } from "@toolbox/rules/competition";
import {
  onlyFields,
  readWrite,
  Refused,
  sameValue,
  type Write,
} from "@toolbox/rules/merge";
import {
  pickId,
  teamScoutId,
  type CollectionName,
  type TeamPick,
  type TeamScout,
} from "@toolbox/rules/records";
import type { Db } from "../db/tables";
import { HttpError } from "../http/errors";
import { currentSeasons } from "../seasons/store";
import { changeWorkspace, type Actor } from "../workspaces/access";
import { refuseOutdated } from "./olderApps";
import { findRow, recordOf } from "./rows";
import {
  readCurrentPicks,
  refreshTeamScouts,
  teamScoutWrite,
  withSpecFields,
} from "./teamScouts";
import { applyTo, storeApplied, type Applied, type Writer } from "./writer";

export type Put = Actor & {
  collection: CollectionName;
  id: string;
  body: unknown;
};
/** The server's copy after a write, as JSON, and whether the write had its way in any field. */
type PutResult = { won: boolean; json: string };

/** The marks that a team scout's write carries go to the team's pick. */
async function putTeamScout(
  writer: Writer,
  id: string,
  write: Write,
): Promise<PutResult> {
  const { trx, workspace } = writer;
  const team = await applyTo(writer, "team-scouts", id, (stored) =>
    teamScoutWrite(write, stored as TeamScout | undefined, workspace.seasonId),
  );
  let { won } = team;
  let current = await readCurrentPicks(trx, workspace);
  // A whole record wins or loses with its marks; those that `base` names compete by themselves.
  const marksCount = write.base ? !team.duplicate : won && !write.copy;
  const { teamNumber } = team.record as TeamScout;
  const key = { ...current.scope, teamNumber };
  const stored = team.row && (recordOf(team.row) as TeamScout);
  const toPick =
    marksCount &&
    pickWriteOf(write, stored, key, current.picks.get(teamNumber));
  if (toPick) {
    const pick = await applyTo(writer, "picks", pickId(key), () => toPick);
    await storeApplied(writer, pick);
    won ||= pick.won;
    current = await readCurrentPicks(trx, workspace);
  }
  const record = withSpecFields(team.record as TeamScout, current);
  const changed = team.changed || !sameValue(record, team.record);
  return {
    won,
    json: await storeApplied(writer, { ...team, record, changed }),
  };
}

/** Brings the team scouts up to date with a pick, a step of selection, or another competition having become the current one. */
async function refreshAfter(
  { trx, workspace }: Writer,
  { collection, row, record }: Applied,
): Promise<void> {
  if (collection === "picks") {
    const id = teamScoutId(workspace.id, (record as TeamPick).teamNumber);
    const team = await findRow(trx, workspace.id, "team-scouts", "id", id);
    if (team) await refreshTeamScouts(trx, workspace, [team]);
  } else if (collection === "competitions") {
    const deciding = [
      "chosenAt",
      "mergedInto",
      "deleted",
      "selectionSteps",
      "alliances",
    ];
    const before = row && onlyFields(recordOf(row), deciding);
    if (!sameValue(before, onlyFields(record, deciding)))
      await refreshTeamScouts(trx, workspace);
  }
}

/** Applies one PUT. */
export async function putRecord(
  db: Db,
  put: Put,
  workspaceBytes: number,
): Promise<PutResult> {
  const { userId, collection, id } = put;
  try {
    const write = readWrite(put.body);
    return await changeWorkspace(db, put, async (trx, workspace) => {
      await refuseOutdated(trx, put, write);
      const seasons = await currentSeasons(trx);
      const writer = { trx, workspace, userId, seasons, workspaceBytes };
      if (collection === "team-scouts") return putTeamScout(writer, id, write);
      const applied = await applyTo(writer, collection, id, () => write);
      const json = await storeApplied(writer, applied);
      if (applied.changed) await refreshAfter(writer, applied);
      return { won: applied.won, json };
    });
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    throw new HttpError(error.status, error.code, error.message);
  }
}
