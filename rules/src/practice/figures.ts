import { measured } from "../scoring";
import type { Season, Tier } from "../season";
import { counted } from "../text";
import { cycleTimesIn } from "./cycles";
import { sampleOf, type Sample } from "./noise";
import { bestScore, scoresOf, type PracticeRun } from "./runs";

export type RunFigures = Sample & {
  best: number;
  /** Mean points. Tele-op includes the end game. */
  auto: number;
  teleop: number;
  /** Mean points that fouls gave away. */
  given: number;
  /** Absent until a timed run has two cycles in one half. */
  cycleSeconds: number | undefined;
  /** `needs` is its threshold in words, and `reached` the number of runs that met it. */
  bonuses: { label: string; needs: string; reached: number }[];
};

type Details = { cycles: number[]; towardBonuses: number[] };

/** A run is part of several figures at once: the season's, its night's and its tags'. */
const detailsByRun = new WeakMap<PracticeRun, Details>();

function detailsOf(season: Season, runs: readonly PracticeRun[]): Details[] {
  const cycleTimes = cycleTimesIn(season);
  // Each bonus is measured on its own few elements, since there can be thousands of runs.
  const measures = (season.ranking?.bonuses ?? []).map((bonus) => {
    const elements = season.elements.filter(({ key }) =>
      bonus.of.includes(key),
    );
    const narrowed = { ...season, elements };
    return (run: PracticeRun) => measured(narrowed, bonus, run.counts);
  });
  return runs.map((run) => {
    const details = detailsByRun.get(run) ?? {
      cycles: cycleTimes(run),
      towardBonuses: measures.map((measure) => measure(run)),
    };
    detailsByRun.set(run, details);
    return details;
  });
}

/** The figures of some runs. A threshold that is unannounced for `tier` is taken from regular events. */
export function runFigures(
  season: Season,
  runs: readonly PracticeRun[],
  tier: Tier = "regular",
): RunFigures {
  const details = detailsOf(season, runs);
  const scores = sampleOf(scoresOf(runs));
  const auto = sampleOf(runs.map(({ points }) => points.auto)).mean;
  const cycles = sampleOf(details.flatMap((one) => one.cycles));
  return {
    ...scores,
    best: bestScore(runs),
    auto,
    teleop: scores.mean - auto,
    given: sampleOf(runs.map(({ points }) => points.given)).mean,
    cycleSeconds: cycles.count > 0 ? cycles.mean : undefined,
    bonuses: (season.ranking?.bonuses ?? []).flatMap(
      ({ label, unit, thresholds }, at) => {
        const threshold = thresholds[tier] ?? thresholds.regular;
        if (threshold === undefined) return [];
        const reached = details.filter(
          ({ towardBonuses }) => towardBonuses[at]! >= threshold,
        ).length;
        return {
          label,
          needs: counted(threshold, unit.one, unit.many),
          reached,
        };
      },
    ),
  };
}
