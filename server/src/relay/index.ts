import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { documentTextSchema, listedDocumentSchema } from "@toolbox/rules/api";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { HttpError } from "../http/errors";
import { Mirror, type MirrorOptions } from "./mirror";
import { isWholePdf } from "./pdf";
import { RelayedDocument } from "./relayedDocument";
import { officialFeedUrl, readSources } from "./sources";

export interface RelayOptions {
  dataDir: string;
  documentsFile?: string;
  newsFeedUrl?: string;
  /** How long a request waits for a source before taking the last good copy. */
  waitMs?: number;
}

const MAX_PDF_BYTES = 100_000_000;
const MAX_FEED_BYTES = 5_000_000;
const unknownDocument = (): HttpError =>
  new HttpError(
    404,
    "not_found",
    "That document is no longer listed. Check updates.",
  );
const sourceDown = (): HttpError =>
  new HttpError(
    502,
    "source_down",
    "The server can't reach the official site. Try again later.",
  );
const superseded = (): HttpError =>
  new HttpError(
    412,
    "superseded",
    "That document has just changed. Download it again.",
  );

/** Documents and news. A source is contacted only when a client asks for it. */
export const relay: FastifyPluginAsyncZod<RelayOptions> = async (
  app,
  { dataDir, documentsFile, newsFeedUrl = officialFeedUrl, waitMs = 10_000 },
) => {
  const closing = new AbortController();
  app.addHook("preClose", async () => closing.abort());
  const mirror = (
    url: string,
    maxBytes: number,
    accepts: MirrorOptions["accepts"],
  ): Mirror =>
    new Mirror({
      url,
      maxBytes,
      accepts,
      folder: join(dataDir, "relay"),
      signal: closing.signal,
      // Any part of an address but its host may hold a password or key, and fetch quotes it whole.
      onFailure: (error) =>
        app.log.warn(
          `Could not refresh ${url}: ${String(error)}`.replaceAll(
            url,
            `a source on ${new URL(url).host}`,
          ),
        ),
    });
  const feed = mirror(newsFeedUrl, MAX_FEED_BYTES, (body) =>
    body.includes("</rss>"),
  );
  const documents = (await readSources(documentsFile)).map(
    (source) =>
      new RelayedDocument(
        source,
        mirror(source.url, MAX_PDF_BYTES, isWholePdf),
      ),
  );
  function find(id: string): RelayedDocument {
    const document = documents.find(({ source }) => source.id === id);
    if (!document) throw unknownDocument();
    return document;
  }
  const params = z.object({ id: z.string() });

  app.get(
    "/documents",
    {
      schema: {
        summary: "Check each document for a new version",
        response: { 200: z.array(listedDocumentSchema) },
      },
    },
    () =>
      Promise.all(
        documents.map(async (document) =>
          document.listing(await document.mirror.latest(waitMs)),
        ),
      ),
  );

  app.get(
    "/documents/:id/text",
    {
      schema: {
        summary: "A document's newest version, with its text by page",
        params,
        response: {
          200: documentTextSchema,
        },
      },
    },
    async (request) => {
      const document = find(request.params.id);
      const checked = await document.mirror.latest(waitMs);
      if (!checked.copy) throw sourceDown();
      const pages = await document.pages(checked.copy);
      return { ...document.listing(checked), pages };
    },
  );

  app.get(
    "/documents/:id/file",
    {
      schema: {
        summary: "The PDF. With `version`, that version or 412",
        params,
        querystring: z.object({ version: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const document = find(request.params.id);
      const { version } = request.query;
      const stored = await document.mirror.stored();
      const copy =
        stored && stored.version === version
          ? stored
          : (await document.mirror.latest(waitMs)).copy;
      if (!copy) throw sourceDown();
      if (version && version !== copy.version) throw superseded();
      return reply
        .type("application/pdf")
        .header("content-length", copy.sizeBytes)
        .send(createReadStream(document.mirror.pathOf(copy)));
    },
  );

  app.get(
    "/news",
    { schema: { summary: "The news feed's XML" } },
    async (_request, reply) => {
      const { copy, stale } = await feed.latest(waitMs);
      if (!copy) throw sourceDown();
      return reply
        .type("application/rss+xml; charset=utf-8")
        .headers({
          age: Math.max(0, Math.floor((Date.now() - copy.checkedAt) / 1000)),
          stale: String(stale),
          // A web app on another origin can't read them otherwise.
          "access-control-expose-headers": "age, stale",
        })
        .send(await readFile(feed.pathOf(copy)));
    },
  );
};
