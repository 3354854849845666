import { dayOf, type LooseWork } from "@toolbox/rules/competition";
import type { Competition } from "@toolbox/rules/records";
import { tiers, type Tier } from "@toolbox/rules/season";
import { counted } from "@toolbox/rules/text";
import { parseISO } from "date-fns/parseISO";
import { shortDate } from "../../device/timeText";

const tierNames: Record<Tier, string> = {
  regular: "Regular",
  regional: "Regional",
  championship: "Worlds",
  premier: "Premier",
};
export const tierOptions = tiers.map((value) => ({
  value,
  label: tierNames[value],
}));

export function dayText(competition: Competition): string {
  return dateText(dayOf(competition));
}

/** "Sat, Nov 7", for 2026-11-07. */
export function dateText(date: string): string {
  return shortDate(parseISO(date), Date.now());
}

/** "34 matches, 2 entries". Empty if there is nothing. */
export function workText(work: LooseWork & { matches?: unknown[] }): string {
  const parts: [number, string, string?][] = [
    [work.matches?.length ?? 0, "match", "matches"],
    [work.entries.length, "entry", "entries"],
    [work.sheets.length, "score sheet"],
    [work.picks.length, "marked team"],
  ];
  return parts
    .filter(([count]) => count > 0)
    .map((part) => counted(...part))
    .join(", ");
}

/** "New York", for America/New_York. */
export function zoneText(timeZone: string): string {
  return timeZone.replace(/.*\//, "").replace(/_/g, " ");
}
