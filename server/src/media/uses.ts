import { setImmediate } from "node:timers/promises";
import { photosOf } from "@toolbox/rules/records";
import { dayMs } from "../auth/sessions";
import type { Db } from "../db/tables";
import { inTurn } from "../db/turns";
import { recordOf, type RecordRow } from "../records/rows";
import { lockWorkspace } from "../workspaces/access";
import { countBytes } from "../workspaces/store";

/** Time for a write that refers to an unused photo to arrive from a phone that is offline. */
const unusedPhotoLifeMs = 30 * dayMs;

function photosIn(rows: Pick<RecordRow, "collection" | "body">[]): Set<string> {
  return new Set(
    rows
      .filter(({ collection }) => collection === "team-scouts")
      .flatMap((row) => photosOf(recordOf(row))),
  );
}

/** The photos that these records refer to and the workspace lacks, if there are any. */
export async function missingPhotos(
  db: Db,
  workspaceId: string,
  rows: Pick<RecordRow, "collection" | "body">[],
): Promise<string[] | undefined> {
  const wanted = photosIn(rows);
  if (wanted.size === 0) return undefined;
  const held = await db
    .selectFrom("media")
    .select("id")
    .where("workspaceId", "=", workspaceId)
    .execute();
  for (const { id } of held) wanted.delete(id);
  return wanted.size > 0 ? [...wanted] : undefined;
}

/** The workspace is locked, so no write can take up a photo while it is being judged. */
async function pruneWorkspace(
  trx: Db,
  workspaceId: string,
  now: number,
): Promise<void> {
  if (!(await lockWorkspace(trx, workspaceId))) return;
  const used = photosIn(
    await trx
      .selectFrom("records")
      .select(["collection", "body"])
      .where("workspaceId", "=", workspaceId)
      .where("collection", "=", "team-scouts")
      .execute(),
  );
  const photos = await trx
    .selectFrom("media")
    .leftJoin("unusedPhotos", (join) =>
      join
        .onRef("unusedPhotos.workspaceId", "=", "media.workspaceId")
        .onRef("unusedPhotos.id", "=", "media.id"),
    )
    .select(["media.id", "bytes", "since"])
    .where("media.workspaceId", "=", workspaceId)
    .execute();
  const remove = (table: "media" | "unusedPhotos", id: string) =>
    trx
      .deleteFrom(table)
      .where("workspaceId", "=", workspaceId)
      .where("id", "=", id)
      .execute();
  for (const { id, bytes, since } of photos) {
    if (used.has(id)) {
      if (since !== null) await remove("unusedPhotos", id);
    } else if (since === null) {
      await trx
        .insertInto("unusedPhotos")
        .values({ workspaceId, id, since: now })
        .execute();
    } else if (since < now - unusedPhotoLifeMs) {
      await remove("media", id);
      await countBytes(trx, workspaceId, -bytes);
    }
  }
}

/** Notes the photos that no record refers to, and deletes those that have long been so. */
export async function prunePhotos(db: Db, now: number): Promise<void> {
  const workspaces = await db
    .selectFrom("media")
    .select("workspaceId")
    .distinct()
    .execute();
  for (const { workspaceId } of workspaces) {
    await inTurn(db, workspaceId, (trx) =>
      pruneWorkspace(trx, workspaceId, now),
    );
    // SQLite's calls never yield, and requests are waiting.
    await setImmediate();
  }
}
