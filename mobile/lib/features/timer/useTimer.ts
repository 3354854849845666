import type { Season } from "@toolbox/rules/season";
import {
  cueDue,
  freshRun,
  pauseRun,
  readTimer,
  startRun,
  timerCues,
  type TimerCue,
  type TimerMode,
  type TimerReading,
  type TimerRun,
} from "@toolbox/rules/timer";
import { useEffect, useMemo, useRef, useState } from "react";
import type { SoundBank } from "../../device/soundFiles";
import { openSounds } from "../../device/sounds";
import { localStore, useWorkspace } from "../../workspace/hooks";

const TICK_MS = 50;

/** The wall clock, taken anew only when the run reaches another whole second: nothing shown or heard changes between. */
function useSecondOf(season: Season, run: TimerRun): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    if (run.startedAt === null) return;
    let shown: number | undefined;
    const ticker = setInterval(() => {
      const time = Date.now();
      const second = Math.floor(readTimer(season, run, time).reached);
      if (second !== shown) setNow(time);
      shown = second;
    }, TICK_MS);
    return () => clearInterval(ticker);
  }, [season, run]);
  return now;
}

type Timer = TimerReading & {
  loaded: boolean;
  mode: TimerMode;
  cues: TimerCue[];
  problem: string | undefined;
  start(): void;
  pause(): void;
  reset(mode: TimerMode): void;
};

/** The practice timer. Its run is kept on the phone, so it outlives the screen and the app. */
export function useTimer(season: Season): Timer {
  const useStored = localStore(useWorkspace(), "timer", {
    run: freshRun("full"),
  });
  const { run, loaded, writeFailed } = useStored();
  const reading = readTimer(season, run, useSecondOf(season, run));
  const { status, reached } = reading;
  const cues = useMemo(() => timerCues(season, run.mode), [season, run.mode]);

  const bank = useRef<SoundBank>(undefined);
  useEffect(() => {
    const opened = openSounds();
    bank.current = opened;
    return () => opened.release();
  }, []);

  const [silent, setSilent] = useState(false);
  /** How far the sounds have been played. Unset until the stored run is known. */
  const heard = useRef<number>(undefined);
  useEffect(() => {
    if (!loaded) return;
    const before = heard.current ?? reached;
    heard.current = status === "ready" ? -1 : Math.max(before, reached);
    const cue = status !== "ready" && cueDue(cues, before, reached);
    if (cue)
      bank.current?.play(cue.sound).then(
        () => setSilent(false),
        () => setSilent(true),
      );
  }, [loaded, status, reached, cues]);

  // Stops the ticking once time is up.
  useEffect(() => {
    if (status === "finished" && run.startedAt !== null)
      void useStored.keep({ run: pauseRun(run, Date.now()) });
  }, [status, run, useStored]);

  return {
    ...reading,
    loaded,
    mode: run.mode,
    cues,
    problem: writeFailed
      ? "The timer can’t be stored, so it won’t survive closing the app. Free some space."
      : silent
        ? "A sound couldn’t play. Pause and resume to turn sound on."
        : undefined,
    start() {
      bank.current?.wake();
      void useStored.keep({ run: startRun(run, Date.now()) });
    },
    pause: () => void useStored.keep({ run: pauseRun(run, Date.now()) }),
    reset: (mode) => void useStored.keep({ run: freshRun(mode) }),
  };
}
