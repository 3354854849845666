/** A list after one item's box is ticked or unticked. It is sorted, so two people's equal choices never clash. */
export function ticked<Item extends string | number>(
  list: readonly Item[],
  item: Item,
  on: boolean,
): Item[] {
  const others = list.filter((other) => other !== item);
  return on ? [...others, item].sort() : others;
}
