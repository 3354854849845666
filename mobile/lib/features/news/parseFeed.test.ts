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
