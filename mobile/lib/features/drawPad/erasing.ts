import type { Stroke } from "@toolbox/rules/records";
import type { Point } from "./drawing";
import { PAD_UNITS } from "./paths";

function distanceToSegment([x, y]: Point, from: Point, to: Point): number {
  const [across, down] = [to[0] - from[0], to[1] - from[1]];
  const along =
    ((x - from[0]) * across + (y - from[1]) * down) /
    (across ** 2 + down ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(x - from[0] - share * across, y - from[1] - share * down);
}

/** Measures from a point to the edge of a stroke's ink. Beyond `reach` it only says "far", and quickly. */
function rulerFor(
  { points, width }: Stroke,
  reach: number,
): (point: Point) => number {
  const half = width / PAD_UNITS / 2;
  const [left, top, right, bottom] = points.reduce(
    (box, [x, y]) => [
      Math.min(box[0], x),
      Math.min(box[1], y),
      Math.max(box[2], x),
      Math.max(box[3], y),
    ],
    [1, 1, 0, 0] as [number, number, number, number],
  );
  return (point) => {
    const outside = Math.max(
      left - point[0],
      point[0] - right,
      top - point[1],
      point[1] - bottom,
    );
    if (outside > reach + half) return Infinity;
    const nearest = points.reduce(
      (least, to, at) =>
        Math.min(least, distanceToSegment(point, points[at - 1] ?? to, to)),
      Infinity,
    );
    return Math.max(0, nearest - half);
  };
}

/** A quick swipe has few points, and could step right over a stroke. */
function filledIn(path: readonly Point[], gap: number): Point[] {
  return path.flatMap(([x, y], at) => {
    const [fromX, fromY] = path[at - 1] ?? [x, y];
    const steps = Math.ceil(Math.hypot(x - fromX, y - fromY) / gap) || 1;
    return Array.from({ length: steps }, (_, step): Point => [
      fromX + ((x - fromX) * (step + 1)) / steps,
      fromY + ((y - fromY) * (step + 1)) / steps,
    ]);
  });
}

/** The first stroke that a tap or a swipe comes within `reach` of. Where two overlap, it is the upper one. */
export function strokeMet(
  strokes: readonly Stroke[],
  path: readonly Point[],
  reach: number,
): Stroke | undefined {
  const rulers = strokes.map((stroke) => rulerFor(stroke, reach));
  for (const point of filledIn(path, reach)) {
    const distances = rulers.map((measure) => measure(point));
    const nearest = Math.min(...distances);
    if (nearest <= reach) return strokes[distances.lastIndexOf(nearest)];
  }
  return undefined;
}
