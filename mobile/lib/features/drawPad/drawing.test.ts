import { limits } from "@toolbox/rules/records";
import { expect, test } from "vitest";
import { extended, hasRoom, pathOf, pointsOf, toPoint } from "./drawing";

const stroke = (color) => ({ color, width: 4, points: [[0.5, 0.5]] });
const [red, blue] = ["#ff0000", "#0000ff"].map(stroke);

test("points are the same on every size of pad, and stay on it", () => {
  expect(toPoint(80, 160, 320)).toEqual(toPoint(200, 400, 800));
  expect(toPoint(-9, 999, 320)).toEqual([0, 1]);
});

test("a finger at rest adds no points, and a tap is a dot", () => {
  expect(pointsOf(extended([[[0.5, 0.5]]], [0.501, 0.5]))).toHaveLength(1);
  expect(pathOf([[0.5, 0.5]])).toBe("M180.0 180.0L180.0 180.0");
});

test("a long stroke keeps every point, and a move leaves its earlier pieces alone", () => {
  const points = Array.from({ length: 1000 }, (_, at) => [at % 2, at / 1000]);
  const trail = points.reduce(extended, []);
  expect(pointsOf(trail)).toEqual(points);
  expect(trail[1][0]).toBe(trail[0].at(-1));
  const redrawn = extended(trail, [0.5, 0.5]).filter(
    (piece) => !trail.includes(piece),
  );
  expect(redrawn.flat().length).toBeLessThanOrEqual(200);
});

test("a full plan takes no more strokes", () => {
  expect(hasRoom([red], blue)).toBe(true);
  expect(hasRoom(Array(limits.strokesPerPlan).fill(red), blue)).toBe(false);
});
