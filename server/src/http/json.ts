import { describeIssues } from "@toolbox/rules/merge";
import { limits, nestsDeeperThan } from "@toolbox/rules/records";
import type { FastifyInstance, FastifyReply } from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { HttpError } from "./errors";

export const noContent = { 204: z.undefined().describe("Done.") };

/** The value as the schema reads it, or a 422 that names what is wrong. */
export function checked<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const { data, error } = schema.safeParse(value);
  if (error) throw new HttpError(422, "invalid", describeIssues(error));
  return data;
}

/** Sends text that is JSON already. */
export function sendJson(
  reply: FastifyReply,
  json: string,
  status = 200,
): FastifyReply {
  return reply.code(status).type("application/json; charset=utf-8").send(json);
}

/** Bodies are JSON within the limits, checked by each route's zod schemas. */
export function speakJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  // Clients label even an empty POST or DELETE with a content type, so no type refuses one.
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      if (text === "") return done(null, undefined);
      void parse(request, text, (error, body) => {
        if (error)
          done(
            new HttpError(400, "bad_json", "The request is not valid JSON."),
          );
        else if (nestsDeeperThan(body, limits.nesting))
          done(
            new HttpError(
              422,
              "too_deep",
              `Data may nest ${limits.nesting} levels deep.`,
            ),
          );
        else done(null, body);
      });
    },
  );
  app.addContentTypeParser<Buffer>(
    "*",
    { parseAs: "buffer" },
    (_request, body, done) => {
      done(
        body.length > 0
          ? new HttpError(
              415,
              "not_json",
              "Send JSON, with the content type application/json.",
            )
          : null,
        undefined,
      );
    },
  );

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (value) => {
    try {
      return { value: checked(schema, value) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.setSerializerCompiler(serializerCompiler);
}
