import { sameValue } from "@toolbox/rules/merge";
import type { Replica } from "../replica/replica";
import type { LinkDeps } from "../types";
import { fetchPage, showProgress, type Page } from "./page";
import { uploadItems } from "./photos";
import { isRecovering, recover } from "./recover";

/** The server has a good copy of a record that was damaged here. Which one it is can't be read, so all are fetched, once. */
async function refetchDamaged(replica: Replica): Promise<void> {
  const { position, damaged } = replica;
  const known = position.damaged ?? 0;
  if (damaged.records === known) return;
  await replica.storeSynced({
    position: {
      ...position,
      cursor: damaged.records > known ? undefined : position.cursor,
      damaged: damaged.records || undefined,
    },
  });
}

async function storePage(replica: Replica, page: Page): Promise<void> {
  // The reply to a save can overtake a page that holds the record as it was before.
  const copies = page.copies.filter(
    ({ name, record }) =>
      (record.syncedAt ?? "") >
        (replica.copies.raw(name, record.id)?.syncedAt ?? "") ||
      !replica.copies.get(name, record.id),
  );
  const enqueue = uploadItems(replica, page.uploads);
  const { position } = page;
  if (
    copies.length + enqueue.length > 0 ||
    !sameValue(position, replica.position)
  )
    await replica.storeSynced({ copies, enqueue, position });
  if (page.changes.more) return;
  // The phone's migration made these, and the server's has not: its line-up had moved on.
  const dropCopies = replica.copies.unconfirmed();
  if (dropCopies.length > 0) await replica.storeSynced({ dropCopies });
}

/** Fetches and stores everything that has changed on the server, a page at a time. */
export async function pull(replica: Replica, deps: LinkDeps): Promise<void> {
  if (isRecovering(replica)) return recover(replica, deps);
  await replica.inTurn(() => refetchDamaged(replica));
  if (replica.position.cursor === undefined)
    replica.show({ receiving: { done: 0 } });
  for (;;) {
    const { cursor, epoch } = replica.position;
    const page = await fetchPage(replica, deps, cursor);
    // With no epoch, copies that are held all the same may be from any.
    if (
      epoch === undefined
        ? replica.position.epoch === undefined &&
          replica.copies.all().length > 0
        : page.changes.epoch !== epoch
    )
      return recover(replica, deps);
    const stored = await replica.inTurn(async () => {
      // Another tab has pulled meanwhile, and its copies may be newer than these.
      const { position } = replica;
      if (position.cursor !== cursor || position.epoch !== epoch) return false;
      await storePage(replica, page);
      return true;
    });
    if (!stored) continue;
    showProgress(replica, page);
    deps.onChanges(page.changes);
    if (!page.changes.more) return;
  }
}
