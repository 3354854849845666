import { limits } from "@toolbox/rules/records";
import { shippedSeasons } from "@toolbox/rules/season";
import { expect, test } from "vitest";
import { extended, hasRoom, pointsOf, toPoint } from "./drawing";

import { strokeMet } from "./erasing";
import { fieldLabels } from "./fieldLabels";
import { arrowheadOf, pathsOf } from "./paths";

const stroke = (color) => ({ color, width: 4, points: [[0.5, 0.5]] });
const [red, blue] = ["#ff0000", "#0000ff"].map(stroke);

test("points are the same on every size of pad, and stay on it", () => {
  expect(toPoint(80, 160, 320)).toEqual(toPoint(200, 400, 800));
  expect(toPoint(-9, 999, 320)).toEqual([0, 1]);
});

test("a finger at rest adds no points, and a tap is a dot", () => {
  expect(pointsOf(extended([[[0.5, 0.5]]], [0.501, 0.5]))).toHaveLength(1);
  expect(pathsOf([red])[0].d).toBe("M180 180L180 180");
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

test("neighbours of one pen share a path, and a later stroke still lies on top", () => {
  expect(pathsOf([red, red, blue, red]).map(({ color }) => color)).toEqual([
    red.color,
    blue.color,
    red.color,
  ]);
});

test("an arrow points along its route, not along the hook of a lifting finger", () => {
  const points = [
    [0.1, 0.5],
    [0.8, 0.5],
    [0.8, 0.507],
  ];
  const [above, tip, below] = arrowheadOf({ ...red, points }).sort(
    (a, b) => a[1] - b[1],
  );
  expect(tip).toEqual([0.8, 0.507]);
  expect(above[0]).toBeCloseTo(0.767);
  expect(below[0]).toBeCloseTo(0.767);
  expect(arrowheadOf(red)).toEqual([]);
});

test("the eraser takes the nearest stroke, the upper of two, or the first that a swipe crosses", () => {
  const across = (y) => ({
    ...red,
    points: [
      [0, y],
      [1, y],
    ],
  });
  const strokes = [across(0.2), across(0.2), across(0.25), across(0.8), blue];
  const met = (...path) => strokes.indexOf(strokeMet(strokes, path, 0.04));
  expect(met([0.3, 0.215])).toBe(1);
  expect(met([0.3, 0.235])).toBe(2);
  expect(met([0.51, 0.51])).toBe(4);
  expect(met([0.1, 1], [0.1, 0])).toBe(3);
  expect(met([0.1, 0.4], [0.2, 0.7])).toBe(-1);
});

test.each(shippedSeasons())(
  "$name's labels lie on the field and clear of each other",
  ({ fieldImage }) => {
    const height = 0.031;
    const labels = fieldLabels(fieldImage, height);
    const half = ({ text }) => (0.5 * height * text.length) / 2;
    expect(labels).toHaveLength(fieldImage.shapes.length + 1);
    for (const one of labels) {
      expect(Math.abs(one.at[0] - 0.5) + half(one)).toBeLessThan(0.5);
      const touched = labels.filter(
        (other) =>
          Math.abs(one.at[0] - other.at[0]) < half(one) + half(other) &&
          Math.abs(one.at[1] - other.at[1]) < height,
      );
      expect(touched).toEqual([one]);
    }
  },
);
