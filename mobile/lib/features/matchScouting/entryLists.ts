import {
  compareMatches,
  matchLabel,
  type MatchScout,
} from "@toolbox/rules/records";
import { whyLeftOut } from "@toolbox/rules/stats";
import { search } from "@toolbox/rules/text";
import type { EntryFields } from "./formSchema";

/** "Void", "No-show" and the like. */
export function entryMark(entry: MatchScout): string | undefined {
  return whyLeftOut(entry) ?? (entry.noShow ? "No-show" : undefined);
}

/** The entries that hold every word of `query`, the latest match first. */
export function searchEntries(
  entries: readonly MatchScout[],
  query: string,
): MatchScout[] {
  return search(entries, query, (entry) => [
    matchLabel(entry),
    entry.teamNumber,
    entry.scoutName,
    entry.comments,
    entryMark(entry),
  ]).sort((a, b) => compareMatches(b, a) || a.teamNumber - b.teamNumber);
}

/** Of one competition's entries, the reports that count for the same robot in the same match. */
export function sameRobotReports(
  entries: readonly MatchScout[],
  fields: EntryFields,
): MatchScout[] {
  return entries.filter(
    (entry) =>
      entry.teamNumber === fields.teamNumber &&
      compareMatches(entry, fields) === 0 &&
      !whyLeftOut(entry),
  );
}
