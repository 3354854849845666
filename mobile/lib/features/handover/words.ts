import type { Bundle } from "@toolbox/rules/handover";
import { collectionOf } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import type { Received } from "../../sync/types";

/** "3 entries, 1 pit record". */
export function describeBundle(bundle: Bundle): string {
  return Object.entries(bundle)
    .filter(([, records]) => records.length > 0)
    .map(([name, records]) =>
      counted(records.length, ...collectionOf(name).noun),
    )
    .join(", ");
}

export function describeReceived({
  added,
  updated,
  unchanged,
}: Received): string {
  // A line breaks only after a comma, so that no count is parted from its word.
  return `${added}\u00a0new, ${updated}\u00a0updated, ${unchanged}\u00a0already\u00a0here`;
}
