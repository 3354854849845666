import Papa from "papaparse";

type Cell = string | number | boolean | undefined;
export type CsvColumn<Item> = [heading: string, read: (item: Item) => Cell];

const formulaAtStart = /^(?=[\s"]*[=+\-@])/;
/**
 * A spreadsheet that splits on semicolons or tabs doesn't see our quotes, so for it a cell also
 * starts after each of those marks, and after each line break.
 */
const formulaInside = /[;\t\r\n](?=(?:[^\S\t\r\n]|")*[=+\-@])/g;

const asText = (text: string): string =>
  text.replace(formulaAtStart, "'").replace(formulaInside, "$&'");

export const rounded = (value: number | undefined): number | undefined =>
  value && Math.round(value * 1000) / 1000;

/** CSV for Excel: a byte-order mark so that accents survive, and text that never runs as a formula. */
export function toCsv<Item>(
  items: readonly Item[],
  columns: readonly CsvColumn<Item>[],
): string {
  // Most texts stand in many rows, and each is quoted only once.
  const quoted = new Map([["", ""]]);
  function write(cell: Cell): Cell {
    if (typeof cell !== "string") return cell;
    let text = quoted.get(cell);
    if (text === undefined)
      quoted.set(cell, (text = Papa.unparse([[asText(cell)]])));
    return text;
  }
  const headings = columns.map(([heading]) => write(heading)).join(",");
  const rows = items.map((item) =>
    columns.map(([, read]) => write(read(item))).join(","),
  );
  return [`\uFEFF${headings}`, ...rows, ""].join("\r\n");
}
