import { limits, type MatchRecord, type MatchResult } from "../records";
import { resultSchema } from "../records/match";
import { fullerResult, isVoidResult } from "../records/results";
import type { Stamps } from "./stamps";
import { sameValue, type Fields } from "./values";

/** People tick bonuses and teams in any order. */
function withListsSorted(result: MatchResult): unknown {
  return JSON.parse(JSON.stringify(result), (_key, value: unknown) =>
    Array.isArray(value) ? value.sort() : value,
  );
}

/** Whether two results are equal in every figure that both give. */
function agree(a: MatchResult, b: MatchResult): boolean {
  return sameValue(
    withListsSorted(fullerResult(a, b)),
    withListsSorted(fullerResult(b, a)),
  );
}

/**
 * A merged match without the clashes that need nobody's decision. Another account of the same result
 * adds its details, and the result of an abandoned play is dropped.
 */
export function withResultsJoined(fields: Fields, stamps: Stamps): Fields {
  const match = fields as MatchRecord;
  if (!match.conflicts) return fields;
  let { result, settled } = match;
  const replayedAt = stamps.get("replayedAt")?.at;
  const conflicts = match.conflicts.filter(({ id, field, value, at }) => {
    if (field !== "result" || !resultSchema.safeParse(value).success)
      return true;
    const other = value as MatchResult;
    if (isVoidResult(match, { result: at, replayedAt })) return false;
    if (!result || !agree(result, other)) return true;
    result = fullerResult(result, other);
    // One with the winner's own time is the winner as another device joined it, which others may still need.
    if (at !== stamps.get("result")?.at)
      settled = [...(settled ?? []), id].slice(-limits.conflictsPerRecord);
    return false;
  });
  return {
    ...fields,
    result,
    settled,
    conflicts: conflicts.length > 0 ? conflicts : null,
  };
}
