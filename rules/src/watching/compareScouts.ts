import { earlierRatings } from "../rating/earlier";
import { outingsOf, scoutKey } from "../rating/evidence";
import { fitCompetition } from "../rating/fit";
import { fittedModel } from "../rating/model";
import { averageOf, tidy } from "../rating/numbers";
import type { RatingInput } from "../rating/types";
import { counted } from "../text";
import { drawFactors } from "./drawFactors";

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
const plentyOfMatches = 15;

function judge(
  factors: readonly number[],
  matches: number,
): Pick<ScoutComparison, "verdict" | "offBy"> {
  // How likely each verdict must be. Most scouts are close, so early on that takes more to mean anything.
  const sure = {
    low: 0.5,
    high: 0.5,
    close: matches < plentyOfMatches ? 0.8 : 0.45,
  };
  const shares = factors.map((factor) => 1 / factor - 1);
  const cases = {
    low: shares.filter((share) => share <= -closeEnough),
    high: shares.filter((share) => share >= closeEnough),
    close: shares.filter((share) => Math.abs(share) < closeEnough),
  };
  const verdict = (["low", "high", "close"] as const).find(
    (name) =>
      matches >= fewestMatches &&
      cases[name].length > sure[name] * shares.length,
  );
  const offBy = averageOf(verdict ? cases[verdict] : shares, (share) => share);
  return { verdict: verdict ?? "too early", offBy: tidy(offBy) };
}

/** How each scout's counts compare with the results. They come by name, not best first. */
export function compareScouts(input: RatingInput): ScoutComparison[] {
  const names = new Map<string, string>();
  for (const entry of input.entries ?? []) {
    const name = entry.scoutName?.trim() ?? "";
    const held = names.get(scoutKey(entry));
    if (!held || name < held) names.set(scoutKey(entry), name);
  }
  const earlier = earlierRatings(fittedModel, input);
  const state = fitCompetition(fittedModel, outingsOf(input), earlier);
  const draws = drawFactors(state);
  return state.scouts
    .map((fitted): ScoutComparison => {
      const { scout, checked: matches } = fitted;
      const { verdict, offBy } = judge(draws.get(fitted) ?? [], matches);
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
