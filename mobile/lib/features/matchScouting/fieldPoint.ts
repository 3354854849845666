export type Point = [number, number];

/** Where a point of a unit square lies once the square is turned clockwise by quarters of 90°. */
export function turnPoint([x, y]: Point, degrees: number): Point {
  return degrees % 360 === 0 ? [x, y] : turnPoint([1 - y, x], degrees - 90);
}
