import type { FastifyInstance } from "fastify";

/** Right for data. The web app's pages replace the content policy and the caching. */
const everyReply = {
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
  "cache-control": "no-store",
};

const preflightReply = {
  "access-control-allow-methods": "GET, POST, PUT, PATCH, DELETE",
  "access-control-allow-headers": "authorization, content-type",
  "access-control-max-age": "7200",
};

export function addHeaders(app: FastifyInstance, allowOrigins: string[]): void {
  app.addHook("onRequest", (request, reply, done) => {
    void reply.headers(everyReply);
    if (request.protocol === "https")
      void reply.header("strict-transport-security", "max-age=15552000");

    const { origin } = request.headers;
    if (!origin || !allowOrigins.includes(origin)) return done();
    void reply.header("access-control-allow-origin", origin);
    if (request.method === "OPTIONS")
      void reply.code(204).headers(preflightReply).send();
    else done();
  });
}
