import { use, useCallback, useSyncExternalStore } from "react";
import { WhenInFront } from "./screenContext";

type Store<State> = {
  subscribe(listener: () => void): () => void;
  getState(): State;
};

/** Follows a part of a store. A screen that another covers catches up when it is back in front. */
export function useWhileInFront<State, Part>(
  { subscribe, getState }: Store<State>,
  select: (state: State) => Part,
): Part {
  const whenInFront = use(WhenInFront);
  const follow = useCallback(
    (redraw: () => void) => subscribe(() => whenInFront(redraw)),
    [subscribe, whenInFront],
  );
  return useSyncExternalStore(follow, () => select(getState()));
}
