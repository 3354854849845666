import {
  bestScore,
  sampleOf,
  scoresOf,
  type Night,
} from "@toolbox/rules/practice";
import { shortDate } from "../dates";
import {
  dots,
  line,
  type Inks,
  type Label,
  type Point,
  type Shape,
} from "./shapes";

type Box = { left: number; top: number; width: number; height: number };

const gutter = { left: 36, top: 20, bottom: 38 };
const dateWidth = 42;

/** A round step, of which five at most reach `highest`. */
function gridStep(highest: number): number {
  const power = 10 ** Math.floor(Math.log10(highest / 5));
  return (
    power * ([1, 2, 5].find((times) => times * power * 5 >= highest) ?? 10)
  );
}

/** Every run as a dot over its night, with a line through the nights' means. */
export function nightsChart(
  nights: readonly Night[],
  box: Box,
  inks: Inks,
): Shape[] {
  const runs = nights.flatMap((night) => night.runs);
  const best = bestScore(runs);
  const highest = Math.max(best, 10);
  const step = gridStep(highest);
  const [left, right] = [box.left + gutter.left, box.left + box.width];
  const floor = box.top + box.height - gutter.bottom;
  const band = (right - left) / nights.length;
  const yOf = (score: number): number =>
    floor - ((floor - box.top - gutter.top) * score) / highest;
  const xOf = (night: number): number => left + band * (night + 0.5);
  const label = (
    text: string | number,
    [x, y]: Point,
    more?: Partial<Label>,
  ): Label => ({
    text: String(text),
    x: Math.min(x, right - dateWidth / 2),
    y,
    size: 12,
    color: inks.faint,
    anchor: "middle",
    ...more,
  });

  const grid = Array.from(
    { length: Math.floor(highest / step) + 1 },
    (_, at) => {
      const y = yOf(at * step);
      return [
        line(
          [
            [left, y],
            [right, y],
          ],
          inks.rule,
          1,
        ),
        label(at * step, [left - 8, y + 4], { anchor: "end" }),
      ];
    },
  );
  // A night's runs lie across the middle of its band, in the order in which they were driven.
  const spots = nights.flatMap((night, at) =>
    night.runs.map(({ points }, turn): Point => [
      xOf(at) + 0.5 * band * ((turn + 0.5) / night.runs.length - 0.5),
      yOf(points.own),
    ]),
  );
  const [bestX = 0, bestY = 0] = spots[scoresOf(runs).lastIndexOf(best)] ?? [];
  const means = nights.map((night) => sampleOf(scoresOf(night.runs)).mean);
  const meanSpots = means.map((mean, at): Point => [xOf(at), yOf(mean)]);
  // When nights are crowded the last date moves in from the edge, so the others leave it more room.
  const every = band < dateWidth ? Math.ceil((1.5 * dateWidth) / band) : 1;
  const captions = nights.flatMap(({ date }, at) =>
    (nights.length - 1 - at) % every === 0 && xOf(at) - left > 14
      ? [
          label(Math.round(means[at]!), [xOf(at), floor + 18], {
            color: inks.accent,
          }),
          label(shortDate(date), [xOf(at), floor + 34]),
        ]
      : [],
  );
  const room = (right - left) / runs.length;
  return [
    ...grid.flat(),
    dots(spots, inks.dot, room > 4 ? 6 : room > 1 ? 4 : 2),
    line(meanSpots, inks.accent, 2),
    dots(meanSpots, inks.accent, Math.min(9, band)),
    label(`Best ${best}`, [Math.min(bestX, right - 26), bestY - 9], {
      color: inks.strong,
    }),
    label("Mean", [box.left, floor + 18], {
      color: inks.accent,
      anchor: undefined,
    }),
    ...captions,
  ];
}
