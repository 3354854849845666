import swagger from "@fastify/swagger";
import { errorSchema } from "@toolbox/rules/api";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { version } from "../../../package.json";
import { sendJson } from "./json";

/** Serves the description of every route that is added after it. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Robotics Competition Toolbox", version },
      components: {
        securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      },
      security: [{ bearer: [] }],
    },
    transform: ({ schema = {}, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          ...rest.route.config?.described,
          ...(rest.route.config?.access === "public" && { security: [] }),
          response: {
            ...((rest.route.config?.described?.response ??
              schema.response) as object),
            default: errorSchema.describe("A refusal."),
          },
        },
      }),
  });

  let document: string | undefined;
  app.get(
    "/openapi.json",
    { schema: { hide: true }, config: { access: "public" } },
    (_request, reply) =>
      sendJson(reply, (document ??= JSON.stringify(app.swagger()))),
  );
}
