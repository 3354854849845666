import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import Fastify from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { expect, onTestFinished, test } from "vitest";
import { relay } from ".";
import { testServer } from "../../test/support";
import { readSources } from "./sources";
import { makeManual, startSource } from "./test/source";

const feedOf = (title, encoding?) =>
  `${encoding ? `<?xml version="1.0" encoding="${encoding}"?>` : ""}<rss><channel><item><title>${title}</title></item></channel></rss>`;
const isPdf = (body) => body.includes("%PDF");

async function setUp() {
  const source = await startSource();
  const dataDir = mkdtempSync(join(tmpdir(), "relay-"));
  const documentsFile = join(dataDir, "documents.json");
  writeFileSync(
    documentsFile,
    `\ufeff${JSON.stringify([{ id: "manual", title: "Manual", url: `${source.url}/manual` }])}`,
  );
  onTestFinished(() => {
    source.close();
    rmSync(dataDir, { recursive: true });
  });
  const warnings: string[] = [];
  /** A server on the same folder, as after a restart. */
  function start(waitMs = 50_000, fetchLimitMs?) {
    const stream = { write: (line) => warnings.push(JSON.parse(line).msg) };
    const app = Fastify({ logger: { level: "warn", stream } })
      .setValidatorCompiler(validatorCompiler)
      .setSerializerCompiler(serializerCompiler);
    app.register(relay, {
      dataDir,
      documentsFile,
      newsFeedUrl: `${source.url}/rss`,
      waitMs,
      fetchLimitMs,
    });
    onTestFinished(() => app.close());
    return (url: string) => app.inject(url);
  }
  return {
    files: source.files,
    get: start(),
    start,
    documentsFile,
    source,
    warnings,
  };
}

test("serves a 175-page manual with its text by page", async () => {
  const { files, get } = await setUp();
  const pdf = await makeManual("First");
  files.set("/manual", pdf);
  const [listed] = (await get("/documents")).json();
  expect(listed).toMatchObject({
    id: "manual",
    title: "Manual",
    sizeBytes: pdf.length,
  });
  expect((await get(listed.url)).rawPayload.equals(pdf)).toBe(true);
  const { pages } = (await get("/documents/manual/text")).json();
  expect(pages).toHaveLength(175);
  expect(pages[174]).toBe(
    "First edition Rule R275: a robot must fit inside the sizing tool.",
  );
});

test("the version follows the content, and a file never goes out under another's version", async () => {
  const { files, get } = await setUp();
  const text = async () => (await get("/documents/manual/text")).json();
  files.set("/manual", await makeManual("First", 1));
  const first = await text();
  expect(await text()).toEqual(first);
  files.set("/manual", await makeManual("Second", 1));
  expect((await text()).pages[0]).toContain("Second");
  expect((await get(`${first.url}?version=${first.version}`)).statusCode).toBe(
    412,
  );
});

test.each([
  ["is down", () => undefined],
  ["never answers", () => null],
  ["sends a web page", () => "<html>Maintenance</html>"],
  ["is cut short", (good) => good.subarray(0, -20)],
  [
    "sends only a PDF's marks, and a feed with no item",
    (good) =>
      isPdf(good)
        ? "%PDF-1.7\nnothing\n%%EOF"
        : "<rss><channel></channel></rss>",
  ],
  [
    "sends a PDF with a spoilt page, and a feed of empty items",
    (good) => {
      if (!isPdf(good))
        return "<rss><channel><item/><item> </item></channel></rss>";
      const at = good.indexOf("stream") + 40;
      return Buffer.from(good).fill(0, at, at + 20);
    },
  ],
])(
  "the last good copies are served as stale, also after a restart, when the source %s",
  async (_, spoil) => {
    const { files, get, start } = await setUp();
    const good = {
      "/manual": await makeManual("First", 1),
      "/rss": Buffer.from(feedOf("News")),
    };
    for (const [path, body] of Object.entries(good)) files.set(path, body);
    const index = (await get("/documents")).json();
    expect(index[0].stale).toBe(false);
    expect((await get("/news")).headers.stale).toBe("false");
    for (const [path, body] of Object.entries(good))
      files.set(path, spoil(body));
    const again = start(files.get("/rss") === null ? 300 : undefined);
    expect((await again("/documents")).json()).toEqual([
      { ...index[0], stale: true },
    ]);
    expect((await again(index[0].url)).rawPayload).toEqual(good["/manual"]);
    const news = await again("/news");
    expect([news.rawPayload, news.headers.stale]).toEqual([
      good["/rss"],
      "true",
    ]);
  },
);

