import { isRanked, selectionOf } from "../playoffs";
import { isFree, type Candidate } from "./candidates";
import { columnKeys, sortedBy } from "./columns";
import type { PickListState } from "./usePickList";

/** The teams that we would invite, best first: the shortlist, then the others that anything is known of. */
export function bestFree(list: PickListState): Candidate[] {
  const { figures, columns, candidates, shortlist, partners } = list;
  const { turn, isKnownLead, ...selection } = selectionOf(figures);
  const invitable =
    turn?.round === 1 && !isKnownLead(turn.lead)
      ? [turn.lead, ...selection.invitable]
      : selection.invitable;
  const { withUs, rating, rank } = columnKeys;
  // Until the estimates are there, any order of the others would change under the finger.
  const known = invitable.filter(
    (team) => partners && (figures.isKnown(team) || isRanked(figures, team)),
  );
  const others = sortedBy(columns, [withUs, rating, rank], known).flatMap(
    (team) => candidates.get(team) ?? [],
  );
  return [...new Set([...shortlist, ...others])].filter(
    (candidate) => isFree(candidate) && invitable.includes(candidate.team),
  );
}
