import type { MatchEvent } from "@toolbox/rules/records";
import {
  advanceRun,
  finishRun,
  followPhoneClock,
  hasStarted,
  resumeRun,
  runEvents,
  runningCounts,
  tapRefusal,
  unstartedRun,
  type Run,
  type RunStep,
} from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { AppState } from "react-native";
import { v4 } from "uuid";
import { createStore, type StoreApi } from "zustand/vanilla";
import { haptic } from "../../device/haptics";
import { sameItems } from "../../workspace/sameItems";
import type { EntryDraft, EntryValues } from "./form";
import type { TapLog } from "./tapLog";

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

/** The values that hold a whole run. Later taps go on a new page of the tap log. */
export function liveValues(run: Run): Partial<EntryValues> {
  return { step: "live", run, tapPage: { id: v4(), since: Date.now() } };
}

export function returnToMatch(draft: EntryDraft, season: Season): void {
  const { values } = draft.read();
  draft.edit(liveValues(resumeRun(season, values.run ?? unstartedRun, values)));
}

/** The draft's run with the taps logged since. It is the same object until one of them changes. */
function runReader(draft: EntryDraft, log: TapLog): () => Run {
  let last: { from: unknown[]; run: Run } | undefined;
  return () => {
    const { run = unstartedRun, tapPage } = draft.read().values;
    const logged = log.tapsOn(tapPage?.id);
    const from = [run, ...logged];
    if (!last || !sameItems(last.from, from))
      last = { from, run: { ...run, taps: [...run.taps, ...logged] } };
    return last.run;
  };
}

/** What a scout does to the running match. Each step is stored as it happens. */
export function openLiveRun(
  draft: EntryDraft,
  log: TapLog,
  season: Season,
): LiveRun {
  const runNow = runReader(draft, log);
  const pageNow = (): string | undefined => draft.read().values.tapPage?.id;
  function read(before?: Moment): Moment {
    const run = runNow();
    const now = Date.now();
    if (run === before?.run) return { ...before, now };
    const events = runEvents(season, run);
    return { run, events, counts: runningCounts(season, events), now };
  }
  const moment = createStore(() => read());

  let reading: { page?: string; now: number; steady: number } | undefined;
  let [onScreen, stayedOnScreen] = [true, false];

  function storeWhole(run: Run, more?: Partial<EntryValues>): void {
    const values = liveValues(run);
    if (reading) reading.page = values.tapPage?.id;
    draft.edit({ ...values, ...more });
  }

  function lastStoredTime(): number | undefined {
    const { run, tapPage } = draft.read().values;
    return tapPage
      ? (log.tapsOn(tapPage.id).at(-1)?.at ?? tapPage.since)
      : (run?.taps.at(-1)?.at ?? run?.startedAt);
  }

  /** The time, once the run has been mended for any change to the phone's clock. */
  function readClock(): number {
    const [page, now, steady] = [pageNow(), Date.now(), performance.now()];
    // A page from another tab means that the run may have been mended there.
    const before = reading?.page === page ? reading : undefined;
    const run = followPhoneClock(season, runNow(), {
      from: before?.now ?? lastStoredTime() ?? now,
      to: now,
      steadyMs: before && steady - before.steady,
      onScreen: before && stayedOnScreen,
    });
    reading = { page, now, steady };
    stayedOnScreen = onScreen;
    if (run !== runNow()) storeWhole(run);
    return now;
  }

  /** When storage fails, the draft takes the taps: it tells the scout, and tries again. */
  function storeLastTap(run: Run): void {
    const [page, tap] = [pageNow(), run.taps.at(-1)];
    if (!page || !tap || draft.read().writeError) return storeWhole(run);
    log.add(page, tap).catch(() => page === pageNow() && storeWhole(runNow()));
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
        if (hasStarted(run))
          timer = setTimeout(
            update,
            1000 - (Math.max(0, now - run.startedAt) % 1000),
          );
      }
      update();
      const stops = [draft.subscribe(update), log.subscribe(update)];
      const appState = AppState.addEventListener("change", (state) => {
        [onScreen, stayedOnScreen] = [state === "active", false];
        update();
      });
      return () => {
        stops.forEach((stop) => stop());
        appState.remove();
        clearTimeout(timer);
      };
    },
    step(step) {
      const now = readClock();
      const before = runNow();
      const { events } = read(moment.getState());
      const run = advanceRun(season, before, step, now, events);
      if (run === before) {
        if (step.type === "tap")
          moment.setState({ refusal: tapRefusal(season, run, step, now) });
        return;
      }
      haptic(step.type === "undo" ? "light" : "medium");
      if (step.type === "tap") storeLastTap(run);
      else storeWhole(run);
      if (step.type === "start") log.clear();
    },
    end() {
      const now = readClock();
      const run = runNow();
      storeWhole(run, {
        ...finishRun(season, run, now),
        step: "review",
        didNothingMore: undefined,
      });
    },
  };
}
