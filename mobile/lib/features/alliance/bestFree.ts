import { isRanked, selectionOf } from "../playoffs";
import { isFree, type Candidate } from "./candidates";
import { columnKeys, sortedBy } from "./columns";
import type { PickListState } from "./usePickList";

/** The teams that we would invite, best first: the shortlist, then the others that anything is known of. */
export function bestFree(list: PickListState): Candidate[] {
  const { figures, columns, candidates, shortlist, partners, isRated } = list;
  const { inviting, setUp } = selectionOf(figures);
  const { withUs, rating, rank } = columnKeys;
  // Until the estimates are there, any order of the others would change under the finger.
  const known = setUp.order.filter(
    (team) => partners && (isRated(team) || isRanked(figures, team)),
  );
  const others = sortedBy(columns, [withUs, rating, rank], known).flatMap(
    (team) => candidates.get(team) ?? [],
  );
  return [...new Set([...shortlist, ...others])].filter(
    (candidate) => isFree(candidate) && !inviting.includes(candidate.team),
  );
}
