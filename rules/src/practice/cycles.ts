import { periodStarts, type Half } from "../clock";
import { seasonDetails, type Season } from "../season";
import { timerSpan } from "../timer";
import { halfOfElement } from "./keys";
import type { PracticeRun } from "./runs";

/** Pieces that are scored in one go take a tap each, so a tap this soon after another is the same cycle. */
const sameCycleSeconds = 2.5;

/** When each of an element's points that still stand was tapped. A correction takes back the latest. */
function scoringTimes({ sheet, counts }: PracticeRun, key: string): number[] {
  const times: number[] = [];
  for (const tap of sheet.taps ?? []) {
    if (tap.key !== key) continue;
    if (tap.value > times.length) times.push(tap.t);
    else times.length = tap.value;
  }
  return times.slice(0, counts[key] ?? 0);
}

function gapsBetween(times: number[]): number[] {
  const starts = times
    .sort((a, b) => a - b)
    .filter(
      (time, at) => time - (times[at - 1] ?? -Infinity) > sameCycleSeconds,
    );
  return starts.slice(1).map((start, at) => start - starts[at]!);
}

/**
 * The seconds from each of a run's cycles to the next in the same half. A tap after the buzzer, or one
 * that corrects the other half, doesn't say when the robot scored, so it is left out.
 */
export function cycleTimesIn(season: Season): (run: PracticeRun) => number[] {
  const { of } = seasonDetails(season).cycle;
  const elements = season.elements.filter(({ key }) => of.includes(key));
  const teleopStart = periodStarts(season).teleop;
  return (run) => {
    const buzzer = timerSpan(season, run.mode).to;
    const times: Record<Half, number[]> = { auto: [], teleop: [] };
    for (const element of elements)
      for (const time of scoringTimes(run, element.key)) {
        const half = time < teleopStart ? "auto" : "teleop";
        if (time < buzzer && half === halfOfElement(element))
          times[half].push(time);
      }
    return gapsBetween(times.auto).concat(gapsBetween(times.teleop));
  };
}
