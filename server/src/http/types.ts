import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchema,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Access, Caller } from "../auth/guard";
import type { Db } from "../db/tables";
import type { Settings } from "../settings";

declare module "fastify" {
  interface FastifyInstance {
    db: Db;
    settings: Settings;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Unless it says otherwise, a route needs a token, and one with `:workspaceId` a membership. */
    access?: Access;
    /** For the OpenAPI document alone: what the handler checks by itself. */
    described?: FastifySchema;
  }
}

/** The server as routes see it: their types follow from their zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
