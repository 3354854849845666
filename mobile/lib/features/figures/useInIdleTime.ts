import type { Sliced } from "@toolbox/rules/rating";
import { use, useEffect, useReducer } from "react";
import { InFront } from "../../components/screenContext";

/** Starts a long computation. Its identity names its answer, so keep it with `useCallback`. */
export type Job<Answer> = () => Sliced<Answer>;

type Run<Answer> = {
  work: Sliced<Answer>;
  outcome?: { answer: Answer } | { error: unknown };
};

/** Half a frame, after which taps and drawing get their turn. */
const turnMs = 8;
/** The screen that asked is drawn before the first turn. */
const firstPauseMs = 100;

const runs = new WeakMap<Job<unknown>, Run<unknown>>();

function takeTurn(run: Run<unknown>): void {
  const began = Date.now();
  try {
    while (!run.outcome && Date.now() - began < turnMs) {
      const step = run.work.next();
      if (step.done) run.outcome = { answer: step.value };
    }
  } catch (error) {
    run.outcome = { error };
  }
}

/**
 * A job's answer, or undefined until it has one. It is worked out between taps, once for all who ask
 * with the same job, and pauses while none of their screens is in front.
 */
export function useInIdleTime<Answer>(
  job: Job<Answer> | undefined,
): Answer | undefined {
  const inFront = use(InFront);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const outcome = job && (runs.get(job) as Run<Answer> | undefined)?.outcome;
  useEffect(() => {
    if (!job || outcome || !inFront) return;
    const run = runs.get(job) ?? { work: job() };
    runs.set(job, run);
    let timer = setTimeout(function carryOn() {
      takeTurn(run);
      if (run.outcome) redraw();
      else timer = setTimeout(carryOn);
    }, firstPauseMs);
    return () => clearTimeout(timer);
  }, [job, outcome, inFront]);
  if (outcome && "error" in outcome) throw outcome.error;
  return outcome?.answer;
}
