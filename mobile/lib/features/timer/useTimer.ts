import type { Season } from "@toolbox/rules/season";
import {
  cueDue,
  freshRun,
  pauseRun,
  readTimer,
  startRun,
  timerCues,
  timerSpan,
  type TimerCue,
  type TimerMode,
  type TimerReading,
  type TimerRun,
} from "@toolbox/rules/timer";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import type { SoundBank } from "../../device/soundFiles";
import { openSounds } from "../../device/sounds";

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

const opened = (bank: { current?: SoundBank }): SoundBank =>
  (bank.current ??= openSounds());

/** Plays each cue as the run reaches it. `reading` is unset until the stored run is known. */
function useCueSounds(
  cues: TimerCue[],
  reading?: TimerReading,
): { blocked: boolean; wake(): void; rewind(): void } {
  const bank = useRef<SoundBank>(undefined);
  useEffect(() => {
    // Starting the audio holds the app up for a moment, so the screen is drawn first.
    const opening = setTimeout(() => opened(bank), 100);
    return () => {
      clearTimeout(opening);
      bank.current?.release();
      bank.current = undefined;
    };
  }, []);

  const [blocked, setBlocked] = useState(false);
  /** How far the sounds have been played. */
  const heard = useRef<number>(undefined);
  const { status, reached } = reading ?? {};
  useEffect(() => {
    if (reached === undefined) return;
    const before = heard.current ?? reached;
    heard.current = status === "ready" ? -1 : Math.max(before, reached);
    const cue = status !== "ready" && cueDue(cues, before, reached);
    if (cue)
      opened(bank)
        .play(cue.sound)
        .then(
          () => setBlocked(false),
          () => setBlocked(true),
        );
  }, [status, reached, cues]);

  return {
    blocked,
    wake: () => opened(bank).wake(),
    rewind: () => void (heard.current = -1),
  };
}

export type Timer = TimerReading & {
  mode: TimerMode;
  cues: TimerCue[];
  /** The part of a match that this mode times, in elapsed seconds. */
  span: { from: number; to: number };
  soundBlocked: boolean;
  /** The reading at this instant, for stamping a tap. The one above moves once a second. */
  readNow(): TimerReading;
  start(): void;
  pause(): void;
  reset(mode?: TimerMode): void;
  /** Resets and starts in one step. */
  restart(): void;
};

const unstarted = freshRun("full");

/**
 * A match's clock with its sounds. The caller stores the run, so that it outlives the screen and the
 * app: `storedRun` is unset until it has been read, and `onChange` is handed each new one.
 */
export function useTimer(
  season: Season,
  storedRun: TimerRun | undefined,
  onChange: (run: TimerRun) => void,
): Timer {
  const run = storedRun ?? unstarted;
  const { mode } = run;
  const reading = readTimer(season, run, useSecondOf(season, run));
  const cues = useMemo(() => timerCues(season, mode), [season, mode]);
  const sounds = useCueSounds(cues, storedRun && reading);

  const pause = (): void => onChange(pauseRun(run, Date.now()));
  function startFrom(from: TimerRun): void {
    sounds.wake();
    onChange(startRun(from, Date.now()));
  }

  // Stops the ticking once time is up.
  const overrun = reading.status === "finished" && run.startedAt !== null;
  const stop = useEffectEvent(pause);
  useEffect(() => {
    if (overrun) stop();
  }, [overrun]);

  return {
    ...reading,
    mode,
    cues,
    span: timerSpan(season, mode),
    soundBlocked: sounds.blocked,
    readNow: () => readTimer(season, run, Date.now()),
    start: () => startFrom(run),
    pause,
    reset: (next = mode) => onChange(freshRun(next)),
    restart() {
      sounds.rewind();
      startFrom(freshRun(mode));
    },
  };
}
