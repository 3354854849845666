import type { AnyRecord, Conflict } from "@toolbox/rules/records";

/** By unit, not by age: "Use other" makes a new clash, whose card must stay under the finger. */
export function clashesInOrder({ conflicts = [] }: AnyRecord): Conflict[] {
  return [...conflicts].sort((a, b) => a.field.localeCompare(b.field));
}
