import Papa from "papaparse";

type Cell = string | number | boolean | undefined;
export type CsvColumn<Item> = [heading: string, read: (item: Item) => Cell];

const formulaAtStart = /^(?=[\s"]*[=+\-@])/;
/**
 * A spreadsheet that splits on semicolons or tabs doesn't see our quotes, so for it a cell also
 * starts after each of those marks, and after each line break.
 */
const formulaInside = /[;\t\r\n](?=(?:[^\S\t\r\n]|")*[=+\-@])/g;

const asText = (cell: Cell): Cell =>
  typeof cell === "string"
    ? cell.replace(formulaAtStart, "'").replace(formulaInside, "$&'")
    : cell;

export const rounded = (value: number | undefined): number | undefined =>
  value && Math.round(value * 1000) / 1000;

const batchRows = 1000;

/** Joining makes one string of what papaparse adds up cell by cell, which frees the pieces. */
const linesOf = (rows: Cell[][]): string =>
  [Papa.unparse(rows.map((row) => row.map(asText))), ""].join("\r\n");

/** CSV for Excel: a byte-order mark so that accents survive, and text that never runs as a formula. */
export function toCsv<Item>(
  items: readonly Item[],
  columns: readonly CsvColumn<Item>[],
): string {
  const parts = ["\uFEFF", linesOf([columns.map(([heading]) => heading)])];
  // A batch at a time, since cells take several times the memory of their text.
  for (let at = 0; at < items.length; at += batchRows) {
    const rows = items
      .slice(at, at + batchRows)
      .map((item) => columns.map(([, read]) => read(item)));
    parts.push(linesOf(rows));
  }
  return parts.join("");
}
