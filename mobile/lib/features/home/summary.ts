import { create } from "zustand";
import { disk } from "../../storage/disk";
import { storageKeys } from "../../storage/keys";
import { parseStored } from "../../storage/parseStored";

/** A day's first moment, and the next day's. */
export type Day = [from: number, until: number];

/** All that Home's first drawing needs. It is stored, so that Home can be tapped while the workspace opens. */
export type HomeSummary = {
  team: string;
  competition?: { id: string; name: string; days: Day[] };
  /** The days of the matches that were added by hand. */
  matchDays: Day[];
};

/** None while no workspace is open or about to open. */
export const useHomeSummary = create<HomeSummary | undefined>(() => undefined);

const key = storageKeys.store("home");

// Without the stored summary Home only waits for the workspace, so a failure needs no message.

/** Resolves to whether there is one. */
export async function readHomeSummary(): Promise<boolean> {
  const stored = parseStored<HomeSummary>(
    await disk.get(key).catch(() => null),
  );
  useHomeSummary.setState(stored?.matchDays && stored, true);
  return useHomeSummary.getState() !== undefined;
}

export function storeHomeSummary(summary: HomeSummary | undefined): void {
  const text = JSON.stringify(summary);
  if (text === JSON.stringify(useHomeSummary.getState())) return;
  useHomeSummary.setState(summary, true);
  (summary ? disk.set([[key, text]]) : disk.remove([key])).catch(
    () => undefined,
  );
}
