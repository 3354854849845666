import type { Alliance } from "@toolbox/rules/records";
import { create } from "zustand";
import { disk } from "../../storage/disk";
import { storageKeys, type Owner } from "../../storage/keys";
import { parseStored } from "../../storage/parseStored";
import type { Place } from "./tools";

/** A day's first moment, and the next day's. */
export type Day = [from: number, until: number];

/** What Home says of a match from some moment on. It is worded ahead, since a launch's first time zone or clock style is slow to load. */
export type Stage = {
  from: number;
  /** The line over the title. */
  over: string;
  title: string;
  /** The time left until then follows the title. */
  countsDownTo?: number;
  urgent: boolean;
  mayBeOver: boolean;
};

export type ComingMatch = {
  id: string;
  label: string;
  alliance: Alliance;
  /** "Red with 9476". */
  side: string;
  /** Of winning it. */
  chance?: string;
  place: Place;
  /** When it is past even without a sign of play. */
  lapsesAt: number;
  /** In order. The first also holds for all time before it. */
  stages: Stage[];
};

/** Our rank at the team's competition, and our matches to come, soonest first. */
export type Ours = { rank?: string; coming?: ComingMatch[] };

/** All that Home's first drawing needs. It is stored, so that Home can be tapped while the workspace opens. */
export type HomeSummary = {
  owner: Owner;
  team: string;
  competition?: { id: string; name: string; days: Day[] };
  /** The days of the matches that were added by hand. */
  matchDays: Day[];
  ours?: Ours;
};

/** None while no workspace is open or about to open. */
export const useHomeSummary = create<HomeSummary | undefined>(() => undefined);

const key = storageKeys.store("home");

// Without the stored summary Home only waits for the workspace, so a failure needs no message.

/** Resolves to whether there is one. */
export async function readHomeSummary(): Promise<boolean> {
  if (useHomeSummary.getState()) return true;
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

export function storeOurs(owner: Owner, ours: Ours): void {
  const summary = useHomeSummary.getState();
  if (summary?.owner === owner) storeHomeSummary({ ...summary, ours });
}
