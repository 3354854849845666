export interface PageMatch {
  page: number;
  before: string;
  found: string;
  after: string;
}

const CONTEXT = 50;

/** The first match on each page, whatever its case and whichever quotes and dashes were typed. */
export function searchPages(
  pages: readonly string[],
  query: string,
): PageMatch[] {
  const phrase = query.trim();
  if (!phrase) return [];
  const pattern = new RegExp(
    phrase
      .replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
      .replace(/\s+/g, " ")
      .replace(/['‘’]/g, "['‘’]")
      .replace(/["“”]/g, '["“”]')
      .replace(/[-‐–—]/g, "[-‐–—] ?"),
    "i",
  );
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
