import { randomUUID } from "node:crypto";
import type {
  NewWorkspace,
  Workspace,
  WorkspacePatch,
} from "@toolbox/rules/api";
import { defaultSeasonId } from "@toolbox/rules/season";
import { lockAccount } from "../auth/sessions";
import type { Db, WorkspaceRow } from "../db/tables";
import { inTurn } from "../db/turns";
import { HttpError } from "../http/errors";
import { refreshTeamScouts } from "../records/teamScouts";
import {
  changeWorkspace,
  isMember,
  lockWorkspace,
  noAccess,
  requireCaptain,
  wasDeleted,
  type Actor,
} from "./access";
import { unusedJoinCode } from "./joinCodes";

const workspacesPerCaptain = 50;

export function toWorkspace({
  stamp,
  bytes,
  changedAt,
  createdAt,
  ...fields
}: WorkspaceRow): Workspace {
  return { ...fields, createdAt: new Date(createdAt).toISOString() };
}

async function requireSeason(db: Db, id: string): Promise<void> {
  const season = await db
    .selectFrom("seasons")
    .select("id")
    .where("id", "=", id)
    .executeTakeFirst();
  if (!season)
    throw new HttpError(
      422,
      "unknown_season",
      `seasonId: there is no season "${id}".`,
    );
}

export async function listWorkspaces(
  db: Db,
  userId: string,
): Promise<Workspace[]> {
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("workspaces", "id", "workspaceId")
    .selectAll("workspaces")
    .where("userId", "=", userId)
    .orderBy("joinedAt")
    .orderBy("id")
    .execute();
  return rows.map(toWorkspace);
}

/** Every change to a locked workspace's details or members ends here, so that its time is noted. */
export function updateWorkspace(
  trx: Db,
  id: string,
  fields: Partial<WorkspaceRow> = {},
): Promise<WorkspaceRow> {
  return trx
    .updateTable("workspaces")
    .set({ ...fields, changedAt: Date.now() })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createWorkspace(
  db: Db,
  ownerId: string,
  {
    id = randomUUID(),
    teamNumber,
    teamName,
    seasonId = defaultSeasonId,
  }: NewWorkspace,
): Promise<Workspace> {
  return inTurn(db, ownerId, async (trx) => {
    // First, so that a repeat on another instance waits for the original and then finds its workspace.
    await lockAccount(trx, ownerId);
    const existing = await lockWorkspace(trx, id);
    if (existing?.ownerId === ownerId) return toWorkspace(existing);
    await requireSeason(trx, seasonId);
    const captained = await trx
      .selectFrom("workspaces")
      .select("id")
      .where("ownerId", "=", ownerId)
      .execute();
    if (captained.length >= workspacesPerCaptain)
      throw new HttpError(
        422,
        "too_many_workspaces",
        `You can captain ${workspacesPerCaptain} workspaces. Delete one first.`,
      );
    const now = Date.now();
    const workspace = await trx
      .insertInto("workspaces")
      .values({
        id,
        teamNumber,
        teamName,
        joinCode: await unusedJoinCode(trx),
        ownerId,
        seasonId,
        createdAt: now,
        changedAt: now,
        stamp: now,
        bytes: 0,
      })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!workspace)
      throw new HttpError(
        409,
        "workspace_exists",
        "The server has this workspace. Ask its captain for the join code.",
      );
    // After the insert, which waits for a deletion that is under way.
    if (await wasDeleted(trx, id)) throw await noAccess(trx, id);
    await trx
      .insertInto("memberships")
      .values({ workspaceId: workspace.id, userId: ownerId, joinedAt: now })
      .execute();
    return toWorkspace(workspace);
  });
}

export function patchWorkspace(
  db: Db,
  actor: Actor,
  patch: WorkspacePatch,
): Promise<Workspace> {
  return changeWorkspace(db, actor, async (trx, workspace) => {
    requireCaptain(workspace, actor.userId);
    const {
      seasonId = workspace.seasonId,
      ownerId = workspace.ownerId,
      teamName,
      teamNumber,
    } = patch;
    await requireSeason(trx, seasonId);
    if (!(await isMember(trx, { ...actor, userId: ownerId })))
      throw new HttpError(
        422,
        "invalid",
        "ownerId: the new captain must be a member of this workspace.",
      );
    const updated = await updateWorkspace(trx, workspace.id, {
      seasonId,
      ownerId,
      teamName,
      teamNumber,
    });
    if (seasonId !== workspace.seasonId) await refreshTeamScouts(trx, updated);
    return toWorkspace(updated);
  });
}

export async function countBytes(
  trx: Db,
  workspaceId: string,
  added: number,
): Promise<void> {
  await trx
    .updateTable("workspaces")
    .set((row) => ({ bytes: row("bytes", "+", added) }))
    .where("id", "=", workspaceId)
    .execute();
}

export function requireRoom(
  workspace: WorkspaceRow,
  added: number,
  limit: number,
): void {
  if (added > 0 && workspace.bytes + added > limit)
    throw new HttpError(
      413,
      "storage_full",
      `This workspace has used its ${limit / 1e6} MB. Ask whoever runs the server to raise the limit.`,
    );
}
