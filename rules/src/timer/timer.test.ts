import { expect, test } from "vitest";
import { cueDue, freshRun, pauseRun, readTimer, startRun, timerCues } from ".";

const season = {
  autoSeconds: 30,
  transitionSeconds: 8,
  teleopSeconds: 120,
  endgameSeconds: 30,
  cues: [
    { at: 98, label: "Open", sound: "chime" },
    { at: 138, label: "Warning", sound: "whistle" },
  ],
};
const started = (mode) => startRun(freshRun(mode), 0);
const sounds = (timed, mode) =>
  timerCues(timed, mode).map(({ at, sound }) => `${at} ${sound}`);

test.each([
  ["full", 0, "running", "auto", 150],
  ["full", 34, "running", "transition", 4],
  ["full", 40, "running", "teleop", 118],
  ["full", 128, "running", "endgame", 30],
  ["full", 9000, "finished", "endgame", 0],
  ["auto", 10, "running", "auto", 20],
  ["auto", 30, "finished", "auto", 0],
  ["teleop", 0, "running", "teleop", 120],
  ["teleop", 120, "finished", "endgame", 0],
])(
  "check 9: %s mode after %d s is %s in %s with %d s",
  (mode, seconds, status, period, clock) => {
    expect(readTimer(season, started(mode), seconds * 1000)).toMatchObject({
      status,
      period,
      clock,
    });
  },
);

test("a pause holds the clock, and a second start changes nothing", () => {
  const paused = pauseRun(started("full"), 10_000);
  expect(readTimer(season, paused, 99_000)).toMatchObject({
    status: "paused",
    elapsed: 10,
  });
  const resumed = startRun(startRun(paused, 100_000), 103_000);
  expect(readTimer(season, resumed, 105_000).elapsed).toBe(15);
});

test("a phone clock that is set back never shows more than the full time", () => {
  expect(readTimer(season, started("full"), -5000).clock).toBe(150);
});

test("each mode has the sounds of its own part of the match", () => {
  const teleop = [
    "38 bells",
    "98 chime",
    "128 beeps",
    "138 whistle",
    "158 buzzer",
  ];
  expect(sounds(season, "full")).toEqual(["0 bugle", "30 buzzes", ...teleop]);
  expect(sounds(season, "auto")).toEqual(["0 bugle", "30 buzzes"]);
  expect(sounds(season, "teleop")).toEqual(teleop);
});

test("a period of no length has no sound", () => {
  const bare = { ...season, transitionSeconds: 0, endgameSeconds: 0, cues: [] };
  expect(sounds(bare, "full")).toEqual(["0 bugle", "30 bells", "150 buzzer"]);
});

test("a sound plays once, and not at all when it was missed", () => {
  const cues = timerCues(season, "full");
  expect(cueDue(cues, 29.9, 30)?.sound).toBe("buzzes");
  expect(cueDue(cues, 30, 30.1)).toBeUndefined();
  expect(cueDue(cues, 1, 41)).toBeUndefined();
});

test("the buzzer is silent when the phone wakes long after the end", () => {
  const heard = (seconds) =>
    cueDue(
      timerCues(season, "full"),
      100,
      readTimer(season, started("full"), seconds * 1000).reached,
    )?.sound;
  expect([heard(158.1), heard(200)]).toEqual(["buzzer", undefined]);
});
