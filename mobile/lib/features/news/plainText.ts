import { decodeHTMLStrict } from "entities/decode";

const MAX_LENGTH = 200;

function shortened(text: string): string {
  const line = text.replace(/\s+/g, " ").trim();
  if (line.length <= MAX_LENGTH) return line;
  const wordEnd = line.lastIndexOf(" ", MAX_LENGTH);
  // Chinese has no spaces to stop at, and a cut elsewhere may fall inside an emoji.
  const start = line.slice(0, wordEnd > MAX_LENGTH / 2 ? wordEnd : MAX_LENGTH);
  return `${start.replace(/[\ud800-\udbff]$/, "")}…`;
}

/** The only markup taken out of a title, where "<G401>" is a rule's name. */
const inlineTags = /<\/?(a|b|i|u|em|strong|span|sup|sub)(\s[^<>]*)?>/gi;

function withoutMarkup(html: string): string {
  return html
    .replace(/<(script|style)\b[^]*?(<\/\1>|$)|<!--[^]*?(-->|$)/gi, " ")
    .replace(inlineTags, "")
    .replace(/<\/?[a-z][^<>]*>/gi, " ");
}

export const plainTitle = (html: string): string =>
  shortened(decodeHTMLStrict(html.replace(inlineTags, "")));

export const plainSummary = (html: string): string =>
  shortened(decodeHTMLStrict(withoutMarkup(html)));
