import type { MatchEvent } from "@toolbox/rules/records";
import {
  advanceRun,
  finishRun,
  runEvents,
  runningCounts,
  setRunBack,
  tapRefusal,
  unstartedRun,
  type Run,
  type RunStep,
} from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { createStore, type StoreApi } from "zustand/vanilla";
import { haptic } from "../../device/haptics";
import type { EntryDraft } from "./form";

/** The running match as of its last step or whole second. */
export type Moment = {
  run: Run;
  events: MatchEvent[];
  counts: Map<string, number>;
  now: number;
  /** Why the last tap recorded nothing. */
  refusal?: string;
};

/** Each part of the screen follows its own piece of `moment`, so a tap redraws only what it changed. */
export type LiveRun = {
  draft: EntryDraft;
  season: Season;
  moment: StoreApi<Moment>;
  /** Keeps `moment` current until the returned function is called. */
  follow(): () => void;
  step(step: RunStep): void;
  end(): void;
};

/** What a scout does to the running match. Each step is stored as it happens. */
export function openLiveRun(draft: EntryDraft, season: Season): LiveRun {
  const runNow = (): Run => draft.read().values.run ?? unstartedRun;
  function read(before?: Moment): Moment {
    const run = runNow();
    const now = Date.now();
    if (run === before?.run) return { ...before, now };
    const events = runEvents(season, run);
    return { run, events, counts: runningCounts(season, events), now };
  }
  const moment = createStore(() => read());

  const resumed = moment.getState().run;
  let latest = resumed.taps.at(-1)?.at ?? resumed.startedAt ?? 0;
  /** A clock that was set back takes the run with it. One set forward can't be told from sleep. */
  function readClock(): number {
    const now = Date.now();
    const back = latest - now;
    latest = now;
    if (back > 0) draft.edit({ run: setRunBack(runNow(), back) });
    return now;
  }

  return {
    draft,
    season,
    moment,
    follow() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function update(): void {
        readClock();
        clearTimeout(timer);
        moment.setState(read, true);
        const { run, now } = moment.getState();
        // Everything that the clock changes on screen changes on one of the match's whole seconds.
        if (run.startedAt !== undefined)
          timer = setTimeout(
            update,
            1000 - (Math.max(0, now - run.startedAt) % 1000),
          );
      }
      update();
      const stop = draft.subscribe(update);
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    step(step) {
      const now = readClock();
      const before = runNow();
      const run = advanceRun(season, before, step, now);
      if (run !== before) {
        haptic(step.type === "undo" ? "light" : "medium");
        draft.edit({ run });
      } else if (step.type === "tap")
        moment.setState({ refusal: tapRefusal(season, run, step, now) });
    },
    end() {
      const now = readClock();
      const run = runNow();
      const startedAt = new Date(run.startedAt ?? now).toISOString();
      draft.edit({ step: "review", startedAt, ...finishRun(season, run, now) });
    },
  };
}
