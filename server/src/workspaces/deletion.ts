import type { Db, WorkspaceRow } from "../db/tables";
import { changeWorkspace, requireCaptain, type Actor } from "./access";
import { listMembers } from "./members";

/** Its members, records and photos go with it. Only ids stay, for phones and for a restore. */
export async function eraseWorkspace(
  trx: Db,
  workspace: WorkspaceRow,
): Promise<void> {
  const { id, ownerId } = workspace;
  const members = await listMembers(trx, workspace);
  const memberIds = new Set([ownerId, ...members.map(({ userId }) => userId)]);
  await trx.deleteFrom("workspaces").where("id", "=", id).execute();
  await trx
    .insertInto("deletedWorkspaces")
    .values({ id, deletedAt: Date.now(), memberIds: [...memberIds].join() })
    .execute();
}

export function deleteWorkspace(db: Db, actor: Actor): Promise<void> {
  return changeWorkspace(db, actor, (trx, workspace) => {
    requireCaptain(workspace, actor.userId);
    return eraseWorkspace(trx, workspace);
  });
}
