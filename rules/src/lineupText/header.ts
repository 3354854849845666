export const teamColumns = ["red1", "red2", "blue1", "blue2"] as const;
export type TeamColumn = (typeof teamColumns)[number];
export const blueFirst: readonly TeamColumn[] = [
  "blue1",
  "blue2",
  "red1",
  "red2",
];
export type Column =
  TeamColumn | "third" | "match" | "level" | "when" | "other";

const headings =
  /\b(?:(?:red|blue|r|b)[ _-]?(?:alliance |team )?[12]|(?:red|blue)(?: alliance| score)?|match(?: number| no| #)?|start(?: time)?|[a-z]+)\b|#/gi;

const colourInName =
  /\b(?:red|blue) (?!red|blue|alliance|team|robot|side|score|result|win|match|time|start|field|vs?\b)[a-z]/;

function columnOf(heading: string): Column {
  const word = heading
    .toLowerCase()
    .replace(/\(.*\)|[^a-z\d#]/g, "")
    .replace(/^(red|blue)a$/, "$1#1")
    .replace(/^(red|blue)b$/, "$1#2");
  const team =
    /^(?:team)?(red|blue|r|b)(?:alliance|team|robot|station)*#?([123])(?:team|number|#)*$/.exec(
      word,
    );
  if (team?.[2] === "3") return "third";
  if (team)
    return `${team[1]?.startsWith("r") ? "red" : "blue"}${team[2] === "1" ? 1 : 2}`;
  if (
    /^(match|qual|qualification|q|game)?(number|num|no|#|name)?$/.test(word) &&
    !/^(name)?$/.test(word)
  )
    return "match";
  if (/^(match|tournament|comp)?(level|type)$/.test(word)) return "level";
  return /start|time|date|^day$|^scheduled$/.test(word) ? "when" : "other";
}

/** The columns that a row names, if it is a header with all four stations. */
export function headerOf(cells: readonly string[]): Column[] | undefined {
  const names = cells.length === 1 ? (cells[0]?.match(headings) ?? []) : cells;
  const columns = names.map(columnOf);
  return teamColumns.every((column) => columns.includes(column))
    ? columns
    : undefined;
}

/** The order in which a heading row puts the stations, even one that says only "Blue" and "Red". */
export function stationOrder(
  cells: readonly string[],
): readonly TeamColumn[] | undefined {
  const text = cells.join(" ").toLowerCase();
  const header = headerOf(cells);
  if (header)
    return [...teamColumns].sort(
      (a, b) => header.indexOf(a) - header.indexOf(b),
    );
  const [red, blue] = [text.search(/\bred\b/), text.search(/\bblue\b/)];
  if (red < 0 || blue < 0 || /\d\d/.test(text)) return undefined;
  // "Blue Valley Red Hawks Open" is a title.
  if (cells.filter(Boolean).length === 1 && colourInName.test(text))
    return undefined;
  return red < blue ? teamColumns : blueFirst;
}
