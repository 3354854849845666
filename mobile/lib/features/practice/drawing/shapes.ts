import { markup, type Markup } from "@toolbox/rules/print";
import { colors, fonts } from "../../../colors";

export type Label = {
  text: string;
  x: number;
  y: number;
  size: number;
  color: string;
  anchor?: "middle" | "end";
  bold?: boolean;
};
/** A line with round ends. One of no length is a dot. */
export type Stroke = { path: string; color: string; width: number };
export type Shape = Label | Stroke;

/** Plain data, so that the screen, the picture and the printed page can each draw it. */
export type Picture = {
  width: number;
  height: number;
  inks: Inks;
  shapes: Shape[];
};

export type Inks = Record<
  "ground" | "strong" | "faint" | "rule" | "accent" | "dot" | "font",
  string
>;

export const screenInks: Inks = {
  ground: colors.surface.rest,
  strong: colors.text.strong,
  faint: colors.text.body,
  rule: colors.neutral.rest,
  accent: colors.accent.rest,
  dot: colors.text.placeholder,
  font: fonts.regular,
};
export const paperInks: Inks = {
  ground: "#ffffff",
  strong: "#1f1f1f",
  faint: "#585858",
  rule: "#e2e0e8",
  accent: "#6a45d1",
  dot: "#a9a4b8",
  font: "Helvetica, Arial, sans-serif",
};

export type Point = [x: number, y: number];

const pointText = ([x, y]: Point): string =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export function line(points: Point[], color: string, width: number): Stroke {
  return { path: `M${points.map(pointText).join("L")}`, color, width };
}

/** All in one path, which stays quick with thousands. */
export function dots(points: Point[], color: string, width: number): Stroke {
  return {
    path: points.map((at) => `M${pointText(at)}h0.01`).join(""),
    color,
    width,
  };
}

export function pictureMarkup({
  width,
  height,
  inks,
  shapes,
}: Picture): Markup {
  const parts = shapes.map((shape) =>
    "text" in shape
      ? markup`<text x="${shape.x}" y="${shape.y}" font-size="${shape.size}" font-weight="${shape.bold ? 700 : 400}" text-anchor="${shape.anchor ?? "start"}" fill="${shape.color}">${shape.text}</text>`
      : markup`<path d="${shape.path}" stroke="${shape.color}" stroke-width="${shape.width}" fill="none"/>`,
  );
  return markup`<svg viewBox="0 0 ${width} ${height}" width="100%" font-family="${inks.font}" stroke-linecap="round" stroke-linejoin="round">${parts}</svg>`;
}
