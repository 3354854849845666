import { z } from "zod";
import { call } from "./client";

/** The feed's XML, and how long ago the server last had it from the source. */
export async function getFeed(): Promise<{ xml: string; ageMs: number }> {
  let ageMs = 0;
  const xml = await call(z.string(), {
    url: "/news",
    transformResponse: (body: string, headers, status) => {
      ageMs = Number(headers["age"] ?? 0) * 1000;
      return status === 200 ? body : JSON.parse(body);
    },
  });
  return { xml, ageMs };
}
