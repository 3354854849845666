import type { Member, Workspace } from "@toolbox/rules/api";
import { requireAccount } from "../auth/sessions";
import type { Db, WorkspaceRow } from "../db/tables";
import { HttpError } from "../http/errors";
import {
  changeWorkspace,
  lockWorkspace,
  requireCaptain,
  type Actor,
} from "./access";
import { couldBeJoinCode, unusedJoinCode } from "./joinCodes";
import { toWorkspace } from "./store";

/** In the order in which they joined. */
export async function listMembers(
  db: Db,
  workspace: WorkspaceRow,
): Promise<Member[]> {
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("users", "id", "userId")
    .select(["workspaceId", "userId", "displayName", "email", "joinedAt"])
    .where("workspaceId", "=", workspace.id)
    .orderBy("joinedAt")
    .orderBy("userId")
    .execute();
  return rows.map((row) => ({
    ...row,
    role: row.userId === workspace.ownerId ? "captain" : "member",
    joinedAt: new Date(row.joinedAt).toISOString(),
  }));
}

export function joinWorkspace(
  db: Db,
  userId: string,
  joinCode: string,
): Promise<Workspace> {
  return db.transaction().execute(async (trx) => {
    const workspace =
      couldBeJoinCode(joinCode) &&
      (await lockWorkspace(trx, "joinCode", joinCode));
    if (!workspace)
      throw new HttpError(
        404,
        "wrong_code",
        "No workspace has that code. Check it with your captain: it changes when a member is removed.",
      );
    await requireAccount(trx, userId);
    await trx
      .insertInto("memberships")
      .values({ workspaceId: workspace.id, userId, joinedAt: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return toWorkspace(workspace);
  });
}

/** A member leaves, or the captain removes one. A removal changes the code, which they still know. */
export function removeMember(
  db: Db,
  actor: Actor,
  userId: string,
): Promise<void> {
  return changeWorkspace(db, actor, async (trx, workspace) => {
    const leaving = userId === actor.userId;
    if (!leaving) requireCaptain(workspace, actor.userId);
    if (userId === workspace.ownerId)
      throw new HttpError(
        409,
        "captain_must_hand_over",
        "Make another member the captain before you leave, or delete the workspace.",
      );
    await trx
      .deleteFrom("memberships")
      .where("workspaceId", "=", workspace.id)
      .where("userId", "=", userId)
      .execute();
    // The code changes even if they left a moment before, or leaving first would be a way to keep it.
    if (!leaving)
      await trx
        .updateTable("workspaces")
        .set({ joinCode: await unusedJoinCode(trx) })
        .where("id", "=", workspace.id)
        .execute();
  });
}
