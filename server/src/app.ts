import Fastify, { LogController, type FastifyInstance } from "fastify";
import { limits } from "@toolbox/rules/records";
import { z } from "zod";
import { guardRoutes } from "./auth/guard";
import { authRoutes } from "./auth/routes";
import { readEpoch } from "./db/epoch";
import { openDatabase } from "./db/open";
import { keepHouse } from "./housekeeping";
import { notFound, sendError } from "./http/errors";
import { addHeaders } from "./http/headers";
import { speakJson } from "./http/json";
import { describeApi } from "./http/openapi";
import type { App } from "./http/types";
import { webRoutes } from "./http/web";
import { mediaRoutes } from "./media/routes";
import { recordRoutes } from "./records/routes";
import { relay } from "./relay";
import { seasonRoutes } from "./seasons/routes";
import type { Settings } from "./settings";
import { workspaceRoutes } from "./workspaces/routes";

async function healthRoute(app: App): Promise<void> {
  app.get(
    "/health",
    {
      config: { access: "public" },
      schema: {
        summary: "Whether the server can reach its database",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await readEpoch(app.db);
      return { status: "ok" as const };
    },
  );
}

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
    requestTimeout: 120_000,
    frameworkErrors: sendError,
  }) as unknown as FastifyInstance;
  app.decorate("db", db).decorate("settings", settings);
  app.addHook("onClose", () => db.destroy());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(notFound(), request, reply),
  );

  try {
    addHeaders(app, settings.allowOrigins);
    keepHouse(app);
    guardRoutes(app);
    speakJson(app);
    if (settings.logLevel === "info") logRequests(app);
    await describeApi(app);
    await app.register(healthRoute);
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
