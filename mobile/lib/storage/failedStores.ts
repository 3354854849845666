import { create } from "zustand";

type Failure = { step: "read" | "write"; retry(): Promise<unknown> };

/** By storage key, the stores whose last read or write failed. */
const failures = new Map<string, Failure>();

/** Some store, such as a draft, holds a change that the phone could not write. */
export const useHasUnwrittenStore = create<boolean>(() => false);

/** Notes that a store's last step failed or, with no `failure`, that it worked. */
export function noteStore(key: string, failure?: Failure): void {
  if (failure) failures.set(key, failure);
  else if (!failures.delete(key)) return;
  useHasUnwrittenStore.setState(
    [...failures.values()].some(({ step }) => step === "write"),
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
