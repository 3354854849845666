import Papa from "papaparse";

type Cell = string | number | boolean | undefined;
export type CsvColumn<Item> = [heading: string, read: (item: Item) => Cell];

/** CSV for Excel: a byte-order mark so that accents survive, and text that never runs as a formula. */
export function toCsv<Item>(
  items: readonly Item[],
  columns: readonly CsvColumn<Item>[],
): string {
  const rows = [
    columns.map(([heading]) => heading),
    ...items.map((item) => columns.map(([, read]) => read(item))),
  ];
  // papaparse's own pattern misses a formula that has a line break in it.
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: /^(\s*[=+\-@]|[\t\r])/ })}\r\n`;
}
