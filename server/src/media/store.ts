import type { Db } from "../db/tables";
import { changeWorkspace, type Actor } from "../workspaces/access";
import { countBytes, requireRoom } from "../workspaces/store";

/** Ids belong to a workspace, so nobody can take or probe another team's. The first upload stays. */
export function storePhoto(
  db: Db,
  actor: Actor,
  { id, image }: { id: string; image: Buffer },
  workspaceBytes: number,
): Promise<void> {
  return changeWorkspace(db, actor, async (trx, workspace) => {
    const added = await trx
      .insertInto("media")
      .values({
        workspaceId: workspace.id,
        id,
        createdAt: Date.now(),
        bytes: image.length,
        image,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("bytes")
      .executeTakeFirst();
    if (!added) return;
    requireRoom(workspace, added.bytes, workspaceBytes);
    await countBytes(trx, workspace.id, added.bytes);
  });
}

/** The photo with this id in any of the user's workspaces. */
export async function findPhoto(
  db: Db,
  userId: string,
  id: string,
): Promise<Buffer | undefined> {
  const photo = await db
    .selectFrom("memberships")
    .innerJoin("media", "media.workspaceId", "memberships.workspaceId")
    .select("image")
    .where("userId", "=", userId)
    .where("id", "=", id)
    .orderBy("createdAt")
    .limit(1)
    .executeTakeFirst();
  return photo?.image;
}
