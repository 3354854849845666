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
