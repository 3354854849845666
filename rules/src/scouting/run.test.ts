import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { halfOf, periodAt } from "../clock";
import type { MatchEvent } from "../records";
import { scoreMatch } from "../scoring";
import { seasonSchema, shippedSeasons } from "../season";
import {
  advanceRun,
  estimatedScore,
  eventLabel,
  eventProblems,
  finishRun,
  isRunOver,
  isStopped,
  parseSeconds,
  placeEvent,
  recordables,
  removeEvent,
  runElapsed,
  runEvents,
  runningCounts,
  tapRefusal,
  unstartedRun,
  type Run,
  type RunStep,
} from ".";

const season = shippedSeasons()[0]!;
const at = (seconds: number) => 1_800_000_000_000 + Math.round(seconds * 1000);
const tap = (key: string, count = 1): RunStep => ({ type: "tap", key, count });
const started = advanceRun(season, unstartedRun, { type: "start" }, at(0));
const play = (steps: [number, RunStep][], run = started, rules = season) =>
  steps.reduce((next, [t, step]) => advanceRun(rules, next, step, at(t)), run);
const times = (run: Run) =>
  runEvents(season, run).map(({ t, period }) => [t, period]);

describe("a running match", () => {
  test("a stored run comes back with its events and the true clock", () => {
    const run = play([1, 2, 3, 4, 5, 6, 7].map((n) => [n * 10, tap("hit")]));
    const restored = JSON.parse(JSON.stringify(run));
    expect(runEvents(season, restored)).toHaveLength(7);
    expect(runElapsed(restored, at(95))).toBe(95);
  });

  test("start and undo never touch a running clock", () => {
    const run = play(
      [1, 2, 3, 4, 45].flatMap((t): [number, RunStep][] => [
        [t, { type: "start" }],
        [t, { type: "undo" }],
      ]),
    );
    expect(run).toBe(started);
    expect(periodAt(season, runElapsed(run, at(45)))).toBe("teleop");
  });

  test("undo takes back taps and clock corrections in the order they were made", () => {
    const steps: [number, RunStep][] = [
      [20, tap("tip")],
      [25, { type: "teleopNow" }],
      [26, { type: "nudge", seconds: -5 }],
      [27, tap("hit")],
    ];
    for (const [index, step] of steps.entries()) {
      const before = play(steps.slice(0, index));
      expect(play([step, [28, { type: "undo" }]], before)).toMatchObject(
        before,
      );
    }
  });

  test("taps at the edges of periods", () => {
    const run = play([29.9, 29.999, 34, 38, 157.9].map((t) => [t, tap("tip")]));
    expect(times(run)).toEqual([
      [29.9, "auto"],
      [29.9, "auto"],
      [34, "transition"],
      [38, "teleop"],
      [157.9, "endgame"],
    ]);
    expect(isRunOver(season, run, at(157.9))).toBe(false);
    expect(isRunOver(season, run, at(158))).toBe(true);
  });

  test("after the buzzer only the marked actions count, at the last instant", () => {
    const run = play([
      [160, tap("hit")],
      [161, tap("park")],
    ]);
    expect(finishRun(season, run, at(170))).toEqual({
      events: [{ t: 158, period: "endgame", key: "park", count: 1 }],
      startedAt: new Date(at(0)).toISOString(),
    });
    expect(finishRun(season, started, at(61.27)).endedAt).toBe(61.2);
  });

  test("a refused tap says why", () => {
    const run = play([[20, tap("park")]]);
    const park = { key: "park", count: 1 };
    expect(tapRefusal(season, run, park, at(35))).toBe(
      "Park counts once in auto and once in tele-op.",
    );
    expect(tapRefusal(season, run, park, at(38))).toBeUndefined();
    expect(tapRefusal(season, unstartedRun, park, at(0))).toBe(
      "Start the match first.",
    );
  });

  test("a late start is mended, and a reversed nudge loses nothing", () => {
    const late = play([
      [27, tap("park")],
      [33, { type: "teleopNow" }],
      [35, tap("park")],
    ]);
    expect(times(late)).toEqual([
      [32, "transition"],
      [40, "teleop"],
    ]);
    const early = play([[50, { type: "nudge", seconds: -5 }]], late);
    expect(times(early)).toEqual([
      [27, "auto"],
      [38, "teleop"],
    ]);
    expect(play([[51, { type: "nudge", seconds: 5 }]], early)).toMatchObject({
      startedAt: late.startedAt,
      taps: late.taps,
    });
  });

  test("stopped lasts until the robot moves again", () => {
    const run = play([[50, tap("stopped")]]);
    expect(isStopped(season, runEvents(season, run))).toBe(true);
    expect(
      isStopped(season, runEvents(season, play([[60, tap("resumed")]], run))),
    ).toBe(false);
  });

  test("a season without actions is scouted by its elements", () => {
    const plain = seasonSchema.parse({
      id: "plain",
      name: "Plain",
      autoSeconds: 30,
      transitionSeconds: 8,
      teleopSeconds: 120,
      endgameSeconds: 30,
      elements: [
        {
          key: "ball",
          label: "Ball",
          period: "teleop",
          kind: "count",
          points: 2,
          max: 2,
        },
        {
          key: "climb",
          label: "Climb",
          period: "endgame",
          kind: "choice",
          points: { None: 0, Low: 5, High: 15 },
        },
      ],
    });
    const steps = [
      tap("ball"),
      tap("ball"),
      tap("ball"),
      tap("climb"),
      tap("climb", 2),
    ];
    const events = runEvents(
      plain,
      play(
        steps.map((step) => [50, step]),
        started,
        plain,
      ),
    );
    expect(estimatedScore(plain, { events })).toBe(19);
    expect([...runningCounts(plain, events)]).toEqual([
      ["ball", 2],
      ["climb", 2],
    ]);
    expect(eventLabel(plain, events.at(-1)!)).toBe("End: Climb: High");
  });
});