test("a source that was never reached is listed all the same", async () => {
  const { get } = await setUp();
  expect((await get("/documents")).json()).toMatchObject([
    { id: "manual", version: "", publishedAt: null },
  ]);
  for (const path of [
    "/documents/manual/file",
    "/documents/manual/text",
    "/news",
  ])
    expect((await get(path)).statusCode).toBe(502);
  expect((await get("/documents/other/file")).statusCode).toBe(404);
});

test("a source that trickles is given up on, even after garbage collection, and asked afresh", async () => {
  const { files, start, warnings } = await setUp();
  setFlagsFromString("--expose-gc");
  const collectGarbage = runInNewContext("gc");
  files.set("/rss", (reply) => {
    const drip = setInterval(
      () => reply.write(" ", () => collectGarbage()),
      100,
    );
    reply.on("close", () => clearInterval(drip));
  });
  const get = start(50_000, 1500);
  expect((await get("/news")).statusCode).toBe(502);
  expect(warnings).toContainEqual(expect.stringContaining("took over 1.5 s"));
  files.set("/rss", "<feed><entry><title>Back</title></entry></feed>");
  expect((await get("/news")).body).toContain("Back");
});

test("a failure is logged with its cause, and without the source's path", async () => {
  const { source, get, warnings } = await setUp();
  source.files.set("/rss", (reply) => reply.destroy());
  await get("/news");
  expect(warnings).toContainEqual(
    expect.stringMatching(/on 127.0.0.1:\d+: fetch failed \(.+\)$/),
  );
});

test.each([
  [
    Buffer.from(feedOf("Caf\xe9\x92s", "windows-1252"), "latin1"),
    "charset=utf-8",
  ],
  [Buffer.from(feedOf("Caf\xe9\x92s"), "latin1"), "charset=ISO-8859-1"],
  [Buffer.from(`\ufeff${feedOf("Café’s", "UTF-16")}`, "utf16le"), ""],
])(
  "a feed in another encoding is served as UTF-8 %#",
  async (body, charset) => {
    const { files, get, source } = await setUp();
    files.set("/rss", (reply) =>
      reply.setHeader("content-type", `text/xml; ${charset}`).end(body),
    );
    const news = await get("/news");
    expect(news.body).toBeOneOf([feedOf("Café’s"), feedOf("Café’s", "UTF-8")]);
    expect(news.headers["feed-origin"]).toBe(source.url);
  },
);

test.each(["EBCDIC-US", "UTF-8"])(
  "a feed that can't be read as %s is refused by that name",
  async (encoding) => {
    const { files, get } = await setUp();
    files.set("/rss", Buffer.from(feedOf("Caf\xe9", encoding), "latin1"));
    expect((await get("/news")).json().message).toContain(encoding);
  },
);

test("a bad documents file is refused with its cause", async () => {
  const { documentsFile } = await setUp();
  writeFileSync(
    documentsFile,
    JSON.stringify([{ id: "a b", title: "A", url: "http://127.0.0.1/a" }]),
  );
  await expect(readSources(documentsFile)).rejects.toThrow(
    /DOCUMENTS_FILE[^]*letters, digits/,
  );
});

test("documents and news are for signed-in users", async () => {
  const { call, signUp } = await testServer();
  for (const path of ["/documents", "/documents/manual/file", "/news"])
    expect((await call("GET", path)).status).toBe(401);
  expect((await (await signUp()).call("GET", "/documents")).body).toEqual([]);
});
