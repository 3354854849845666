import {
  isTooFarAhead,
  readUnit,
  sameValue,
  withUnits,
  type Write,
} from "@toolbox/rules/merge";
import { collectionOf, type CollectionName } from "@toolbox/rules/records";
import type { QueueItem } from "../types";
import type { Batch } from "./batch";
import { replacedBy, replacing } from "./writes";

export function addRetry(batch: Batch, item: QueueItem): void {
  const now = batch.replica.serverNow();
  const next = { ...item, problem: undefined };
  // A time that the server can never accept was never stored there, so it is safe to replace.
  if (
    next.kind === "write" &&
    !next.write.copy &&
    isTooFarAhead(next.write, now)
  )
    next.write = {
      ...next.write,
      createdAt: undefined,
      updatedAt: new Date(now).toISOString(),
    };
  batch.added.add(next);
}

/** `earlier` without the list items that `later` erases. */
function withoutErased(
  name: CollectionName,
  earlier: Write,
  later: Write,
): Write {
  const erased = (collectionOf(name).lists ?? [])
    .filter((list) => list in earlier)
    .flatMap((list) =>
      ((later.base?.[list] ?? []) as { id: string }[]).map(
        ({ id }) => [`${list}#${id}`, null] as const,
      ),
    );
  return withUnits(earlier, erased);
}

/**
 * A new write may correct one that the server refused. So the refused write, and those held up behind
 * it, give up the values that the new one knowingly replaces, and are tried again. They stay apart
 * from it, so that either can be discarded alone. Returns the new write, as it is to be queued.
 */
export function takeOverFromRefused(
  batch: Batch,
  name: CollectionName,
  id: string,
  write: Write,
): Write {
  const own = batch.writesOf(name, id).filter((item) => !item.write.copy);
  const first = own.findIndex((item) => item.problem !== undefined);
  if (first < 0) return write;
  const replaced = replacedBy(name, write);
  const taking = new Set(replaced.keys());
  taking.delete("deleted");
  for (const item of own.slice(first).reverse()) {
    const earlier = replacedBy(name, item.write);
    for (const [path, seen] of earlier) {
      if (!sameValue(readUnit(item.write, path), replaced.get(path)))
        taking.delete(path);
      if (!taking.has(path)) continue;
      replaced.set(path, seen);
      earlier.delete(path);
    }
    // The new values go along without competing, since a new record can't be made without some of them.
    const corrected = withUnits(
      withoutErased(name, item.write, write),
      [...taking].map((path) => [path, readUnit(write, path)]),
    );
    addRetry(batch, { ...item, write: replacing(name, corrected, earlier) });
  }
  return replacing(name, write, replaced);
}
