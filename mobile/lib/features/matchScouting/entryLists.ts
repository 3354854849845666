import {
  compareMatches,
  matchLabel,
  type MatchScout,
} from "@toolbox/rules/records";
import { whyLeftOut } from "@toolbox/rules/stats";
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
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  const textOf = (entry: MatchScout): string =>
    [
      matchLabel(entry),
      entry.teamNumber,
      entry.scoutName,
      entry.comments,
      entryMark(entry),
    ]
      .join(" ")
      .toLowerCase();
  return entries
    .filter((entry) => words.every((word) => textOf(entry).includes(word)))
    .sort((a, b) => compareMatches(b, a) || a.teamNumber - b.teamNumber);
}

/** The reports that count for the same robot in the same match. */
export function sameRobotReports(
  entries: readonly MatchScout[],
  fields: EntryFields,
): MatchScout[] {
  return entries.filter(
    (entry) =>
      entry.teamNumber === fields.teamNumber &&
      entry.competitionId === fields.competitionId &&
      compareMatches(entry, fields) === 0 &&
      !whyLeftOut(entry),
  );
}
