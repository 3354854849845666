import type { TeamRating } from "@toolbox/rules/rating";

/** "41 ±8". */
export function ratingText({ rating, spread }: TeamRating): string {
  return `${Math.round(rating)} ±${Math.max(1, Math.round(spread))}`;
}
