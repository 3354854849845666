import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { HttpError } from "./errors";

const self = "'self'";
const none = "'none'";
/** The web app's content security policy. */
export const directives = {
  defaultSrc: [none],
  // The barcode reader is WebAssembly.
  scriptSrc: [self, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: [self, "'unsafe-inline'"],
  imgSrc: [self, "blob:", "data:"],
  fontSrc: [self, "data:"],
  mediaSrc: [self, "blob:"],
  workerSrc: [self, "blob:"],
  connectSrc: [self, "blob:", "data:"],
  manifestSrc: [self],
  frameAncestors: [none],
  baseUri: [none],
  formAction: [self],
};

/** The exporter puts a hash of the content in the name of each file that may be kept for ever. */
const hashedName = /[.-][0-9a-f]{32}[.@][^/]*$/;

/** The web app, under /app/. Any path without an extension is one of its screens. */
export async function webRoutes(
  app: FastifyInstance,
  { webDir }: { webDir?: string },
): Promise<void> {
  const options = {
    schema: { hide: true },
    config: { access: "public" },
  } as const;
  const built = webDir !== undefined && existsSync(join(webDir, "index.html"));
  if (built) {
    await app.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives },
      xFrameOptions: { action: "deny" },
      // Set for every reply that travels over HTTPS, and only for those.
      strictTransportSecurity: false,
    });
    await app.register(fastifyStatic, {
      root: webDir,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      index: false,
    });
  }

  // These are outside the service worker's scope, so with no signal only a cached redirect gets there.
  for (const url of ["/", "/app"])
    app.get(url, options, (_request, reply) =>
      reply
        .header("cache-control", "private, max-age=15552000")
        .redirect("/app/"),
    );
  app.get<{ Params: { "*": string } }>("/app/*", options, (request, reply) => {
    if (!built)
      throw new HttpError(
        404,
        "no_web_app",
        "The web app has not been built. Run `npm run build`, then start the server again.",
      );
    const path = request.params["*"];
    // Helmet writes to the raw response, where the policy for data would hide it.
    void reply.header(
      "content-security-policy",
      reply.raw.getHeader("content-security-policy"),
    );
    return reply
      .header(
        "cache-control",
        hashedName.test(path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      )
      .header("vary", "accept-encoding")
      .sendFile(extname(path) ? path : "index.html");
  });
}
