import { beforeEach, expect, test } from "vitest";
import {
  endDoubleTap,
  noteScreenChange,
  noteTouch,
  tapCounts,
} from "./secondTap";

beforeEach(endDoubleTap);

function tap(control, at, x = 100) {
  noteTouch({ x, y: 100 }, at);
  return tapCounts(control);
}
const start = { id: "a", face: "Start" };
const [key, neighbour] = ["b", "c"].map((id) => ({ id, isKey: true }));
const zone = undefined;

test.each([
  ["a control that it toggled", start, { ...start, face: "Pause" }],
  ["a control that took its place", start, { id: "d", face: "Start" }],
  ["a counter that it uncovered", start, key],
  ["a zone that it uncovered", start, zone],
  ["a dialog that a key opened", key, start],
])("a double tap stops short of %s", (_, first, second) => {
  expect([tap(first, 0), tap(second, 200), tap(second, 400)]).toEqual([
    true,
    false,
    true,
  ]);
});

test.each([
  ["a button that stays", start, start],
  ["a counter", key, key],
  ["neighbouring keys", key, neighbour],
  ["a zone", zone, zone],
  ["a zone, and then on what the clock put there", zone, start],
])("quick taps on %s all count", (_, first, second) => {
  expect([tap(first, 0), tap(second, 80), tap(second, 160)]).toEqual([
    true,
    true,
    true,
  ]);
});

test("a quick tap elsewhere counts, and so does a press with no finger", () => {
  tap(start, 0);
  expect(tap(key, 50, 150)).toBe(true);
  expect(tapCounts(start)).toBe(true);
});

test("a row that opened a screen doesn't open it twice", () => {
  tap(start, 0);
  noteScreenChange();
  expect(tap(start, 200)).toBe(false);
});
