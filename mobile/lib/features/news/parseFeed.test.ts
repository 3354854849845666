import { existsSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { parseFeed } from "./parseFeed";

const feed = (...items: string[]) =>
  parseFeed(
    `<?xml version="1.0"?><rss version="2.0"><channel>${items.map((item) => `<item>${item}</item>`).join("")}</channel></rss>`,
  );

test("a feed may hold no item, or one without a guid", () => {
  expect(feed()).toEqual([]);
  expect(
    feed(
      "<title>2027</title><link> https://a.test/?a=1&amp;b=2 </link><pubDate>Tue, 05 Jan 2027 10:00:00 GMT</pubDate>",
    ),
  ).toEqual([
    {
      guid: "https://a.test/?a=1&b=2",
      title: "2027",
      link: "https://a.test/?a=1&b=2",
      published: "2027-01-05T10:00:00.000Z",
      summary: "",
    },
  ]);
});

test.each([
  [
    "<![CDATA[<p>Nuts &amp; <b>bolts</b>.</p><p>It&#8217;s on</p>]]>",
    "Nuts & bolts. It’s on",
  ],
  ["&lt;p&gt;Nuts&amp;nbsp;&amp;amp; bolts&lt;/p&gt;", "Nuts & bolts"],
  [
    "<![CDATA[<style>p{}</style>Q&A: 1 < 2<script>go()</script>]]>",
    "Q&A: 1 < 2",
  ],
  [
    "<![CDATA[It&rsquo;s <i>FIRST</i>&reg; &mdash; caf&eacute;&hellip;]]>",
    "It’s FIRST® — café…",
  ],
])("the summary of %s is plain text", (description, summary) => {
  expect(
    feed(`<title>T</title><description>${description}</description>`)[0]
      ?.summary,
  ).toBe(summary);
});

test("a title loses its styling, but not a rule's name", () => {
  expect(
    feed(
      "<title><![CDATA[<i>FIRST</i><sup>®</sup> explains <G401>]]></title>",
    )[0]?.title,
  ).toBe("FIRST® explains <G401>");
});

test("a long summary without spaces is cut at a whole character", () => {
  expect(
    feed(
      `<title>T</title><description>FIRST 机${"🤖".repeat(150)}</description>`,
    )[0]?.summary,
  ).toBe(`FIRST 机${"🤖".repeat(96)}…`);
});

test("only web links are kept", () => {
  expect(
    feed("<title>T</title><link>javascript:go()</link>")[0]?.link,
  ).toBeNull();
});

test("items come newest first, once each, and undated ones last", () => {
  const dated = (day: number) =>
    `<title>Day ${day}</title><pubDate>0${day} Jan 2027 10:00:00 GMT</pubDate>`;
  expect(
    feed(
      "<title>Undated</title><pubDate>soon</pubDate>",
      dated(1),
      dated(2),
      dated(1),
      "",
    ).map(({ title }) => title),
  ).toEqual(["Day 2", "Day 1", "Undated"]);
});

test("a Wi-Fi sign-in page is not an empty feed", () => {
  expect(() => parseFeed("<html><body>Sign in</body></html>")).toThrow();
});

test.each([
  "05 Jan 2027 15:00:00 GMT",
  "Tuesday, 5 January 27 10:00 EST",
  "5 Jan 2027 16:00:00 +0100",
  "Tue, 05 Jan 2027 9:00:00 GMT-06:00",
  "2027-01-05T10:00:00-05:00",
])("%s is three in the afternoon in UTC", (date) => {
  expect(feed(`<title>T</title><pubDate>${date}</pubDate>`)[0]?.published).toBe(
    "2027-01-05T15:00:00.000Z",
  );
});

test.each([
  [
    "<link>https://site.test/blog/</link>",
    "pits?a=1&amp;b=2",
    "https://site.test/blog/pits?a=1&b=2",
  ],
  ["", "/pits", "https://origin.test/pits"],
  ["", "//other.test/pits", "https://other.test/pits"],
])("in a channel with %j, the link %s is %s", (own, link, whole) => {
  const xml = `<rss><channel>${own}<item><title>T</title><link>${link}</link></item></channel></rss>`;
  expect(parseFeed(xml, "https://origin.test")[0]?.link).toBe(whole);
});

test("an Atom entry gives its article's link, its first date and its words in order", () => {
  expect(
    parseFeed(`<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://a.test/news/"><entry>
      <id>urn:1</id><title type="xhtml"><div>Read <b>all</b> of &lt;G401&gt;</div></title>
      <link rel="replies" href="talk"/><link href="rule"/>
      <updated>2027-01-06T00:00:00Z</updated><published>2027-01-05T00:00:00Z</published>
      <content type="xhtml"><div><p>One <i>two</i></p><p>three</p></div></content>
    </entry></feed>`),
  ).toEqual([
    {
      guid: "urn:1",
      title: "Read all of <G401>",
      link: "https://a.test/news/rule",
      published: "2027-01-05T00:00:00.000Z",
      summary: "One two three",
    },
  ]);
});

const sample = new URL(
  "../../../../../shared/data/imports/feed-atom.xml",
  import.meta.url,
);
test.skipIf(!existsSync(sample))(
  "the sample Atom feed is read (skipped without the file)",
  () => {
    expect(parseFeed(readFileSync(sample, "utf8"))).toMatchObject([
      {
        title: "Pits & parking",
        link: "https://news.example.org/pits",
        published: "2026-12-03T23:30:00.000Z",
      },
      { title: "Practice field", summary: "Book a ten-minute slot." },
    ]);
  },
);

test("a feed that arrives garbled is refused by its encoding's name", () => {
  expect(() =>
    parseFeed(
      '<?xml version="1.0" encoding="ISO-8859-1"?><rss><channel><item><title>Caf\ufffd</title></item></channel></rss>',
    ),
  ).toThrow("ISO-8859-1");
});
