import compress from "@fastify/compress";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { limits } from "@toolbox/rules/records";
import { guardRoutes } from "./auth/guard";
import { authRoutes } from "./auth/routes";
import { openDatabase } from "./db/open";
import { watchHealth } from "./health";
import { keepHouse } from "./housekeeping";
import { notFound } from "./http/errors";
import { addHeaders } from "./http/headers";
import { speakJson } from "./http/json";
import { describeApi } from "./http/openapi";
import { sendError } from "./http/sendError";
import { webRoutes } from "./http/web";
import { mediaRoutes } from "./media/routes";
import { recordRoutes } from "./records/routes";
import { relay } from "./relay";
import { seasonRoutes } from "./seasons/routes";
import type { Settings } from "./settings";
import { workspaceRoutes } from "./workspaces/routes";

/** Names the route, never the address, headers or body, so no token or password can reach a log. */
function logRequests(app: FastifyInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    const { method, ip, caller, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        ip,
        userId: caller?.userId,
      },
      "request",
    );
    done();
  });
}

/** The whole server, with its database open, ready to `listen` or `inject`. `close` releases both. */
export async function buildApp(settings: Settings): Promise<FastifyInstance> {
  const db = await openDatabase(settings);
  const app = Fastify({
    ...(settings.tls && { https: settings.tls }),
    logger: {
      level: settings.logLevel,
      stream: settings.logStream ?? process.stderr,
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
    bodyLimit: limits.bodyBytes,
    // On a weak signal a large save takes minutes, so it is silence that ends a request early.
    connectionTimeout: 120_000,
    requestTimeout: 900_000,
    frameworkErrors: sendError,
  }) as unknown as FastifyInstance;
  app.decorate("db", db).decorate("settings", settings);
  app.addHook("onClose", () => db.destroy());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(notFound(), request, reply),
  );

  try {
    await addHeaders(app, settings.allowOrigins);
    await app.register(compress, {
      encodings: ["br", "gzip"],
      zlibOptions: { level: 3 },
      globalDecompression: false,
    });
    keepHouse(app);
    guardRoutes(app);
    speakJson(app);
    if (settings.logLevel === "info") logRequests(app);
    await describeApi(app);
    watchHealth(app);
    await app.register(authRoutes);
    await app.register(seasonRoutes);
    await app.register(workspaceRoutes);
    await app.register(recordRoutes);
    await app.register(mediaRoutes);
    const { dataDir, documentsFile, newsFeedUrl } = settings;
    await app.register(relay, { dataDir, documentsFile, newsFeedUrl });
    await app.register(webRoutes, { webDir: settings.webDir });
    return app;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
