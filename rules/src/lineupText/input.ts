import { z } from "zod";
import { limits } from "../records";
import type { Fault } from "./reading";

/** The most characters in any file. FTCScout's JSON takes about 3,000 a match. */
export const lineupTextLimit = 5_000_000;

/** Room for the most matches, each with team names, times and scores, one cell a line. */
const plainLimits = { characters: 500_000, lines: 30_000, numbers: 30_000 };

export const tooManyMatches = `A line-up holds at most ${limits.lineupMatches} matches. Copy only the table.`;

export type LineupProblem = { line: number; reason: string };
export type JsonRow = Record<string, unknown>;

type Input =
  { plain: string } | { matches: JsonRow[] } | { teams: JsonRow[] } | Fault;

const rowsSchema = z.array(z.looseObject({}));

function openJson(text: string): Input {
  let json: JsonRow;
  try {
    json = JSON.parse(text) as JsonRow;
  } catch {
    return {
      fault: "This JSON is cut short or damaged. Save or copy all of it again.",
    };
  }
  const list = json.matches ?? json.schedule ?? json.teams ?? json;
  if (Array.isArray(list) && list.length > limits.lineupMatches)
    return { fault: tooManyMatches };
  const rows = rowsSchema.safeParse(list).data;
  if (rows?.length === 0)
    return { fault: "This file lists nothing yet. Save it again later." };
  if (rows?.some((row) => "teams" in row)) return { matches: rows };
  if (rows?.some((row) => "teamNumber" in row)) return { teams: rows };
  return {
    fault:
      "This JSON isn't an event's matches or teams from FTC Events or FTCScout.",
  };
}

/** In JSON, a problem's `line` is its match's place in the list. */
export function isJsonText(text: string): boolean {
  return /^\s*(\{\s*["}]|\[\s*[{\]])/.test(text.slice(0, 1000));
}

/** Tells what kind of file the text is, or why it can't be read. */
export function openInput(written: string): Input {
  // Chat apps put a fence around pasted code.
  const text = written.startsWith("```")
    ? written.replace(/^```\w*|```$/gm, "")
    : written;
  const start = text.slice(0, 1000).trimStart();
  const isJson = isJsonText(text);
  const most = isJson ? lineupTextLimit : plainLimits.characters;
  if (text.length > most)
    return { fault: `Use at most ${most} characters. Copy only the table.` };
  if (text.includes("\0") || start.startsWith("%PDF"))
    return {
      fault:
        "This isn't plain text. Save it as CSV UTF-8, or copy the table and paste it.",
    };
  if (/^<(!|\?xml|html|table)/i.test(start))
    return {
      fault:
        "This is a web page's code. Open the page, copy its table and paste that.",
    };
  if (isJson) return openJson(text.trim());
  const { lines, numbers } = plainLimits;
  return text.split(/\r\n?|\n/, lines + 1).length > lines ||
    text.split(/\d+/, numbers + 1).length > numbers
    ? { fault: tooManyMatches }
    : { plain: text };
}
