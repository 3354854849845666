import { useState } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

export function messageOf(error: unknown): string {
  return error instanceof Error
    ? error.message
    : "Something went wrong. Try again.";
}

export type Action = {
  run(task: () => unknown): void;
  busy: boolean;
  error: string | undefined;
};

/** Runs one task at a time, and keeps its failure to show. */
export function createAction(): StoreApi<Action> {
  let running = false;
  return createStore<Action>((show, shown) => {
    async function run(task: () => unknown): Promise<void> {
      if (running) return;
      running = true;
      if (shown().error) show({ error: undefined });
      try {
        const result = task();
        if (result instanceof Promise) {
          show({ busy: true });
          await result;
        }
      } catch (failure) {
        show({ error: messageOf(failure) });
      }
      running = false;
      if (shown().busy) show({ busy: false });
    }
    return { run: (task) => void run(task), busy: false, error: undefined };
  });
}

export function useAction(): Action {
  const [action] = useState(createAction);
  return useStore(action);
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
