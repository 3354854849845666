export function sumOf<Item>(
  items: readonly Item[],
  value: (item: Item) => number,
): number {
  let sum = 0;
  // Without a JIT, an index is several times as fast as an iterator.
  for (let at = 0; at < items.length; at++) sum += value(items[at]!);
  return sum;
}

/** 0 for no items. */
export function averageOf<Item>(
  items: readonly Item[],
  value: (item: Item) => number,
): number {
  return items.length === 0 ? 0 : sumOf(items, value) / items.length;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** To four decimals, which hides the last digits in which JavaScript engines differ. */
export function tidy(value: number): number {
  return Math.round(value * 1e4) / 1e4 + 0;
}

/**
 * The chance that an outcome ends above a mark which its mean exceeds by `deviations` standard
 * deviations. The curve is logistic, since upsets are more common than the normal curve says.
 */
export function chanceAbove(deviations: number): number {
  return 1 / (1 + Math.exp((-Math.PI / Math.sqrt(3)) * deviations));
}

/** "68%". Nothing that is still to be played is called certain. */
export function chanceText(chance: number): string {
  return `${clamp(Math.round(chance * 100), 1, 99)}%`;
}
