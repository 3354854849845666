import {
  advanceRun,
  finishRun,
  tapRefusal,
  type RunStep,
} from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { useMemo, useState } from "react";
import { haptic } from "../device/haptics";
import { changeDraft, useScoutingStore } from "./store";

type LiveRun = {
  /** Why the last tap recorded nothing. */
  refusal: string | undefined;
  step: (step: RunStep) => void;
  tap: (key: string, count: number) => void;
  end: () => void;
};

/** What a scout does to the running match. Each step is stored as it happens. */
export function useLiveRun(season: Season): LiveRun {
  const store = useScoutingStore();
  const [refusal, setRefusal] = useState<string>();
  const actions = useMemo(() => {
    const step = (next: RunStep): void =>
      changeDraft(store, ({ run: before }) => {
        const now = Date.now();
        const run = advanceRun(season, before, next, now);
        if (run !== before) haptic(next.type === "undo" ? "light" : "medium");
        setRefusal(
          run === before && next.type === "tap"
            ? tapRefusal(season, run, next, now)
            : undefined,
        );
        return { run };
      });
    return {
      step,
      tap: (key: string, count: number) => step({ type: "tap", key, count }),
      end: () =>
        changeDraft(store, ({ run, form }) => ({
          step: "review",
          form: { ...form, ...finishRun(season, run, Date.now()) },
        })),
    };
  }, [season, store]);
  return { refusal, ...actions };
}
