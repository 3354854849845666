import { measured } from "../scoring";
import type { Season, Tier } from "../season";
import { counted } from "../text";
import { cycleTimes } from "./cycles";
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

function detailsOf(season: Season, run: PracticeRun): Details {
  const details = detailsByRun.get(run) ?? {
    cycles: cycleTimes(season, run),
    towardBonuses: (season.ranking?.bonuses ?? []).map((bonus) =>
      measured(season, bonus, run.counts),
    ),
  };
  detailsByRun.set(run, details);
  return details;
}

/** The figures of some runs. A threshold that is unannounced for `tier` is taken from regular events. */
export function runFigures(
  season: Season,
  runs: readonly PracticeRun[],
  tier: Tier = "regular",
): RunFigures {
  const details = runs.map((run) => detailsOf(season, run));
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
