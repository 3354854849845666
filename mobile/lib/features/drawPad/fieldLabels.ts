import type { Season } from "@toolbox/rules/season";
import type { Point } from "./drawing";

type Field = Season["fieldImage"];
type FieldLabel = {
  text: string;
  /** Absent on top of a shape, where its own colour would be hard to read. */
  color?: Field["shapes"][number]["color"];
  /** Its middle. */
  at: Point;
};

/**
 * Where the field's words go, in letters as high as `height` of its side. A shape's name is inside it
 * if it fits, and otherwise beside it, toward the middle of the field.
 */
export function fieldLabels(
  { size, shapes }: Field,
  height: number,
): FieldLabel[] {
  const named = shapes.flatMap(
    ({ label: text, color, x, y }): FieldLabel | [] => {
      if (!text) return [];
      const needs: Point = [0.5 * height * text.length, height];
      const has: Point = [
        Math.abs(x[1] - x[0]) / size,
        Math.abs(y[1] - y[0]) / size,
      ];
      const offMiddle: Point = [
        (x[0] + x[1]) / 2 / size,
        -(y[0] + y[1]) / 2 / size,
      ];
      const isBeside = needs[0] > has[0] || needs[1] > has[1];
      if (isBeside) {
        const axis = Math.abs(offMiddle[0]) > Math.abs(offMiddle[1]) ? 0 : 1;
        const clear = (has[axis] + needs[axis]) / 2 + 0.3 * height;
        offMiddle[axis] -= offMiddle[axis] < 0 ? -clear : clear;
      }
      const onField = (axis: 0 | 1): number => {
        const most = 0.49 - needs[axis] / 2;
        return 0.5 + Math.min(most, Math.max(-most, offMiddle[axis]));
      };
      return {
        text,
        color: isBeside ? color : undefined,
        at: [onField(0), onField(1)],
      };
    },
  );
  return [
    ...named,
    { text: "Audience", color: "neutral", at: [0.5, 1 - height] },
  ];
}
