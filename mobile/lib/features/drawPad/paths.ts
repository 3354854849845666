import type { Stroke } from "@toolbox/rules/records";
import type { Point } from "./drawing";

/** Strokes are drawn on a square of this many units, whatever the size of the screen. */
export const PAD_UNITS = 360;

type InkPath = Pick<Stroke, "color" | "width"> & { d: string };

function pairOf(point: Point): string {
  const tenths = 10 * PAD_UNITS;
  return `${Math.round(point[0] * tenths) / 10} ${Math.round(point[1] * tenths) / 10}`;
}

/** One barb, the tip and the other barb. None for a dot, which has no direction. */
export function arrowheadOf({ points, width }: Stroke): Point[] {
  const [first, tip] = [points[0], points.at(-1)];
  if (!first || !tip) return [];
  const length = (8 + 1.5 * width) / PAD_UNITS;
  const fromTip = ([x, y]: Point): number => Math.hypot(x - tip[0], y - tip[1]);
  // A finger hooks as it lifts, so the direction comes from further back than the last point.
  const behind =
    [...points].reverse().find((one) => fromTip(one) >= length) ?? first;
  if (fromTip(behind) === 0) return [];
  const back = Math.atan2(behind[1] - tip[1], behind[0] - tip[0]);
  const barb = (angle: number): Point => [
    tip[0] + length * Math.cos(angle),
    tip[1] + length * Math.sin(angle),
  ];
  return [barb(back - 0.55), tip, barb(back + 0.55)];
}

/** Its first point is repeated, so that a tap shows as a dot. */
function lineThrough(points: Point[]): string {
  const pairs = points.map(pairOf);
  return pairs.length === 0 ? "" : `M${pairs[0]}L${pairs.join(" ")}`;
}

/** SVG paths. Neighbours of one colour and width share a path, which is far quicker to draw. */
export function pathsOf(strokes: readonly Stroke[]): InkPath[] {
  const paths: InkPath[] = [];
  for (const stroke of strokes) {
    const { color, width, points, arrow } = stroke;
    const d =
      lineThrough(points) + (arrow ? lineThrough(arrowheadOf(stroke)) : "");
    const last = paths.at(-1);
    if (last?.color === color && last.width === width) last.d += d;
    else paths.push({ color, width, d });
  }
  return paths;
}
