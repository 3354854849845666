import type { Match, MatchResult, Side } from "./match";
import { alliances, type Alliance } from "./names";

/** Whether a result is of an abandoned play, going by when it and the replay's mark were `written`. */
export function isVoidResult(
  { replayedAt, abandonedUntil }: Pick<Match, "replayedAt" | "abandonedUntil">,
  written: { result?: string; replayedAt?: string },
): boolean {
  const { result: entered, replayedAt: marked } = written;
  if (!replayedAt || !entered) return false;
  // A phone whose clock runs fast must not void the results that are entered after its mark.
  if (marked && entered > marked) return false;
  return [replayedAt, abandonedUntil].some(
    (time) => time && Date.parse(entered) < Date.parse(time),
  );
}

export function sameTotals(a: MatchResult, b: MatchResult): boolean {
  return alliances.every((alliance) => a[alliance].total === b[alliance].total);
}

/** `result`, with the details that it lacks taken from another account of the same totals. */
export function fullerResult(
  result: MatchResult,
  other: MatchResult | undefined,
): MatchResult {
  if (!other || !sameTotals(result, other)) return result;
  const side = (alliance: Alliance): Side => {
    const [own, theirs] = [result[alliance], other[alliance]];
    return {
      ...theirs,
      ...own,
      ...(theirs.tiebreaks && {
        tiebreaks: { ...theirs.tiebreaks, ...own.tiebreaks },
      }),
    };
  };
  return { ...other, ...result, red: side("red"), blue: side("blue") };
}
