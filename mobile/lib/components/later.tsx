import { useEffect, useState, type ComponentType, type ReactNode } from "react";

/**
 * A component whose code is fetched when it is first shown. React's `lazy` holds every
 * first showing back for 300 ms, and never tries a failed fetch again.
 */
export function later<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function Later(props: Props): ReactNode {
    const [{ Loaded, failure }, setOutcome] = useState<{
      Loaded?: ComponentType<Props>;
      failure?: unknown;
    }>({ Loaded: loaded });
    useEffect(() => {
      if (!Loaded)
        load().then(
          (component) => setOutcome({ Loaded: (loaded = component) }),
          (error: unknown) => setOutcome({ failure: error }),
        );
    }, [Loaded]);
    if (failure) throw failure;
    return Loaded && <Loaded {...props} />;
  };
}
