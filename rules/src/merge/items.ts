import { itemIdPattern } from "../records";
import { canonical, isFields, type Fields } from "./values";

// An item's id is its place in the list and a hash of its content. Sorting by id therefore gives
// one order everywhere, and every device gives the same id to an item that came without one.

export type Item = Fields & { id: string };

const radix = 36;
const [placeDigits, hashDigits] = [4, 7];
/** What an id adds to an item's JSON. */
export const itemIdBytes = '"id":"-",'.length + placeDigits + hashDigits;

function digits(value: number, length: number): string {
  return value.toString(radix).padStart(length, "0");
}

/** FNV-1a. It only has to tell apart the items that people add at the same place. */
function hash(text: string): string {
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++)
    sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return digits(sum >>> 0, hashDigits);
}

function hasId(item: Fields): item is Item {
  return typeof item.id === "string" && itemIdPattern.test(item.id);
}

export const withoutId = ({ id, ...content }: Fields): Fields => content;
const contentOf = (item: Fields): string => canonical(withoutId(item));

function idAfter(previous: string, content: string): string {
  const place = previous ? parseInt(previous, radix) + 1 : 0;
  return `${digits(Math.min(place, radix ** placeDigits - 1), placeDigits)}-${hash(content)}`;
}

/** Gives an id to each item that lacks one: that of an equal item among `known`, or else a new one. */
export function withItemIds<Listed extends Fields>(
  items: readonly Listed[],
  known: readonly Item[] = [],
): (Listed & Item)[] {
  if (items.every(hasId)) return items as (Listed & Item)[];
  const idsByContent = new Map<string, string[]>();
  for (const item of known) {
    const content = contentOf(item);
    if (!idsByContent.has(content)) idsByContent.set(content, []);
    idsByContent.get(content)?.push(item.id);
  }
  let previous = "";
  return items.map((item) => {
    if (hasId(item)) {
      previous = item.id;
      return item;
    }
    const content = contentOf(item);
    const equal = idsByContent.get(content)?.find((id) => id > previous);
    previous = equal ?? idAfter(previous, content);
    return { ...item, id: previous };
  });
}

/** The items of a field's value, which may not have been checked yet. */
export function itemsIn(value: unknown, known?: readonly Item[]): Item[] {
  return Array.isArray(value) ? withItemIds(value.filter(isFields), known) : [];
}

/** Items are never edited, so one that has a known item's id and other content is new, and needs its own. */
export function withoutReusedIds(
  items: readonly Fields[],
  known: readonly Item[],
): Fields[] {
  const byId = new Map<unknown, Item>(known.map((item) => [item.id, item]));
  return items.map((item) => {
    const owner = byId.get(item.id);
    return owner && contentOf(owner) !== contentOf(item)
      ? withoutId(item)
      : item;
  });
}

/** Of two items with one id, the first is kept. */
export function inIdOrder(items: readonly Item[]): Item[] {
  const byId = new Map([...items].reverse().map((item) => [item.id, item]));
  return [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

export function itemsMissingFrom(
  others: readonly Item[],
  items: readonly Item[],
): Item[] {
  const ids = new Set(others.map(({ id }) => id));
  return items.filter(({ id }) => !ids.has(id));
}

/** An erased id stays erased, so an item that is put back on purpose gets another id at the same place. */
export function putBack(item: Item, erased: ReadonlySet<string>): Item {
  let { id } = item;
  for (let attempt = 0; erased.has(id); attempt++)
    id = `${id.slice(0, placeDigits)}-${hash(`${item.id}${attempt}`)}`;
  return id === item.id ? item : { ...item, id };
}
