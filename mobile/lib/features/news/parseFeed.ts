import { decodeHTMLStrict } from "entities/decode";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

export interface NewsItem {
  guid: string;
  title: string;
  /** Null when the feed gives no web address for the article. */
  link: string | null;
  published: string | null;
  summary: string;
}

const MAX_ITEMS = 100;
const MAX_LENGTH = 200;

const parser = new XMLParser({
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  isArray: (name) => name === "item",
});

const field = z.string().trim().catch("");
const itemSchema = z.object({
  guid: field,
  title: field,
  link: field,
  pubDate: field,
  description: field,
});
const feedSchema = z.object({
  rss: z.object({
    channel: z.union([
      z.object({ item: z.array(z.unknown()).default([]) }),
      z.string().transform(() => ({ item: [] })),
    ]),
  }),
});

export function isWebLink(link: string): boolean {
  return /^https?:\/\/\S+$/i.test(link);
}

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

function entriesOf(xml: string): unknown[] {
  try {
    return feedSchema.parse(parser.parse(xml)).rss.channel.item;
  } catch (cause) {
    throw new Error(
      "The reply wasn't the news. This Wi-Fi may need you to sign in.",
      { cause },
    );
  }
}

/** The newest items of an RSS 2.0 feed, as plain text. Throws on anything that is not a feed. */
export function parseFeed(xml: string): NewsItem[] {
  const items = new Map<string, NewsItem>();
  for (const entry of entriesOf(xml)) {
    const item = itemSchema.safeParse(entry).data;
    if (!item) continue;
    const summary = shortened(
      decodeHTMLStrict(withoutMarkup(item.description)),
    );
    const title =
      shortened(decodeHTMLStrict(item.title.replace(inlineTags, ""))) ||
      summary;
    const guid = item.guid || item.link || title;
    if (!title || items.has(guid)) continue;
    const time = Date.parse(item.pubDate);
    items.set(guid, {
      guid,
      title,
      link: isWebLink(item.link) ? item.link : null,
      published: Number.isNaN(time) ? null : new Date(time).toISOString(),
      summary: summary === title ? "" : summary,
    });
  }
  return [...items.values()]
    .sort((a, b) => (b.published ?? "").localeCompare(a.published ?? ""))
    .slice(0, MAX_ITEMS);
}
