import type { OutgoingHttpHeaders } from "node:http";
import { finished } from "node:stream";
import { limits } from "@toolbox/rules/records";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { storageFailure } from "../db/failures";
import { HttpError } from "./errors";

const mostDiscardedBytes = 100_000_000;

function asRefusal(error: FastifyError | HttpError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE")
    return new HttpError(
      413,
      "too_large",
      `A request holds at most ${limits.bodyBytes / 1e6} MB.`,
    );
  const status = error.statusCode ?? 500;
  return status >= 400 && status < 500
    ? new HttpError(status, "bad_request", error.message.slice(0, 200))
    : undefined;
}

/**
 * Answers at once, but discards the rest of the body before it ends the reply. Closing sooner would
 * reset the connection, and a client that is still sending would see that in place of the answer.
 */
function answerEarly(
  { raw: body }: FastifyRequest,
  reply: FastifyReply,
  json: string,
): void {
  void reply.header("content-length", Buffer.byteLength(json)).hijack();
  reply.raw
    .writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders)
    .write(json);
  let discarded = 0;
  body
    .unpipe()
    .on("data", ({ length }: Buffer) => {
      if ((discarded += length) > mostDiscardedBytes) body.destroy();
    })
    .resume();
  finished(body, () => reply.raw.end());
}

export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  // Only the stack: a database error's other fields quote the values that were sent.
  if (!refusal)
    request.log.error(
      { route: request.routeOptions.url, stack: error.stack },
      "request failed",
    );
  const { status, code, message, extra } =
    refusal ??
    storageFailure(error) ??
    new HttpError(
      500,
      "server_error",
      "The server ran into a problem. Try again in a moment.",
    );
  const json = JSON.stringify({ code, message, epoch: extra.epoch });
  void reply
    .code(status)
    .headers({ "cache-control": "no-store", ...extra.headers })
    .type("application/json; charset=utf-8");
  if (request.raw.complete === false) answerEarly(request, reply, json);
  else void reply.send(json);
}
