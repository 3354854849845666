import type { MatchScout } from "@toolbox/rules/records";
import {
  checkEntries,
  compareScouts,
  type Mismatch,
  type ScoutComparison,
} from "@toolbox/rules/watching";
import { useState } from "react";
import { useInIdleTime, type Figures, type Job } from "../figures";

/** One job for each state of the matches and entries, whatever else changes. */
function jobsFor<Answer>(
  work: (figures: Figures) => Answer,
): (figures: Figures) => Job<Answer> {
  const jobs = new WeakMap<object, Job<Answer>>();
  return (figures) => {
    const job =
      jobs.get(figures.input) ??
      function* () {
        yield 0;
        return work(figures);
      };
    jobs.set(figures.input, job);
    return job;
  };
}
const checking = jobsFor(({ input, ratings }) => checkEntries(input, ratings));
const comparing = jobsFor(({ input }) => compareScouts(input));

/** The last answer stays while the next is worked out, so a teammate's entry doesn't blank the screen. */
function useLatest<Answer>(job: Job<Answer>): Answer | undefined {
  const answer = useInIdleTime(job);
  const [latest, setLatest] = useState(answer);
  if (answer && answer !== latest) setLatest(answer);
  return answer ?? latest;
}

export function useMismatches(
  figures: Figures,
): Mismatch<MatchScout>[] | undefined {
  return useLatest(checking(figures));
}

export function useComparisons(
  figures: Figures,
): ScoutComparison[] | undefined {
  return useLatest(comparing(figures));
}
