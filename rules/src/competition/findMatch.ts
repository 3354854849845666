import { findLineupMatch, matchRefOf } from "../lineup/lookups";
import type { HeldRecords, MatchRecord } from "../records";
import { matchesAt } from "./contents";
import { competitionsById } from "./merged";

/** The match that an id stands for, as its competition shows it. Merging competitions changes a match's id. */
export function findMatch(
  held: Pick<HeldRecords, "competitions" | "matches">,
  id: string | undefined,
): MatchRecord | undefined {
  if (!id) return undefined;
  const stored = held.matches.get(id);
  if (stored)
    return findLineupMatch(matchesAt(held, stored), matchRefOf(stored));
  // After a merge, a match shows under an id that no record has until someone changes it.
  return [...competitionsById(held.competitions).values()]
    .flatMap(({ id: competitionId, seasonId }) =>
      matchesAt(held, { seasonId, competitionId }),
    )
    .find((match) => match.id === id);
}
