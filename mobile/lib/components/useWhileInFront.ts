import { use, useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";
import { WhenInFront } from "./screenContext";

/** Follows a part of a store. A screen that another covers catches up when it is back in front. */
export function useWhileInFront<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
): Part {
  const whenInFront = use(WhenInFront);
  const subscribe = useCallback(
    (redraw: () => void) => store.subscribe(() => whenInFront(redraw)),
    [store, whenInFront],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
