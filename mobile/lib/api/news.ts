import { z } from "zod";
import { call } from "./client";

type Feed = {
  xml: string;
  /** How long ago the server last had it from the source. */
  ageMs: number;
  /** The source didn't answer this time. */
  stale: boolean;
  /** The source's site, for relative links. */
  origin?: string;
};

export async function getFeed(): Promise<Feed> {
  let ageMs = 0;
  let stale = false;
  let origin: string | undefined;
  const xml = await call(z.string(), {
    url: "/news",
    transformResponse: (body: string, headers, status) => {
      ageMs = Number(headers["age"] ?? 0) * 1000;
      stale = headers["stale"] === "true";
      origin = headers["feed-origin"]?.toString();
      return status === 200 ? body : JSON.parse(body);
    },
  });
  return { xml, ageMs, stale, origin };
}
