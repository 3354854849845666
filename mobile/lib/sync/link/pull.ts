import type { Changes } from "@toolbox/rules/api";
import { writeForCopy } from "@toolbox/rules/merge";
import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { queuePhotos, wantedPhotos } from "../photos";
import type { Copy, Replica } from "../replica/replica";
import type { EngineDeps, WriteItem } from "../types";

/** A smaller change in the clocks' difference is network delay, and not worth a write. */
const offsetToleranceMs = 2000;

function copiesIn({ items }: Changes): Copy[] {
  return collectionNames.flatMap((name) =>
    (items[name] ?? []).map((record) => ({ name, record })),
  );
}

/** Whether the copy held here has anything that the server's lacks. */
export function holdsMore(
  replica: Replica,
  name: CollectionName,
  id: string,
  theirs: AnyRecord | undefined,
): boolean {
  const held = replica.copies[name].get(id);
  if (!held) return false;
  if (!theirs) return true;
  if (held.syncedAt === theirs.syncedAt && held.updatedAt === theirs.updatedAt)
    return false;
  const result = replica.apply(name, id, theirs, writeForCopy(held));
  return !("changed" in result) || result.changed;
}

/** Records first, so that a crash between the two only repeats a page. */
async function storePage(
  replica: Replica,
  copies: Copy[],
  page: Changes,
  offset: number,
): Promise<void> {
  const { cursor, epoch } = page;
  const was = replica.position;
  await replica.storeCopies(copies);
  if (
    cursor !== was.cursor ||
    epoch !== was.epoch ||
    was.ended ||
    Math.abs(offset - was.offset) > offsetToleranceMs
  )
    await replica.storePosition({ cursor, epoch, offset });
  replica.publish();
}

/** After the server was restored from a backup: read all that it has, and queue what it lacks. */
async function recover(replica: Replica, deps: EngineDeps): Promise<void> {
  let page = await deps.api.changes(deps.workspaceId);
  const { epoch } = page;
  const copies = copiesIn(page);
  const uploads = await wantedPhotos(replica, deps, page);
  while (page.more) {
    page = await deps.api.changes(deps.workspaceId, page.cursor);
    if (page.epoch !== epoch) return recover(replica, deps);
    copies.push(...copiesIn(page));
    uploads.push(...(await wantedPhotos(replica, deps, page)));
  }
  const offset = Date.parse(page.serverTime) - deps.now();
  const theirs = new Map(
    copies.map(({ name, record }) => [`${name}/${record.id}`, record]),
  );
  await replica.inTurn(async () => {
    const lacking: WriteItem[] = [];
    for (const name of collectionNames)
      for (const [id, held] of replica.copies[name])
        if (holdsMore(replica, name, id, theirs.get(`${name}/${id}`)))
          lacking.push({
            kind: "write",
            key: replica.newKey("first"),
            name,
            id,
            write: writeForCopy(held),
          });
    await replica.enqueue(lacking);
    await queuePhotos(replica, uploads);
    await storePage(replica, copies, page, offset);
  });
  deps.onChanges(page);
}

export async function pull(
  replica: Replica,
  deps: EngineDeps,
): Promise<"current" | "recovered"> {
  for (;;) {
    const { cursor, epoch } = replica.position;
    const page = await deps.api.changes(deps.workspaceId, cursor);
    if (epoch !== undefined && page.epoch !== epoch) {
      await recover(replica, deps);
      return "recovered";
    }
    const offset = Date.parse(page.serverTime) - deps.now();
    const uploads = await wantedPhotos(replica, deps, page);
    const stored = await replica.inTurn(async () => {
      // Another tab has pulled meanwhile, and its copies may be newer than these.
      const { position } = replica;
      if (position.cursor !== cursor || position.epoch !== epoch) return false;
      const fresh = copiesIn(page).filter(
        ({ name, record }) =>
          replica.copies[name].get(record.id)?.syncedAt !== record.syncedAt,
      );
      await queuePhotos(replica, uploads);
      await storePage(replica, fresh, page, offset);
      return true;
    });
    if (!stored) continue;
    deps.onChanges(page);
    if (!page.more) return "current";
  }
}
