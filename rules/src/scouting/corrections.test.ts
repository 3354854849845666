import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { periodAt } from "../clock";
import { shippedSeasons } from "../season";
import {
  advanceRun,
  correctClock,
  estimatedScore,
  finishRun,
  followPhoneClock,
  placeEvent,
  recordables,
  resumeRun,
  runElapsed,
  runEvents,
  type Run,
  type RunStep,
} from ".";

const season = shippedSeasons()[0]!;
const hour = 3600;
const at = (seconds: number) => 1_800_000_000_000 + seconds * 1000;
const tap = (key: string): RunStep => ({ type: "tap", key, count: 1 });
const nudge = (seconds: number): RunStep => ({ type: "nudge", seconds });
const started: Run = { startedAt: at(0), taps: [] };
const play = (steps: [number, RunStep][], run = started) =>
  steps.reduce((next, [t, step]) => advanceRun(season, next, step, at(t)), run);
const times = (run: Run) => runEvents(season, run).map(({ t }) => t);

describe("a clock correction", () => {
  const parked = play([
    [29, tap("park")],
    [149, tap("park")],
  ]);

  test("keeps both parks and their points, in the match and in the review", () => {
    const entry = finishRun(season, parked, at(160));
    for (const events of [
      runEvents(season, play([[150, nudge(10)]], parked)),
      correctClock(season, entry, 10).events,
    ]) {
      expect(events.map(({ t }) => t)).toEqual([37.9, 158]);
      expect(estimatedScore(season, { events })).toBe(10);
    }
  });

  test("does not make the last park a repeat of auto's", () => {
    const run = play([
      [29, tap("park")],
      [30, nudge(10)],
    ]);
    expect(times(run)).toEqual([39]);
    const twice: [number, RunStep][] = [140, 141].map((t) => [t, tap("park")]);
    expect(times(play(twice, run))).toEqual([37.9, 150]);
  });

  test("in the review moves the start and an early end", () => {
    const entry = finishRun(season, parked, at(150));
    expect(correctClock(season, entry, -5)).toMatchObject({
      startedAt: new Date(at(5)).toISOString(),
      endedAt: 145,
    });
    expect(correctClock(season, entry, 10).endedAt).toBeUndefined();
  });

  test.each(shippedSeasons())("never drops a tap in $name", (rules) => {
    const actions = recordables(rules);
    const key = fc.constantFrom(
      ...[...actions, ...actions.filter(({ limit }) => limit)].map(
        (a) => a.key,
      ),
    );
    const seconds = fc.integer({ min: -60, max: 60 });
    const step = fc.oneof(
      { weight: 4, arbitrary: key.map(tap) },
      seconds.map(nudge),
      fc.constant<RunStep>({ type: "teleopNow" }),
    );
    const script = fc.array(fc.tuple(fc.nat(9000), step), {
      maxLength: 40,
      size: "max",
    });
    const keysOf = (list: { key: string }[]) => list.map((e) => e.key).sort();
    fc.assert(
      fc.property(script, fc.array(seconds), (steps, later) => {
        let [run, now] = [started, at(0)];
        const taken = [];
        for (const [wait, next] of steps) {
          const after = advanceRun(rules, run, next, (now += wait));
          if (next.type === "tap" && after !== run) taken.push(next);
          run = after;
        }
        let entry = finishRun(rules, run, now);
        expect(keysOf(entry.events)).toEqual(keysOf(taken));
        for (const by of later) entry = correctClock(rules, entry, by);
        const events = runEvents(rules, resumeRun(rules, run, entry));
        expect(keysOf(events)).toEqual(keysOf(taken));
        expect(
          events.filter(
            ({ t, period }, index) =>
              period !== periodAt(rules, t) || t < (events[index - 1]?.t ?? 0),
          ),
        ).toEqual([]);
      }),
      { seed: 18, numRuns: 150 },
    );
  });
});

test("a match goes on from its review, with what was changed there", () => {
  const run = play([
    [20, tap("tip")],
    [25, nudge(1)],
  ]);
  const entry = finishRun(season, run, at(60));
  expect(resumeRun(season, run, entry)).toBe(run);
  const added = placeEvent(season, entry.events, {
    t: 5,
    key: "hit",
    count: 2,
  });
  const reviewed = correctClock(season, { ...entry, ...added }, 4);
  expect(
    times(play([[70, tap("tip")]], resumeRun(season, run, reviewed))),
  ).toEqual([9, 25, 75]);
});

describe("a phone clock that is set in mid-match", () => {
  const run = play([[50, tap("hit")]]);
  const follow = (from: number, to: number, more = {}, before = run) =>
    followPhoneClock(season, before, { from: at(from), to: at(to), ...more });

  test.each([hour, -hour, 777, -20])(
    "by %i s while the app is on screen changes nothing in the match",
    (by) => {
      const after = follow(60, 61 + by, { steadyMs: 1000, onScreen: true });
      expect([runElapsed(after, at(61 + by)), times(after)]).toEqual([
        61,
        [50],
      ]);
    },
  );

  test("back by an hour while the app is closed loses no time", () => {
    expect(runElapsed(follow(50, 70 - hour), at(70 - hour))).toBe(70);
  });

  test.each([{ steadyMs: 10_000 }, {}])(
    "ahead and unseen keeps every tap until the scout says that the match is still on",
    (gap) => {
      const jumped = play(
        [[75 + hour, tap("hit")]],
        follow(60, 70 + hour, gap),
      );
      expect(times(jumped)).toEqual([50, 158]);
      const mended = play([[80 + hour, { type: "stillPlaying" }]], jumped);
      expect(runElapsed(mended, at(80 + hour))).toBe(80);
      expect(times(mended)).toEqual([50, 75]);
      expect(play([[81 + hour, { type: "undo" }]], mended)).toMatchObject(
        jumped,
      );
    },
  );

  test("ahead and then back again needs no answer", () => {
    const ahead = follow(60, 65 + hour, { steadyMs: 5000 });
    expect(follow(70 + hour, 80, { steadyMs: 10_000 }, ahead)).toEqual(run);
  });

  test("is not what a locked phone, or a long wait after the buzzer, looks like", () => {
    expect(follow(60, 200, { steadyMs: 1000 })).toBe(run);
    expect(follow(60, 60 + hour, { steadyMs: hour * 1000 })).toBe(run);
    expect(follow(170, hour)).toBe(run);
  });
});
