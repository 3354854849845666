import type { CollectionName } from "@toolbox/rules/records";
import type { ServedChanges } from "../../api/served";
import type { Copy } from "../replica/copies";
import type { Replica } from "../replica/replica";
import type { LinkDeps, Position } from "../types";
import { photosToUpload, type Upload } from "./photos";

/** A smaller change in the clocks' difference is not worth a write. */
const offsetToleranceMs = 2000;

/** One reply of `/changes`, and what this phone makes of it. */
export type Page = {
  changes: ServedChanges;
  copies: Copy[];
  uploads: Upload[];
  /** Where the phone is once it has stored the page. */
  position: Position;
};

export async function fetchPage(
  replica: Replica,
  deps: LinkDeps,
  since: string | undefined,
): Promise<Page> {
  const { now, workspaceId } = replica.deps;
  const { queue: queuedBefore } = replica.store.getState();
  const asked = now();
  const changes = await deps.api.changes(workspaceId, since);
  const { cursor, epoch, items } = changes;

  // The server read its clock at some moment during the call, which can take a minute on a weak signal.
  const { offset: known, damaged } = replica.position;
  const serverTime = Date.parse(changes.serverTime);
  const nearest = Math.min(
    Math.max(known, serverTime - now()),
    serverTime - asked,
  );
  const offset =
    Math.abs(nearest - known) > offsetToleranceMs ? nearest : known;

  return {
    changes,
    copies: Object.entries(items).flatMap(([name, records]) =>
      records.map((record) => ({ name: name as CollectionName, record })),
    ),
    uploads: await photosToUpload(replica, deps, changes, queuedBefore),
    position: { cursor, epoch, offset, damaged },
  };
}

/** Counts a page towards the progress that the screens show. */
export function showProgress(
  replica: Replica,
  { changes, copies }: Page,
): void {
  const done = (replica.store.getState().receiving?.done ?? 0) + copies.length;
  replica.publish({
    receiving: changes.more ? { done, left: changes.left } : undefined,
  });
}
