import { escapeForPattern } from "@toolbox/rules/text";

interface PageMatch {
  page: number;
  before: string;
  found: string;
  after: string;
}

const CONTEXT = 50;

/** Matches the phrase whatever its case, and whichever spaces, quotes and dashes were typed. */
export function patternOf(query: string): RegExp {
  return new RegExp(
    escapeForPattern(query.trim())
      .replace(/\s+/g, "\\s+")
      .replace(/['‘’]/g, "['‘’]")
      .replace(/["“”]/g, '["“”]')
      .replace(/[-‐–—]/g, "[-‐–—] ?"),
    "i",
  );
}

/** The first match on each page. */
export function searchPages(
  pages: readonly string[],
  query: string,
): PageMatch[] {
  if (!query.trim()) return [];
  const pattern = patternOf(query);
  return pages.flatMap((text, index) => {
    const match = pattern.exec(text);
    if (!match) return [];
    const start = match.index;
    const end = start + match[0].length;
    return {
      page: index + 1,
      before:
        (start > CONTEXT ? "…" : "") +
        text.slice(Math.max(0, start - CONTEXT), start),
      found: match[0],
      after:
        text.slice(end, end + CONTEXT) +
        (end + CONTEXT < text.length ? "…" : ""),
    };
  });
}
