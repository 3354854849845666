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

/** After the server was restored from a backup: reads all that it has, and queues what it lacks. */
export async function recover(replica: Replica, deps: LinkDeps): Promise<void> {
  replica.show({ receiving: { done: 0 } });
  const pages: Page[] = [];
  let last: Page | undefined;
  do {
    const page: Page = await fetchPage(replica, deps, last?.changes.cursor);
    if (last && page.changes.epoch !== last.changes.epoch)
      return recover(replica, deps);
    pages.push((last = page));
    if (page.changes.more) showProgress(replica, page);
  } while (last.changes.more);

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
