import Papa from "papaparse";

export type Row = { line: number; cells: string[]; fault?: string };

/** The mark that parts the most lines into enough cells for a match. */
function delimiterOf(text: string): string {
  const lines = text.split("\n");
  const ranked = ["\t", ";", "|", ","].map((mark) => ({
    mark,
    lines: lines.filter((line) => line.split(mark, 5).length > 4).length,
  }));
  const best = ranked.reduce((a, b) => (b.lines > a.lines ? b : a));
  return best.lines > 0 ? best.mark : "\t";
}

/** The rows that hold anything, each with the line on which it starts. */
export function rowsOf(raw: string): Row[] {
  const text = raw
    // In pieces, since normalising a run of accents takes quadratic time.
    .replace(/.{1,200}/g, (piece) => piece.normalize("NFKC"))
    .replace(/[\u200b-\u200f\ufeff]/g, "")
    .replace(/\r\n?/g, "\n");
  const options = { delimiter: delimiterOf(text), newline: "\n" } as const;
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
