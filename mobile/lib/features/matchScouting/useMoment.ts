import { useSyncExternalStore } from "react";

function everyTenth(notify: () => void): () => void {
  const timer = setInterval(notify, 100);
  return () => clearInterval(timer);
}

/** Something read from the wall clock. The component is drawn again only when it changes. */
export function useMoment<Value extends string | number | boolean>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(everyTenth, () => read(Date.now()));
}
