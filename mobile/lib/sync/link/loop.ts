type Loop = {
  /** Runs the task now, or again after the run under way. Resolves to whether it worked. */
  run(): Promise<boolean>;
  /** Runs it soon, if active. */
  wake(): void;
  /** The same, unless it is backing off. */
  nudge(): void;
  /** Forgets earlier failures, and runs it soon if active. Otherwise it stops. */
  restart(): void;
};

/** 1 s after the first failure, and twice as long after each further one. */
export function backoffMs(failures: number, longestMs = 60_000): number {
  return Math.min(longestMs, 1000 * 2 ** (failures - 1));
}

/** Repeats a task, one run at a time. `pauseMs` gives the wait for the next run, or nothing to wait until woken. */
export function createLoop(
  task: () => Promise<boolean>,
  isActive: () => boolean,
  pauseMs = (failures: number): number | undefined =>
    failures > 0 ? backoffMs(failures) : undefined,
): Loop {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<boolean> | undefined;
  let following: Promise<boolean> | undefined;

  function schedule(delayMs: number | undefined): void {
    clearTimeout(timer);
    timer =
      delayMs !== undefined && isActive()
        ? setTimeout(() => void run(), delayMs)
        : undefined;
  }

  function run(): Promise<boolean> {
    schedule(undefined);
    // The run under way may have missed what the caller has just saved, so one more follows it.
    if (running)
      return (following ??= running.then(() => {
        following = undefined;
        return run();
      }));
    return (running = task().then((worked) => {
      running = undefined;
      failures = worked ? 0 : failures + 1;
      // A timer that is set by now is a wake that came during this run.
      if (timer === undefined) schedule(pauseMs(failures));
      return worked;
    }));
  }

  return {
    run,
    wake: () => schedule(0),
    nudge() {
      if (failures === 0) schedule(0);
    },
    restart() {
      failures = 0;
      schedule(0);
    },
  };
}
