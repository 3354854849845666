import Papa from "papaparse";

export type Row = {
  line: number;
  cells: string[];
  fault?: string;
  /** Headings that give the columns' order, though the cells below don't line up with them. */
  detached?: boolean;
};

/** The mark that parts the most lines into cells that `fit`. */
export function delimiterOf(
  text: string,
  fit: (cells: string[]) => boolean,
): string | undefined {
  const lines = text.split(/[\r\n]+/).map((line) => line.slice(0, 1000));
  const ranked = ["\t", ";", "|", ","].map((mark) => ({
    mark,
    lines: lines.filter((line) => fit(line.split(mark, 5))).length,
  }));
  const best = ranked.reduce((a, b) => (b.lines > a.lines ? b : a));
  return best.lines > 0 ? best.mark : undefined;
}

/** Without invisible marks, and with full-width characters and line ends in their usual form. */
export function tidied(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"))
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/\r\n?/g, "\n");
}

/** The rows of tidied text that hold anything, each with the line on which it starts. */
export function rowsOf(text: string, delimiter = "\t"): Row[] {
  const options = { delimiter, newline: "\n" } as const;
  let parsed = Papa.parse<string[]>(text, options);
  // A stray quote in a team's name must not swallow the rows below it.
  if (parsed.errors.length > 0)
    parsed = Papa.parse<string[]>(text.replace(/"/g, ""), options);
  const rows: Row[] = [];
  let line = 1;
  for (const cells of parsed.data) {
    const joined = cells.join("");
    if (/[^-:=\s]/.test(joined))
      rows.push({
        line,
        cells: cells.map((cell) =>
          cell.replace(/\s+/g, " ").trim().slice(0, 1000),
        ),
      });
    line += joined.split("\n").length;
  }
  return rows;
}
