import { limits, type Stroke } from "@toolbox/rules/records";

export type Point = Stroke["points"][number];

export type Pen = Pick<Stroke, "color" | "width"> & {
  tool: "line" | "arrow" | "eraser";
};

export const inks = [
  { name: "Red", color: "#ff5c5c" },
  { name: "Blue", color: "#4da3ff" },
  { name: "Green", color: "#3ee679" },
  { name: "Yellow", color: "#f5c518" },
  { name: "Purple", color: "#b59aff" },
  { name: "White", color: "#ffffff" },
] as const;

export const nibs = [
  { name: "Thin", width: 2 },
  { name: "Medium", width: 4 },
  { name: "Thick", width: 8 },
] as const;

/** A position on a pad `side` wide, as fractions of it. A finger that leaves the pad stays on its edge. */
export function toPoint(x: number, y: number, side: number): Point {
  const fraction = (value: number): number =>
    Math.round(Math.min(1, Math.max(0, value / side)) * 1000) / 1000;
  return [fraction(x), fraction(y)];
}

/** The stroke under the finger, in pieces that join end to start. A move changes only the last. */
export type Trail = Point[][];
const PIECE_POINTS = 200;

/** Drops a point too near the last one to see, which keeps plans small. */
export function extended(trail: Trail, point: Point): Trail {
  const piece = trail[trail.length - 1] ?? [];
  const last = piece[piece.length - 1];
  if (!last) return [[point]];
  if (Math.hypot(point[0] - last[0], point[1] - last[1]) < 0.006) return trail;
  return piece.length < PIECE_POINTS
    ? [...trail.slice(0, -1), [...piece, point]]
    : [...trail, [last, point]];
}

export function pointsOf(trail: Trail): Point[] {
  return trail.flatMap((piece, index) => piece.slice(index === 0 ? 0 : 1));
}

export function hasRoom(strokes: Stroke[], stroke: Stroke): boolean {
  const points = strokes.reduce(
    (sum, one) => sum + one.points.length,
    stroke.points.length,
  );
  return (
    strokes.length < limits.strokesPerPlan && points <= limits.pointsPerPlan
  );
}
