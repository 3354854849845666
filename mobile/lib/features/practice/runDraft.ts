import {
  countsAfter,
  tapFor,
  type PracticeTap,
  type TagField,
} from "@toolbox/rules/practice";
import { limits } from "@toolbox/rules/records";
import { fitToSeason } from "@toolbox/rules/scoring";
import type { ScoringElement, Season } from "@toolbox/rules/season";
import { readTimer, type TimerMode, type TimerRun } from "@toolbox/rules/timer";
import { useMemo } from "react";
import { haptic } from "../../device/haptics";
import { NEW, type Draft, type DraftKind } from "../../editing/types";
import { useDraft, useDraftState } from "../../editing/useDraft";
import type { PersistedStore } from "../../storage/persistedStore";
import { useCompetitionOf } from "../../workspace/competition";
import { localStore, useSeason, useWorkspace } from "../../workspace/hooks";

/** What stays the same from run to run, until someone changes it. */
export type SetUp = Partial<Record<TagField, string>> & { mode: TimerMode };

export function useSetUpStore(): PersistedStore<SetUp> {
  return localStore<SetUp>(useWorkspace(), "practice", { mode: "full" });
}

type RunValues = {
  /** Absent until Start. */
  timer?: TimerRun;
  startedAt?: string;
  /** The counts follow from these. */
  taps: PracticeTap[];
  /** A run belongs to no competition, wherever the team is. */
  competitionId: undefined;
};

const runKind: DraftKind<"score-sheets", RunValues> = {
  name: "score-sheets",
  blank: { taps: [], competitionId: undefined },
  valuesOf: ({ taps = [] }) => ({ taps, competitionId: undefined }),
  earlier: ({ taps }) =>
    taps.length > 0 ? { taps: taps.slice(0, -1) } : undefined,
};

/** The run in progress. It has a slot of its own, so it leaves an unsaved calculator sheet alone. */
export type RunDraft = Draft<"score-sheets", RunValues> & {
  season: Season;
  count(element: ScoringElement, by: 1 | -1): void;
  saveRun(setUp: SetUp): Promise<unknown>;
};

export function useRunDraft(): RunDraft {
  const draft = useDraft(runKind, `${NEW}Run`);
  const season = useSeason(useDraftState(draft, (state) => state.seasonId));
  const tier = useCompetitionOf(
    useDraftState(draft, (state) => state.competitionId),
  )?.tier;
  return useMemo(
    () => ({
      ...draft,
      season,
      count(element, by) {
        const { timer, taps } = draft.read().values;
        if (!timer) return;
        const { elapsed } = readTimer(season, timer, Date.now());
        const tap = tapFor(countsAfter(taps), element, by, elapsed);
        if (!tap) return;
        haptic(by > 0 ? "medium" : "light");
        draft.edit({ taps: [...taps, tap] });
      },
      saveRun({ drivers, robotVersion }) {
        const { timer, startedAt, taps } = draft.read().values;
        return draft.save({
          mode: "practice",
          ...fitToSeason(season, { red: countsAfter(taps), blue: {} }),
          ourAlliance: "red",
          timerMode: timer?.mode,
          tier,
          drivers,
          robotVersion,
          startedAt,
          taps: taps.slice(0, limits.eventsPerEntry),
        });
      },
    }),
    [draft, season, tier],
  );
}
