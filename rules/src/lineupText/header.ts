import type { Alliance } from "../records";

export const stations = ["red1", "red2", "blue1", "blue2"] as const;
export type Station = `${Alliance}${1 | 2 | 3}`;
export const blueFirst: readonly Station[] = ["blue1", "blue2", "red1", "red2"];

/** What a column holds. An alliance's own column holds all its teams. */
export type Column =
  | Alliance
  | Station
  | `${Station} ${"surrogate" | "disqualified"}`
  | `${Alliance} ${"total" | "auto" | "committed"}`
  | "match"
  | "level"
  | "series"
  | "play"
  | "score"
  | "surrogate"
  | "disqualified"
  | "date"
  | "start"
  | "time"
  | "actual start"
  | "ignored"
  | "unknown";

const colour = "(red|blue|r|b)";
const station = `(?:team)?${colour}(?:alliance|team|robot|station)*#?([123])(?:team|number|#)*`;
const surrogate = "(?:is)?sur(?:r|rogates?)?";
const disqualified = "(?:dq|disqualified)";
const points = "(?:score|total|final|points|pts)";

/** Headings in lower case, without spaces. The first that fits counts. @ is its colour and station. */
const headingForms = (
  [
    [station, "@"],
    [station + surrogate, "@ surrogate"],
    [station + disqualified, "@ disqualified"],
    ["(red|blue)(?:alliance|teams?)*", "@"],
    [`${points}*${colour}(?:alliance)?${points}+`, "@ total"],
    [`${points}+(red|blue)`, "@ total"],
    [`(?:score)?${colour}auto(?:nomous)?${points}?`, "@ auto"],
    // Only FTC Events' own heading says whether fouls were committed or received.
    [`score${colour}foul`, "@ committed"],
    [
      "(?:match|qual|qualification|q|game)(?:number|num|no|#|name)?|number|num|no|#|description",
      "match",
    ],
    ["(?:match|tournament|comp)?(?:level|type)", "level"],
    ["series", "series"],
    ["play", "play"],
    ["(?:final|match)?(?:score|result)s?", "score"],
    [surrogate, "surrogate"],
    [disqualified, "disqualified"],
    [
      "(?:match)?end.*|.*(?:queu|call|checkin|report|deck|finish|post|modified|updated|created|duration|length|cycle|note|comment|name).*",
      "ignored",
    ],
    ["actual.*|started", "actual start"],
    ["(?!.*time).*date.*|day", "date"],
    [".*(?:start|scheduled).*", "start"],
    [".*time.*", "time"],
  ] as const
).map(([form, column]) => [new RegExp(`^(?:${form})$`), column] as const);

function columnOf(heading: string): Column {
  const word = heading
    .toLowerCase()
    .replace(/\((?!sur|dq).*\)|[^a-z\d#]/g, "")
    .replace(/^(red|blue)a$/, "$1#1")
    .replace(/^(red|blue)b$/, "$1#2");
  for (const [form, column] of headingForms) {
    const [found, side = "", place = ""] = form.exec(word) ?? [];
    const alliance = side.startsWith("r") ? "red" : "blue";
    if (found) return column.replace("@", alliance + place) as Column;
  }
  return "unknown";
}

/** The headings of a header whose columns are parted only by spaces. */
const spacedHeadings =
  /\b(?:(?:red|blue|r|b)[ _-]?(?:alliance |team )?[12]|(?:red|blue)(?: alliance| score)?|match(?: number| no| #)?|start(?: time)?|[a-z]+)\b|#/gi;

const mostColumns = 200;

/** The columns that a row names, if it is a header with all four stations or both alliances. */
export function headerOf(cells: readonly string[]): Column[] | undefined {
  if (!cells.some((cell) => /blue|\bb.?\d/i.test(cell))) return undefined;
  const spaced = cells.length === 1;
  const names = spaced ? (cells[0]?.match(spacedHeadings) ?? []) : cells;
  const columns: Column[] = [];
  for (const name of names.slice(0, mostColumns)) {
    const before = columns[columns.length - 1];
    // A heading that was merged over an alliance's columns is saved in the first of them.
    const merged = !name && (before === "red" || before === "blue");
    columns.push(merged ? before : columnOf(name));
  }
  const has = (column: Column): boolean => columns.includes(column);
  return stations.every(has) || (!spaced && has("red") && has("blue"))
    ? columns
    : undefined;
}

/** What headings say about rows whose cells don't line up under them. */
export type Layout = {
  order: readonly Station[];
  numberLast?: boolean;
  /** On which side of the teams the scores are. */
  totals?: "before" | "after";
  blueTotalFirst?: boolean;
};

export function layoutUnder(header: readonly Column[]): Layout {
  const at = (column: Column): number => header.indexOf(column);
  const order = header.includes("red1")
    ? [...stations].sort((a, b) => at(a) - at(b))
    : at("red") < at("blue")
      ? stations
      : blueFirst;
  const firstTeam = at(header.includes("red1") ? "red1" : "red");
  const total = Math.max(at("red total"), at("score"));
  return {
    order,
    numberLast: at("match") > firstTeam,
    totals: total < 0 ? undefined : total < firstTeam ? "before" : "after",
    blueTotalFirst: header.includes("blue total")
      ? at("blue total") < at("red total")
      : order[0]?.startsWith("blue"),
  };
}

const colourInName =
  /\b(?:red|blue) (?!red|blue|alliance|team|robot|side|score|result|win|match|time|start|field|vs?\b)[a-z]/;

/** The layout that a row of headings gives, even one that says only "Blue" and "Red". */
export function layoutOf(cells: readonly string[]): Layout | undefined {
  const header = headerOf(cells);
  if (header?.includes("red1")) return layoutUnder(header);
  const text = cells.join(" ").toLowerCase();
  // A match's own row may name the colours too.
  if (/\d\d/.test(text)) return undefined;
  if (header) return layoutUnder(header);
  const [red, blue] = [text.search(/\bred\b/), text.search(/\bblue\b/)];
  // "Blue Valley Red Hawks Open" is a title.
  const isTitle = cells.filter(Boolean).length === 1 && colourInName.test(text);
  if (red < 0 || blue < 0 || isTitle) return undefined;
  return red < blue
    ? { order: stations }
    : { order: blueFirst, blueTotalFirst: true };
}
