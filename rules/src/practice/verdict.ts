import { counted } from "../text";
import { noiseBetween, sampleOf } from "./noise";
import { scoresOf } from "./runs";
import type { NamedRuns } from "./tags";

/** Which of two sets of runs scored more, and whether luck alone could explain it. */
export function differenceText(first: NamedRuns, second: NamedRuns): string {
  const [a, b] = [
    sampleOf(scoresOf(first.runs)),
    sampleOf(scoresOf(second.runs)),
  ];
  const [ahead, behind] = a.mean >= b.mean ? [first, second] : [second, first];
  const gap = Math.abs(a.mean - b.mean);
  // The gap in words agrees with the rounded means that are shown beside it.
  const shownGap = Math.abs(Math.round(a.mean) - Math.round(b.mean));
  const noise = noiseBetween(a, b);
  const fact =
    shownGap === 0
      ? `${first.name} averaged the same as ${second.name}.`
      : `${ahead.name} averaged ${counted(shownGap, "point")} more than ${behind.name}.`;
  if (noise === undefined)
    return `${fact} With so few runs any gap is within the noise. Do a few more of each.`;
  if (gap > noise && shownGap > 0)
    return `${fact} That is more than noise: luck alone rarely makes a gap so wide.`;
  return noise === 0
    ? fact
    : `${fact} That is within the noise: with these runs, luck alone can make a gap of ${counted(Math.ceil(noise), "point")}.`;
}
