import { readEpoch } from "../db/epoch";
import type { Db, WorkspaceRow } from "../db/tables";
import { inTurn } from "../db/turns";
import { HttpError } from "../http/errors";

export type Actor = { workspaceId: string; userId: string };

export async function wasDeleted(
  db: Db,
  workspaceId: string,
): Promise<boolean> {
  const deleted = await db
    .selectFrom("deletedWorkspaces")
    .select("id")
    .where("id", "=", workspaceId)
    .executeTakeFirst();
  return deleted !== undefined;
}

/** Why someone who is not a member is turned away. An unknown id looks like someone else's. */
export async function noAccess(
  db: Db,
  workspaceId: string,
): Promise<HttpError> {
  const deleted = await wasDeleted(db, workspaceId);
  const extra = { epoch: await readEpoch(db) };
  return deleted
    ? new HttpError(
        410,
        "workspace_deleted",
        "The captain deleted this workspace.",
        extra,
      )
    : new HttpError(
        403,
        "not_member",
        "You are not a member of this workspace. Ask its captain for the join code.",
        extra,
      );
}

export function requireCaptain(workspace: WorkspaceRow, userId: string): void {
  if (workspace.ownerId !== userId)
    throw new HttpError(403, "captain_only", "Only the captain can do that.");
}

export async function isMember(
  db: Db,
  { workspaceId, userId }: Actor,
): Promise<boolean> {
  const membership = await db
    .selectFrom("memberships")
    .select("userId")
    .where("workspaceId", "=", workspaceId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return membership !== undefined;
}

/** Takes a workspace's row lock until the transaction ends. An update does so on both engines. */
export function lockWorkspace(
  trx: Db,
  id: string,
): Promise<WorkspaceRow | undefined> {
  return trx
    .updateTable("workspaces")
    .set((row) => ({ stamp: row.ref("stamp") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}

/**
 * Every change to a workspace runs in here, one at a time. Membership is checked again under the
 * lock, so nothing gets in after a removal, however slowly its body arrived.
 */
export function changeWorkspace<Result>(
  db: Db,
  actor: Actor,
  change: (trx: Db, workspace: WorkspaceRow) => Promise<Result>,
): Promise<Result> {
  return inTurn(db, actor.workspaceId, async (trx) => {
    const workspace = await lockWorkspace(trx, actor.workspaceId);
    if (!workspace || !(await isMember(trx, actor)))
      throw await noAccess(trx, actor.workspaceId);
    return change(trx, workspace);
  });
}

export function actorOf(caller: {
  userId: string;
  workspace: WorkspaceRow;
}): Actor {
  return { workspaceId: caller.workspace.id, userId: caller.userId };
}
