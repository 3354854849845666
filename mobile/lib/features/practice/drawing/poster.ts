import { tagLabels } from "@toolbox/rules/practice";
import { shortened } from "@toolbox/rules/print";
import type { Comparison, Report } from "../report";
import { nightsChart } from "./nightsChart";
import {
  line,
  paperInks as inks,
  type Label,
  type Picture,
  type Shape,
} from "./shapes";

export type Heading = { title: string; subtitle: string };

const width = 740;
const columnGap = 40;
const columnWidth = (width - columnGap) / 2;
const textSize = 13;
/** SVG doesn't wrap text. This is a little over the mean width of a letter. */
const letterWidth = 6.4;

function wrapped(text: string, room: number): string[] {
  const letters = Math.floor(room / letterWidth);
  const oneLine = new RegExp(
    `\\S.{0,${letters - 1}}(?=\\s|$)|\\S{${letters}}`,
    "gu",
  );
  return text.match(oneLine) ?? [];
}

/** Draws down a column of the page. */
class Pen {
  readonly shapes: Shape[] = [];
  readonly left: number;
  readonly width: number;
  y: number;

  constructor(left: number, y: number, room: number) {
    [this.left, this.y, this.width] = [left, y, room];
  }

  down(by: number): this {
    this.y += by;
    return this;
  }

  write(text: string, { x = 0, ...look }: Partial<Label> = {}): void {
    this.shapes.push({
      text,
      x: this.left + x,
      y: this.y,
      size: textSize,
      color: inks.strong,
      ...look,
    });
  }

  rule(color: string, thickness: number, share = 1): void {
    const from = this.left + thickness / 2;
    const to = from + (this.width - thickness) * share;
    if (share > 0)
      this.shapes.push(
        line(
          [
            [from, this.y],
            [to, this.y],
          ],
          color,
          thickness,
        ),
      );
  }

  heading(text: string): void {
    this.down(36).write(text, { size: 16, bold: true });
  }

  paragraph(text: string): void {
    for (const part of wrapped(text, this.width))
      this.down(18).write(part, { color: inks.faint });
  }

  /** Draws up to two things side by side, and goes on beneath the longer. */
  columns<Item>(
    items: readonly Item[],
    draw: (pen: Pen, item: Item) => void,
  ): void {
    const top = this.y;
    for (const [at, item] of items.entries()) {
      const pen = new Pen(
        this.left + at * (columnWidth + columnGap),
        top,
        columnWidth,
      );
      draw(pen, item);
      this.shapes.push(...pen.shapes);
      this.y = Math.max(this.y, pen.y);
    }
  }
}

function drawMeters(pen: Pen, { title, rows }: Report["meters"][number]): void {
  pen.heading(title);
  for (const { label, text, share } of rows) {
    pen.down(24).write(label);
    pen.write(text, { x: pen.width, anchor: "end", bold: true });
    pen.down(11).rule(inks.rule, 8);
    pen.rule(inks.accent, 8, share);
  }
}

function drawComparison(
  pen: Pen,
  { field, pair, rows, verdict }: Comparison,
): void {
  function writePair(texts: string[], bold: boolean): void {
    for (const [at, text] of texts.entries())
      pen.write(text, {
        x: pen.width - 115 * (1 - at),
        anchor: "end",
        bold,
      });
  }
  pen.heading(tagLabels[field]);
  const heads = pair.map((name) => wrapped(shortened(name, 45), 96));
  for (let at = 0; heads.some((lines) => lines[at]); at++) {
    if (at > 0) pen.down(16);
    writePair(
      heads.map((lines) => lines[at] ?? ""),
      true,
    );
  }
  for (const { label, texts } of rows) {
    pen.down(6).rule(inks.rule, 1);
    pen.down(15).write(label, { color: inks.faint });
    writePair(texts, false);
  }
  pen.down(6).paragraph(verdict);
}

/** The report on white, for a portfolio. A printed page has a heading and margins of its own, so it passes none. */
export function poster(report: Report, heading?: Heading): Picture {
  const margin = heading ? 30 : 0;
  const pen = new Pen(margin, margin, width);
  if (heading) {
    pen.down(22).write(heading.title, { size: 26, bold: true });
    pen.down(24).write(heading.subtitle, { size: 14, color: inks.faint });
    pen.down(14).rule(inks.strong, 2);
    pen.down(12);
  }
  pen.down(36);
  for (const [at, { label, text }] of report.headline.entries()) {
    const x = (width * (at + 0.5)) / report.headline.length;
    pen.write(text, {
      x,
      anchor: "middle",
      size: 30,
      bold: true,
      color: inks.accent,
    });
    pen.write(label, { x, y: pen.y + 20, anchor: "middle", color: inks.faint });
  }
  pen.down(20).heading("Points in each run, night by night");
  const chart = { left: margin, top: pen.y + 6, width, height: 210 };
  pen.shapes.push(...nightsChart(report.nights, chart, inks));
  pen.down(chart.height + 10).paragraph(report.latest ?? "");
  pen.columns(report.meters, drawMeters);
  pen.columns(report.comparisons, drawComparison);
  pen.down(14).paragraph(report.note);
  return {
    width: width + 2 * margin,
    height: pen.y + margin + 6,
    inks,
    shapes: pen.shapes,
  };
}
