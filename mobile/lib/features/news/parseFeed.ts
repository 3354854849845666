import { decodeHTMLStrict } from "entities/decode";
import { XMLParser } from "fast-xml-parser";
import { parseFeedDate } from "./feedDate";
import { plainSummary, plainTitle } from "./plainText";
import { isWebLink } from "./webLink";

export interface NewsItem {
  guid: string;
  title: string;
  /** Null when the feed gives no web address for the article. */
  link: string | null;
  published: string | null;
  summary: string;
}

const MAX_ITEMS = 100;

/** An element: its text under "#text", its attributes under "@name", and its children by name. */
type XmlElement = Record<string, unknown>;

const parser = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  // These may hold markup, whose words would lose their order if it were parsed.
  stopNodes: ["*.title", "*.description", "*.summary", "*.content"],
});

const childrenOf = (
  parent: XmlElement | undefined,
  name: string,
): XmlElement[] =>
  [parent?.[name] ?? []]
    .flat()
    .map((child) =>
      typeof child === "string" ? { "#text": child } : (child as XmlElement),
    );

const stringOf = (value: unknown): string =>
  typeof value === "string" ? value.trim() : "";

/** The text of the first of these children that has any. */
function textOf(parent: XmlElement, ...names: string[]): string {
  const texts = names
    .flatMap((name) => childrenOf(parent, name))
    .map((child) => stringOf(child["#text"]));
  return texts.find(Boolean) ?? "";
}

/** The HTML in one of the parser's stop nodes: it is escaped, in CDATA, or Atom's XHTML in a div. */
function htmlOf(parent: XmlElement, ...names: string[]): string {
  const raw = textOf(parent, ...names);
  if (raw.startsWith("<div")) return raw.replace(/<\/?div[^<>]*>/g, " ");
  return raw
    .split(/<!\[CDATA\[([^]*?)(?:\]\]>|$)/)
    .map((part, at) => (at % 2 ? part : decodeHTMLStrict(part)))
    .join("");
}

function resolved(link: string, base?: string): string | undefined {
  if (!link || isWebLink(link)) return link || undefined;
  try {
    const { href } = new URL(link, base);
    return isWebLink(href) ? href : undefined;
  } catch {
    return undefined;
  }
}

/** RSS writes a link as text. Atom has several, and the article's is the "alternate" one. */
function linkOf(parent: XmlElement, relation = "alternate"): string {
  const atomLink = [
    ...childrenOf(parent, "link"),
    ...childrenOf(parent, "atom:link"),
  ].find((link) => link["@href"] && (link["@rel"] ?? "alternate") === relation);
  return textOf(parent, "link") || stringOf(atomLink?.["@href"]);
}

const baseOf = (element: XmlElement, outer?: string): string | undefined =>
  resolved(stringOf(element["@xml:base"]), outer) ?? outer;

function channelOf(xml: string): XmlElement | undefined {
  try {
    const root = parser.parse(xml) as XmlElement;
    const [rss] = childrenOf(root, "rss");
    return childrenOf(rss, "channel")[0] ?? childrenOf(root, "feed")[0];
  } catch {
    return undefined;
  }
}

function itemOf(entry: XmlElement, base?: string): NewsItem {
  const summary = plainSummary(
    htmlOf(entry, "description", "summary", "content"),
  );
  const title = plainTitle(htmlOf(entry, "title")) || summary;
  const link = linkOf(entry);
  return {
    guid: textOf(entry, "guid", "id") || link || title,
    title,
    link: resolved(link, baseOf(entry, base)) ?? null,
    published: parseFeedDate(
      textOf(entry, "pubDate", "published", "dc:date", "updated"),
    ),
    summary: summary === title ? "" : summary,
  };
}

/**
 * The newest items of an RSS 2.0 or Atom feed, as plain text. Throws on anything that is not a feed.
 * Relative links go by the feed's own address, or by `origin` if it gives none.
 */
export function parseFeed(xml: string, origin?: string): NewsItem[] {
  const encoding = /^\s*<\?xml[^>]*encoding=["']([\w-]+)/.exec(xml)?.[1];
  if (encoding && !/^utf-?8$/i.test(encoding) && xml.includes("\ufffd"))
    throw new Error(
      `The news is in ${encoding}. The server needs an update to read that.`,
    );
  const channel = channelOf(xml);
  if (!channel)
    throw new Error(
      "The reply wasn't the news. This Wi-Fi may need you to sign in.",
    );
  const site = resolved(linkOf(channel, "self") || linkOf(channel), origin);
  const base = baseOf(channel, site ?? origin);
  const items = new Map<string, NewsItem>();
  for (const name of ["item", "entry"])
    for (const entry of childrenOf(channel, name)) {
      const item = itemOf(entry, base);
      if (item.title && !items.has(item.guid)) items.set(item.guid, item);
    }
  return [...items.values()]
    .sort((a, b) => (b.published ?? "").localeCompare(a.published ?? ""))
    .slice(0, MAX_ITEMS);
}
