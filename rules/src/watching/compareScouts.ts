import { scoutKey } from "../rating/evidence";
import { tidy } from "../rating/numbers";
import { rateTeams } from "../rating/rateTeams";
import type { RatingInput, Ratings, ScoutFactor } from "../rating/types";
import { counted } from "../text";

export type ScoutComparison = {
  /** As `scoutKey` gives it. */
  scout: string;
  /** As the scout typed it. Empty if they gave none. */
  name: string;
  /** How many of their entries have a result. */
  matches: number;
  /** Their counts beside the results: -0.15 is 15% low. */
  offBy: number;
  verdict: "low" | "high" | "close" | "too early";
  /** "about 15% low over 9 matches". */
  text: string;
};

const fewestMatches = 3;
/** Counts that are off by less than this share are as good as counts get. */
const closeEnough = 0.1;
/** In standard deviations: how sure we must be before telling a scout that they are off. */
const sure = 2;

function verdictOf(
  { factor, spread, checked }: ScoutFactor,
  offBy: number,
): ScoutComparison["verdict"] {
  if (checked < fewestMatches) return "too early";
  if (Math.abs(offBy) < closeEnough)
    return spread < 1.5 * closeEnough ? "close" : "too early";
  if (Math.abs(factor - 1) < sure * spread) return "too early";
  return offBy < 0 ? "low" : "high";
}

/** How each scout's counts compare with the results. They come by name, not best first. */
export function compareScouts(
  input: RatingInput,
  ratings: Ratings = rateTeams(input),
): ScoutComparison[] {
  const names = new Map<string, string>();
  for (const entry of input.entries ?? []) {
    const name = entry.scoutName?.trim() ?? "";
    const held = names.get(scoutKey(entry));
    if (!held || name < held) names.set(scoutKey(entry), name);
  }
  return ratings.scouts
    .map((fitted): ScoutComparison => {
      const { scout, factor, checked: matches } = fitted;
      const offBy = matches > 0 ? tidy(1 / factor - 1) : 0;
      const verdict = verdictOf(fitted, offBy);
      const span = counted(matches, "match", "matches");
      const percent = 5 * Math.round(20 * Math.abs(offBy));
      let text = `about ${percent}% ${verdict} over ${span}`;
      if (verdict === "close") text = `close to the results over ${span}`;
      if (verdict === "too early") text = `too early to tell after ${span}`;
      if (matches === 0) text = "no results to compare with yet";
      return {
        scout,
        name: names.get(scout) ?? "",
        matches,
        offBy,
        verdict,
        text,
      };
    })
    .sort((a, b) => (a.scout < b.scout ? -1 : 1));
}
