import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { loadLater } from "../device/loadLater";

const retryMs = 3000;
const preloads = new Set<() => Promise<boolean>>();

export type Later<Props> = ComponentType<Props> & {
  /** Fetches the code without drawing it. False if there is no signal. */
  preload(): Promise<boolean>;
};

/** Loads every `later` component, so that each shows at once when it is first needed. */
export async function loadAllLater(
  pause?: () => Promise<unknown>,
): Promise<void> {
  // One at a time, so that a tap, or the screen that someone waits for, never queues behind the rest.
  for (const preload of preloads) {
    await pause?.();
    if (!(await preload())) return;
  }
}

/**
 * A component whose code the web app loads after its first screen:
 * `later(async () => (await import("./Card")).Card)`. Until then it draws `Waiting`, or nothing.
 * React's `lazy` holds every first showing back for 300 ms, and never tries a failed fetch again.
 */
export function later<Props extends object>(
  importIt: () => Promise<ComponentType<Props>>,
  Waiting?: ComponentType<{ failed: boolean }>,
): Later<Props> {
  let loaded: ComponentType<Props> | undefined;
  const load = async (): Promise<typeof loaded> =>
    (loaded ??= await loadLater(importIt));
  // An error in the code shows when it is drawn.
  const preload = (): Promise<boolean> => load().then(Boolean, () => true);
  preloads.add(preload);

  function Later(props: Props): ReactNode {
    const [{ Loaded, failures, error }, setOutcome] = useState<{
      Loaded?: ComponentType<Props>;
      failures: number;
      error?: unknown;
    }>({ Loaded: loaded, failures: 0 });
    useEffect(() => {
      if (Loaded) return;
      const attempt = (): Promise<void> =>
        load().then(
          (result) =>
            setOutcome({ Loaded: result, failures: result ? 0 : failures + 1 }),
          (thrown: unknown) => setOutcome({ failures, error: thrown }),
        );
      if (failures === 0) return void attempt();
      const retry = setTimeout(attempt, retryMs);
      return () => clearTimeout(retry);
    }, [Loaded, failures]);
    if (error) throw error;
    if (Loaded) return <Loaded {...props} />;
    return Waiting && <Waiting failed={failures > 0} />;
  }
  return Object.assign(Later, { preload });
}
