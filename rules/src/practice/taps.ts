import type { ScoreSheet } from "../records";
import { maxOf, type Counts } from "../scoring";
import type { ScoringElement } from "../season";

export type PracticeTap = NonNullable<ScoreSheet["taps"]>[number];

export function countsAfter(taps: readonly PracticeTap[]): Counts {
  return Object.fromEntries(taps.map(({ key, value }) => [key, value]));
}

/** The tap that moves an element's count by one. There is none past 0 or its maximum. */
export function tapFor(
  counts: Counts,
  element: ScoringElement,
  by: 1 | -1,
  elapsed: number,
): PracticeTap | undefined {
  const { key } = element;
  const value = (counts[key] ?? 0) + by;
  if (value < 0 || value > maxOf(element)) return undefined;
  return { t: Math.floor(elapsed * 10) / 10, key, value };
}
