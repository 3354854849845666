import { create } from "zustand";

type Failure = { writeError?: Error; retry(): Promise<unknown> };

/** By storage key, the stores whose last read or write failed. */
const failures = new Map<string, Failure>();

/** Set while some store, such as a draft, holds a change that the phone could not write. */
export const useStoreWriteError = create<Error | undefined>(() => undefined);

/** Notes that a store's last step failed or, with no `failure`, that it worked. */
export function noteStore(key: string, failure?: Failure): void {
  if (failure) failures.set(key, failure);
  else if (!failures.delete(key)) return;
  useStoreWriteError.setState(
    [...failures.values()].find(({ writeError }) => writeError)?.writeError,
    true,
  );
}

export async function retryFailedStores(): Promise<void> {
  await Promise.allSettled([...failures.values()].map(({ retry }) => retry()));
}

/** For data that is being erased, which a retry would write back. */
export function abandonFailedStores(prefix: string): void {
  for (const key of [...failures.keys()])
    if (key.startsWith(prefix)) noteStore(key);
}
