import { periodStarts, type Timing } from "../clock";
import type { MatchScout } from "../records";
import type { Season } from "../season";
import { stampAll, wholeTenths } from "./events";
import { runElapsed, runEvents, type Run } from "./run";

/** The fields of an entry that the match clock decides. */
export type Timed = Pick<MatchScout, "events" | "startedAt" | "endedAt">;

/** An end is recorded only when it comes before the buzzer. */
function earlyEnd(timing: Timing, seconds: number): number | undefined {
  return seconds < periodStarts(timing).end ? wholeTenths(seconds) : undefined;
}

/** What a run that ends at `now` gives its entry. */
export function finishRun(season: Season, run: Run, now: number): Timed {
  return {
    events: runEvents(season, run),
    startedAt: new Date(run.startedAt ?? now).toISOString(),
    endedAt: earlyEnd(season, runElapsed(run, now)),
  };
}

/** The entry of a scout who started `seconds` late, or early if that is negative. It keeps every event. */
export function correctClock(
  season: Season,
  { events, startedAt, endedAt = Infinity }: Timed,
  seconds: number,
): Timed {
  return {
    events: stampAll(
      season,
      events.map((event) => ({ ...event, t: event.t + seconds })),
    ),
    startedAt: movedTime(startedAt, -seconds * 1000),
    endedAt: earlyEnd(season, endedAt + seconds),
  };
}

export function movedTime(
  time: string | undefined,
  milliseconds: number,
): string | undefined {
  return time && new Date(Date.parse(time) + milliseconds).toISOString();
}

/** A finished run, to go on with. It takes in what the review changed. */
export function resumeRun(season: Season, run: Run, reviewed: Timed): Run {
  const startedAt = reviewed.startedAt
    ? Date.parse(reviewed.startedAt)
    : run.startedAt;
  if (startedAt === undefined) return run;
  const resumed = {
    startedAt,
    taps: reviewed.events.map(({ t, key, count }) => ({
      at: startedAt + Math.round(t * 1000),
      key,
      count,
    })),
  };
  const shown = (one: Run): string =>
    JSON.stringify([one.startedAt, runEvents(season, one)]);
  return shown(resumed) === shown(run) ? run : resumed;
}
