import { findCompetition } from "@toolbox/rules/competition";
import { listRecords, type Bundle } from "@toolbox/rules/handover";
import {
  collectionOf,
  type AnyRecord,
  type HeldRecords,
} from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import type { Received } from "../../sync/types";

/** "3 entries, 1 pit record". A competition mostly comes along to place the rest, and is then not counted. */
export function describeBundle(bundle: Bundle): string {
  return Object.entries(bundle)
    .filter(([, records]) => records.length > 0)
    .filter(([name], _, all) => name !== "competitions" || all.length === 1)
    .map(([name, records]) =>
      counted(records.length, ...collectionOf(name).noun),
    )
    .join(", ");
}

/** Storing takes as long as checking, and can't be counted. */
export function describeProgress(share = 0): string | undefined {
  if (share === 1) return "All checked. Now storing them.";
  return share > 0 ? `${Math.floor(100 * share)}% checked` : undefined;
}

export function describeReceived({
  added,
  updated,
  unchanged,
}: Received): string {
  // A line breaks only after a comma, so that no count is parted from its word.
  return `${added}\u00a0new, ${updated}\u00a0updated, ${unchanged}\u00a0already\u00a0here`;
}

/** The tool that shows a kind of record which belongs to no competition. */
const tools: Record<string, string> = {
  "team-scouts": "Teams",
  "pit-questions": "Teams",
  plans: "Draw pad",
  "scheduled-matches": "Schedule",
  "score-sheets": "Score sheets",
};

/** Where the records now are: each competition's or tool's name, with what went there. */
export function describePlaces(
  competitions: HeldRecords["competitions"],
  bundle: Bundle,
): [place: string, what: string][] {
  const places = new Map<string, Record<string, AnyRecord[]>>();
  for (const { name, record } of listRecords(bundle)) {
    if (name === "competitions" || record.deleted) continue;
    const id = "competitionId" in record ? record.competitionId : undefined;
    const place =
      findCompetition(competitions, id)?.name ??
      tools[name] ??
      "No competition";
    const there = places.get(place) ?? {};
    (there[name] ??= []).push(record);
    places.set(place, there);
  }
  return [...places].map(([place, there]) => [place, describeBundle(there)]);
}
