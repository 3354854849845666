import { readRecord, writeForCopy } from "@toolbox/rules/merge";
import type { AnyRecord } from "@toolbox/rules/records";
import type { Copy } from "../replica/copies";
import type { Replica } from "../replica/replica";
import type { LinkDeps, WriteItem } from "../types";
import { fetchPage, showProgress, type Page } from "./page";
import { uploadItems } from "./photos";

/** Whether the copy held here has anything that the server's lacks. */
export function holdsMore(
  replica: Replica,
  { name, record: served }: Copy,
): boolean {
  const held = replica.copies.raw(name, served.id);
  if (!held) return false;
  if (held.syncedAt === served.syncedAt && held.updatedAt === served.updatedAt)
    return false;
  const [ours, theirs] = [
    replica.copies.get(name, served.id),
    readRecord(name, served),
  ];
  // Records that this app can't read can only be told apart by their stamps.
  if (!ours || !theirs) return (held.syncedAt ?? "") > (served.syncedAt ?? "");
  const result = replica.apply(
    name,
    served.id,
    theirs,
    writeForCopy(ours),
    true,
  );
  return !("changed" in result) || result.changed;
}

/** The pages of a recovery that was cut off. It goes on from them, or on a weak signal it might never end. */
const pagesSoFar = new WeakMap<Replica, Page[]>();

export function isRecovering(replica: Replica): boolean {
  return pagesSoFar.has(replica);
}

/** Adds the rest of what the server has to `pages`, all of one epoch, and resolves to the last page. */
async function fetchTheRest(
  replica: Replica,
  deps: LinkDeps,
  pages: Page[],
): Promise<Page> {
  for (;;) {
    const before = pages.at(-1)?.changes;
    if (!before) replica.show({ receiving: { done: 0 } });
    const page = await fetchPage(replica, deps, before?.cursor);
    if (before && page.changes.epoch !== before.epoch) {
      pages.length = 0;
      continue;
    }
    pages.push(page);
    if (!page.changes.more) return page;
    showProgress(replica, page);
  }
}

/** After the server was restored from a backup: reads all that it has, and queues what it lacks. */
export async function recover(replica: Replica, deps: LinkDeps): Promise<void> {
  const pages = pagesSoFar.get(replica) ?? [];
  pagesSoFar.set(replica, pages);
  const last = await fetchTheRest(replica, deps, pages);
  pagesSoFar.delete(replica);

  const { position } = last;
  const copies = pages.flatMap((page) => page.copies);
  const keyOf = ({ name, record }: Copy): string => `${name}/${record.id}`;
  const served = new Map(copies.map((copy) => [keyOf(copy), copy]));
  await replica.inTurn(() => {
    const lacking = replica.copies.all().filter((held) => {
      const theirs = served.get(keyOf(held));
      return !theirs || holdsMore(replica, theirs);
    });
    const writes = lacking.map(({ name, record }): WriteItem => ({
      kind: "write",
      key: replica.newKey("first"),
      name,
      id: record.id,
      write: writeForCopy(record as AnyRecord),
    }));
    const uploads = uploadItems(
      replica,
      pages.flatMap((page) => page.uploads),
    );
    return replica.storeSynced({
      enqueue: [...writes, ...uploads],
      copies,
      position,
    });
  });
  showProgress(replica, last);
  deps.onChanges(last.changes);
}
