import type { Account, AccountFate, Member } from "@toolbox/rules/api";
import { readEpoch } from "../db/epoch";
import type { Db, WorkspaceRow } from "../db/tables";
import { inTurn } from "../db/turns";
import { lockWorkspace } from "../workspaces/access";
import { eraseWorkspace } from "../workspaces/deletion";
import { listMembers } from "../workspaces/members";
import { listWorkspaces, updateWorkspace } from "../workspaces/store";
import { endSessions, lockAccount } from "./sessions";

/** Who takes over from a captain whose account is deleted: the longest-standing member. */
async function nextCaptainOf(
  db: Db,
  workspace: Pick<WorkspaceRow, "id" | "ownerId">,
): Promise<Member | undefined> {
  return (await listMembers(db, workspace)).find(
    ({ role }) => role === "member",
  );
}

export async function listCaptaincies(
  db: Db,
  userId: string,
): Promise<Account["captainOf"]> {
  const captainOf: Account["captainOf"] = [];
  for (const workspace of await listWorkspaces(db, userId))
    if (workspace.ownerId === userId)
      captainOf.push({
        workspace,
        nextCaptain: await nextCaptainOf(db, workspace),
      });
  return captainOf;
}

/** For a phone whose user can no longer sign in. An id is random and tells nothing of its person, so anyone may ask. */
export async function fateOfAccount(
  db: Db,
  userId: string,
): Promise<AccountFate> {
  const known = await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .unionAll(
      db.selectFrom("deletedUsers").select("id").where("id", "=", userId),
    )
    .executeTakeFirst();
  return { lost: !known, epoch: await readEpoch(db) };
}

/** The team keeps what the user recorded. A workspace is deleted only if nobody else is in it. */
export function deleteAccount(db: Db, userId: string): Promise<void> {
  return inTurn(db, userId, async (trx) => {
    await lockAccount(trx, userId);
    // Even those that they don't captain, or someone could hand them one half-way through.
    for (const { id } of await listWorkspaces(trx, userId)) {
      const workspace = await lockWorkspace(trx, id);
      if (workspace?.ownerId !== userId) continue;
      const next = await nextCaptainOf(trx, workspace);
      if (next) await updateWorkspace(trx, id, { ownerId: next.userId });
      else await eraseWorkspace(trx, workspace);
    }
    await endSessions(trx, "accountDeleted", (session) =>
      session("userId", "=", userId),
    );
    await trx.deleteFrom("users").where("id", "=", userId).execute();
    await trx.insertInto("deletedUsers").values({ id: userId }).execute();
  });
}
