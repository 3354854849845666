import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { documentTextSchema, listedDocumentSchema } from "@toolbox/rules/api";
import type { FastifyContextConfig } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { HttpError } from "../http/errors";
import { reasonOf } from "../plainError";
import { checkedFeed } from "./feed";
import {
  Mirror,
  UnusableReply,
  type Checked,
  type Copy,
  type MirrorOptions,
} from "./mirror";
import { RelayedDocument } from "./relayedDocument";
import { officialFeedUrl, readSources } from "./sources";

const replyOf = (type: string, description: string): FastifyContextConfig => ({
  described: {
    response: {
      200: {
        description,
        content: { [type]: { schema: z.string().meta({ format: "binary" }) } },
      },
    },
  },
});

export interface RelayOptions {
  dataDir: string;
  documentsFile?: string;
  newsFeedUrl?: string;
  /** How long a request waits for a source before taking the last good copy. */
  waitMs?: number;
  fetchLimitMs?: number;
}

const MAX_PDF_BYTES = 100_000_000;
const MAX_FEED_BYTES = 5_000_000;
const unknownDocument = (): HttpError =>
  new HttpError(
    404,
    "not_found",
    "That document is no longer listed. Check updates.",
  );
const superseded = (): HttpError =>
  new HttpError(
    412,
    "superseded",
    "That document has just changed. Download it again.",
  );

function copyOrRefuse({ copy, failure }: Checked): Copy {
  if (copy) return copy;
  throw new HttpError(
    502,
    "source_down",
    failure instanceof UnusableReply
      ? failure.message
      : "The server can't reach the official site. Try again later.",
  );
}

/** A failed fetch says only "fetch failed", and keeps the reason in its cause. */
function withCauses(error: unknown): string {
  const cause = error instanceof Error && error.cause;
  return reasonOf(error) + (cause ? ` (${withCauses(cause)})` : "");
}

/** Documents and news. A source is contacted only when a client asks for it. */
export const relay: FastifyPluginAsyncZod<RelayOptions> = async (
  app,
  {
    dataDir,
    documentsFile,
    newsFeedUrl = officialFeedUrl,
    waitMs = 10_000,
    fetchLimitMs = 120_000,
  },
) => {
  const closing = new AbortController();
  app.addHook("preClose", async () => closing.abort());
  const mirrorOptions = (
    url: string,
    maxBytes: number,
  ): Omit<MirrorOptions, "accept"> => ({
    url,
    maxBytes,
    fetchLimitMs,
    folder: join(dataDir, "relay"),
    signal: closing.signal,
    // Any part of an address but its host may hold a password or key, and fetch quotes it whole.
    onFailure: (error) =>
      app.log.warn(
        `Could not refresh ${url}: ${withCauses(error)}`.replaceAll(
          url,
          `a source on ${new URL(url).host}`,
        ),
      ),
  });
  const feed = new Mirror({
    ...mirrorOptions(newsFeedUrl, MAX_FEED_BYTES),
    accept: checkedFeed,
  });
  const documents = (await readSources(documentsFile)).map(
    (source) =>
      new RelayedDocument(source, mirrorOptions(source.url, MAX_PDF_BYTES)),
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
      const pages = await document.pages(copyOrRefuse(checked));
      return { ...document.listing(checked), pages };
    },
  );

  app.get(
    "/documents/:id/file",
    {
      config: replyOf("application/pdf", "The document."),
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
          : copyOrRefuse(await document.mirror.latest(waitMs));
      if (version && version !== copy.version) throw superseded();
      return reply
        .type("application/pdf")
        .header("content-length", copy.sizeBytes)
        .send(createReadStream(document.mirror.pathOf(copy)));
    },
  );

  app.get(
    "/news",
    {
      config: replyOf("application/rss+xml", "RSS or Atom, in UTF-8."),
      schema: { summary: "The news feed's XML" },
    },
    async (_request, reply) => {
      const checked = await feed.latest(waitMs);
      const copy = copyOrRefuse(checked);
      return reply
        .type("application/rss+xml; charset=utf-8")
        .headers({
          age: Math.max(0, Math.floor((Date.now() - copy.checkedAt) / 1000)),
          stale: String(checked.stale),
          // For relative links. The rest of the address may hold a key.
          "feed-origin": new URL(newsFeedUrl).origin,
        })
        .send(await readFile(feed.pathOf(copy)));
    },
  );
};
