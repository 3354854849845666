import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";

/** Right for data. The web app's pages replace the content policy and the caching. */
const everyReply = {
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
  "cache-control": "no-store",
};

export async function addHeaders(
  app: FastifyInstance,
  allowOrigins?: string[],
): Promise<void> {
  app.addHook("onRequest", (request, reply, done) => {
    void reply.headers(everyReply);
    if (request.protocol === "https")
      void reply.header("strict-transport-security", "max-age=15552000");
    done();
  });
  await app.register(cors, {
    // There are no cookies, so another site's page can't act as a user unless it has their token.
    origin: allowOrigins ?? "*",
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["age", "stale", "feed-origin", "retry-after"],
    maxAge: 7200,
    strictPreflight: false,
  });
}
