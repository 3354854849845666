import { collectionOf, limits, type AnyRecord } from "../records";
import type { Offer } from "./bids";
import {
  inIdOrder,
  itemsIn,
  itemsMissingFrom,
  putBack,
  withoutId,
  withoutReusedIds,
  type Item,
} from "./items";
import { readUnit } from "./paths";
import type { Fields } from "./values";

type ListChange = { added: Item[]; removed: Item[] };

/**
 * A write adds the items that it holds and its writer didn't see, and erases those that its writer
 * saw and it lacks. A whole-record write counts as having seen them all.
 */
function listChange(
  { write, offered }: Offer,
  stored: AnyRecord | undefined,
  field: string,
  held: Item[],
): ListChange {
  const value = readUnit(offered, field) as Fields[];
  if (write.copy) return { added: itemsIn(value, held), removed: [] };
  const isLater = !stored || write.updatedAt > stored.updatedAt;
  const competes = write.base ? field in write.base || !stored : isLater;
  if (!competes || write[field] === undefined)
    return { added: [], removed: [] };

  const seen = write.base ? itemsIn(write.base[field], held) : held;
  // A whole list means its contents in their order, whatever ids they were read with.
  const listed = write.base
    ? withoutReusedIds(value, held)
    : value.map(withoutId);
  const sent = itemsIn(listed, write.base ? [...seen, ...held] : held);
  const erased = new Set(stored?.erased);
  // An id that the writer chose may be a retry, which must not undo a teammate's erasing.
  const mayBeRetry = new Set(listed);
  return {
    added: (stored ? itemsMissingFrom(seen, sent) : sent).map((item) =>
      isLater && !mayBeRetry.has(item) ? putBack(item, erased) : item,
    ),
    removed: itemsMissingFrom(sent, seen),
  };
}

/** The record's lists, and the ids erased from them, after a write. No item competes with another. */
export function mergeLists(
  offer: Offer,
  stored: AnyRecord | undefined,
): { fields: Fields; changed: boolean } {
  const { name, write, offered } = offer;
  const erased = new Set(stored?.erased);
  if (write.copy) for (const id of offered.erased ?? []) erased.add(id);
  const fields: Fields = {};
  let grew = false;
  for (const field of collectionOf(name).lists ?? []) {
    const held = itemsIn(stored && readUnit(stored, field));
    const { added, removed } = listChange(offer, stored, field, held);
    for (const { id } of itemsMissingFrom(added, removed)) erased.add(id);
    const items = inIdOrder([...held, ...added]).filter(
      ({ id }) => !erased.has(id),
    );
    grew ||= itemsMissingFrom(held, items).length > 0;
    fields[field] = items;
  }
  if (erased.size > 0)
    fields.erased = [...erased].slice(-limits.erasedPerRecord);
  return {
    fields,
    changed: grew || erased.size > (stored?.erased?.length ?? 0),
  };
}