test("typed times take a point or a comma, and must lie in the match", () => {
  expect([" 12,5", "12.5", "7"].map(parseSeconds)).toEqual([12.5, 12.5, 7]);
  for (const text of ["", "1:10", "-1", "158.1"])
    expect(
      placeEvent(season, [], { t: parseSeconds(text), key: "tip", count: 1 }),
    ).toEqual({ problem: "Use a time from 0 to 158 seconds." });
});

function expectSound(events: MatchEvent[]) {
  const sum = (key: string, half?: string) =>
    events
      .filter((e) => e.key === key && (!half || halfOf(e.period) === half))
      .reduce((total, e) => total + e.count, 0);
  expect(
    events.filter(
      (e, i) =>
        e.period !== periodAt(season, e.t) ||
        e.t > 158 ||
        e.t < (events[i - 1]?.t ?? 0),
    ),
  ).toEqual([]);
  expect(eventProblems(season, events)).toEqual([]);
  expect(
    Math.max(sum("leave"), sum("park", "auto"), sum("park", "teleop")),
  ).toBeLessThanOrEqual(1);
  expect(sum("flowerBottom")).toBeLessThanOrEqual(4);
  const red = {
    leave1: sum("leave"),
    autoPark1: sum("park", "auto"),
    teleopPark1: sum("park", "teleop"),
    autoTips: sum("tip", "auto"),
    teleopTips: sum("tip", "teleop"),
    gardenPieces: sum("garden"),
    flower1Pieces: sum("flowerPiece"),
    ...Object.fromEntries(
      [1, 2, 3, 4].map((n) => [
        `flower${n}Bottom`,
        Number(sum("flowerBottom") >= n),
      ]),
    ),
  };
  expect(estimatedScore(season, { events })).toBe(
    scoreMatch(season, { red, blue: {} }).red.total,
  );
}

test("any taps, undos, corrections and edits leave a sound entry", () => {
  const key = fc.constantFrom(
    ...recordables(season).map((a) => a.key),
    "park",
    "park",
    "unknown",
  );
  const count = fc.constantFrom(1, 1, 1, 1, 0, 4, 5);
  const step = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.record({ type: fc.constant("tap" as const), key, count }),
    },
    fc.record({
      type: fc.constantFrom(
        "undo" as const,
        "start" as const,
        "teleopNow" as const,
      ),
    }),
    fc.record({
      type: fc.constant("nudge" as const),
      seconds: fc.integer({ min: -40, max: 40 }),
    }),
  );
  const edit = fc.record({
    t: fc.double({ min: -5, max: 170 }),
    key,
    count,
    index: fc.integer({ min: -1, max: 9 }),
    remove: fc.boolean(),
  });
  const steps = fc.array(fc.tuple(fc.integer({ min: -500, max: 9000 }), step), {
    maxLength: 80,
    size: "max",
  });
  fc.assert(
    fc.property(steps, fc.array(edit), (script, edits) => {
      let [run, now] = [started, at(0)];
      for (const [wait, next] of script)
        run = advanceRun(season, run, next, (now += wait));
      let { events } = finishRun(season, run, now);
      expectSound(events);
      for (const { index, remove, ...input } of edits) {
        const result = remove
          ? { events: removeEvent(events, index) }
          : placeEvent(season, events, input, index);
        if ("events" in result) events = result.events;
      }
      expectSound(events);
    }),
    { seed: 4, numRuns: 200 },
  );
});
