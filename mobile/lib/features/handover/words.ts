import type { Bundle } from "@toolbox/rules/handover";
import { collectionNames, type CollectionName } from "@toolbox/rules/records";
import { counted } from "../../components/counted";
import type { Received } from "../../sync/types";

const nouns: Record<CollectionName, [string, string]> = {
  "match-scouts": ["entry", "entries"],
  "score-sheets": ["score sheet", "score sheets"],
  "team-scouts": ["pit record", "pit records"],
  plans: ["plan", "plans"],
  "scheduled-matches": ["scheduled match", "scheduled matches"],
  competitions: ["competition", "competitions"],
};

/** "3 entries, 1 pit record". */
export function describeBundle(bundle: Bundle): string {
  return collectionNames
    .flatMap((name) => {
      const count = bundle[name]?.length;
      return count ? counted(count, ...nouns[name]) : [];
    })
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
