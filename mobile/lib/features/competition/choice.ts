import type { Competition } from "@toolbox/rules/records";
import { tiers, type Tier } from "@toolbox/rules/season";

export const tierNames: Record<Tier, string> = {
  regular: "Regular",
  regional: "Regional",
  championship: "Worlds",
  premier: "Premier",
};
export const tierOptions = tiers.map((value) => ({
  value,
  label: tierNames[value],
}));
export const tierLabel = "Tier, for ranking points";

/** A choice beats the one before it, even when this phone's clock is behind. */
export function chosenAfter(current: Competition | undefined): string {
  return new Date(
    Math.max(
      Date.now(),
      current?.chosenAt ? Date.parse(current.chosenAt) + 1 : 0,
    ),
  ).toISOString();
}
