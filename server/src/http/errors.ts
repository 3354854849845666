import { limits } from "@toolbox/rules/records";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** A refusal, sent as `{ code, message }`. The message is for the student who sees it. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { headers?: Record<string, string>; epoch?: string } = {},
  ) {
    super(message);
  }
}

export const notFound = (): HttpError =>
  new HttpError(404, "not_found", "There is nothing at this address.");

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
    new HttpError(
      500,
      "server_error",
      "The server ran into a problem. Try again in a moment.",
    );
  void reply
    .code(status)
    .headers({ "cache-control": "no-store", ...extra.headers })
    .type("application/json")
    .send(JSON.stringify({ code, message, epoch: extra.epoch }));
}
