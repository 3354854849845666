import { useRef, useState } from "react";

export function messageOf(error: unknown): string {
  return error instanceof Error
    ? error.message
    : "Something went wrong. Try again.";
}

type Action = {
  run(task: () => unknown): void;
  busy: boolean;
  error: string | undefined;
};

/** Runs one task at a time, and keeps its failure to show. */
export function useAction(): Action {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  async function run(task: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    setError(undefined);
    try {
      const result = task();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (failure) {
      setError(messageOf(failure));
    }
    running.current = false;
    setBusy(false);
  }
  return { run: (task) => void run(task), busy, error };
}

/** For controls where every tap counts, also one made while the tap before it is being stored. */
export function useFailure(): {
  report(change: Promise<unknown>): void;
  error: string | undefined;
} {
  const [error, setError] = useState<string>();
  function report(change: Promise<unknown>): void {
    setError(undefined);
    change.catch((failure) => setError(messageOf(failure)));
  }
  return { report, error };
}

/** Await this before long work, so that the button's spinner is drawn first. */
export function painted(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
}
