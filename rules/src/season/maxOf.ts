import type { ScoringElement } from "./schema";

/** No real match comes near this; it bounds a counter that has no maximum of its own. */
const largestCount = 999;

export function maxOf(element: ScoringElement): number {
  if (typeof element.points !== "number")
    return Object.keys(element.points).length - 1;
  return element.kind === "toggle" ? 1 : (element.max ?? largestCount);
}
