import type { Member, Workspace } from "@toolbox/rules/api";
import { lockAccount } from "../auth/sessions";
import type { Db, WorkspaceRow } from "../db/tables";
import { inTurn } from "../db/turns";
import { HttpError } from "../http/errors";
import {
  changeWorkspace,
  lockWorkspace,
  requireCaptain,
  type Actor,
} from "./access";
import { couldBeJoinCode, unusedJoinCode } from "./joinCodes";
import { toWorkspace, updateWorkspace } from "./store";

/** In the order in which they joined. */
export async function listMembers(
  db: Db,
  workspace: Pick<WorkspaceRow, "id" | "ownerId">,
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

const wrongCode = (): HttpError =>
  new HttpError(
    404,
    "wrong_code",
    "No workspace has that code. Check it with your captain: it may have changed.",
  );

export async function joinWorkspace(
  db: Db,
  userId: string,
  joinCode: string,
): Promise<Workspace> {
  if (!couldBeJoinCode(joinCode)) throw wrongCode();
  const { id } = await db
    .selectFrom("workspaces")
    .select("id")
    .where("joinCode", "=", joinCode)
    .executeTakeFirstOrThrow(wrongCode);
  return inTurn(db, id, async (trx) => {
    const workspace = await lockWorkspace(trx, id);
    if (workspace?.joinCode !== joinCode) throw wrongCode();
    await lockAccount(trx, userId);
    await trx
      .insertInto("memberships")
      .values({ workspaceId: workspace.id, userId, joinedAt: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return toWorkspace(await updateWorkspace(trx, id));
  });
}

/** The old code stops working. Those who have joined stay. */
export function renewJoinCode(db: Db, actor: Actor): Promise<Workspace> {
  return changeWorkspace(db, actor, async (trx, workspace) => {
    requireCaptain(workspace, actor.userId);
    const joinCode = await unusedJoinCode(trx);
    return toWorkspace(await updateWorkspace(trx, workspace.id, { joinCode }));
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
    const joinCode = leaving ? workspace.joinCode : await unusedJoinCode(trx);
    await updateWorkspace(trx, workspace.id, { joinCode });
  });
}
